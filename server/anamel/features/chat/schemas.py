from marshmallow import fields

from anamel.core.pagination import create_page_schema
from anamel.core.schemas import RequestSchema, ResponseSchema, TextField
from anamel.features.courses.schemas import CourseMemberSchema


class ChatMessageInputSchema(RequestSchema):
    id = fields.UUID(required=True)
    thread_id = fields.UUID(required=True)
    text = TextField(max_length=2000, required=True)


class ChatMessageSchema(ResponseSchema):
    id = fields.UUID()
    thread_id = fields.UUID()
    sender_id = fields.UUID()
    text = fields.String()
    sent_at = fields.AwareDateTime(attribute="created_at")


class _ChatThreadBaseSchema(ResponseSchema):
    id = fields.UUID()
    peer = fields.Nested(CourseMemberSchema)
    course_title = fields.String()


class ChatThreadSchema(_ChatThreadBaseSchema):
    is_teacher_unavailable = fields.Boolean()


class ChatThreadSummarySchema(_ChatThreadBaseSchema):
    last_message_text = fields.String()
    last_message_at = fields.AwareDateTime()
    unread_count = fields.Integer()


ChatMessagePageSchema = create_page_schema(ChatMessageSchema)
ChatThreadSummaryPageSchema = create_page_schema(ChatThreadSummarySchema)
