import uuid
from typing import Any

from flask_smorest import Blueprint

from anamel.core.extensions import limiter
from anamel.core.pagination import Page, PageQuery, PageQuerySchema
from anamel.core.transactions import commit
from anamel.features.accounts.access import get_current_user, require_user
from anamel.features.moderation import operations
from anamel.features.moderation.schemas import BlockedUserPageSchema, ReportInputSchema

REPORT_RATE_LIMIT = "20/hour"

blueprint = Blueprint("moderation", __name__)


@blueprint.post("/reports")
@require_user
@limiter.limit(REPORT_RATE_LIMIT)
@blueprint.arguments(ReportInputSchema)
@blueprint.response(204)
def report_user(body: dict[str, Any]) -> None:
    operations.report_user(get_current_user(), **body)
    commit()


@blueprint.get("/blocked-users")
@require_user
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, BlockedUserPageSchema)
def list_blocked_users(query: PageQuery) -> Page:
    return operations.list_blocks(get_current_user(), query)


@blueprint.put("/blocked-users/<uuid:user_id>")
@require_user
@blueprint.response(204)
def block_user(user_id: uuid.UUID) -> None:
    operations.block_user(get_current_user(), user_id)
    commit()


@blueprint.delete("/blocked-users/<uuid:user_id>")
@require_user
@blueprint.response(204)
def unblock_user(user_id: uuid.UUID) -> None:
    operations.unblock_user(get_current_user(), user_id)
    commit()
