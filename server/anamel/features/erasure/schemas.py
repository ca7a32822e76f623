from marshmallow import fields

from anamel.core.schemas import ResponseSchema
from anamel.features.erasure.models import ErasureScope


class ErasureSchema(ResponseSchema):
    id = fields.UUID()
    scope = fields.Enum(ErasureScope, by_value=True)
    is_complete = fields.Boolean(
        metadata={"description": "If false, the server finishes the deletion by itself."}
    )
    deleted_at = fields.AwareDateTime(allow_none=True)


class DataDeletionSchema(ResponseSchema):
    deleted_at = fields.AwareDateTime()
    age_ms = fields.Integer(
        metadata={"description": "The time since the deletion, by the server's clock."}
    )


class LastDataDeletionSchema(ResponseSchema):
    deletion = fields.Nested(DataDeletionSchema, allow_none=True)
