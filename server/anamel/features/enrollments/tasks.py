from datetime import timedelta

from celery import shared_task
from sqlalchemy import select, update

from anamel.core.clock import get_current_time
from anamel.core.database import db
from anamel.core.tasks import enqueue_task, schedule_periodic_task
from anamel.core.transactions import commit
from anamel.features.courses.models import Course
from anamel.features.enrollments.models import Enrollment
from anamel.features.enrollments.progress import reevaluate_progress
from anamel.features.enrollments.purchases import fulfil_purchase, lock_purchase
from anamel.features.payments.handlers import PurchaseHandler, register_purchase_handler
from anamel.features.payments.models import PurchaseKind

RECOVERY_INTERVAL = timedelta(minutes=1)

register_purchase_handler(
    [PurchaseKind.COURSE],
    # A pending purchase holds nothing, so a failed payment has nothing to release.
    PurchaseHandler(lock_subject=lock_purchase, fulfil=fulfil_purchase, release=lambda _: None),
)


def schedule_certificate_check(course: Course) -> None:
    """Call after the teacher removes a lesson or quiz, or lowers a pass mark."""
    course.progress_outdated_at = get_current_time()
    enqueue_task(issue_earned_certificates, str(course.id))


@shared_task
def issue_earned_certificates(course_id: str) -> None:
    outdated_at = db.session.scalar(select(Course.progress_outdated_at).filter_by(id=course_id))
    statement = select(Enrollment).filter_by(course_id=course_id, certificate_id=None)
    for enrollment in db.session.scalars(statement.where(Enrollment.completions.any())).all():
        reevaluate_progress(enrollment)
        commit()
    # An edit during this run has a later time, and stays due.
    update_course = update(Course).filter_by(id=course_id, progress_outdated_at=outdated_at)
    db.session.execute(update_course.values(progress_outdated_at=None))
    commit()


@shared_task
def recover_certificate_checks() -> None:
    is_overdue = Course.progress_outdated_at < get_current_time() - RECOVERY_INTERVAL
    for course_id in db.session.scalars(select(Course.id).where(is_overdue)):
        enqueue_task(issue_earned_certificates, str(course_id))
    commit()


schedule_periodic_task(recover_certificate_checks, RECOVERY_INTERVAL)
