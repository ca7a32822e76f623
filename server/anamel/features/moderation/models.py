import uuid
from datetime import datetime
from enum import StrEnum

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from anamel.core.database import Entity
from anamel.features.accounts.models import User


class ReportReason(StrEnum):
    ABUSE = "abuse"
    PRIVACY = "privacy"
    POOR_SERVICE = "poor_service"
    FRAUD = "fraud"
    OTHER = "other"


class UserBlock(Entity):
    """Hides two users from each other. Only `blocker_id` can remove it."""

    __tablename__ = "user_blocks"
    __table_args__ = (UniqueConstraint("blocker_id", "blocked_id"),)

    blocker_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    blocked_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )

    blocked_user: Mapped[User] = relationship(foreign_keys=blocked_id, lazy="joined")


class Report(Entity):
    __tablename__ = "reports"
    __table_args__ = (
        Index(None, "created_at", "id"),
        Index("ix_reports_open", "created_at", "id", postgresql_where=text("resolved_at IS NULL")),
    )

    reporter_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    reported_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    # The session that the reporter names. It has no foreign key: bookings are a higher layer.
    booking_id: Mapped[uuid.UUID | None]
    reason: Mapped[ReportReason]
    details: Mapped[str] = mapped_column(default="")
    resolved_at: Mapped[datetime | None]

    reporter: Mapped[User | None] = relationship(foreign_keys=reporter_id, lazy="joined")
    reported_user: Mapped[User] = relationship(foreign_keys=reported_id, lazy="joined")
