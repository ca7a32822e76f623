import uuid
from datetime import timedelta

from celery import shared_task
from sqlalchemy import delete, select

from anamel.core.clock import get_current_time
from anamel.core.database import db
from anamel.core.tasks import enqueue_task, schedule_periodic_task
from anamel.core.transactions import commit
from anamel.features.accounts.code_delivery import attempt_delivery
from anamel.features.accounts.models import CodeDelivery, VerificationCode

# Expired codes still count towards the daily limit.
CODE_RETENTION = timedelta(days=1)


@shared_task
def send_code(code_id: str) -> None:
    attempt_delivery(uuid.UUID(code_id))
    commit()


@shared_task
def resend_codes() -> None:
    """Repeat the deliveries that failed, or whose task was lost."""
    for code_id in db.session.scalars(select(CodeDelivery.code_id)):
        enqueue_task(send_code, str(code_id))
    commit()


@shared_task
def delete_old_codes() -> None:
    cutoff_time = get_current_time() - CODE_RETENTION
    db.session.execute(delete(VerificationCode).where(VerificationCode.created_at < cutoff_time))
    commit()


schedule_periodic_task(resend_codes, timedelta(seconds=10))
schedule_periodic_task(delete_old_codes, timedelta(hours=1))
