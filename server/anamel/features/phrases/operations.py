import uuid
from collections.abc import Sequence
from typing import Any

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from anamel.core.database import db
from anamel.core.errors import ConflictError
from anamel.core.transactions import acquire_transaction_lock
from anamel.features.accounts.models import User
from anamel.features.phrases.models import Phrase, PhraseTombstone

# The app adds up to 200. The margin admits the merge of phones that were offline.
MAX_PHRASE_COUNT = 500


def sync_phrases(
    user: User, phrases: list[dict[str, Any]], deleted_ids: list[uuid.UUID]
) -> Sequence[Phrase]:
    """Apply a phone's changes and return all the user's phrases. A replay changes nothing."""
    acquire_transaction_lock(f"phrases:{user.id}")
    if deleted_ids:
        _delete_phrases(user, deleted_ids)
    if phrases:
        _upsert_phrases(user, phrases)
    statement = select(Phrase).filter_by(owner_id=user.id).order_by(Phrase.order, Phrase.id)
    stored_phrases = db.session.scalars(statement).all()
    if len(stored_phrases) > MAX_PHRASE_COUNT:
        message = f"A user has at most {MAX_PHRASE_COUNT} phrases"
        raise ConflictError("phrase_limit_reached", message)
    return stored_phrases


def _delete_phrases(user: User, phrase_ids: list[uuid.UUID]) -> None:
    db.session.execute(delete(Phrase).where(Phrase.owner_id == user.id, Phrase.id.in_(phrase_ids)))
    tombstones = [{"owner_id": user.id, "id": phrase_id} for phrase_id in phrase_ids]
    db.session.execute(insert(PhraseTombstone).values(tombstones).on_conflict_do_nothing())


def _upsert_phrases(user: User, phrases: list[dict[str, Any]]) -> None:
    # PostgreSQL refuses to upsert one key twice in a statement, so the latest edit is kept.
    rows_by_id = {
        phrase["id"]: {**phrase, "owner_id": user.id}
        for phrase in sorted(phrases, key=lambda phrase: phrase["updated_at_ms"])
    }
    tombstone_statement = select(PhraseTombstone.id).where(
        PhraseTombstone.owner_id == user.id, PhraseTombstone.id.in_(rows_by_id)
    )
    for deleted_id in db.session.scalars(tombstone_statement):
        del rows_by_id[deleted_id]
    if not rows_by_id:
        return
    statement = insert(Phrase).values(list(rows_by_id.values()))
    db.session.execute(
        statement.on_conflict_do_update(
            index_elements=["owner_id", "id"],
            set_={name: statement.excluded[name] for name in phrases[0] if name != "id"},
            where=Phrase.updated_at_ms < statement.excluded.updated_at_ms,
        )
    )
