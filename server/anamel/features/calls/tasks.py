from datetime import timedelta

from celery import shared_task

from anamel.core.tasks import schedule_periodic_task
from anamel.core.transactions import commit
from anamel.features.calls import operations


@shared_task
def end_unreported_calls() -> None:
    for booking_id in operations.list_unreported_booking_ids():
        operations.end_unreported_call(booking_id)
        commit()


schedule_periodic_task(end_unreported_calls, timedelta(seconds=15))
