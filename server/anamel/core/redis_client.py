"""Redis connections, and the rule that an unresponsive Redis delays a request only once."""

from collections.abc import Iterator
from contextlib import contextmanager
from time import monotonic
from typing import Any

import redis
from flask import g, has_app_context

# The client, the rate limiter and the task queue all connect with these.
REDIS_OPTIONS: dict[str, Any] = {"socket_connect_timeout": 2, "socket_timeout": 2}
SKIP_SECONDS = 10


@contextmanager
def skip_redis_after_timeout() -> Iterator[None]:
    """After a Redis timeout, fail the next calls of the same request, event or task at once.

    Other requests still try, so that one slow reply cannot drop their events.
    """
    if has_app_context() and monotonic() < g.get("redis_retry_time", 0):
        raise redis.TimeoutError("An earlier Redis call timed out")
    try:
        yield
    except Exception as error:
        # Celery wraps the client's error in its own.
        is_timeout = any(isinstance(e, redis.TimeoutError) for e in (error, error.__cause__))
        if is_timeout and has_app_context():
            g.redis_retry_time = monotonic() + SKIP_SECONDS
        raise


class FailFastRedis(redis.Redis):
    def execute_command(self, *arguments: Any, **options: Any) -> Any:
        with skip_redis_after_timeout():
            return super().execute_command(*arguments, **options)


def create_redis(redis_url: str) -> redis.Redis:
    # The default pool raises when it is exhausted, as when every socket reconnects at once.
    pool = redis.BlockingConnectionPool.from_url(
        redis_url, max_connections=100, timeout=5, decode_responses=True, **REDIS_OPTIONS
    )
    return FailFastRedis(connection_pool=pool)
