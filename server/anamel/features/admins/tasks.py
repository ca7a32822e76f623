from datetime import timedelta

from celery import shared_task

from anamel.core.tasks import schedule_periodic_task
from anamel.core.transactions import commit
from anamel.features.admins.user_counts import merge_user_count_changes


@shared_task
def compact_user_count() -> None:
    merge_user_count_changes()
    commit()


schedule_periodic_task(compact_user_count, timedelta(hours=1))
