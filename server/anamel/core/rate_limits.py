"""Rate limits that guard one process against floods.

They are counted in memory, so they cost no round trip and hold while Redis is down. A limit that
must hold across processes, such as sign-in's, uses `extensions.limiter`.
"""

from collections import Counter
from collections.abc import Hashable
from dataclasses import dataclass, field
from http import HTTPStatus
from time import monotonic

from flask import Flask, current_app
from limits import RateLimitItem, parse_many

from anamel.core.errors import ApiError
from anamel.core.extensions import get_rate_limit_key


@dataclass
class _Window:
    limit: RateLimitItem
    end_time: float = 0
    counts: Counter[Hashable] = field(default_factory=Counter)


class RateLimiter:
    """Takes Flask-Limiter's notation, such as "300/10 seconds" or "20/minute;200/hour"."""

    def __init__(self, limits: str) -> None:
        self._windows = [_Window(limit) for limit in parse_many(limits)]

    def count(self, key: Hashable) -> None:
        """Count one use by `key`, and raise `rate_limited` if that exceeds a limit."""
        now = monotonic()
        for window in self._windows:
            # All keys share a window, so expiry needs no timer.
            if now >= window.end_time:
                window.end_time = now + window.limit.get_expiry()
                window.counts.clear()
            window.counts[key] += 1
            if window.counts[key] > window.limit.amount:
                message = f"The limit is {window.limit}"
                raise ApiError("rate_limited", message, HTTPStatus.TOO_MANY_REQUESTS)


def _count_request() -> None:
    current_app.extensions["request_limiter"].count(get_rate_limit_key())


def register_request_limit(app: Flask, limits: str) -> None:
    app.extensions["request_limiter"] = RateLimiter(limits)
    app.before_request(_count_request)
