import uuid
from datetime import datetime
from enum import StrEnum

from sqlalchemy import Computed, ForeignKey, Index, false, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from anamel.core.database import Base, Entity
from anamel.core.schemas import DEFAULT_COUNTRY_CODE

# `normalize_search_text` of a Latin or Arabic name, then the email and the phone, a line each.
_SEARCH_TEXT = r"""
    translate(
        regexp_replace(normalize(lower(name), NFKD), '[\u0300-\u036f\u064b-\u065f\u0670]', '', 'g'),
        'ٱىةـ',
        'ايه'
    ) || chr(10) || coalesce(email, '') || chr(10) || coalesce(phone, '')
"""


class Role(StrEnum):
    USER = "user"
    PROVIDER = "provider"


class Language(StrEnum):
    ARABIC = "ar"
    ENGLISH = "en"


class User(Entity):
    __tablename__ = "users"
    __table_args__ = (
        Index(None, "created_at", "id"),
        Index("ix_users_providers", "name", "id", postgresql_where=text("role = 'provider'")),
        Index(
            None,
            "search_text",
            postgresql_using="gin",
            postgresql_ops={"search_text": "gin_trgm_ops"},
        ),
    )

    role: Mapped[Role] = mapped_column(default=Role.USER)
    # Empty until the user completes sign-up.
    name: Mapped[str] = mapped_column(default="")
    phone: Mapped[str | None] = mapped_column(unique=True)
    email: Mapped[str | None] = mapped_column(unique=True)
    city: Mapped[str | None]
    country_code: Mapped[str] = mapped_column(default=DEFAULT_COUNTRY_CODE)
    language: Mapped[Language] = mapped_column(default=Language.ARABIC)
    # The time of the last Delete data. Phones erase what was entered before it.
    data_deleted_at: Mapped[datetime | None]
    # True from the request for Delete account until the worker deletes the row.
    is_being_deleted: Mapped[bool] = mapped_column(server_default=false())
    search_text: Mapped[str] = mapped_column(Computed(_SEARCH_TEXT, persisted=True), deferred=True)

    @property
    def contact_addresses(self) -> list[str]:
        return [address for address in (self.phone, self.email) if address]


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


class CodeDelivery(Base):
    """A code that has not been sent yet. The row is deleted once it is, usually within a second."""

    __tablename__ = "code_deliveries"

    code_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("verification_codes.id", ondelete="CASCADE"), primary_key=True
    )
    encrypted_message: Mapped[str]
    failure_count: Mapped[int] = mapped_column(default=0)

    code: Mapped[VerificationCode] = relationship()
