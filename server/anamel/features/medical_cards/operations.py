import json
from typing import Any

from sqlalchemy.dialects.postgresql import insert

from anamel.core.crypto import encrypt_text
from anamel.core.database import db
from anamel.features.accounts.models import User
from anamel.features.erasure.operations import find_data_deletion
from anamel.features.medical_cards.models import MedicalCard


def find_medical_card(user: User) -> MedicalCard | None:
    return db.session.get(MedicalCard, user.id, populate_existing=True)


def save_medical_card(
    user: User, details: dict[str, Any], updated_at_ms: int, edit_age_ms: int = 0
) -> MedicalCard | None:
    """Store the card unless a later edit or deletion is stored, and return the stored one.

    A deletion is compared by `edit_age_ms`, which does not depend on the phone's clock offset.
    """
    # The lock waits for a running deletion, and delays the next one.
    db.session.refresh(user, with_for_update={"read": True, "key_share": True})
    deletion = find_data_deletion(user)
    if deletion is None or edit_age_ms <= deletion.age_ms:
        values = {
            "encrypted_details": encrypt_text(json.dumps(details, ensure_ascii=False)),
            "updated_at_ms": updated_at_ms,
        }
        db.session.execute(
            insert(MedicalCard)
            .values(user_id=user.id, **values)
            .on_conflict_do_update(
                index_elements=["user_id"],
                set_=values,
                where=MedicalCard.updated_at_ms < updated_at_ms,
            )
        )
    return find_medical_card(user)
