from marshmallow import fields

from anamel.core.pagination import create_page_schema
from anamel.core.schemas import RequestSchema, ResponseSchema, TextField
from anamel.features.moderation.models import ReportReason


class ReportInputSchema(RequestSchema):
    user_id = fields.UUID(required=True)
    booking_id = fields.UUID()
    reason = fields.Enum(ReportReason, by_value=True, required=True)
    details = TextField(min_length=0, max_length=1000)


class BlockedUserSchema(ResponseSchema):
    id = fields.UUID(attribute="blocked_id")
    name = fields.String(attribute="blocked_user.name")


BlockedUserPageSchema = create_page_schema(BlockedUserSchema)
