"""What a learner sees of courses: the list, a course with its progress, and a lesson."""

import uuid
from collections import Counter
from collections.abc import Sequence
from typing import Any

from sqlalchemy import func, select
from sqlalchemy.orm import lazyload, selectinload

from anamel.core.database import db
from anamel.core.errors import NotFoundError
from anamel.core.pagination import Page, PageQuery, paginate
from anamel.features.accounts.models import User
from anamel.features.chat.operations import count_unread_messages
from anamel.features.courses.access import find_listed_course, select_listed_courses
from anamel.features.courses.models import Course, CourseLevel, Lesson
from anamel.features.enrollments import progress
from anamel.features.enrollments.access import find_enrollment, get_lesson, require_enrollment
from anamel.features.enrollments.models import Enrollment
from anamel.features.saved_items.models import SavedItem, SavedItemKind
from anamel.features.submissions.models import Submission, SubmissionStatus


def _summarize_courses(user: User, courses: Sequence[Course]) -> list[dict[str, Any]]:
    course_ids = [course.id for course in courses]
    select_lesson_counts = (
        select(Lesson.course_id, func.count())
        .where(Lesson.course_id.in_(course_ids))
        .group_by(Lesson.course_id)
    )
    lesson_counts = Counter(dict(db.session.execute(select_lesson_counts).all()))
    enrollments = db.session.scalars(
        select(Enrollment)
        .where(Enrollment.user_id == user.id, Enrollment.course_id.in_(course_ids))
        .options(selectinload(Enrollment.completions), lazyload(Enrollment.course))
    ).all()
    unread_counts = count_unread_messages(user, [enrollment.id for enrollment in enrollments])
    enrollments_by_course = {enrollment.course_id: enrollment for enrollment in enrollments}
    return [
        {
            "course": course,
            "lesson_count": lesson_counts[course.id],
            "enrollment": (enrollment := enrollments_by_course.get(course.id)),
            "unread_message_count": unread_counts[enrollment.id] if enrollment else 0,
        }
        for course in courses
    ]


def list_courses(user: User, level: CourseLevel | None, enrolled: bool, query: PageQuery) -> Page:
    """List the courses on sale or, with `enrolled`, the user's own, which may be unpublished."""
    if enrolled:
        statement = select(Course).join(Enrollment).where(Enrollment.user_id == user.id)
    else:
        statement = select_listed_courses()
    if level:
        statement = statement.where(Course.level == level)
    sort_model = Enrollment if enrolled else Course
    page = paginate(statement, query, sort_model.created_at, sort_model.id)
    return Page(_summarize_courses(user, page.items), page.next_cursor)


def get_course_detail(user: User, course_id: uuid.UUID) -> dict[str, Any]:
    enrollment = find_enrollment(user.id, course_id)
    course = enrollment.course if enrollment else find_listed_course(course_id)
    if course is None:
        raise NotFoundError("Course", course_id)
    enrollment_ids = [enrollment.id] if enrollment else []
    select_reviewed_lesson_ids = select(Submission.lesson_id).where(
        Submission.enrollment_id.in_(enrollment_ids),
        Submission.status == SubmissionStatus.REVIEWED,
    )
    return {
        "course": course,
        "enrollment": enrollment,
        "reviewed_lesson_ids": db.session.scalars(select_reviewed_lesson_ids.distinct()).all(),
        "unread_message_count": count_unread_messages(user, enrollment_ids).total(),
    }


def get_lesson_detail(user: User, lesson_id: uuid.UUID) -> dict[str, Any]:
    lesson = get_lesson(lesson_id, is_live=False)
    enrollment = require_enrollment(user, lesson.course_id)
    select_saved_item_id = select(SavedItem.id).filter_by(
        user_id=user.id, kind=SavedItemKind.LESSON, ref_id=str(lesson.id)
    )
    return {
        "lesson": lesson,
        "is_completed": lesson.id in enrollment.completed_lesson_ids,
        "is_teacher_unavailable": enrollment.is_teacher_unavailable,
        "saved_item_id": db.session.scalar(select_saved_item_id),
    }


def complete_recorded_lesson(user: User, lesson_id: uuid.UUID) -> Enrollment:
    lesson = get_lesson(lesson_id, is_live=False)
    enrollment = require_enrollment(user, lesson.course_id)
    progress.complete_lesson(enrollment, lesson)
    return enrollment
