"""A recording's rows exist from its first frame, so deletion and recovery always find its file."""

import os
import uuid
from collections.abc import Sequence
from datetime import timedelta
from pathlib import Path

from sqlalchemy import select, update

from anamel.core.clock import get_current_time
from anamel.core.database import db
from anamel.core.errors import ConflictError
from anamel.features.bookings.transitions import lock_booking
from anamel.features.calls.models import Recording
from anamel.features.calls.recordings import require_recording_consent
from anamel.features.media import storage
from anamel.features.media.deletion import delete_media
from anamel.features.media.inspection import sanitize_video
from anamel.features.media.models import Media, MediaKind

HEARTBEAT_TIMEOUT = timedelta(seconds=30)
_BOX_HEADER_BYTES = 8


def start_recording(
    booking_id: uuid.UUID, user_id: uuid.UUID, width: int, height: int
) -> uuid.UUID:
    """Return the id of new media, whose empty file the caller fills with fragmented MP4."""
    media = Media(
        owner_id=user_id,
        kind=MediaKind.RECORDING,
        content_type="video/mp4",
        width=width,
        height=height,
    )
    db.session.add(media)
    # Deleting an account ends the call under this lock, and then deletes its recordings.
    lock_booking(booking_id)
    require_recording_consent(booking_id)
    now = get_current_time()
    db.session.add(Recording(booking_id=booking_id, media=media, started_at=now, heartbeat_at=now))
    storage.get_media_directory(media.id).mkdir(parents=True)
    storage.get_media_path(media.id).touch()
    return media.id


def record_heartbeat(media_id: uuid.UUID) -> None:
    """Raise `recording_not_allowed` if the recording was deleted or finished meanwhile."""
    statement = (
        update(Recording)
        .where(Recording.media_id == media_id, Recording.heartbeat_at.is_not(None))
        .values(heartbeat_at=get_current_time())
        .returning(Recording.id)
    )
    if db.session.scalar(statement) is None:
        raise ConflictError("recording_not_allowed", f"Recording {media_id} is no longer open")


def list_abandoned_media_ids() -> Sequence[uuid.UUID]:
    is_overdue = Recording.heartbeat_at < get_current_time() - HEARTBEAT_TIMEOUT
    return db.session.scalars(select(Recording.media_id).where(is_overdue)).all()


def finish_recording(media_id: uuid.UUID) -> None:
    """Remux the complete fragments into a seekable MP4. A recording without one is deleted."""
    # Deletion locks the media first too. Only unfinished media has no duration.
    statement = select(Media).filter_by(id=media_id, duration_ms=None).with_for_update()
    media = db.session.scalar(statement)
    if media is None:
        return
    path = storage.get_media_path(media_id)
    byte_count = _count_complete_bytes(path)
    if byte_count == 0:
        delete_media(media_id)
        return
    os.truncate(path, byte_count)
    with storage.create_temporary_directory() as directory:
        output_path = Path(directory, "recording.mp4")
        properties = sanitize_video(path, output_path, max_seconds=None)
        storage.move_into_storage(output_path, media_id, storage.Variant.ORIGINAL)
    media.width, media.height = properties.width, properties.height
    media.duration_ms = properties.duration_ms
    db.session.execute(update(Recording).filter_by(media_id=media_id).values(heartbeat_at=None))


def _count_complete_bytes(path: Path) -> int:
    """Return the end offset of the MP4's last complete `mdat` box, which closes a fragment."""
    file_size = path.stat().st_size
    offset = complete_byte_count = 0
    with path.open("rb") as file:
        while header := file.read(_BOX_HEADER_BYTES):
            box_size = int.from_bytes(header[:4])
            offset += box_size
            if box_size < _BOX_HEADER_BYTES or offset > file_size:
                break
            if header[4:] == b"mdat":
                complete_byte_count = offset
            file.seek(offset)
    return complete_byte_count
