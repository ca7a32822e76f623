from typing import Any

from flask_smorest import Blueprint

from anamel.core.transactions import commit
from anamel.features.accounts.access import get_current_user, require_user
from anamel.features.medical_cards import operations
from anamel.features.medical_cards.schemas import (
    MedicalCardEditQuerySchema,
    MedicalCardSchema,
    StoredMedicalCardSchema,
)

blueprint = Blueprint("medical_cards", __name__)


@blueprint.get("/me/medical-card")
@require_user
@blueprint.response(200, StoredMedicalCardSchema)
def get_medical_card() -> dict[str, Any]:
    return {"card": operations.find_medical_card(get_current_user())}


@blueprint.put("/me/medical-card")
@require_user
@blueprint.arguments(MedicalCardSchema)
@blueprint.arguments(MedicalCardEditQuerySchema, location="query")
@blueprint.response(200, StoredMedicalCardSchema)
def save_medical_card(body: dict[str, Any], query: dict[str, Any]) -> dict[str, Any]:
    """Store the card unless a later edit or deletion is stored, and return the stored one."""
    card = operations.save_medical_card(get_current_user(), **body, **query)
    commit()
    return {"card": card}
