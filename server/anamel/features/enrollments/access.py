"""Decides who may open a course's content."""

import uuid

from sqlalchemy import select

from anamel.core.database import db
from anamel.core.errors import ForbiddenError, NotFoundError
from anamel.features.accounts.models import User
from anamel.features.courses.models import Lesson
from anamel.features.enrollments.models import Enrollment


def find_enrollment(user_id: uuid.UUID, course_id: uuid.UUID) -> Enrollment | None:
    return db.session.scalar(select(Enrollment).filter_by(user_id=user_id, course_id=course_id))


def require_enrollment(user: User, course_id: uuid.UUID) -> Enrollment:
    enrollment = find_enrollment(user.id, course_id)
    if enrollment is None:
        message = f"User {user.id} is not enrolled in course {course_id}"
        raise ForbiddenError(message, "not_enrolled")
    return enrollment


def get_lesson(lesson_id: uuid.UUID, *, is_live: bool) -> Lesson:
    lesson = db.session.get(Lesson, lesson_id)
    if lesson is None or lesson.is_live != is_live:
        raise NotFoundError("Live lesson" if is_live else "Recorded lesson", lesson_id)
    return lesson
