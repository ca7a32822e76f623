from typing import Any

from flask_smorest import Blueprint

from anamel.core.transactions import commit
from anamel.features.accounts.access import get_current_user, require_user
from anamel.features.phrases import operations
from anamel.features.phrases.schemas import PhraseBoardSchema, PhraseChangesSchema

blueprint = Blueprint("phrases", __name__)


@blueprint.post("/phrases/sync")
@require_user
@blueprint.arguments(PhraseChangesSchema)
@blueprint.response(200, PhraseBoardSchema)
def sync_phrases(body: dict[str, Any]) -> dict[str, Any]:
    """Apply a batch of changes and return all the phrases of the user (at most 500)."""
    phrases = operations.sync_phrases(get_current_user(), **body)
    commit()
    return {"phrases": phrases}
