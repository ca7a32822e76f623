import uuid
from datetime import datetime
from enum import StrEnum

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from anamel.core.database import Entity
from anamel.features.accounts.models import User
from anamel.features.signs.models import SignClip


class Campaign(Entity):
    """Runs from `start_at`, inclusive, to `end_at`, exclusive."""

    __tablename__ = "campaigns"
    __table_args__ = (CheckConstraint("start_at < end_at", name="period"),)

    title_ar: Mapped[str]
    title_en: Mapped[str]
    start_at: Mapped[datetime]
    end_at: Mapped[datetime]
    target_count: Mapped[int]


class ContributionStatus(StrEnum):
    PROCESSING = "processing"
    # A template was extracted, and the clip awaits a reviewer.
    UPLOADED = "uploaded"
    ACCEPTED = "accepted"
    REJECTED = "rejected"


class RejectionReason(StrEnum):
    WRONG_SIGN = "wrong_sign"
    UNCLEAR = "unclear"
    RESEMBLES_OTHER_SIGN = "resembles_other_sign"
    INAPPROPRIATE = "inappropriate"


class Contribution(SignClip):
    """A row exists only with its contributor's consent to review and to teach the recognizer."""

    __tablename__ = "contributions"
    __table_args__ = (
        Index(None, "user_id", "created_at", "id"),
        Index(None, "status", "created_at", "id"),
        Index(None, "status", "sign_id"),
        Index(None, "campaign_id", "status"),
    )

    # Not a foreign key: bundled signs have no row.
    sign_id: Mapped[str]
    campaign_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("campaigns.id", ondelete="SET NULL")
    )
    # The separate consent to show the movement, as a drawn figure, to other users.
    dictionary_consent: Mapped[bool]
    status: Mapped[ContributionStatus] = mapped_column(default=ContributionStatus.PROCESSING)
    # Set by a reviewer. A clip that the worker refused has `refusal` instead.
    rejection_reason: Mapped[RejectionReason | None]
    reviewed_at: Mapped[datetime | None]

    user: Mapped[User] = relationship()
