"""Manages the list of admins and the access log."""

import uuid
from collections.abc import Sequence
from datetime import timedelta

import pyotp
from sqlalchemy import select

from anamel.core.clock import get_current_time
from anamel.core.crypto import encrypt_text
from anamel.core.database import db
from anamel.core.errors import ConflictError
from anamel.core.pagination import Page, PageQuery, paginate
from anamel.core.transactions import acquire_transaction_lock
from anamel.features.admins.models import AccessLogEntry, Admin
from anamel.features.admins.sessions import revoke_admin_sessions

ENROLLMENT_PERIOD = timedelta(hours=24)


def find_admin(email: str) -> Admin | None:
    return db.session.scalar(select(Admin).where(Admin.email == email))


def list_admins() -> Sequence[Admin]:
    return db.session.scalars(select(Admin).order_by(Admin.email)).all()


def _start_enrollment(admin: Admin) -> None:
    admin.is_active = True
    admin.encrypted_totp_secret = encrypt_text(pyotp.random_base32())
    admin.enrollment_deadline = get_current_time() + ENROLLMENT_PERIOD
    admin.last_totp_step = 0
    admin.failed_totp_count = 0
    admin.locked_until = None


def create_admin(email: str) -> Admin:
    acquire_transaction_lock(f"admin:{email}")
    if find_admin(email):
        raise ConflictError("admin_exists", f"{email} is already an admin")
    admin = Admin(email=email)
    _start_enrollment(admin)
    db.session.add(admin)
    db.session.flush()
    return admin


def reset_admin(admin: Admin) -> None:
    """Replace the TOTP secret, revoke every session and enable `admin` if it was disabled."""
    _start_enrollment(admin)
    revoke_admin_sessions(admin)


def disable_admin(admin: Admin) -> None:
    admin.is_active = False
    revoke_admin_sessions(admin)


def add_access_log_entry(
    admin: Admin, action: str, subject_id: object = None, user_id: uuid.UUID | None = None
) -> None:
    subject = None if subject_id is None else str(subject_id)
    db.session.add(
        AccessLogEntry(admin_id=admin.id, action=action, subject_id=subject, user_id=user_id)
    )


def list_access_log(query: PageQuery, user_id: uuid.UUID | None = None) -> Page:
    statement = select(AccessLogEntry)
    if user_id:
        statement = statement.where(AccessLogEntry.user_id == user_id)
    return paginate(statement, query, AccessLogEntry.created_at, AccessLogEntry.id)
