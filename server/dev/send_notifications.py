"""Sends sample notifications to a user: `python -m dev.send_notifications USER_ID`."""

import sys
import uuid

from anamel.core.transactions import commit
from anamel.features.bookings.notifications import MINUTES_GRANTED
from anamel.features.notifications.operations import NotificationLink, send_notification
from anamel.features.providers.messages import APPROVED
from anamel.features.submissions.operations import FEEDBACK_RECEIVED
from dev.api import app

if __name__ == "__main__":
    user_id = uuid.UUID(sys.argv[1])
    with app.app_context():
        send_notification(user_id, FEEDBACK_RECEIVED, name="خالد منصور", lesson="أفراد العائلة")
        send_notification(user_id, MINUTES_GRANTED, NotificationLink("Emergency"), minutes=20)
        send_notification(user_id, APPROVED, NotificationLink("ProviderApplication"))
        commit()
