"""Serves quizzes to learners and grades their attempts."""

import uuid
from dataclasses import dataclass
from typing import TypedDict

from anamel.core.database import db
from anamel.core.errors import ConflictError, InvalidInputError, NotFoundError
from anamel.features.accounts.models import User
from anamel.features.courses.models import Quiz
from anamel.features.enrollments.access import require_enrollment
from anamel.features.enrollments.models import Enrollment, meets_pass_mark
from anamel.features.enrollments.progress import record_quiz_score


class Answer(TypedDict):
    question_id: uuid.UUID
    option_index: int


@dataclass(frozen=True)
class QuizResult:
    correct_count: int
    question_count: int
    is_passed: bool
    correct_question_ids: list[uuid.UUID]
    certificate_id: uuid.UUID | None


def _get_quiz_and_enrollment(user: User, quiz_id: uuid.UUID) -> tuple[Quiz, Enrollment]:
    quiz = db.session.get(Quiz, quiz_id)
    if quiz is None:
        raise NotFoundError("Quiz", quiz_id)
    return quiz, require_enrollment(user, quiz.course_id)


def get_quiz(user: User, quiz_id: uuid.UUID) -> Quiz:
    quiz, _enrollment = _get_quiz_and_enrollment(user, quiz_id)
    return quiz


def grade_attempt(user: User, quiz_id: uuid.UUID, answers: list[Answer]) -> QuizResult:
    quiz, enrollment = _get_quiz_and_enrollment(user, quiz_id)
    indexes = {answer["question_id"]: answer["option_index"] for answer in answers}
    if indexes.keys() != {question.id for question in quiz.questions}:
        message = f"answers does not match the current questions of quiz {quiz.id}"
        raise ConflictError("quiz_changed", message)
    if any(indexes[question.id] >= len(question.options) for question in quiz.questions):
        raise InvalidInputError({"answers": ["optionIndex is not an option of its question."]})

    correct_ids = [
        question.id for question in quiz.questions if indexes[question.id] == question.correct_index
    ]
    record_quiz_score(enrollment, quiz, len(correct_ids), len(indexes))
    return QuizResult(
        correct_count=len(correct_ids),
        question_count=len(indexes),
        is_passed=meets_pass_mark(len(correct_ids), len(indexes), quiz.pass_mark),
        correct_question_ids=correct_ids,
        certificate_id=enrollment.certificate_id,
    )
