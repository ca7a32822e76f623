import uuid
from typing import Any

from flask_smorest import Blueprint

from anamel.core.pagination import Page, PageQuery, PageQuerySchema
from anamel.core.transactions import commit
from anamel.features.accounts.access import get_current_user, require_user
from anamel.features.saved_items import operations
from anamel.features.saved_items.models import SavedItem
from anamel.features.saved_items.schemas import (
    SavedItemInputSchema,
    SavedItemPageSchema,
    SavedItemSchema,
)

blueprint = Blueprint("saved_items", __name__)


@blueprint.get("/saved-items")
@require_user
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, SavedItemPageSchema)
def list_saved_items(query: PageQuery) -> Page:
    return operations.list_saved_items(get_current_user(), query)


@blueprint.post("/saved-items")
@require_user
@blueprint.arguments(SavedItemInputSchema)
@blueprint.response(201, SavedItemSchema)
def save_item(body: dict[str, Any]) -> SavedItem:
    """Save an item. Saving the same `kind` and `refId` again replaces its text."""
    item = operations.save_item(get_current_user(), **body)
    commit()
    return item


@blueprint.delete("/saved-items/<uuid:item_id>")
@require_user
@blueprint.response(204)
def delete_saved_item(item_id: uuid.UUID) -> None:
    operations.delete_saved_item(get_current_user(), item_id)
    commit()
