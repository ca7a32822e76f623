import uuid
from functools import partial

from sqlalchemy import ColumnElement, delete

from anamel.core.database import db
from anamel.core.transactions import run_after_commit
from anamel.features.media.models import DeletedMedia, Media
from anamel.features.media.storage import get_media_directory, remove_directory


def delete_media_where(*conditions: ColumnElement[bool]) -> None:
    """Delete the rows now and their files after the commit; a periodic task covers a crash."""
    for media_id in db.session.scalars(delete(Media).where(*conditions).returning(Media.id)).all():
        db.session.add(DeletedMedia(id=media_id))
        run_after_commit(partial(remove_directory, get_media_directory(media_id)))


def delete_media(*media_ids: uuid.UUID | None) -> None:
    """Delete media that no row refers to any more. None and unknown ids are ignored."""
    delete_media_where(Media.id.in_([media_id for media_id in media_ids if media_id]))
