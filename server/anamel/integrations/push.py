import uuid
from typing import Protocol


class PushSender(Protocol):
    def send_push(self, user_id: uuid.UUID, title: str, body: str) -> None:
        """Deliver a notification to the phones of `user_id` while the app is closed."""
