from marshmallow import fields

from anamel.core.pagination import PageQuerySchema, create_page_schema
from anamel.core.schemas import ResponseSchema
from anamel.features.courses.models import CourseLevel
from anamel.features.courses.schemas import (
    CourseSchema,
    LessonOutlineSchema,
    LessonSchema,
    QuizOutlineSchema,
)


class CourseListQuerySchema(PageQuerySchema):
    level = fields.Enum(CourseLevel, by_value=True)
    enrolled = fields.Boolean(load_default=False)


class EnrollmentSummarySchema(ResponseSchema):
    id = fields.UUID()
    completed_lesson_ids = fields.List(fields.UUID())
    certificate_id = fields.UUID(allow_none=True)


class QuizScoreSchema(ResponseSchema):
    quiz_id = fields.UUID()
    correct_count = fields.Integer()
    question_count = fields.Integer()
    is_passed = fields.Boolean()


class EnrollmentSchema(EnrollmentSummarySchema):
    is_teacher_unavailable = fields.Boolean()
    quiz_scores = fields.List(fields.Nested(QuizScoreSchema))


class CourseSummarySchema(ResponseSchema):
    id = fields.UUID(attribute="course.id")
    course = fields.Nested(CourseSchema)
    lesson_count = fields.Integer()
    enrollment = fields.Nested(EnrollmentSummarySchema, allow_none=True)
    unread_message_count = fields.Integer()


class CourseDetailSchema(ResponseSchema):
    course = fields.Nested(CourseSchema)
    lessons = fields.List(fields.Nested(LessonOutlineSchema), attribute="course.lessons")
    quizzes = fields.List(fields.Nested(QuizOutlineSchema), attribute="course.quizzes")
    enrollment = fields.Nested(EnrollmentSchema, allow_none=True)
    reviewed_lesson_ids = fields.List(fields.UUID())
    unread_message_count = fields.Integer()


class LessonDetailSchema(ResponseSchema):
    lesson = fields.Nested(LessonSchema)
    is_completed = fields.Boolean()
    is_teacher_unavailable = fields.Boolean()
    saved_item_id = fields.UUID(allow_none=True)


CourseSummaryPageSchema = create_page_schema(CourseSummarySchema)
