"""The Redis list in which the fakes record what they would have sent."""

import json
from dataclasses import asdict, dataclass

from redis import Redis

_KEY = "dev:outbox"
_MAX_MESSAGE_COUNT = 500


@dataclass(frozen=True)
class Message:
    channel: str
    recipient: str
    text: str


class Outbox:
    def __init__(self, redis_url: str) -> None:
        self._redis = Redis.from_url(redis_url)

    def add_message(self, message: Message) -> None:
        self._redis.lpush(_KEY, json.dumps(asdict(message)))
        self._redis.ltrim(_KEY, 0, _MAX_MESSAGE_COUNT - 1)

    def list_messages(self, recipient: str | None = None) -> list[Message]:
        """Return the messages, newest first."""
        messages = [Message(**json.loads(entry)) for entry in self._redis.lrange(_KEY, 0, -1)]
        return [message for message in messages if recipient in (None, message.recipient)]
