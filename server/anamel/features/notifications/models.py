import uuid
from typing import Any

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from anamel.core.database import Entity


class Notification(Entity):
    __tablename__ = "notifications"
    __table_args__ = (
        Index(None, "user_id", "created_at", "id"),
        Index("ix_notifications_unread", "user_id", postgresql_where=text("NOT read")),
    )

    user_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    # The other user whom the text names or quotes. Deleting that account deletes the row.
    actor_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    type: Mapped[str]
    title: Mapped[str]
    body: Mapped[str]
    # `{"screen": ..., "params": {...}}`: the app's route that shows the subject.
    link: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    read: Mapped[bool] = mapped_column(default=False)
