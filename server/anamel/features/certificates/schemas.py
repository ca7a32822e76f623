from marshmallow import fields

from anamel.core.pagination import create_page_schema
from anamel.core.schemas import ResponseSchema
from anamel.features.courses.models import CourseLevel


class CertificateSchema(ResponseSchema):
    id = fields.UUID()
    serial = fields.String()
    learner_name = fields.String()
    teacher_name = fields.String()
    course_title = fields.String()
    level = fields.Enum(CourseLevel, by_value=True)
    created_at = fields.AwareDateTime()


CertificatePageSchema = create_page_schema(CertificateSchema)
