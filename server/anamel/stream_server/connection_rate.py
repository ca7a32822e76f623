"""Limits on new connections. They are counted in memory, so that they hold while Redis is down."""

import uuid

from aiohttp import web
from limits import RateLimitItem, parse
from limits.storage import MemoryStorage
from limits.strategies import FixedWindowRateLimiter

from anamel.core.errors import ApiError

# A mobile carrier puts many users behind one address.
ADDRESS_LIMIT = parse("300/minute")
USER_LIMIT = parse("60/minute")


class ConnectionRateLimiter:
    """Each method raises `rate_limited` once its limit is reached."""

    def __init__(self) -> None:
        self._limiter = FixedWindowRateLimiter(MemoryStorage())

    def count_request(self, request: web.Request, trusted_proxy_count: int) -> None:
        address = _get_client_address(request, trusted_proxy_count)
        self._count_connection(ADDRESS_LIMIT, f"address:{address}")

    def count_user(self, user_id: uuid.UUID) -> None:
        self._count_connection(USER_LIMIT, f"user:{user_id}")

    def _count_connection(self, limit: RateLimitItem, key: str) -> None:
        if not self._limiter.hit(limit, key):
            raise ApiError("rate_limited", f"The limit of new connections is {limit}", 429)


def _get_client_address(request: web.Request, trusted_proxy_count: int) -> str | None:
    """Each trusted proxy appends one address; the client controls all earlier ones."""
    addresses = ",".join(request.headers.getall("X-Forwarded-For", [])).split(",")
    if 0 < trusted_proxy_count <= len(addresses):
        return addresses[-trusted_proxy_count].strip() or request.remote
    return request.remote
