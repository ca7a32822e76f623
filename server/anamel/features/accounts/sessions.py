"""Session tokens: creation, verification and revocation."""

import uuid
from functools import partial

from flask_jwt_extended import create_access_token
from flask_jwt_extended.exceptions import JWTExtendedException
from jwt import PyJWTError
from sqlalchemy import ColumnElement, bindparam, delete, select

from anamel.core.database import db
from anamel.core.errors import UnauthorizedError
from anamel.core.extensions import decode_request_token, get_redis, socketio
from anamel.core.transactions import run_after_commit
from anamel.features.accounts.models import AuthSession, User

# Built once, since every request and socket event runs it.
_SELECT_SESSION_USER = select(User).join(AuthSession).where(AuthSession.id == bindparam("id"))


def get_session_sockets_key(session_id: uuid.UUID) -> str:
    """Return the key of the Redis set that holds the session's open socket ids."""
    return f"session-sockets:{session_id}"


def create_session_token(user: User) -> str:
    session = AuthSession(id=uuid.uuid4(), user_id=user.id)
    db.session.add(session)
    return create_access_token(str(user.id), additional_claims={"jti": str(session.id)})


def _decode_token_ids(token: object) -> tuple[uuid.UUID, uuid.UUID]:
    """Return the session id and the user id."""
    if not isinstance(token, str) or not token:
        raise UnauthorizedError("The session token is missing")
    try:
        claims = decode_request_token(token)
        return uuid.UUID(claims["jti"]), uuid.UUID(claims["sub"])
    except (PyJWTError, JWTExtendedException, ValueError) as error:
        raise UnauthorizedError("The session token is invalid or expired") from error


def get_session_user(session_id: uuid.UUID) -> User:
    user = db.session.scalar(_SELECT_SESSION_USER, {"id": session_id})
    if user is None:
        raise UnauthorizedError(f"Session {session_id} is revoked")
    return user


def authenticate_token(token: object) -> tuple[uuid.UUID, User]:
    """Return the session id and its user. `details.isAccountDeleted` marks a deleted account."""
    session_id, user_id = _decode_token_ids(token)
    try:
        return session_id, get_session_user(session_id)
    except UnauthorizedError as error:
        user = db.session.get(User, user_id)
        if user is None or user.is_being_deleted:
            error.details["isAccountDeleted"] = True
        raise


def _disconnect_sockets(session_id: uuid.UUID) -> None:
    key = get_session_sockets_key(session_id)
    for socket_id in get_redis().sscan_iter(key):
        socketio.server.disconnect(socket_id)
    get_redis().delete(key)


def _revoke_sessions(condition: ColumnElement[bool]) -> None:
    statement = delete(AuthSession).where(condition).returning(AuthSession.id)
    for session_id in db.session.scalars(statement):
        run_after_commit(partial(_disconnect_sockets, session_id))


def revoke_session(session_id: uuid.UUID) -> None:
    _revoke_sessions(AuthSession.id == session_id)


def revoke_user_sessions(user_id: uuid.UUID) -> None:
    _revoke_sessions(AuthSession.user_id == user_id)
