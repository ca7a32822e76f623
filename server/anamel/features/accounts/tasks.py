from datetime import timedelta

from celery import shared_task
from sqlalchemy import delete

from anamel.core.clock import get_current_time
from anamel.core.crypto import decrypt_text
from anamel.core.database import db
from anamel.core.tasks import schedule_periodic_task
from anamel.core.transactions import commit
from anamel.features.accounts.models import VerificationCode
from anamel.integrations.mail import send_email
from anamel.integrations.registry import get_integrations

# Expired codes still count towards the daily limit.
CODE_RETENTION = timedelta(days=1)

_SUBJECTS = {"ar": "رمز التحقق من أنامل", "en": "Your Anamel code"}
_BODIES = {
    "ar": "رمزك في أنامل: {code}\nصالح لمدة 10 دقائق. لا تشاركه مع أحد.",
    "en": "Your Anamel code: {code}\nIt is valid for 10 minutes. Do not share it.",
}


@shared_task(autoretry_for=(OSError,), retry_backoff=2, max_retries=5)
def send_code(kind: str, encrypted_address: str, encrypted_code: str, language: str) -> None:
    """Deliver a code. The arguments are encrypted because the broker stores them."""
    address = decrypt_text(encrypted_address)
    body = _BODIES[language].format(code=decrypt_text(encrypted_code))
    if kind == "email":
        send_email(address, _SUBJECTS[language], body)
    elif sms_sender := get_integrations().sms_sender:
        sms_sender.send_sms(address, body)


@shared_task
def delete_old_codes() -> None:
    cutoff_time = get_current_time() - CODE_RETENTION
    db.session.execute(delete(VerificationCode).where(VerificationCode.created_at < cutoff_time))
    commit()


schedule_periodic_task(delete_old_codes, timedelta(hours=1))
