import uuid
from datetime import date, datetime, timedelta
from enum import StrEnum

from sqlalchemy import CheckConstraint, ForeignKey, Index, column, func, text
from sqlalchemy.dialects.postgresql import ExcludeConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from anamel.core.clock import get_current_time
from anamel.core.database import Base, Entity
from anamel.features.accounts.models import User
from anamel.features.bookings.pricing import calculate_price
from anamel.features.payments.price import Price

EARLY_JOIN_PERIOD = timedelta(minutes=5)
FREE_CANCELLATION_NOTICE = timedelta(hours=24)
RECONNECT_TIMEOUT = timedelta(seconds=30)


class BookingMode(StrEnum):
    INSTANT = "instant"
    REMOTE = "remote"
    IN_PERSON = "in_person"


class BookingStatus(StrEnum):
    QUOTED = "quoted"
    PAID = "paid"
    CONFIRMED = "confirmed"
    IN_CALL = "in_call"
    COMPLETED = "completed"
    CANCELLED = "cancelled"
    REFUNDED = "refunded"
    FAILED = "failed"


class EndReason(StrEnum):
    PAYMENT_DECLINED = "payment_declined"
    PAYMENT_ABANDONED = "payment_abandoned"
    DECLINED = "declined"
    NO_ANSWER = "no_answer"
    USER_CANCELLED = "user_cancelled"
    PROVIDER_CANCELLED = "provider_cancelled"
    USER_ABSENT = "user_absent"
    PROVIDER_ABSENT = "provider_absent"
    NEVER_CONNECTED = "never_connected"
    USER_ENDED = "user_ended"
    PROVIDER_ENDED = "provider_ended"
    CONNECTION_LOST = "connection_lost"
    TIME_ELAPSED = "time_elapsed"
    SUPPORT_REFUND = "support_refund"


class Disagreement(StrEnum):
    ONE_SIDED_CONNECTION = "one_sided_connection"
    PROVIDER_ABSENCE_REPORTED = "provider_absence_reported"


OPEN_STATUSES = (
    BookingStatus.QUOTED,
    BookingStatus.PAID,
    BookingStatus.CONFIRMED,
    BookingStatus.IN_CALL,
)
# A literal, because PostgreSQL matches a partial index only against constants.
IS_OPEN = text("status IN ('quoted', 'paid', 'confirmed', 'in_call')")


class Quote(Entity):
    """A price that was shown. It reserves nothing, and holds its rate until `expires_at`."""

    __tablename__ = "quotes"

    user_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    provider_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    mode: Mapped[BookingMode]
    is_emergency: Mapped[bool]
    start_at: Mapped[datetime | None]
    duration_min: Mapped[int]
    rate_per_minute: Mapped[int]
    has_discount: Mapped[bool]
    free_minutes: Mapped[int]
    expires_at: Mapped[datetime] = mapped_column(index=True)

    @property
    def price(self) -> Price:
        return calculate_price(
            self.rate_per_minute,
            self.duration_min,
            has_discount=self.has_discount,
            free_minutes=self.free_minutes,
        )

    @property
    def free_cancellation_until(self) -> datetime | None:
        return self.start_at - FREE_CANCELLATION_NOTICE if self.start_at else None


