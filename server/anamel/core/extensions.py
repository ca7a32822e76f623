"""Flask extensions and connections that every feature shares."""

from contextlib import suppress
from typing import Any, cast

from flask import current_app, request
from flask_jwt_extended import JWTManager, decode_token
from flask_jwt_extended.exceptions import JWTExtendedException
from flask_limiter import Limiter
from flask_limiter.util import get_remote_address
from flask_migrate import Migrate
from flask_socketio import SocketIO
from jwt import PyJWTError
from redis import Redis


def get_bearer_token() -> str | None:
    authorization = request.authorization
    return authorization.token if authorization and authorization.type == "bearer" else None


def decode_request_token(token: str) -> dict[str, Any]:
    """Verify `token` once per request: the rate limiter and the access policy both read it."""
    claims_by_token = request.environ.setdefault("anamel.claims_by_token", {})
    if token not in claims_by_token:
        claims_by_token[token] = decode_token(token)
    return cast(dict[str, Any], claims_by_token[token])


def get_rate_limit_key() -> str:
    """Count by user where possible, since a mobile carrier puts many users behind one address."""
    if token := get_bearer_token():
        with suppress(PyJWTError, JWTExtendedException):
            return f"user:{decode_request_token(token)['sub']}"
    return get_remote_address()


jwt = JWTManager()
limiter = Limiter(get_rate_limit_key)
migrate = Migrate()
socketio = SocketIO()


def get_redis() -> Redis:
    """Return the Redis client, which decodes replies to str."""
    return cast(Redis, current_app.extensions["redis"])
