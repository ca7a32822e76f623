"""The rate limit of one socket. It is counted in memory, so that it holds while Redis is down."""

import time
from dataclasses import dataclass
from http import HTTPStatus

from anamel.core.errors import ApiError


@dataclass
class EventRateLimiter:
    max_event_count: int
    window_seconds: int
    _window_end: float = 0
    _event_count: int = 0

    def count_event(self) -> None:
        """Raise `rate_limited` if the current window already has `max_event_count` events."""
        now = time.monotonic()
        if now >= self._window_end:
            self._window_end, self._event_count = now + self.window_seconds, 0
        self._event_count += 1
        if self._event_count > self.max_event_count:
            message = f"The limit is {self.max_event_count} events in {self.window_seconds} s"
            raise ApiError("rate_limited", message, HTTPStatus.TOO_MANY_REQUESTS)
