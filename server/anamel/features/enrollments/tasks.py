from celery import shared_task
from sqlalchemy import select

from anamel.core.database import db
from anamel.core.transactions import commit
from anamel.features.enrollments.models import Enrollment
from anamel.features.enrollments.progress import reevaluate_progress
from anamel.features.enrollments.purchases import fulfil_purchase, lock_purchase
from anamel.features.payments.handlers import PurchaseHandler, register_purchase_handler
from anamel.features.payments.models import PurchaseKind

register_purchase_handler(
    [PurchaseKind.COURSE],
    # A pending purchase holds nothing, so a failed payment has nothing to release.
    PurchaseHandler(lock_subject=lock_purchase, fulfil=fulfil_purchase, release=lambda _: None),
)


@shared_task
def issue_earned_certificates(course_id: str) -> None:
    """Run after the teacher removes a lesson or quiz, or lowers a pass mark."""
    statement = select(Enrollment).filter_by(course_id=course_id, certificate_id=None)
    for enrollment in db.session.scalars(statement.where(Enrollment.completions.any())).all():
        reevaluate_progress(enrollment)
        commit()
