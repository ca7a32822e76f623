"""Turns the video of a `SignClip` into a template. Extraction runs only in the worker."""

import logging
import uuid
from datetime import timedelta
from typing import Any, TypeVar

from celery import Task
from sqlalchemy import ColumnElement, Select, delete, select

from anamel.core.clock import get_current_time
from anamel.core.database import db
from anamel.core.tasks import enqueue_task
from anamel.core.transactions import rollback
from anamel.features.media.deletion import delete_media
from anamel.features.media.storage import get_media_path
from anamel.features.signs.models import ClipRefusal, SignClip
from anamel.recognition.errors import RecognitionError

logger = logging.getLogger(__name__)

Clip = TypeVar("Clip", bound=SignClip)

RECOVERY_INTERVAL = timedelta(minutes=2)


def _select_unprocessed_clips(clip_class: type[Clip]) -> Select[Clip]:
    return select(clip_class).where(clip_class.media_id.is_not(None), clip_class.template.is_(None))


def _extract_values(media_id: uuid.UUID) -> dict[str, object]:
    # Imported here, so that the API process does not load the trackers.
    from anamel.recognition.animation import create_animation
    from anamel.recognition.learning import extract_template

    try:
        template = extract_template(get_media_path(media_id))
        keyframes = create_animation(template).to_keyframes()
        return {"template": template.to_bytes(), "keyframes": keyframes}
    except RecognitionError as error:
        return {"refusal": ClipRefusal(error.code)}
    except Exception:
        # A retry would fail in the same way, and the user is waiting for an answer.
        logger.exception("Template extraction failed for media %s", media_id)
        return {"refusal": ClipRefusal.RECOGNITION_FAILED}


def extract_clip(clip_class: type[Clip], clip_id: uuid.UUID) -> Clip | None:
    """Set the clip's template and keyframes, or its refusal, and return it locked.

    Returns None if the clip is deleted or already processed, so a task may run twice.
    """
    statement = _select_unprocessed_clips(clip_class).where(clip_class.id == clip_id)
    media_id = db.session.scalar(statement.with_only_columns(clip_class.media_id))
    if media_id is None:
        return None
    # Extraction takes seconds, so it holds neither a row lock nor a connection.
    rollback()
    values = _extract_values(media_id)

    clip = db.session.scalar(statement.with_for_update())
    if clip:
        for name, value in values.items():
            setattr(clip, name, value)
        if clip.refusal:
            delete_clip_video(clip)
    return clip


def enqueue_stalled_clips(clip_class: type[Clip], task: "Task[Any, Any]") -> None:
    """Enqueue `task` again for the clips whose first task was lost."""
    is_stalled = clip_class.created_at < get_current_time() - RECOVERY_INTERVAL
    for clip in db.session.scalars(_select_unprocessed_clips(clip_class).where(is_stalled)):
        enqueue_task(task, str(clip.id))


def delete_clip_video(clip: SignClip) -> None:
    media_id, clip.media_id = clip.media_id, None
    delete_media(media_id)


def delete_clips(clip_class: type[Clip], *conditions: ColumnElement[bool]) -> None:
    """Delete the rows, and with them their templates and videos."""
    statement = delete(clip_class).where(*conditions).returning(clip_class.media_id)
    delete_media(*db.session.scalars(statement).all())
