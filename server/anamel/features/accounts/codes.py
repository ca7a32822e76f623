"""Issues and checks six-digit codes.

A code is bound to a `purpose`, such as "sign-in", and is valid for no other.
"""

import hmac
import math
import secrets
import uuid
from dataclasses import dataclass
from datetime import datetime, timedelta
from http import HTTPStatus
from typing import Any, Literal

from sqlalchemy import Select, select

from anamel.core.clock import get_current_time
from anamel.core.crypto import compute_keyed_hash
from anamel.core.database import db
from anamel.core.errors import ApiError
from anamel.core.extensions import get_redis
from anamel.core.tasks import enqueue_task
from anamel.core.transactions import acquire_transaction_lock, commit
from anamel.features.accounts.code_delivery import CodeMessage, add_delivery
from anamel.features.accounts.models import Language, VerificationCode
from anamel.features.accounts.tasks import send_code
from anamel.integrations.registry import get_integrations

CODE_LIFETIME = timedelta(minutes=10)
RESEND_DELAY = timedelta(seconds=30)
MAX_ATTEMPT_COUNT = 5
MAX_CODE_COUNTS = {timedelta(hours=1): 5, timedelta(days=1): 15}
ADMIN_SIGN_IN_PURPOSE = "admin-sign-in"


@dataclass(frozen=True)
class Contact:
    kind: Literal["phone", "email"]
    address: str


def _compute_destination_hash(contact: Contact, purpose: str) -> str:
    """Separate the console's codes, so that the app's routes cannot replace or exhaust them."""
    prefix = "admin-" if purpose == ADMIN_SIGN_IN_PURPOSE else ""
    return compute_keyed_hash(f"{prefix}code-destination", contact.address)


def _lock_and_select_codes(destination_hash: str) -> Select[Any]:
    acquire_transaction_lock(destination_hash)
    return (
        select(VerificationCode)
        .where(VerificationCode.destination_hash == destination_hash)
        .order_by(VerificationCode.created_at.desc())
    )


def _get_next_send_time(send_times: list[datetime]) -> datetime:
    """Return when another code is allowed, given the earlier `send_times`, newest first."""
    limits = {RESEND_DELAY: 1, **MAX_CODE_COUNTS}
    return max(
        send_times[max_count - 1] + window
        for window, max_count in limits.items()
        if len(send_times) >= max_count
    )


def issue_code(contact: Contact, purpose: str, language: Language) -> None:
    if contact.kind == "phone" and get_integrations().sms_sender is None:
        raise ApiError("sms_unavailable", "No SMS sender is configured; use email")

    now = get_current_time()
    destination_hash = _compute_destination_hash(contact, purpose)
    send_times = [
        row.created_at for row in db.session.scalars(_lock_and_select_codes(destination_hash))
    ]
    if send_times and (next_send_time := _get_next_send_time(send_times)) > now:
        delay_seconds = math.ceil((next_send_time - now).total_seconds())
        raise ApiError(
            "code_requested_too_soon",
            f"The next code for this {contact.kind} is allowed in {delay_seconds} s",
            HTTPStatus.TOO_MANY_REQUESTS,
            details={"retryAfterSeconds": delay_seconds},
        )

    # While the broker is down, a 503 is better than a code that the user waits for in vain.
    get_redis().ping()
    code = f"{secrets.randbelow(1_000_000):06d}"
    row = VerificationCode(
        id=uuid.uuid4(),
        destination_hash=destination_hash,
        code_hash=compute_keyed_hash(f"code:{purpose}:{contact.address}", code),
        expires_at=now + CODE_LIFETIME,
    )
    db.session.add(row)
    add_delivery(row, CodeMessage(contact.kind, contact.address, code, language))
    enqueue_task(send_code, str(row.id))


def consume_code(contact: Contact, purpose: str, code: str) -> None:
    """Mark the newest code of `contact` as used. A wrong `code` commits the attempt and raises."""
    destination_hash = _compute_destination_hash(contact, purpose)
    row = db.session.scalar(_lock_and_select_codes(destination_hash).limit(1))
    if row is None or row.is_used or row.expires_at <= get_current_time():
        raise ApiError("code_expired", f"No active code exists for this {contact.kind}")
    if row.attempt_count >= MAX_ATTEMPT_COUNT:
        raise ApiError("code_attempts_exceeded", f"The code had {MAX_ATTEMPT_COUNT} wrong attempts")

    code_hash = compute_keyed_hash(f"code:{purpose}:{contact.address}", code)
    if not hmac.compare_digest(row.code_hash, code_hash):
        row.attempt_count += 1
        commit()
        raise ApiError("code_incorrect", f"Wrong code, attempt {row.attempt_count}")
    row.is_used = True
