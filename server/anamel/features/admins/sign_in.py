"""The two factors of an admin's sign-in: an email code, then a TOTP."""

import math
from contextlib import suppress
from datetime import timedelta
from http import HTTPStatus

import pyotp

from anamel.core.clock import get_current_time
from anamel.core.crypto import decrypt_text
from anamel.core.database import db
from anamel.core.errors import ApiError, ForbiddenError
from anamel.core.transactions import commit
from anamel.features.accounts.codes import ADMIN_SIGN_IN_PURPOSE, Contact, consume_code, issue_code
from anamel.features.accounts.models import Language
from anamel.features.admins.models import Admin, AdminSession
from anamel.features.admins.operations import add_access_log_entry, find_admin
from anamel.features.admins.sessions import create_admin_session, revoke_admin_session

MAX_TOTP_ATTEMPT_COUNT = 5
LOCKOUT_DURATION = timedelta(minutes=15)


def create_totp(admin: Admin) -> pyotp.TOTP:
    secret = decrypt_text(admin.encrypted_totp_secret)
    return pyotp.TOTP(secret, name=admin.email, issuer="Anamel admin")


def request_email_code(email: str, language: Language) -> None:
    """Send a code if `email` is an active admin's. No outcome reveals whether it is."""
    admin = find_admin(email)
    if admin and admin.is_active:
        with suppress(ApiError):
            issue_code(Contact("email", email), ADMIN_SIGN_IN_PURPOSE, language)


def verify_email_code(email: str, code: str) -> str:
    """Return the token of an unverified session. Every refusal of the code reads the same."""
    refusal = ApiError("code_incorrect", "The code is wrong or has expired")
    admin = find_admin(email)
    if admin is None or not admin.is_active:
        raise refusal
    try:
        consume_code(Contact("email", email), ADMIN_SIGN_IN_PURPOSE, code)
    except ApiError as error:
        raise refusal from error
    if admin.enrollment_deadline and admin.enrollment_deadline <= get_current_time():
        raise ForbiddenError(
            f"The enrollment_deadline of admin {admin.id} has passed", "invitation_expired"
        )
    return create_admin_session(admin, is_verified=False)


def _find_unused_totp_step(admin: Admin, code: str) -> int | None:
    try:
        step = create_totp(admin).verify_and_get_timecode(
            code, for_time=get_current_time(), valid_window=1
        )
    except pyotp.OTPVerificationError:
        return None
    return step if step > admin.last_totp_step else None


def verify_totp(session: AdminSession, code: str) -> str:
    """Replace `session` with a verified one. A wrong `code` commits the attempt and raises."""
    admin = session.admin
    db.session.refresh(admin, with_for_update=True)
    now = get_current_time()
    if admin.locked_until and admin.locked_until > now:
        minute_count = math.ceil((admin.locked_until - now) / timedelta(minutes=1))
        message = f"Admin {admin.id} is locked until {admin.locked_until}"
        details = {"minute_count": minute_count}
        raise ApiError("totp_locked", message, HTTPStatus.TOO_MANY_REQUESTS, details=details)

    step = _find_unused_totp_step(admin, code)
    if step is None:
        admin.failed_totp_count += 1
        # The count survives a lockout, so each further wrong code starts another.
        if admin.failed_totp_count >= MAX_TOTP_ATTEMPT_COUNT:
            admin.locked_until = now + LOCKOUT_DURATION
        add_access_log_entry(admin, "Entered a wrong authenticator code")
        commit()
        raise ApiError("totp_incorrect", "The code is wrong or was already used")

    admin.last_totp_step = step
    admin.failed_totp_count = 0
    admin.enrollment_deadline = None
    add_access_log_entry(admin, "Signed in")
    revoke_admin_session(session)
    return create_admin_session(admin, is_verified=True)
