from marshmallow import fields

from anamel.core.schemas import ResponseSchema
from anamel.features.erasure.models import ErasureScope


class ErasureSchema(ResponseSchema):
    id = fields.UUID()
    scope = fields.Enum(ErasureScope, by_value=True)
    is_complete = fields.Boolean(
        metadata={"description": "If false, the server finishes the deletion by itself."}
    )
