import uuid
from datetime import datetime
from enum import StrEnum

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from anamel.core.database import Entity
from anamel.core.schemas import DEFAULT_COUNTRY_CODE


class Role(StrEnum):
    USER = "user"
    PROVIDER = "provider"


class Language(StrEnum):
    ARABIC = "ar"
    ENGLISH = "en"


class User(Entity):
    __tablename__ = "users"

    role: Mapped[Role] = mapped_column(default=Role.USER)
    # Empty until the user completes sign-up.
    name: Mapped[str] = mapped_column(default="")
    phone: Mapped[str | None] = mapped_column(unique=True)
    email: Mapped[str | None] = mapped_column(unique=True)
    city: Mapped[str | None]
    country_code: Mapped[str] = mapped_column(default=DEFAULT_COUNTRY_CODE)
    language: Mapped[Language] = mapped_column(default=Language.ARABIC)


class AuthSession(Entity):
    """One signed-in phone. Its id is the token's `jti`, so deleting the row revokes the token."""

    __tablename__ = "auth_sessions"

    user_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )


class VerificationCode(Entity):
    """A six-digit code. Both the code and its phone or email are stored as keyed hashes."""

    __tablename__ = "verification_codes"
    __table_args__ = (Index(None, "destination_hash", "created_at"),)

    destination_hash: Mapped[str]
    code_hash: Mapped[str]
    expires_at: Mapped[datetime]
    attempt_count: Mapped[int] = mapped_column(default=0)
    is_used: Mapped[bool] = mapped_column(default=False)
