from marshmallow import fields, validate

from anamel.core.pagination import create_page_schema
from anamel.core.schemas import RequestSchema, ResponseSchema, TextField
from anamel.features.personal_signs.models import TakeStatus
from anamel.features.signs.models import ClipRefusal
from anamel.features.signs.schemas import SignKeyframeSchema
from anamel.features.signs.vocabulary import MAX_TEXT_LENGTH

MIN_TAKE_COUNT = 2
MAX_TAKE_COUNT = 3


class PersonalSignTakeInputSchema(RequestSchema):
    media_id = fields.UUID(required=True)


class PersonalSignTakeSchema(ResponseSchema):
    id = fields.UUID()
    status = fields.Enum(TakeStatus, by_value=True)
    refusal = fields.Enum(ClipRefusal, by_value=True, allow_none=True)
    keyframes = fields.List(fields.Nested(SignKeyframeSchema), allow_none=True)


class PersonalSignTextSchema(RequestSchema):
    text = TextField(max_length=MAX_TEXT_LENGTH, required=True)


class PersonalSignInputSchema(PersonalSignTextSchema):
    take_ids = fields.List(
        fields.UUID(), required=True, validate=validate.Length(MIN_TAKE_COUNT, MAX_TAKE_COUNT)
    )


class PersonalSignSchema(ResponseSchema):
    id = fields.UUID()
    text = fields.String()
    created_at = fields.AwareDateTime()


PersonalSignPageSchema = create_page_schema(PersonalSignSchema)


class PersonalSignDetailSchema(PersonalSignSchema):
    takes = fields.List(fields.Nested(PersonalSignTakeSchema))
