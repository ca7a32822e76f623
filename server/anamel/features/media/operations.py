import uuid
from dataclasses import asdict
from datetime import timedelta
from pathlib import Path

import gevent
from sqlalchemy import select
from werkzeug.datastructures import FileStorage

from anamel.core.clock import get_current_time
from anamel.core.database import db
from anamel.core.errors import ApiError
from anamel.core.tasks import enqueue_task
from anamel.features.accounts.models import User
from anamel.features.media.deletion import delete_media_where
from anamel.features.media.inspection import MediaProperties, sanitize_image, sanitize_video
from anamel.features.media.limits import CONVERTED_KINDS, UPLOAD_LIMITS
from anamel.features.media.models import ConversionStatus, Media, MediaKind
from anamel.features.media.storage import Variant, create_temporary_directory, move_into_storage
from anamel.features.media.tasks import convert_media

UNCLAIMED_LIFETIME = timedelta(days=1)


def _sanitize_file(kind: MediaKind, source_path: Path, output_path: Path) -> MediaProperties:
    limits = UPLOAD_LIMITS.get(kind)
    if limits and limits.max_seconds is None:
        return sanitize_image(source_path, output_path)
    return sanitize_video(source_path, output_path, limits.max_seconds if limits else None)


def _sanitize_in_thread(kind: MediaKind, source_path: Path, output_path: Path) -> MediaProperties:
    """Keep FFmpeg and Pillow off the API's event loop."""

    def sanitize_or_return_error() -> MediaProperties | ApiError:
        try:
            return _sanitize_file(kind, source_path, output_path)
        except ApiError as error:
            # gevent's pool would log a raised refusal as a crash.
            return error

    result = gevent.get_hub().threadpool.apply(sanitize_or_return_error)
    if isinstance(result, ApiError):
        raise result
    return result


def store_media_file(owner_id: uuid.UUID, kind: MediaKind, path: Path) -> Media:
    """Check the file at `path` and store a sanitized copy, which does not expire."""
    with create_temporary_directory() as directory:
        output_path = Path(directory, "sanitized")
        properties = _sanitize_in_thread(kind, path, output_path)
        media = Media(owner_id=owner_id, kind=kind, **asdict(properties))
        db.session.add(media)
        db.session.flush()
        move_into_storage(output_path, media.id, Variant.ORIGINAL)
    if kind in CONVERTED_KINDS:
        media.conversion_status = ConversionStatus.PENDING
        enqueue_task(convert_media, str(media.id))
    return media


def store_upload(user: User, kind: MediaKind, file: FileStorage) -> Media:
    """Store an upload, which expires unless a feature claims it."""
    with create_temporary_directory() as directory:
        upload_path = Path(directory, "upload")
        file.save(upload_path)
        media = store_media_file(user.id, kind, upload_path)
    media.expires_at = get_current_time() + UNCLAIMED_LIFETIME
    return media


def get_owned_media(user: User, media_id: uuid.UUID, *kinds: MediaKind) -> Media:
    """Lock and return the user's media of one of `kinds`."""
    statement = select(Media).filter_by(id=media_id, owner_id=user.id).where(Media.kind.in_(kinds))
    media = db.session.scalar(statement.with_for_update())
    if media is None:
        message = f"The user has no media {media_id} of kind {' or '.join(kinds)}"
        raise ApiError("media_unavailable", message)
    return media


def claim_media(user: User, media_id: uuid.UUID, *kinds: MediaKind) -> Media:
    """Keep the user's upload for good. Claiming it again changes nothing."""
    media = get_owned_media(user, media_id, *kinds)
    media.expires_at = None
    return media


def delete_owned_media(user_id: uuid.UUID) -> None:
    """Delete all of a user's media, once no other row refers to it."""
    delete_media_where(Media.owner_id == user_id)
