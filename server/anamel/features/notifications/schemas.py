from marshmallow import fields

from anamel.core.pagination import create_page_schema
from anamel.core.schemas import ResponseSchema


class NotificationLinkSchema(ResponseSchema):
    screen = fields.String()
    params = fields.Dict(keys=fields.String(), values=fields.String())


class NotificationSchema(ResponseSchema):
    id = fields.UUID()
    type = fields.String()
    title = fields.String()
    body = fields.String()
    link = fields.Nested(NotificationLinkSchema, allow_none=True)
    read = fields.Boolean()
    created_at = fields.AwareDateTime()


class UnreadNotificationsSchema(ResponseSchema):
    unread_count = fields.Integer()


NotificationPageSchema = create_page_schema(NotificationSchema)