class Booking(Entity):
    __tablename__ = "bookings"
    __table_args__ = (
        Index(None, "user_id", "start_at", "id"),
        Index(None, "provider_id", "start_at", "id"),
        Index(None, "created_at", "id"),
        Index(None, "status", "created_at", "id"),
        Index("ix_bookings_open_user_id", "user_id", postgresql_where=IS_OPEN),
        Index("ix_bookings_open_provider_id", "provider_id", postgresql_where=IS_OPEN),
        Index(None, "deadline_at", postgresql_where=text("deadline_at IS NOT NULL")),
        Index(None, "next_reminder_at", postgresql_where=text("next_reminder_at IS NOT NULL")),
        Index(
            "ix_bookings_unresolved",
            "created_at",
            "id",
            postgresql_where=text("disagreement IS NOT NULL AND resolved_at IS NULL"),
        ),
        Index(
            "uq_bookings_discount_user_id",
            "user_id",
            unique=True,
            postgresql_where=text("holds_discount"),
        ),
        Index(
            "uq_bookings_quote_id",
            "quote_id",
            unique=True,
            postgresql_where=text("status <> 'failed'"),
        ),
        ExcludeConstraint(
            (column("provider_id"), "="),
            (func.tstzrange(column("start_at"), column("end_at")), "&&"),
            where=IS_OPEN,
            name="ex_bookings_provider_overlap",
        ),
        CheckConstraint("user_id <> provider_id", name="distinct_parties"),
        CheckConstraint("rating BETWEEN 1 AND 5", name="rating"),
        CheckConstraint("refunded_amount BETWEEN 0 AND paid_amount", name="refunded_amount"),
    )

    user_id: Mapped[uuid.UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    provider_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL")
    )
    quote_id: Mapped[uuid.UUID]
    # The first payment. Extensions are further payments with this booking as their subject.
    payment_id: Mapped[uuid.UUID]
    mode: Mapped[BookingMode]
    is_emergency: Mapped[bool] = mapped_column(default=False)
    status: Mapped[BookingStatus] = mapped_column(default=BookingStatus.QUOTED)
    end_reason: Mapped[EndReason | None]

    # The period of the provider's calendar that the booking holds while it is open.
    start_at: Mapped[datetime]
    end_at: Mapped[datetime]
    # Prepaid minutes, with extensions.
    duration_min: Mapped[int]
    address: Mapped[str | None]
    latitude: Mapped[float | None]
    longitude: Mapped[float | None]

    # The sums over all prepaid blocks; settlement replaces them with the price of what was used.
    rate_per_minute: Mapped[int]
    price_full: Mapped[int]
    emergency_minutes_used: Mapped[int] = mapped_column(default=0)
    discount: Mapped[int] = mapped_column(default=0)
    price_charged: Mapped[int]
    is_discount_eligible: Mapped[bool] = mapped_column(default=False)
    # True while the discount is reserved, and permanently once the booking has used it up.
    holds_discount: Mapped[bool] = mapped_column(default=False)
    paid_amount: Mapped[int] = mapped_column(default=0)
    refunded_amount: Mapped[int] = mapped_column(default=0)
    billed_minutes: Mapped[int | None]
    provider_earning: Mapped[int] = mapped_column(default=0)

    # When the current status times out; deadlines.py has the action of each status.
    deadline_at: Mapped[datetime | None]
    next_reminder_at: Mapped[datetime | None]
    paid_at: Mapped[datetime | None]
    user_joined_at: Mapped[datetime | None]
    provider_joined_at: Mapped[datetime | None]
    user_connected_at: Mapped[datetime | None]
    provider_connected_at: Mapped[datetime | None]
    disconnected_at: Mapped[datetime | None]
    # Whether the provider reached the server within RECONNECT_TIMEOUT of `disconnected_at`.
    is_provider_reachable: Mapped[bool] = mapped_column(default=False)
    # The total length of the provider's drops after which the call resumed. It is never billed.
    provider_downtime: Mapped[timedelta] = mapped_column(default=timedelta(), server_default="0")
    ended_at: Mapped[datetime | None]

    rating: Mapped[int | None]
    disagreement: Mapped[Disagreement | None]
    resolved_at: Mapped[datetime | None]

    user: Mapped[User | None] = relationship(foreign_keys=user_id)
    provider: Mapped[User | None] = relationship(foreign_keys=provider_id)

    @property
    def is_open(self) -> bool:
        return self.status in OPEN_STATUSES

    @property
    def participant_ids(self) -> list[uuid.UUID]:
        """Return who can see the booking. The provider sees it only once it is paid."""
        user_ids = [self.user_id, self.provider_id if self.paid_at else None]
        return [user_id for user_id in user_ids if user_id]

    @property
    def server_time(self) -> datetime:
        """Return the time against which a phone with a wrong clock reads the deadlines."""
        return get_current_time()

    @property
    def opens_at(self) -> datetime:
        return self.start_at - EARLY_JOIN_PERIOD

    @property
    def free_cancellation_until(self) -> datetime:
        return self.start_at - FREE_CANCELLATION_NOTICE

    @property
    def connected_at(self) -> datetime | None:
        reports = (self.user_connected_at, self.provider_connected_at)
        return min((time for time in reports if time), default=None)

    @property
    def call_ends_at(self) -> datetime | None:
        connected_at = self.connected_at
        return connected_at + timedelta(minutes=self.duration_min) if connected_at else None

    @property
    def reconnect_by(self) -> datetime | None:
        return self.disconnected_at + RECONNECT_TIMEOUT if self.disconnected_at else None

    @property
    def provider_lost_at(self) -> datetime | None:
        """Return the time from which the current interruption is attributed to the provider."""
        return None if self.is_provider_reachable else self.reconnect_by

    def is_provider_lost(self, time: datetime) -> bool:
        return self.provider_lost_at is not None and self.provider_lost_at <= time

    @property
    def price(self) -> dict[str, int]:
        emergency_credit = self.emergency_minutes_used * self.rate_per_minute
        return {
            "minutes": self.price_full // self.rate_per_minute,
            "price_full": self.price_full,
            "emergency_minutes": self.emergency_minutes_used,
            "emergency_credit": emergency_credit,
            "discount": self.discount,
            "waived": self.price_full - emergency_credit - self.discount - self.price_charged,
            "total": self.price_charged,
        }

    def set_price(self, blocks: list[Price]) -> None:
        self.price_full = sum(block.price_full for block in blocks)
        self.emergency_minutes_used = sum(block.emergency_minutes for block in blocks)
        self.discount = sum(block.discount for block in blocks)
        self.price_charged = sum(block.total for block in blocks)


class EmergencyMinuteGrant(Entity):
    """Minutes that an admin added. They do not expire, and are used after the monthly ones."""

    __tablename__ = "emergency_minute_grants"
    __table_args__ = (Index(None, "created_at", "id"), CheckConstraint("minutes > 0", "minutes"))

    user_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    minutes: Mapped[int]
    reason: Mapped[str]

    user: Mapped[User] = relationship()


class EmergencyMinuteUsage(Base):
    """The free minutes that one payment has reserved or used."""

    __tablename__ = "emergency_minute_usages"

    payment_id: Mapped[uuid.UUID] = mapped_column(primary_key=True)
    user_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    # The first day of the month in Asia/Dubai.
    month: Mapped[date]
    monthly_minutes: Mapped[int]
    granted_minutes: Mapped[int]


class OfferRecord(Base):
    """What an account had used when it gave up a phone or email, under a keyed hash of that."""

    __tablename__ = "offer_records"

    contact_hash: Mapped[str] = mapped_column(primary_key=True)
    is_discount_used: Mapped[bool]
    month: Mapped[date]
    monthly_minutes: Mapped[int]
    expires_at: Mapped[datetime]
    # The account, while it exists, and its part of `monthly_minutes`. If it takes the contact
    # back, its usage rows already count that part.
    user_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    user_minutes: Mapped[int] = mapped_column(server_default="0")
