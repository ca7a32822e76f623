from marshmallow import fields, validate

from anamel.core.schemas import RequestSchema, ResponseSchema
from anamel.features.invites.models import RenderStatus
from anamel.features.media.schemas import MediaLinkSchema

_POSITION_RANGE = validate.Range(min=0, max=3_600_000)


class InviteRenderRequestSchema(RequestSchema):
    media_id = fields.UUID(required=True)
    start_ms = fields.Integer(strict=True, validate=_POSITION_RANGE)
    end_ms = fields.Integer(strict=True, validate=_POSITION_RANGE)


class InviteRenderSchema(ResponseSchema):
    id = fields.UUID()
    status = fields.Enum(RenderStatus, by_value=True)
    progress = fields.Float()
    video = fields.Nested(MediaLinkSchema, allow_none=True)
