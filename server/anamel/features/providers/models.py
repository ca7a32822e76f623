import uuid
from datetime import date, datetime
from enum import StrEnum

from sqlalchemy import (
    CheckConstraint,
    Computed,
    Connection,
    Double,
    ForeignKey,
    Index,
    Text,
    UniqueConstraint,
    cast,
    event,
    func,
    inspect,
    update,
)
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, column_property, mapped_column, relationship

from anamel.core.clock import get_current_time
from anamel.core.database import Base, Entity
from anamel.core.text import normalize_search_text
from anamel.features.accounts.models import User

MINUTES_PER_DAY = 24 * 60
MIN_RATE_PER_MINUTE = 100
DEFAULT_MIN_MINUTES = 30


class ProviderKind(StrEnum):
    INTERPRETER = "interpreter"
    TEACHER = "teacher"


class ProviderStatus(StrEnum):
    PENDING = "pending"
    APPROVED = "approved"
    REJECTED = "rejected"
    SUSPENDED = "suspended"


class Gender(StrEnum):
    FEMALE = "female"
    MALE = "male"


class SignLanguage(StrEnum):
    EMIRATI = "emirati"
    UNIFIED_ARABIC = "unified_arabic"
    SAUDI = "saudi"
    EGYPTIAN = "egyptian"
    LEVANTINE = "levantine"
    INDO_PAKISTANI = "indo_pakistani"
    AMERICAN = "american"
    BRITISH = "british"
    INTERNATIONAL = "international"


class SpokenLanguage(StrEnum):
    ARABIC = "ar"
    ENGLISH = "en"
    URDU = "ur"
    HINDI = "hi"
    MALAYALAM = "ml"
    TAGALOG = "tl"
    PERSIAN = "fa"
    FRENCH = "fr"


class ServiceType(StrEnum):
    INSTANT = "instant"
    REMOTE_BOOKING = "remote_booking"
    IN_PERSON = "in_person"


class ProviderProfile(Base):
    """A user's application, and the public profile that it becomes once approved."""

    __tablename__ = "provider_profiles"
    __table_args__ = (
        Index(None, "status", "rating_score", "rating_count", "user_id"),
        Index(None, "status", "applied_at", "user_id"),
    )

    user_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    applied_at: Mapped[datetime] = mapped_column(default=get_current_time)
    status: Mapped[ProviderStatus] = mapped_column(default=ProviderStatus.PENDING)
    # The admin's reason for a rejection or a suspension.
    status_reason: Mapped[str | None]
    search_name: Mapped[str]
    kinds: Mapped[list[str]] = mapped_column(ARRAY(Text))
    bio: Mapped[str]
    sign_languages: Mapped[list[str]] = mapped_column(ARRAY(Text))
    spoken_languages: Mapped[list[str]] = mapped_column(ARRAY(Text))
    gender: Mapped[Gender | None]

    rating_sum: Mapped[int] = mapped_column(default=0)
    rating_count: Mapped[int] = mapped_column(default=0)
    rating_average: Mapped[float | None] = column_property(
        cast(rating_sum, Double) / func.nullif(rating_count, 0, type_=Double)
    )
    # The average in hundredths of a star, as a non-null sort key.
    rating_score: Mapped[int] = mapped_column(
        Computed("rating_sum * 100 / GREATEST(rating_count, 1)", persisted=True)
    )

    is_switched_on: Mapped[bool] = mapped_column(default=False)
    has_emergency_duty: Mapped[bool] = mapped_column(default=False)
    accepts_automatically: Mapped[bool] = mapped_column(default=False)
    # Consecutive rings without an answer.
    missed_ring_count: Mapped[int] = mapped_column(default=0)
    # A time instead of a flag, so that a crashed process cannot leave a provider busy.
    busy_until: Mapped[datetime | None]

    user: Mapped[User] = relationship(lazy="joined", innerjoin=True)
    services: Mapped[list["Service"]] = relationship(
        primaryjoin="and_(Service.provider_id == ProviderProfile.user_id, Service.is_active)",
        order_by="Service.type",
        viewonly=True,
    )
    weekly_hours: Mapped[list["WeeklyHours"]] = relationship(
        order_by="(WeeklyHours.weekday, WeeklyHours.start_minute)",
        cascade="all, delete-orphan",
        passive_deletes=True,
    )

    @property
    def name(self) -> str:
        return self.user.name

    def find_service(self, service_type: ServiceType) -> "Service | None":
        return next((service for service in self.services if service.type is service_type), None)


@event.listens_for(User, "after_update")
def _update_search_name(_mapper: object, connection: Connection, user: User) -> None:
    if inspect(user).attrs.name.history.has_changes():
        statement = update(ProviderProfile).where(ProviderProfile.user_id == user.id)
        connection.execute(statement.values(search_name=normalize_search_text(user.name)))


def _create_provider_foreign_key() -> ForeignKey:
    return ForeignKey("provider_profiles.user_id", ondelete="CASCADE")


class Service(Entity):
    """A provider's offer of one type. Removing it only deactivates it: bookings refer to it."""

    __tablename__ = "services"
    __table_args__ = (
        UniqueConstraint("provider_id", "type"),
        CheckConstraint(f"rate_per_minute >= {MIN_RATE_PER_MINUTE}", "minimum_rate"),
    )

    provider_id: Mapped[uuid.UUID] = mapped_column(_create_provider_foreign_key())
    type: Mapped[ServiceType]
    rate_per_minute: Mapped[int]
    # Applies to scheduled bookings only.
    min_minutes: Mapped[int] = mapped_column(default=DEFAULT_MIN_MINUTES)
    is_active: Mapped[bool] = mapped_column(default=True)

    provider: Mapped[ProviderProfile] = relationship()


class WeeklyHours(Entity):
    """One interval of a weekday, in minutes after midnight in Asia/Dubai. Monday is 0."""

    __tablename__ = "weekly_hours"
    __table_args__ = (
        CheckConstraint("weekday BETWEEN 0 AND 6", "weekday"),
        CheckConstraint(
            f"0 <= start_minute AND start_minute < end_minute AND end_minute <= {MINUTES_PER_DAY}",
            "interval",
        ),
    )

    provider_id: Mapped[uuid.UUID] = mapped_column(_create_provider_foreign_key(), index=True)
    weekday: Mapped[int]
    start_minute: Mapped[int]
    end_minute: Mapped[int]


class DayOff(Base):
    __tablename__ = "days_off"

    provider_id: Mapped[uuid.UUID] = mapped_column(_create_provider_foreign_key(), primary_key=True)
    day: Mapped[date] = mapped_column(primary_key=True)
