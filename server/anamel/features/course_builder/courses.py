"""Creates, publishes and deletes a teacher's courses."""

import uuid
from collections.abc import Iterable
from typing import Any

from sqlalchemy import exists, select
from sqlalchemy.orm import selectinload

from anamel.core.database import db
from anamel.core.errors import ApiError, ConflictError, NotFoundError
from anamel.core.pagination import Page, PageQuery, paginate
from anamel.features.accounts.models import User
from anamel.features.courses.access import lock_course, require_teacher
from anamel.features.courses.models import Course, Lesson, Quiz, QuizQuestion
from anamel.features.enrollments.models import Enrollment
from anamel.features.media.deletion import delete_media_where
from anamel.features.media.models import Media
from anamel.features.submissions.models import Submission
from anamel.features.submissions.operations import delete_submissions_where
from anamel.integrations.payment_gateway import MINIMUM_CHARGE


def list_courses(teacher: User, query: PageQuery) -> Page:
    require_teacher(teacher)
    statement = select(Course).where(Course.teacher_id == teacher.id)
    return paginate(statement, query, Course.created_at, Course.id)


def get_course(teacher: User, course_id: uuid.UUID) -> Course:
    """Return the teacher's course with its whole content, read anew."""
    statement = (
        select(Course)
        .filter_by(id=course_id, teacher_id=teacher.id)
        .options(
            selectinload(Course.lessons).joinedload(Lesson.video),
            selectinload(Course.quizzes).selectinload(Quiz.questions),
        )
    )
    course = db.session.scalar(statement.execution_options(populate_existing=True))
    if course is None:
        raise NotFoundError("Course", course_id)
    return course


def get_course_for_update(teacher: User, course_id: uuid.UUID) -> Course:
    require_teacher(teacher)
    lock_course(course_id)
    return get_course(teacher, course_id)


def has_learners(course: Course) -> bool:
    return db.session.scalars(select(exists().where(Enrollment.course_id == course.id))).one()


def save_course(teacher: User, course_id: uuid.UUID, values: dict[str, Any]) -> Course:
    """Create or update the course. The phone chooses `course_id`, so a retry creates one row."""
    require_teacher(teacher)
    if 0 < values["price"] < MINIMUM_CHARGE:
        message = f"price {values['price']} is neither 0 nor at least {MINIMUM_CHARGE}"
        raise ApiError("course_price_too_low", message)
    lock_course(course_id)
    course = db.session.get(Course, course_id)
    if course and course.teacher_id != teacher.id:
        raise NotFoundError("Course", course_id)
    db.session.merge(Course(id=course_id, teacher_id=teacher.id, **values))
    return get_course(teacher, course_id)


def set_published(teacher: User, course_id: uuid.UUID, published: bool) -> Course:
    course = get_course_for_update(teacher, course_id)
    if published and not course.lessons:
        raise ConflictError("course_needs_lesson", f"Course {course_id} has no lesson")
    course.published = published
    return course


def delete_unused_media(media_ids: Iterable[uuid.UUID | None]) -> None:
    """Delete those of `media_ids` that no lesson or question refers to any more."""
    db.session.flush()
    delete_media_where(
        Media.id.in_([media_id for media_id in media_ids if media_id]),
        ~exists().where(Lesson.video_id == Media.id),
        ~exists().where(QuizQuestion.media_id == Media.id),
    )


def delete_course_content(course: Course) -> None:
    """Delete the course with its enrolments, submissions and media. Certificates stay."""
    media_ids = [lesson.video_id for lesson in course.lessons]
    media_ids += [question.media_id for quiz in course.quizzes for question in quiz.questions]
    delete_submissions_where(Submission.lesson_id.in_([lesson.id for lesson in course.lessons]))
    db.session.delete(course)
    delete_unused_media(media_ids)


def delete_course(teacher: User, course_id: uuid.UUID) -> None:
    course = get_course_for_update(teacher, course_id)
    if has_learners(course):
        raise ConflictError("course_has_learners", f"Course {course_id} has enrolments")
    delete_course_content(course)
