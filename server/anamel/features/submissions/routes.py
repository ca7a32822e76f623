import uuid
from typing import Any, cast

from flask_smorest import Blueprint

from anamel.core.pagination import Page, PageQuery, PageQuerySchema
from anamel.core.transactions import commit
from anamel.features.accounts.access import get_current_user, require_user
from anamel.features.submissions import operations
from anamel.features.submissions.models import Submission
from anamel.features.submissions.schemas import (
    FeedbackInputSchema,
    FeedbackQueueQuerySchema,
    SubmissionInputSchema,
    SubmissionSchema,
    SubmissionSummaryPageSchema,
)

blueprint = Blueprint("submissions", __name__)


@blueprint.post("/submissions")
@require_user
@blueprint.arguments(SubmissionInputSchema)
@blueprint.response(201, SubmissionSchema)
def create_submission(body: dict[str, Any]) -> Submission:
    submission = operations.create_submission(get_current_user(), **body)
    commit()
    return submission


@blueprint.get("/submissions/<uuid:submission_id>")
@require_user
@blueprint.response(200, SubmissionSchema)
def get_submission(submission_id: uuid.UUID) -> Submission:
    return operations.get_submission(get_current_user(), submission_id)


@blueprint.delete("/submissions/<uuid:submission_id>")
@require_user
@blueprint.response(204)
def delete_submission(submission_id: uuid.UUID) -> None:
    operations.delete_submission(get_current_user(), submission_id)
    commit()


@blueprint.put("/submissions/<uuid:submission_id>/feedback")
@require_user
@blueprint.arguments(FeedbackInputSchema)
@blueprint.response(200, SubmissionSchema)
def give_feedback(body: dict[str, Any], submission_id: uuid.UUID) -> Submission:
    submission = operations.give_feedback(get_current_user(), submission_id, **body)
    commit()
    return submission


@blueprint.get("/lessons/<uuid:lesson_id>/submissions")
@require_user
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, SubmissionSummaryPageSchema)
def list_own_submissions(query: PageQuery, lesson_id: uuid.UUID) -> Page:
    return operations.list_own_submissions(get_current_user(), lesson_id, query)


@blueprint.get("/teacher/submissions")
@require_user
@blueprint.arguments(FeedbackQueueQuerySchema, location="query")
@blueprint.response(200, SubmissionSummaryPageSchema)
def list_feedback_queue(query: dict[str, Any]) -> Page:
    status = query.pop("status")
    return operations.list_feedback_queue(get_current_user(), status, cast(PageQuery, query))
