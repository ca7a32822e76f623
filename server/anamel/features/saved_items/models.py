import uuid
from enum import StrEnum

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from anamel.core.database import Entity


class SavedItemKind(StrEnum):
    TRANSLATION = "translation"
    PHRASE = "phrase"
    LESSON = "lesson"


class SavedItem(Entity):
    __tablename__ = "saved_items"
    __table_args__ = (
        Index(None, "user_id", "created_at", "id"),
        UniqueConstraint("user_id", "kind", "ref_id"),
    )

    user_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    kind: Mapped[SavedItemKind]
    # Identifies the translation, phrase or lesson, so that saving it twice keeps one row.
    ref_id: Mapped[str | None]
    text: Mapped[str]
