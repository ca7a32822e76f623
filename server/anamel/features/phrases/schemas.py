from typing import Any

from marshmallow import ValidationError, fields, validate, validates_schema

from anamel.core.schemas import MAX_SAFE_INTEGER, RequestSchema, ResponseSchema, TextField
from anamel.features.phrases.models import BoardCategory

MAX_BATCH_SIZE = 50
MAX_TEXT_LENGTH = 200
MAX_ORDER = 1_000_000_000


class PhraseSchema(ResponseSchema):
    id = fields.UUID()
    board_category = fields.Enum(BoardCategory, by_value=True)
    text_ar = TextField(min_length=0, max_length=MAX_TEXT_LENGTH)
    text_en = TextField(min_length=0, max_length=MAX_TEXT_LENGTH)
    vowelled_text = TextField(min_length=0, max_length=2 * MAX_TEXT_LENGTH)
    icon = TextField(max_length=60)
    order = fields.Integer(validate=validate.Range(min=0, max=MAX_ORDER))
    updated_at_ms = fields.Integer(validate=validate.Range(min=0, max=MAX_SAFE_INTEGER))

    @validates_schema
    def validate_text_presence(self, data: dict[str, Any], **_options: Any) -> None:
        if not data["text_ar"] and not data["text_en"]:
            raise ValidationError("One of textAr and textEn must not be empty.", "textAr")


class PhraseChangesSchema(RequestSchema):
    phrases = fields.List(
        fields.Nested(PhraseSchema), required=True, validate=validate.Length(max=MAX_BATCH_SIZE)
    )
    deleted_ids = fields.List(
        fields.UUID(), required=True, validate=validate.Length(max=MAX_BATCH_SIZE)
    )


class PhraseBoardSchema(ResponseSchema):
    phrases = fields.List(fields.Nested(PhraseSchema))
