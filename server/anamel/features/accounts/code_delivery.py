"""Sends codes. A delivery stays in the database until it succeeds, so a crash cannot lose it."""

import json
import logging
import uuid
from dataclasses import asdict, dataclass

from sqlalchemy import exists, select

from anamel.core.clock import get_current_time
from anamel.core.crypto import decrypt_text, encrypt_text
from anamel.core.database import db
from anamel.features.accounts.models import CodeDelivery, VerificationCode
from anamel.integrations.mail import send_email
from anamel.integrations.registry import get_integrations

logger = logging.getLogger(__name__)

MAX_FAILURE_COUNT = 6

_SUBJECTS = {"ar": "رمز التحقق من أنامل", "en": "Your Anamel code"}
_BODIES = {
    "ar": "رمزك في أنامل: {code}\nصالح لمدة 10 دقائق. لا تشاركه مع أحد.",
    "en": "Your Anamel code: {code}\nIt is valid for 10 minutes. Do not share it.",
}


@dataclass(frozen=True)
class CodeMessage:
    kind: str
    address: str
    code: str
    language: str


def add_delivery(code: VerificationCode, message: CodeMessage) -> None:
    encrypted_message = encrypt_text(json.dumps(asdict(message)))
    db.session.add(CodeDelivery(code=code, encrypted_message=encrypted_message))


def _is_usable(code: VerificationCode) -> bool:
    is_replaced = exists().where(
        VerificationCode.destination_hash == code.destination_hash,
        VerificationCode.created_at > code.created_at,
    )
    is_active = not code.is_used and code.expires_at > get_current_time()
    return is_active and not db.session.scalar(select(is_replaced))


def _send_message(message: CodeMessage) -> None:
    body = _BODIES[message.language].format(code=message.code)
    if message.kind == "email":
        send_email(message.address, _SUBJECTS[message.language], body)
    elif sms_sender := get_integrations().sms_sender:
        sms_sender.send_sms(message.address, body)


def attempt_delivery(code_id: uuid.UUID) -> None:
    """Do nothing if the delivery is finished, or another task is attempting it."""
    statement = select(CodeDelivery).filter_by(code_id=code_id).with_for_update(skip_locked=True)
    delivery = db.session.scalar(statement)
    if delivery is None:
        return
    if _is_usable(delivery.code):
        try:
            _send_message(CodeMessage(**json.loads(decrypt_text(delivery.encrypted_message))))
        except Exception as error:
            delivery.failure_count += 1
            logger.exception("Attempt %d to send a code failed", delivery.failure_count)
            # A sender raises OSError for a temporary failure. Any other error is permanent.
            if isinstance(error, OSError) and delivery.failure_count < MAX_FAILURE_COUNT:
                return
    db.session.delete(delivery)
