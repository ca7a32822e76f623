import uuid
from datetime import datetime
from enum import StrEnum

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from anamel.core.database import Entity


class MediaKind(StrEnum):
    CONTRIBUTION = "contribution"
    PERSONAL_SIGN = "personal_sign"
    SUBMISSION = "submission"
    FEEDBACK = "feedback"
    LESSON_VIDEO = "lesson_video"
    QUIZ_VIDEO = "quiz_video"
    QUIZ_IMAGE = "quiz_image"
    ID_DOCUMENT = "id_document"
    CERTIFICATE_PHOTO = "certificate_photo"
    INVITE_SOURCE = "invite_source"
    INVITE_VIDEO = "invite_video"
    RECORDING = "recording"


class ConversionStatus(StrEnum):
    NOT_NEEDED = "not_needed"
    PENDING = "pending"
    DONE = "done"
    FAILED = "failed"


class Media(Entity):
    """A private photo or video. Its id is the key of its files."""

    __tablename__ = "media"
    __table_args__ = (
        Index(None, "expires_at", postgresql_where=text("expires_at IS NOT NULL")),
        Index(None, "created_at", postgresql_where=text("conversion_status = 'pending'")),
    )

    owner_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    kind: Mapped[MediaKind]
    content_type: Mapped[str]
    # The upright size.
    width: Mapped[int]
    height: Mapped[int]
    duration_ms: Mapped[int | None]
    conversion_status: Mapped[ConversionStatus] = mapped_column(default=ConversionStatus.NOT_NEEDED)
    # Null once a feature has claimed the upload.
    expires_at: Mapped[datetime | None]


class DeletedMedia(Entity):
    """The id of a deleted Media row, kept until its files are known to be gone."""

    __tablename__ = "deleted_media"
