"""Short-lived tokens that admit a user to one namespace of a stream server."""

import random
import uuid
from dataclasses import dataclass
from datetime import timedelta

from itsdangerous import BadData, URLSafeTimedSerializer

from anamel.core.config import get_config
from anamel.core.errors import ApiError
from anamel.features.streaming.ice import IceServer, create_ice_servers

STREAM_TOKEN_LIFETIME = timedelta(seconds=60)


@dataclass(frozen=True)
class StreamAccess:
    urls: list[str]
    token: str
    ice_servers: list[IceServer]


@dataclass(frozen=True)
class StreamGrant:
    user_id: uuid.UUID
    claims: dict[str, str]


def _create_serializer(purpose: str) -> URLSafeTimedSerializer:
    return URLSafeTimedSerializer(get_config().secret_key, salt=f"stream:{purpose}")


def create_stream_access(user_id: uuid.UUID, purpose: str, **claims: object) -> StreamAccess:
    """Admit the user to the namespace `/<purpose>`, which receives `claims` as strings."""
    urls = get_config().stream_server_urls
    payload = [str(user_id), {name: str(value) for name, value in claims.items()}]
    return StreamAccess(
        urls=random.sample(urls, len(urls)),
        token=_create_serializer(purpose).dumps(payload),
        ice_servers=create_ice_servers(user_id),
    )


def verify_stream_token(token: object, purpose: str) -> StreamGrant:
    max_age = int(STREAM_TOKEN_LIFETIME.total_seconds())
    try:
        text = token if isinstance(token, str) and token.isascii() else ""
        user_id, claims = _create_serializer(purpose).loads(text, max_age=max_age)
    except BadData as error:
        message = f"The token for {purpose} is missing, invalid or older than {max_age} s"
        raise ApiError("invalid_stream_token", message, 401) from error
    return StreamGrant(uuid.UUID(user_id), claims)
