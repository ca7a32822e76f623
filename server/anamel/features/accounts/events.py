"""Authenticates socket connections."""

from contextlib import suppress
from datetime import timedelta

from flask import session
from flask_socketio import ConnectionRefusedError, join_room
from redis import RedisError

from anamel.core.errors import convert_exception
from anamel.core.extensions import get_redis, socketio
from anamel.core.rate_limits import RateLimiter
from anamel.core.realtime import SIGNED_IN_ROOM, get_socket_id, get_user_room
from anamel.features.accounts.sessions import authenticate_token, get_session_sockets_key

# Bounds the socket ids that a crashed process leaves in Redis.
SOCKET_REGISTRATION_LIFETIME = timedelta(days=30)
# Per session. The app retries a refused connection 20 times a minute.
MAX_CONNECTION_COUNT = 30

_connection_limiter = RateLimiter(f"{MAX_CONNECTION_COUNT}/minute")


@socketio.on("connect")
def authenticate_socket(auth: object = None) -> None:
    try:
        session_id, user = authenticate_token(auth.get("token") if isinstance(auth, dict) else None)
        _connection_limiter.count(session_id)
        key = get_session_sockets_key(session_id)
        pipeline = get_redis().pipeline()
        pipeline.sadd(key, get_socket_id())
        pipeline.expire(key, SOCKET_REGISTRATION_LIFETIME)
        pipeline.execute()
    except Exception as error:
        api_error = convert_exception(error)
        raise ConnectionRefusedError(api_error.message, api_error.to_dict()) from error
    session["session_id"] = session_id
    join_room(get_user_room(user.id))
    join_room(SIGNED_IN_ROOM)


@socketio.on("disconnect")
def unregister_socket(_reason: str) -> None:
    if session_id := session.get("session_id"):
        with suppress(RedisError):
            get_redis().srem(get_session_sockets_key(session_id), get_socket_id())
