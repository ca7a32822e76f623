from marshmallow import fields, validate

from anamel.core.pagination import create_page_schema
from anamel.core.schemas import RequestSchema, ResponseSchema
from anamel.features.courses.schemas import MAX_PRICE, CourseSchema


class CoursePurchaseInputSchema(RequestSchema):
    price = fields.Integer(required=True, strict=True, validate=validate.Range(1, MAX_PRICE))


class CourseEarningSchema(ResponseSchema):
    id = fields.UUID(attribute="course.id")
    course = fields.Nested(CourseSchema)
    learner_count = fields.Integer()
    certificate_count = fields.Integer()
    gross_amount = fields.Integer()
    amount = fields.Integer()


CourseEarningPageSchema = create_page_schema(CourseEarningSchema)
