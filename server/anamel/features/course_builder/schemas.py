from datetime import UTC

from marshmallow import fields, validate

from anamel.core.pagination import create_page_schema
from anamel.core.schemas import RequestSchema, TextField
from anamel.features.courses.models import CourseLevel, CourseTopic
from anamel.features.courses.schemas import (
    MAX_OPTION_COUNT,
    MAX_PRICE,
    MAX_QUESTION_COUNT,
    CourseSchema,
    LessonSchema,
    QuizOutlineSchema,
    QuizQuestionSchema,
)

MAX_ITEM_COUNT = 100
MAX_PRACTICE_SIGN_COUNT = 12


class _TitledInputSchema(RequestSchema):
    title = TextField(max_length=80, required=True)


class _DescribedInputSchema(_TitledInputSchema):
    description = TextField(min_length=0, max_length=500, load_default="")


class CourseInputSchema(_DescribedInputSchema):
    level = fields.Enum(CourseLevel, by_value=True, required=True)
    topic = fields.Enum(CourseTopic, by_value=True, required=True)
    price = fields.Integer(required=True, strict=True, validate=validate.Range(0, MAX_PRICE))


class CoursePublicationSchema(RequestSchema):
    published = fields.Boolean(required=True)


class CourseOrderSchema(RequestSchema):
    item_ids = fields.List(
        fields.UUID(), required=True, validate=validate.Length(max=MAX_ITEM_COUNT)
    )


class RecordedLessonInputSchema(_DescribedInputSchema):
    video_id = fields.UUID(required=True)
    sign_ids = fields.List(
        TextField(max_length=100),
        load_default=list,
        validate=validate.Length(max=MAX_PRACTICE_SIGN_COUNT),
    )


class LiveLessonInputSchema(_DescribedInputSchema):
    live_at = fields.AwareDateTime(required=True, default_timezone=UTC)
    duration_minutes = fields.Integer(required=True, strict=True, validate=validate.Range(15, 120))


class QuizQuestionInputSchema(RequestSchema):
    prompt = TextField(max_length=200, required=True)
    media_id = fields.UUID(load_default=None)
    options = fields.List(
        TextField(max_length=80), required=True, validate=validate.Length(2, MAX_OPTION_COUNT)
    )
    correct_index = fields.Integer(strict=True, load_default=None)


class QuizInputSchema(_TitledInputSchema):
    pass_mark = fields.Integer(required=True, strict=True, validate=validate.Range(1, 100))
    questions = fields.List(
        fields.Nested(QuizQuestionInputSchema),
        required=True,
        validate=validate.Length(1, MAX_QUESTION_COUNT),
    )


class TeacherQuizQuestionSchema(QuizQuestionSchema):
    correct_index = fields.Integer()


class TeacherQuizSchema(QuizOutlineSchema):
    questions = fields.List(fields.Nested(TeacherQuizQuestionSchema))


class TeacherCourseSchema(CourseSchema):
    lessons = fields.List(fields.Nested(LessonSchema))
    quizzes = fields.List(fields.Nested(TeacherQuizSchema))


CoursePageSchema = create_page_schema(CourseSchema)
