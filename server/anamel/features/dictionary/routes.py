from flask_smorest import Blueprint

from anamel.core.pagination import Page
from anamel.features.accounts.access import get_current_user, require_user
from anamel.features.dictionary import operations
from anamel.features.dictionary.schemas import (
    SignCategoryListSchema,
    SignDetailSchema,
    SignListItemPageSchema,
    SignQuerySchema,
)

blueprint = Blueprint("dictionary", __name__)


@blueprint.get("/signs")
@require_user
@blueprint.arguments(SignQuerySchema, location="query")
@blueprint.response(200, SignListItemPageSchema)
def list_signs(query: operations.SignQuery) -> Page:
    return operations.list_signs(get_current_user(), query)


@blueprint.get("/sign-categories")
@require_user
@blueprint.response(200, SignCategoryListSchema)
def list_sign_categories() -> dict[str, object]:
    return {"items": operations.list_categories()}


@blueprint.get("/signs/<sign_id>")
@require_user
@blueprint.response(200, SignDetailSchema)
def get_sign(sign_id: str) -> dict[str, object]:
    """A sign with its animations. A contributor's appears only with their dictionary consent."""
    return operations.describe_sign_with_animations(sign_id)
