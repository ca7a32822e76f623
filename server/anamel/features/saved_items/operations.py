import uuid

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from anamel.core.database import db
from anamel.core.pagination import Page, PageQuery, paginate
from anamel.features.accounts.models import User
from anamel.features.saved_items.models import SavedItem, SavedItemKind


def save_item(user: User, kind: SavedItemKind, text: str, ref_id: str | None = None) -> SavedItem:
    statement = (
        insert(SavedItem)
        .values(user_id=user.id, kind=kind, ref_id=ref_id, text=text)
        .on_conflict_do_update(index_elements=["user_id", "kind", "ref_id"], set_={"text": text})
        .returning(SavedItem)
    )
    return db.session.scalars(statement).one()


def list_saved_items(user: User, query: PageQuery) -> Page:
    statement = select(SavedItem).where(SavedItem.user_id == user.id)
    return paginate(statement, query, SavedItem.created_at, SavedItem.id)


def delete_saved_item(user: User, item_id: uuid.UUID) -> None:
    db.session.execute(delete(SavedItem).filter_by(id=item_id, user_id=user.id))
