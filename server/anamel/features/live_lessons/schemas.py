from marshmallow import fields

from anamel.core.pagination import create_page_schema
from anamel.core.schemas import RequestSchema, ResponseSchema
from anamel.features.calls.signals import PeerSignalSchema
from anamel.features.courses.schemas import CourseMemberSchema
from anamel.features.live_lessons.scheduling import LivePhase
from anamel.features.streaming.schemas import IceServerSchema


class LiveLessonSchema(ResponseSchema):
    id = fields.UUID(attribute="lesson.id")
    course_id = fields.UUID(attribute="lesson.course_id")
    title = fields.String(attribute="lesson.title")
    description = fields.String(attribute="lesson.description")
    live_at = fields.AwareDateTime(attribute="lesson.live_at")
    duration_minutes = fields.Integer(attribute="lesson.duration_minutes")
    teacher = fields.Nested(CourseMemberSchema, attribute="lesson.course.teacher")
    phase = fields.Enum(LivePhase, by_value=True)
    free_seat_count = fields.Integer()
    has_seat = fields.Boolean()
    is_completed = fields.Boolean()
    is_teacher_unavailable = fields.Boolean()
    enrollment_id = fields.UUID(allow_none=True, metadata={"description": "Null for the teacher."})


class LiveAttendeeSchema(CourseMemberSchema):
    has_seat = fields.Boolean()
    is_completed = fields.Boolean()


class LiveRoomSchema(ResponseSchema):
    title = fields.String()
    is_teacher = fields.Boolean()
    peers = fields.List(fields.Nested(CourseMemberSchema))
    ice_servers = fields.List(fields.Nested(IceServerSchema))


class LiveLeaveSchema(RequestSchema):
    lesson_id = fields.UUID(required=True)


class LiveSignalInputSchema(LiveLeaveSchema):
    recipient_id = fields.UUID(required=True)
    signal = fields.Nested(PeerSignalSchema, required=True)


class LiveEventSchema(ResponseSchema):
    lesson_id = fields.UUID()
    sender = fields.Nested(CourseMemberSchema)


class LiveSignalSchema(LiveEventSchema):
    signal = fields.Nested(PeerSignalSchema)


LiveAttendeePageSchema = create_page_schema(LiveAttendeeSchema)
