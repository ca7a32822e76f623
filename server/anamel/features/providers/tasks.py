from datetime import timedelta

from celery import shared_task

from anamel.core.tasks import schedule_periodic_task
from anamel.core.transactions import commit
from anamel.features.providers import presence


@shared_task
def expire_heartbeats() -> None:
    presence.expire_heartbeats()
    commit()


schedule_periodic_task(expire_heartbeats, timedelta(seconds=10))
