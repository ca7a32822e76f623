import uuid
from datetime import timedelta

from celery import shared_task

from anamel.core.clock import get_current_time
from anamel.core.tasks import route_to_video_queue, schedule_periodic_task
from anamel.core.transactions import commit
from anamel.features.personal_signs.models import PersonalSignTake, TakeStatus
from anamel.features.signs.clips import (
    RECOVERY_INTERVAL,
    delete_clip_video,
    delete_clips,
    enqueue_stalled_clips,
    extract_clip,
)

UNSAVED_TAKE_LIFETIME = timedelta(days=1)


@shared_task
def process_take(take_id: str) -> None:
    if take := extract_clip(PersonalSignTake, uuid.UUID(take_id)):
        take.status = TakeStatus.REFUSED if take.refusal else TakeStatus.READY
        delete_clip_video(take)
    commit()


@shared_task
def clean_up_takes() -> None:
    """Delete the takes that never became a sign, and recover lost tasks."""
    delete_clips(
        PersonalSignTake,
        PersonalSignTake.personal_sign_id.is_(None),
        PersonalSignTake.created_at < get_current_time() - UNSAVED_TAKE_LIFETIME,
    )
    enqueue_stalled_clips(PersonalSignTake, process_take)
    commit()


route_to_video_queue(process_take)
schedule_periodic_task(clean_up_takes, RECOVERY_INTERVAL)
