import uuid
from typing import Any

from flask_smorest import Blueprint

from anamel.core.pagination import Page, PageQuery, PageQuerySchema
from anamel.core.transactions import commit
from anamel.features.accounts.access import get_current_user, require_user
from anamel.features.chat import operations
from anamel.features.chat.schemas import (
    ChatMessagePageSchema,
    ChatThreadSchema,
    ChatThreadSummaryPageSchema,
)

blueprint = Blueprint("chat", __name__)


@blueprint.get("/teacher/chat-threads")
@require_user
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, ChatThreadSummaryPageSchema)
def list_teacher_threads(query: PageQuery) -> Page:
    return operations.list_teacher_threads(get_current_user(), query)


@blueprint.get("/chat-threads/<uuid:thread_id>")
@require_user
@blueprint.response(200, ChatThreadSchema)
def get_thread(thread_id: uuid.UUID) -> dict[str, Any]:
    return operations.get_thread(get_current_user(), thread_id)


@blueprint.get("/chat-threads/<uuid:thread_id>/messages")
@require_user
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, ChatMessagePageSchema)
def list_messages(query: PageQuery, thread_id: uuid.UUID) -> Page:
    """List the thread's messages, newest first."""
    return operations.list_messages(get_current_user(), thread_id, query)


@blueprint.post("/chat-threads/<uuid:thread_id>/read")
@require_user
@blueprint.response(204)
def mark_thread_read(thread_id: uuid.UUID) -> None:
    operations.mark_thread_read(get_current_user(), thread_id)
    commit()
