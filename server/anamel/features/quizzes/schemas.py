from marshmallow import fields, validate

from anamel.core.schemas import RequestSchema, ResponseSchema
from anamel.features.courses.schemas import (
    MAX_OPTION_COUNT,
    MAX_QUESTION_COUNT,
    QuizOutlineSchema,
    QuizQuestionSchema,
)


class QuizSchema(QuizOutlineSchema):
    questions = fields.List(fields.Nested(QuizQuestionSchema))


class QuizAnswerSchema(RequestSchema):
    question_id = fields.UUID(required=True)
    option_index = fields.Integer(
        required=True, strict=True, validate=validate.Range(min=0, max=MAX_OPTION_COUNT - 1)
    )


class QuizAttemptSchema(RequestSchema):
    answers = fields.List(
        fields.Nested(QuizAnswerSchema),
        required=True,
        validate=validate.Length(min=1, max=MAX_QUESTION_COUNT),
    )


class QuizResultSchema(ResponseSchema):
    correct_count = fields.Integer()
    question_count = fields.Integer()
    is_passed = fields.Boolean()
    correct_question_ids = fields.List(fields.UUID())
    certificate_id = fields.UUID(allow_none=True)
