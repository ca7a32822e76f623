import uuid
from datetime import timedelta

from celery import shared_task

from anamel.core.tasks import enqueue_task, route_to_video_queue, schedule_periodic_task
from anamel.core.transactions import commit
from anamel.features.calls import operations, recording_lifecycle


@shared_task
def end_unreported_calls() -> None:
    for booking_id in operations.list_unreported_booking_ids():
        operations.interrupt_unreported_call(booking_id)
        commit()


@shared_task
def finish_recording(media_id: str) -> None:
    recording_lifecycle.finish_recording(uuid.UUID(media_id))
    commit()


@shared_task
def recover_recordings() -> None:
    """Finish the recordings whose stream server was killed or lost the database."""
    for media_id in recording_lifecycle.list_abandoned_media_ids():
        enqueue_task(finish_recording, str(media_id))
    commit()


route_to_video_queue(finish_recording)
schedule_periodic_task(end_unreported_calls, timedelta(seconds=15))
schedule_periodic_task(recover_recordings, timedelta(minutes=1))
