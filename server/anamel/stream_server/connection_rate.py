"""The limit on new connections from one address, which applies before any token is read."""

from aiohttp import web
from aiohttp.typedefs import Handler, Middleware

from anamel.core.errors import ApiError
from anamel.core.rate_limits import RateLimiter
from anamel.stream_server.context import StreamContext

# A mobile carrier puts many users behind one address.
ADDRESS_CONNECTION_LIMIT = "300/minute"


def create_rate_limit_middleware(context: StreamContext, exempt_path: str) -> Middleware:
    limiter = RateLimiter(ADDRESS_CONNECTION_LIMIT)

    @web.middleware
    async def limit_connections(request: web.Request, handler: Handler) -> web.StreamResponse:
        try:
            if request.path != exempt_path:
                limiter.count(_get_client_address(request, context.config.trusted_proxy_count))
        except ApiError as error:
            return web.json_response(error.to_dict(), status=error.status)
        return await handler(request)

    return limit_connections


def _get_client_address(request: web.Request, trusted_proxy_count: int) -> str | None:
    """Each trusted proxy appends one address; the client controls all earlier ones."""
    addresses = ",".join(request.headers.getall("X-Forwarded-For", [])).split(",")
    if 0 < trusted_proxy_count <= len(addresses):
        return addresses[-trusted_proxy_count].strip() or request.remote
    return request.remote
