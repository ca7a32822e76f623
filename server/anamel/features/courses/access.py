"""Who may teach, who may contact a teacher, and which courses are on sale."""

import uuid

from sqlalchemy import Select, select

from anamel.core.database import db
from anamel.core.errors import ConflictError, ForbiddenError
from anamel.core.transactions import acquire_transaction_lock
from anamel.features.accounts.models import User
from anamel.features.courses.models import Course
from anamel.features.moderation.operations import is_blocked, select_blocked_user_ids
from anamel.features.providers.models import ProviderKind, ProviderProfile, ProviderStatus
from anamel.features.providers.profiles import get_provider, is_approved, require_approved_provider


def require_teacher(user: User) -> None:
    require_approved_provider(user, ProviderKind.TEACHER)


def has_approved_teacher(course: Course) -> bool:
    return is_approved(get_provider(course.teacher_id), ProviderKind.TEACHER)


def is_teacher_unavailable(learner_id: uuid.UUID, course: Course) -> bool:
    """Return whether `require_contact` would refuse, in one query."""
    is_unblocked = ProviderProfile.user_id.not_in(select_blocked_user_ids(learner_id))
    statement = select(ProviderProfile).filter_by(user_id=course.teacher_id).where(is_unblocked)
    teacher = db.session.scalar(statement)
    return teacher is None or not is_approved(teacher, ProviderKind.TEACHER)


def require_contact(learner_id: uuid.UUID, course: Course) -> None:
    """Refuse an action that needs both sides if the teacher is suspended or a block exists."""
    if not has_approved_teacher(course):
        raise ConflictError("teacher_unavailable", f"Teacher {course.teacher_id} is not approved")
    if is_blocked(learner_id, course.teacher_id):
        message = f"A block exists between users {learner_id} and {course.teacher_id}"
        raise ForbiddenError(message, "peer_blocked")


def lock_course(course_id: uuid.UUID) -> None:
    """Serialize edits, sales and seat reservations. The course need not exist yet."""
    acquire_transaction_lock(f"course:{course_id}")


def select_listed_courses() -> Select[Course]:
    return (
        select(Course)
        .join(ProviderProfile, ProviderProfile.user_id == Course.teacher_id)
        .where(Course.published, ProviderProfile.status == ProviderStatus.APPROVED)
    )


def find_listed_course(course_id: uuid.UUID) -> Course | None:
    return db.session.scalar(select_listed_courses().where(Course.id == course_id))
