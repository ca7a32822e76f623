import uuid
from typing import Any

from flask_smorest import Blueprint

from anamel.core.transactions import commit
from anamel.features.accounts.access import get_current_user, require_user
from anamel.features.courses.models import Quiz
from anamel.features.quizzes import operations
from anamel.features.quizzes.schemas import QuizAttemptSchema, QuizResultSchema, QuizSchema

blueprint = Blueprint("quizzes", __name__)


@blueprint.get("/quizzes/<uuid:quiz_id>")
@require_user
@blueprint.response(200, QuizSchema)
def get_quiz(quiz_id: uuid.UUID) -> Quiz:
    return operations.get_quiz(get_current_user(), quiz_id)


@blueprint.post("/quizzes/<uuid:quiz_id>/attempts")
@require_user
@blueprint.arguments(QuizAttemptSchema)
@blueprint.response(200, QuizResultSchema)
def grade_attempt(body: dict[str, Any], quiz_id: uuid.UUID) -> operations.QuizResult:
    """Grade one answer for each question. The result says which were right, never the key."""
    result = operations.grade_attempt(get_current_user(), quiz_id, **body)
    commit()
    return result
