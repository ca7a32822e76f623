"""Edits the lessons and quizzes of a course. The phone chooses each item's id."""

import math
import uuid
from typing import Any, TypeVar

from anamel.core.database import db
from anamel.core.errors import ApiError, ConflictError, NotFoundError
from anamel.features.accounts.models import User
from anamel.features.course_builder.courses import (
    delete_unused_media,
    get_course,
    get_course_for_update,
    has_learners,
)
from anamel.features.course_builder.schemas import MAX_ITEM_COUNT
from anamel.features.courses.models import Course, Lesson, Quiz, QuizQuestion
from anamel.features.enrollments.tasks import schedule_certificate_check
from anamel.features.live_lessons.scheduling import notify_cancellation, schedule_lesson
from anamel.features.media.models import MediaKind
from anamel.features.media.operations import claim_media
from anamel.features.signs.vocabulary import get_sign
from anamel.features.submissions.models import Submission
from anamel.features.submissions.operations import delete_submissions_where

Item = TypeVar("Item", Lesson, Quiz)


def _index_items(course: Course) -> dict[uuid.UUID, Lesson | Quiz]:
    items: list[Lesson | Quiz] = [*course.lessons, *course.quizzes]
    return {item.id: item for item in items}


def _get_or_build_item(course: Course, model: type[Item], item_id: uuid.UUID) -> Item:
    """Return the course's item, or a new last item that is not in the session yet."""
    items = _index_items(course)
    item = items.get(item_id)
    if isinstance(item, model):
        return item
    if item or db.session.get(model, item_id):
        raise NotFoundError(model.__name__, item_id)
    if len(items) >= MAX_ITEM_COUNT:
        message = f"Course {course.id} has {MAX_ITEM_COUNT} items"
        raise ConflictError("course_full", message, maxCount=MAX_ITEM_COUNT)
    position = max((other.position for other in items.values()), default=-1) + 1
    return model(id=item_id, course_id=course.id, position=position)


def save_recorded_lesson(
    teacher: User, course_id: uuid.UUID, lesson_id: uuid.UUID, values: dict[str, Any]
) -> Course:
    lesson = _get_or_build_item(get_course_for_update(teacher, course_id), Lesson, lesson_id)
    if lesson.is_live:
        raise NotFoundError("Recorded lesson", lesson_id)
    for sign_id in values["sign_ids"]:
        get_sign(sign_id)
    video = claim_media(teacher, values["video_id"], MediaKind.LESSON_VIDEO)

    previous_video_id = lesson.video_id
    lesson.title = values["title"]
    lesson.description = values["description"]
    lesson.sign_ids = list(dict.fromkeys(values["sign_ids"]))
    lesson.video = video
    lesson.duration_minutes = math.ceil((video.duration_ms or 1) / 60_000)
    db.session.add(lesson)
    delete_unused_media([previous_video_id])
    return get_course(teacher, course_id)


def save_live_lesson(
    teacher: User, course_id: uuid.UUID, lesson_id: uuid.UUID, values: dict[str, Any]
) -> Course:
    lesson = _get_or_build_item(get_course_for_update(teacher, course_id), Lesson, lesson_id)
    if lesson.video_id:
        raise NotFoundError("Live lesson", lesson_id)
    lesson.title = values["title"]
    lesson.description = values["description"]
    schedule_lesson(lesson, values["live_at"], values["duration_minutes"])
    db.session.add(lesson)
    return get_course(teacher, course_id)


def _build_question(teacher: User, position: int, values: dict[str, Any]) -> QuizQuestion:
    if values["correct_index"] not in range(len(values["options"])):
        message = f"questions.{position}.correctIndex is not the index of an option"
        raise ApiError("quiz_without_answer", message, details={"number": position + 1})
    if values["media_id"]:
        claim_media(teacher, values["media_id"], MediaKind.QUIZ_IMAGE, MediaKind.QUIZ_VIDEO)
    return QuizQuestion(position=position, **values)


def save_quiz(
    teacher: User, course_id: uuid.UUID, quiz_id: uuid.UUID, values: dict[str, Any]
) -> Course:
    """Replace the quiz's questions. Learners keep their best scores."""
    course = get_course_for_update(teacher, course_id)
    quiz = _get_or_build_item(course, Quiz, quiz_id)
    questions = [
        _build_question(teacher, position, question_values)
        for position, question_values in enumerate(values["questions"])
    ]
    previous_media_ids = [question.media_id for question in quiz.questions]
    if values["pass_mark"] < (quiz.pass_mark or 0):
        schedule_certificate_check(course)
    quiz.title = values["title"]
    quiz.pass_mark = values["pass_mark"]
    quiz.questions = questions
    db.session.add(quiz)
    delete_unused_media(previous_media_ids)
    return get_course(teacher, course_id)


def delete_item(teacher: User, course_id: uuid.UUID, item_id: uuid.UUID) -> Course:
    course = get_course_for_update(teacher, course_id)
    item = _index_items(course).get(item_id)
    if item is None:
        return course
    if isinstance(item, Quiz):
        media_ids = [question.media_id for question in item.questions]
    elif len(course.lessons) == 1 and (course.published or has_learners(course)):
        raise ConflictError("course_needs_lesson", f"{item_id} is the course's only lesson")
    else:
        media_ids = [item.video_id]
        notify_cancellation(item)
        delete_submissions_where(Submission.lesson_id == item_id)
    db.session.delete(item)
    delete_unused_media(media_ids)
    schedule_certificate_check(course)
    return get_course(teacher, course_id)


def reorder_items(teacher: User, course_id: uuid.UUID, item_ids: list[uuid.UUID]) -> Course:
    items = _index_items(get_course_for_update(teacher, course_id))
    if sorted(item_ids) != sorted(items):
        raise ConflictError("course_changed", "itemIds must list each of the course's items once")
    for position, item_id in enumerate(item_ids):
        items[item_id].position = position
    return get_course(teacher, course_id)
