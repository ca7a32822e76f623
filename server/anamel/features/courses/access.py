"""Who may teach, and which courses are on sale."""

import uuid

from sqlalchemy import Select, select

from anamel.core.database import db
from anamel.core.transactions import acquire_transaction_lock
from anamel.features.accounts.models import User
from anamel.features.courses.models import Course
from anamel.features.providers.models import ProviderKind, ProviderProfile, ProviderStatus
from anamel.features.providers.profiles import require_approved_provider


def require_teacher(user: User) -> None:
    require_approved_provider(user, ProviderKind.TEACHER)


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
