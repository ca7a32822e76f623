from marshmallow import fields, validate

from anamel.core.schemas import RequestSchema, ResponseSchema
from anamel.recognition.segments import Framing, Mode


class TranslationStartSchema(RequestSchema):
    mode = fields.Enum(Mode, by_value=True, required=True)


class TranslationSignalSchema(RequestSchema):
    """The empty payload of an event whose name says everything."""


class TranslationFrameSchema(RequestSchema):
    image = fields.String(required=True, metadata={"description": "An unmirrored JPEG in Base64."})
    t_ms = fields.Integer(
        required=True,
        validate=validate.Range(min=0, max=2**53),
        metadata={"description": "The capture time, on any increasing clock."},
    )


class TranslationAlternativeSchema(ResponseSchema):
    sign_id = fields.String()
    text = fields.String()
    confidence = fields.Float()


class TranslationSegmentSchema(TranslationAlternativeSchema):
    t_ms = fields.Integer(metadata={"description": "When the sign ended, since the stream opened."})
    starts_word = fields.Boolean()
    alternatives = fields.List(fields.Nested(TranslationAlternativeSchema))


class TranslationFramingSchema(ResponseSchema):
    framing = fields.Enum(Framing, by_value=True)
