import uuid
from enum import StrEnum

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from anamel.core.database import Entity
from anamel.features.signs.models import SignClip


class PersonalSign(Entity):
    __tablename__ = "personal_signs"
    __table_args__ = (Index(None, "user_id", "created_at", "id"),)

    user_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    text: Mapped[str]


class TakeStatus(StrEnum):
    PROCESSING = "processing"
    READY = "ready"
    REFUSED = "refused"


class PersonalSignTake(SignClip):
    """One recording of a personal sign. Its video is deleted as soon as it is processed."""

    __tablename__ = "personal_sign_takes"
    __table_args__ = (Index(None, "user_id"),)

    # Null until the user saves the sign.
    personal_sign_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("personal_signs.id", ondelete="CASCADE"), index=True
    )
    status: Mapped[TakeStatus] = mapped_column(default=TakeStatus.PROCESSING)
