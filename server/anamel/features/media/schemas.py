from flask_smorest.fields import Upload
from marshmallow import fields, validate

from anamel.core.schemas import RequestSchema, ResponseSchema
from anamel.features.media.limits import UPLOAD_LIMITS
from anamel.features.media.models import ConversionStatus, MediaKind
from anamel.features.media.urls import create_media_url, create_poster_url


class UploadQuerySchema(RequestSchema):
    kind = fields.String(required=True, validate=validate.OneOf([k.value for k in UPLOAD_LIMITS]))


class UploadFileSchema(RequestSchema):
    file = Upload(required=True)


class MediaSchema(ResponseSchema):
    id = fields.UUID()
    kind = fields.Enum(MediaKind, by_value=True)
    width = fields.Integer()
    height = fields.Integer()
    duration_ms = fields.Integer(allow_none=True)
    conversion_status = fields.Enum(ConversionStatus, by_value=True)


class MediaLinkSchema(MediaSchema):
    """Media with signed URLs, which are paths on the API."""

    url = fields.Function(create_media_url, metadata={"type": "string"})
    poster_url = fields.Function(create_poster_url, allow_none=True, metadata={"type": "string"})
