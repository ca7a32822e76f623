import uuid

from celery import shared_task

from anamel.core.tasks import route_to_video_queue, schedule_periodic_task
from anamel.core.transactions import commit
from anamel.features.contributions.events import contribution_update_event
from anamel.features.contributions.models import Contribution, ContributionStatus
from anamel.features.signs.clips import RECOVERY_INTERVAL, enqueue_stalled_clips, extract_clip


@shared_task
def process_contribution(contribution_id: str) -> None:
    if contribution := extract_clip(Contribution, uuid.UUID(contribution_id)):
        contribution.status = (
            ContributionStatus.REJECTED if contribution.refusal else ContributionStatus.UPLOADED
        )
        contribution_update_event.emit_to_user(contribution.user_id, contribution)
    commit()


@shared_task
def recover_contributions() -> None:
    enqueue_stalled_clips(Contribution, process_contribution)
    commit()


route_to_video_queue(process_contribution)
schedule_periodic_task(recover_contributions, RECOVERY_INTERVAL)
