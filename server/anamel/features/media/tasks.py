import logging
import uuid
from datetime import timedelta
from pathlib import Path

import av
from celery import shared_task
from sqlalchemy import select

from anamel.core.clock import get_current_time
from anamel.core.database import db
from anamel.core.tasks import enqueue_task, route_to_video_queue, schedule_periodic_task
from anamel.core.transactions import commit
from anamel.features.media import storage
from anamel.features.media.deletion import delete_media_where
from anamel.features.media.models import ConversionStatus, DeletedMedia, Media
from anamel.features.media.storage import Variant
from anamel.features.media.transcoding import (
    TranscodeOptions,
    scale_to_even_size,
    transcode_video,
    write_poster,
)

logger = logging.getLogger(__name__)

MAX_PLAYBACK_SIDE = 1280
CLEANUP_INTERVAL = timedelta(minutes=10)
MAX_TEMPORARY_FILE_AGE = timedelta(hours=12)


def _write_playback_files(media: Media, directory: Path) -> None:
    scale = min(1.0, MAX_PLAYBACK_SIDE / max(media.width, media.height))
    size = scale_to_even_size(media.width, media.height, scale)
    options = TranscodeOptions(size, encoder_options={"preset": "veryfast", "crf": "23"})
    transcode_video(storage.get_media_path(media.id), directory / Variant.PLAYBACK, options)
    write_poster(directory / Variant.PLAYBACK, directory / Variant.POSTER)


@shared_task
def convert_media(media_id: str) -> None:
    """Write the playback MP4 and the poster image."""
    select_pending = select(Media).filter_by(
        id=uuid.UUID(media_id), conversion_status=ConversionStatus.PENDING
    )
    media = db.session.scalar(select_pending)
    if media is None:
        return
    # Releases the connection for the duration of the conversion.
    commit()

    with storage.create_temporary_directory() as directory:
        try:
            _write_playback_files(media, Path(directory))
            status = ConversionStatus.DONE
        except (av.FFmpegError, ValueError):
            logger.warning("Media %s cannot be converted", media_id, exc_info=True)
            status = ConversionStatus.FAILED
        # The lock keeps a concurrent deletion from leaving these files behind.
        if db.session.scalar(select_pending.with_for_update()):
            media.conversion_status = status
            if status is ConversionStatus.DONE:
                for variant in (Variant.PLAYBACK, Variant.POSTER):
                    storage.move_into_storage(Path(directory, variant), media.id, variant)
            commit()


@shared_task
def clean_up_media() -> None:
    """Delete expired media, and finish what a crash interrupted."""
    now = get_current_time()
    delete_media_where(Media.expires_at <= now)
    commit()

    for deleted_media in db.session.scalars(select(DeletedMedia).with_for_update(skip_locked=True)):
        storage.remove_directory(storage.get_media_directory(deleted_media.id))
        db.session.delete(deleted_media)

    select_stalled = select(Media.id).where(
        Media.conversion_status == ConversionStatus.PENDING,
        Media.created_at < now - CLEANUP_INTERVAL,
    )
    for media_id in db.session.scalars(select_stalled):
        enqueue_task(convert_media, str(media_id))
    commit()

    for directory in storage.get_temporary_root().iterdir():
        if directory.stat().st_mtime < (now - MAX_TEMPORARY_FILE_AGE).timestamp():
            storage.remove_directory(directory)


route_to_video_queue(convert_media)
schedule_periodic_task(clean_up_media, CLEANUP_INTERVAL)
