import uuid
from enum import StrEnum

from sqlalchemy import BigInteger, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from anamel.core.database import Base


class BoardCategory(StrEnum):
    NEEDS = "needs"
    FEELINGS = "feelings"
    CORE = "core"
    CUSTOM = "custom"
    CLINIC = "clinic"
    POLICE = "police"
    SHOPPING = "shopping"
    TRANSPORT = "transport"


class _OwnedRow(Base):
    """A row whose `id` the phone chose, so that it is unique only for its owner."""

    __abstract__ = True

    owner_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, sort_order=-2
    )
    id: Mapped[uuid.UUID] = mapped_column(primary_key=True, sort_order=-1)


class Phrase(_OwnedRow):
    """A user's own phrase. The bundled phrases ship in the app and have no rows."""

    __tablename__ = "phrases"

    board_category: Mapped[BoardCategory]
    text_ar: Mapped[str]
    text_en: Mapped[str]
    vowelled_text: Mapped[str]
    icon: Mapped[str]
    order: Mapped[int]
    # The phone's time of the edit. Only a greater value replaces the row.
    updated_at_ms: Mapped[int] = mapped_column(BigInteger)


class PhraseTombstone(_OwnedRow):
    """Keeps a late or repeated request from restoring a deleted phrase."""

    __tablename__ = "phrase_tombstones"
