import json
import uuid
from typing import Any

from sqlalchemy import ColumnElement, case
from sqlalchemy.dialects.postgresql import insert

from anamel.core.clock import get_current_time
from anamel.core.crypto import encrypt_text
from anamel.core.database import db
from anamel.features.accounts.models import User
from anamel.features.medical_cards.models import DELETED_DETAILS, MedicalCard


def _get_current_time_ms() -> int:
    return int(get_current_time().timestamp() * 1000)


def _upsert_card(
    user_id: uuid.UUID,
    encrypted_details: str,
    updated_at_ms: int,
    condition: ColumnElement[bool] | None = None,
) -> None:
    values = {"encrypted_details": encrypted_details, "updated_at_ms": updated_at_ms}
    db.session.execute(
        insert(MedicalCard)
        .values(user_id=user_id, **values)
        .on_conflict_do_update(index_elements=["user_id"], set_=values, where=condition)
    )


def find_medical_card(user: User) -> MedicalCard | None:
    card = db.session.get(MedicalCard, user.id, populate_existing=True)
    return card if card and card.encrypted_details != DELETED_DETAILS else None


def save_medical_card(
    user: User, details: dict[str, Any], updated_at_ms: int, edit_age_ms: int = 0
) -> MedicalCard | None:
    """Store the card unless a later edit or deletion is stored, and return the stored one.

    A deletion is compared by `edit_age_ms`, which does not depend on the phone's clock offset.
    """
    is_newer = case(
        (
            MedicalCard.encrypted_details == DELETED_DETAILS,
            MedicalCard.updated_at_ms <= _get_current_time_ms() - edit_age_ms,
        ),
        else_=MedicalCard.updated_at_ms < updated_at_ms,
    )
    encrypted_details = encrypt_text(json.dumps(details, ensure_ascii=False))
    _upsert_card(user.id, encrypted_details, updated_at_ms, is_newer)
    return find_medical_card(user)


def delete_medical_card(user_id: uuid.UUID) -> None:
    """Keep only the time, so that an offline phone's earlier edit cannot restore the card."""
    _upsert_card(user_id, DELETED_DETAILS, _get_current_time_ms())
