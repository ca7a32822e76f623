import uuid
from datetime import timedelta

from celery import shared_task
from sqlalchemy import select

from anamel.core.database import db
from anamel.core.tasks import schedule_periodic_task
from anamel.features.erasure.execution import attempt_erasure
from anamel.features.erasure.models import ErasureRequest


@shared_task
def finish_erasure(request_id: str) -> None:
    attempt_erasure(uuid.UUID(request_id))


@shared_task
def resume_erasures() -> None:
    """Finish the deletions that a crash, an error or a lost task interrupted."""
    statement = select(ErasureRequest.id).order_by(ErasureRequest.created_at)
    for request_id in db.session.scalars(statement).all():
        attempt_erasure(request_id)


schedule_periodic_task(resume_erasures, timedelta(minutes=1))
