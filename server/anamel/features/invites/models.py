import uuid
from datetime import datetime
from enum import StrEnum

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from anamel.core.database import Entity
from anamel.features.media.models import Media


class RenderStatus(StrEnum):
    RENDERING = "rendering"
    DONE = "done"
    FAILED = "failed"


class InviteRender(Entity):
    """A framed copy of an uploaded clip. It is deleted with the clip, which expires in a day."""

    __tablename__ = "invite_renders"
    __table_args__ = (Index(None, "updated_at", postgresql_where=text("status = 'rendering'")),)

    user_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    source_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("media.id", ondelete="CASCADE"), index=True
    )
    start_ms: Mapped[int]
    end_ms: Mapped[int]
    status: Mapped[RenderStatus] = mapped_column(default=RenderStatus.RENDERING)
    progress: Mapped[float] = mapped_column(default=0)
    # Advances with `progress`, so that a render whose worker died can be told from a slow one.
    updated_at: Mapped[datetime]
    video_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("media.id", ondelete="CASCADE"), index=True
    )

    source: Mapped[Media] = relationship(foreign_keys=source_id)
    video: Mapped[Media | None] = relationship(foreign_keys=video_id)
