"""The options of every Redis connection: the client, the rate limiter and both queues."""

from typing import Any

REDIS_OPTIONS: dict[str, Any] = {"socket_connect_timeout": 2, "socket_timeout": 2}
