import uuid

from celery import shared_task

from anamel.core.database import db
from anamel.features.notifications.models import Notification
from anamel.integrations.registry import get_integrations


@shared_task(autoretry_for=(OSError,), retry_backoff=2, max_retries=5)
def send_push(notification_id: str) -> None:
    """Push a notification, unless it was read or deleted while the task waited."""
    notification = db.session.get(Notification, uuid.UUID(notification_id))
    push_sender = get_integrations().push_sender
    if push_sender and notification and not notification.read:
        push_sender.send_push(notification.user_id, notification.title, notification.body)
