"""The parts of a course that both learners and its teacher receive."""

from marshmallow import fields

from anamel.core.schemas import ResponseSchema
from anamel.features.courses.models import CourseLevel, CourseTopic
from anamel.features.media.schemas import MediaLinkSchema

MAX_PRICE = 500_000
MAX_QUESTION_COUNT = 30
MAX_OPTION_COUNT = 4


class CourseMemberSchema(ResponseSchema):
    id = fields.UUID()
    name = fields.String()


class CourseSchema(ResponseSchema):
    id = fields.UUID()
    title = fields.String()
    description = fields.String()
    level = fields.Enum(CourseLevel, by_value=True)
    topic = fields.Enum(CourseTopic, by_value=True)
    price = fields.Integer()
    published = fields.Boolean()
    teacher = fields.Nested(CourseMemberSchema)


class CourseItemSchema(ResponseSchema):
    id = fields.UUID()
    course_id = fields.UUID()
    position = fields.Integer()
    title = fields.String()


class LessonOutlineSchema(CourseItemSchema):
    duration_minutes = fields.Integer()
    live_at = fields.AwareDateTime(allow_none=True)


class LessonSchema(LessonOutlineSchema):
    description = fields.String()
    video = fields.Nested(MediaLinkSchema, allow_none=True)
    sign_ids = fields.List(fields.String())


class QuizOutlineSchema(CourseItemSchema):
    pass_mark = fields.Integer()


class QuizQuestionSchema(ResponseSchema):
    id = fields.UUID()
    prompt = fields.String()
    media = fields.Nested(MediaLinkSchema, allow_none=True)
    options = fields.List(fields.String())
