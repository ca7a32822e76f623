"""Seats and attendance."""

import uuid
from typing import Any

from sqlalchemy import Integer, cast, delete, exists, select
from sqlalchemy.orm import selectinload

from anamel.core.database import db
from anamel.core.errors import ConflictError, ForbiddenError, NotFoundError
from anamel.core.pagination import Page, PageQuery, paginate
from anamel.features.accounts.models import User
from anamel.features.courses.access import lock_course, require_contact, require_teacher
from anamel.features.courses.models import Lesson
from anamel.features.enrollments.access import find_enrollment, get_lesson, require_enrollment
from anamel.features.enrollments.models import Enrollment
from anamel.features.enrollments.progress import complete_lesson
from anamel.features.live_lessons.models import SEAT_COUNT, LiveSeat
from anamel.features.live_lessons.scheduling import LivePhase, get_phase, list_seat_holder_ids


def get_live_lesson(user: User, lesson_id: uuid.UUID) -> dict[str, Any]:
    lesson = get_lesson(lesson_id, is_live=True)
    is_teacher = lesson.course.teacher_id == user.id
    enrollment = None if is_teacher else require_enrollment(user, lesson.course_id)
    seat_holder_ids = list_seat_holder_ids(lesson)
    return {
        "lesson": lesson,
        "phase": get_phase(lesson),
        "free_seat_count": SEAT_COUNT - len(seat_holder_ids),
        "has_seat": user.id in seat_holder_ids,
        "is_completed": enrollment is not None and lesson.id in enrollment.completed_lesson_ids,
        "is_teacher_unavailable": enrollment is not None and enrollment.is_teacher_unavailable,
        "enrollment_id": enrollment and enrollment.id,
    }


def reserve_seat(learner: User, lesson_id: uuid.UUID) -> dict[str, Any]:
    lesson = get_lesson(lesson_id, is_live=True)
    require_enrollment(learner, lesson.course_id)
    require_contact(learner.id, lesson.course)
    if get_phase(lesson) is LivePhase.ENDED:
        raise ConflictError("live_lesson_closed", f"Live lesson {lesson_id} has ended")
    lock_course(lesson.course_id)
    seat_holder_ids = list_seat_holder_ids(lesson)
    if learner.id not in seat_holder_ids:
        if len(seat_holder_ids) >= SEAT_COUNT:
            raise ConflictError("live_lesson_full", f"All {SEAT_COUNT} seats are reserved")
        db.session.add(LiveSeat(lesson_id=lesson_id, user_id=learner.id))
    return get_live_lesson(learner, lesson_id)


def release_seat(learner: User, lesson_id: uuid.UUID) -> dict[str, Any]:
    db.session.execute(delete(LiveSeat).filter_by(lesson_id=lesson_id, user_id=learner.id))
    return get_live_lesson(learner, lesson_id)


def _get_own_lesson(teacher: User, lesson_id: uuid.UUID) -> Lesson:
    lesson = get_lesson(lesson_id, is_live=True)
    if lesson.course.teacher_id != teacher.id:
        raise ForbiddenError(f"User {teacher.id} does not teach lesson {lesson_id}")
    require_teacher(teacher)
    return lesson


def list_attendees(teacher: User, lesson_id: uuid.UUID, query: PageQuery) -> Page:
    """List the course's learners, seat holders first."""
    lesson = _get_own_lesson(teacher, lesson_id)
    has_seat = exists().where(
        LiveSeat.lesson_id == lesson_id, LiveSeat.user_id == Enrollment.user_id
    )
    statement = select(Enrollment).filter_by(course_id=lesson.course_id)
    page = paginate(
        statement.options(selectinload(Enrollment.completions)),
        query,
        cast(has_seat, Integer),
        Enrollment.created_at,
        Enrollment.id,
    )
    seat_holder_ids = list_seat_holder_ids(lesson)
    attendees = [
        {
            "id": enrollment.user_id,
            "name": enrollment.user.name,
            "has_seat": enrollment.user_id in seat_holder_ids,
            "is_completed": lesson_id in enrollment.completed_lesson_ids,
        }
        for enrollment in page.items
    ]
    return Page(attendees, page.next_cursor)


def record_attendance(teacher: User, lesson_id: uuid.UUID, learner_id: uuid.UUID) -> None:
    """Complete the lesson for a learner: by the teacher's mark, or when their video connects."""
    lesson = _get_own_lesson(teacher, lesson_id)
    enrollment = find_enrollment(learner_id, lesson.course_id)
    if enrollment is None:
        raise NotFoundError("Learner", learner_id)
    complete_lesson(enrollment, lesson)
