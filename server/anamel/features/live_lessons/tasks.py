from datetime import timedelta

from celery import shared_task

from anamel.core.tasks import schedule_periodic_task
from anamel.core.transactions import commit
from anamel.features.live_lessons.scheduling import send_due_reminders


@shared_task
def send_live_lesson_reminders() -> None:
    send_due_reminders()
    commit()


schedule_periodic_task(send_live_lesson_reminders, timedelta(minutes=1))
