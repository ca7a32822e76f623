"""Console sessions: creation, look-up and revocation."""

import secrets
from datetime import timedelta

from sqlalchemy import delete, select

from anamel.core.clock import get_current_time
from anamel.core.crypto import compute_keyed_hash
from anamel.core.database import db
from anamel.features.admins.models import Admin, AdminSession

UNVERIFIED_SESSION_LIFETIME = timedelta(minutes=10)
VERIFIED_SESSION_LIFETIME = timedelta(hours=8)


def _hash_token(token: str) -> str:
    return compute_keyed_hash("admin-session", token)


def create_admin_session(admin: Admin, *, is_verified: bool) -> str:
    """Return the token of a new session. Only its hash is stored."""
    now = get_current_time()
    db.session.execute(delete(AdminSession).where(AdminSession.expires_at <= now))
    token = secrets.token_urlsafe(32)
    lifetime = VERIFIED_SESSION_LIFETIME if is_verified else UNVERIFIED_SESSION_LIFETIME
    db.session.add(
        AdminSession(
            admin=admin,
            token_hash=_hash_token(token),
            is_verified=is_verified,
            expires_at=now + lifetime,
        )
    )
    return token


def find_admin_session(token: str) -> AdminSession | None:
    statement = select(AdminSession).where(
        AdminSession.token_hash == _hash_token(token),
        AdminSession.expires_at > get_current_time(),
        AdminSession.admin.has(Admin.is_active),
    )
    return db.session.scalar(statement)


def revoke_admin_session(session: AdminSession) -> None:
    db.session.execute(delete(AdminSession).where(AdminSession.id == session.id))


def revoke_admin_sessions(admin: Admin) -> None:
    db.session.execute(delete(AdminSession).where(AdminSession.admin_id == admin.id))
