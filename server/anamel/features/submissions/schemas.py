from marshmallow import fields

from anamel.core.pagination import PageQuerySchema, create_page_schema
from anamel.core.schemas import RequestSchema, ResponseSchema, TextField
from anamel.features.courses.schemas import CourseMemberSchema, LessonSchema
from anamel.features.media.schemas import MediaLinkSchema
from anamel.features.submissions.models import SubmissionStatus


class SubmissionInputSchema(RequestSchema):
    lesson_id = fields.UUID(required=True)
    video_id = fields.UUID(required=True)


class FeedbackInputSchema(RequestSchema):
    text = TextField(min_length=0, max_length=2000, load_default="")
    video_id = fields.UUID(load_default=None)


class FeedbackQueueQuerySchema(PageQuerySchema):
    status = fields.Enum(SubmissionStatus, by_value=True, required=True)


class SubmissionSummarySchema(ResponseSchema):
    id = fields.UUID()
    status = fields.Enum(SubmissionStatus, by_value=True)
    created_at = fields.AwareDateTime()
    learner = fields.Nested(CourseMemberSchema, attribute="enrollment.user")
    lesson_title = fields.String(attribute="lesson.title")
    feedback = fields.String(allow_none=True)


class SubmissionSchema(SubmissionSummarySchema):
    enrollment_id = fields.UUID()
    is_teacher_unavailable = fields.Boolean(attribute="enrollment.is_teacher_unavailable")
    teacher = fields.Nested(CourseMemberSchema, attribute="enrollment.course.teacher")
    lesson = fields.Nested(LessonSchema)
    video = fields.Nested(MediaLinkSchema)
    feedback_video = fields.Nested(MediaLinkSchema, allow_none=True)


SubmissionSummaryPageSchema = create_page_schema(SubmissionSummarySchema)
