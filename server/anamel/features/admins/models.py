import uuid
from datetime import datetime

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from anamel.core.database import Entity
from anamel.features.accounts.models import User


class Admin(Entity):
    """A member of the app team. No app token ever acts as one, and the row is never deleted."""

    __tablename__ = "admins"

    email: Mapped[str] = mapped_column(unique=True)
    is_active: Mapped[bool] = mapped_column(default=True)
    encrypted_totp_secret: Mapped[str]
    # Until this time the secret is shown after the email code. Null once a TOTP was accepted.
    enrollment_deadline: Mapped[datetime | None]
    # A TOTP is accepted only for a later 30-second step, which prevents replay.
    last_totp_step: Mapped[int] = mapped_column(default=0)
    failed_totp_count: Mapped[int] = mapped_column(default=0)
    locked_until: Mapped[datetime | None]


class AdminSession(Entity):
    """One browser. It has passed the email code, and also the TOTP if `is_verified`."""

    __tablename__ = "admin_sessions"

    admin_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("admins.id"), index=True)
    token_hash: Mapped[str] = mapped_column(unique=True)
    is_verified: Mapped[bool]
    expires_at: Mapped[datetime]

    admin: Mapped[Admin] = relationship(lazy="joined")


class AccessLogEntry(Entity):
    __tablename__ = "access_log_entries"
    __table_args__ = (Index(None, "created_at", "id"), Index(None, "user_id", "created_at", "id"))

    admin_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("admins.id"), index=True)
    action: Mapped[str]
    # The id of the document, recording or other row that the action concerns.
    subject_id: Mapped[str | None]
    user_id: Mapped[uuid.UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))

    admin: Mapped[Admin] = relationship(lazy="joined")
    user: Mapped[User | None] = relationship(lazy="joined")


class UserCountChange(Entity):
    """The sum of `amount` is the row count of `users`, whose triggers add these rows.

    Counting `users` takes time in proportion to its size, and a single counter row would
    serialize sign-ups.
    """

    __tablename__ = "user_count_changes"

    amount: Mapped[int]
