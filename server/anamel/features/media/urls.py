"""Short-lived signed URLs. Whoever creates one has checked that the reader may see the media."""

import uuid
from datetime import timedelta

from flask import Response, send_file
from itsdangerous import BadData, URLSafeTimedSerializer

from anamel.core.config import get_config
from anamel.core.database import db
from anamel.core.errors import ForbiddenError, NotFoundError
from anamel.features.media.limits import ADMIN_ONLY_KINDS
from anamel.features.media.models import ConversionStatus, Media
from anamel.features.media.storage import Variant, get_media_path

URL_LIFETIME = timedelta(minutes=30)

_CONTENT_TYPES = {Variant.PLAYBACK: "video/mp4", Variant.POSTER: "image/jpeg"}


def _create_serializer() -> URLSafeTimedSerializer:
    return URLSafeTimedSerializer(get_config().secret_key, salt="media-url")


def _sign_url(media: Media, variant: Variant) -> str:
    return "/media/files/" + _create_serializer().dumps([media.id.hex, variant])


def create_media_url(media: Media) -> str:
    """Return a path on the API or the console. It serves the converted MP4 once that exists."""
    is_converted = media.conversion_status is ConversionStatus.DONE
    return _sign_url(media, Variant.PLAYBACK if is_converted else Variant.ORIGINAL)


def create_poster_url(media: Media) -> str | None:
    is_converted = media.conversion_status is ConversionStatus.DONE
    return _sign_url(media, Variant.POSTER) if is_converted else None


def send_media_file(token: str, *, is_admin: bool = False) -> Response:
    """Serve the file that `token` names, with range requests."""
    try:
        media_id, variant = _create_serializer().loads(token, max_age=URL_LIFETIME.seconds)
    except BadData as error:
        raise ForbiddenError("The media URL is invalid or expired", "media_url_expired") from error
    media = db.session.get(Media, uuid.UUID(media_id))
    if media is None:
        raise NotFoundError("Media", media_id)
    if media.kind in ADMIN_ONLY_KINDS and not is_admin:
        raise ForbiddenError(f"Media of kind {media.kind} is served only by the admin console")

    content_type = _CONTENT_TYPES.get(variant, media.content_type)
    response = send_file(get_media_path(media.id, variant), content_type)
    response.headers["Cache-Control"] = "private, no-store"
    return response
