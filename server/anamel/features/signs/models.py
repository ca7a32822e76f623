import uuid
from enum import StrEnum

from sqlalchemy import ForeignKey
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from anamel.core.database import Base, Entity


class VocabularyEntry(Base):
    """A sign that an admin added, or their correction of a bundled sign with the same id."""

    __tablename__ = "vocabulary_entries"

    id: Mapped[str] = mapped_column(primary_key=True)
    text_ar: Mapped[str]
    text_en: Mapped[str]
    category: Mapped[str]


class ClipRefusal(StrEnum):
    """Why the worker found no sign in a clip. The values are the recognizer's error codes."""

    NO_HANDS = "no_hands"
    NO_SIGN = "no_sign"
    INVALID_VIDEO = "invalid_video"
    VIDEO_TOO_LONG = "video_too_long"
    RECOGNITION_FAILED = "recognition_failed"


class SignClip(Entity):
    """A user's recording of one sign, and what the worker extracted from it."""

    __abstract__ = True

    user_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    media_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("media.id", ondelete="SET NULL"), unique=True
    )
    refusal: Mapped[ClipRefusal | None]
    template: Mapped[bytes | None] = mapped_column(deferred=True)
    keyframes: Mapped[list[object] | None] = mapped_column(JSONB(none_as_null=True), deferred=True)
