import uuid
from datetime import datetime
from enum import StrEnum

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from anamel.core.database import Entity
from anamel.features.accounts.models import User
from anamel.features.payments.price import Price
from anamel.integrations.payment_gateway import CURRENCY, PaymentMethod, RefundStatus


class PurchaseKind(StrEnum):
    INSTANT_CALL = "instant_call"
    EMERGENCY_CALL = "emergency_call"
    REMOTE_BOOKING = "remote_booking"
    IN_PERSON_BOOKING = "in_person_booking"
    EXTENSION = "extension"
    COURSE = "course"


class PaymentStatus(StrEnum):
    PENDING = "pending"
    SUCCEEDED = "succeeded"
    FAILED = "failed"
    REFUNDED = "refunded"


class FailureReason(StrEnum):
    DECLINED = "declined"
    CANCELLED = "cancelled"
    EXPIRED = "expired"


class RefundReason(StrEnum):
    UNUSED_MINUTES = "unused_minutes"
    CANCELLED = "cancelled"
    LATE_PAYMENT = "late_payment"
    SUPPORT = "support"


class Payment(Entity):
    """One attempt to pay for a subject, such as a booking. It outlives both of its users."""

    __tablename__ = "payments"
    __table_args__ = (
        Index(None, "user_id", "created_at", "id"),
        Index(
            "uq_payments_pending_subject_id",
            "subject_id",
            unique=True,
            postgresql_where=text("status = 'pending'"),
        ),
        Index(
            "ix_payments_unsettled",
            "expires_at",
            postgresql_where=text("status = 'pending' OR is_intent_open"),
        ),
        CheckConstraint("refunded_amount BETWEEN 0 AND amount", name="refunded_amount"),
    )

    user_id: Mapped[uuid.UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    payee_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    kind: Mapped[PurchaseKind]
    subject_id: Mapped[uuid.UUID] = mapped_column(index=True)
    title: Mapped[str | None]
    status: Mapped[PaymentStatus] = mapped_column(default=PaymentStatus.PENDING)
    # Stays set on a payment that succeeded too late and was refunded.
    failure_reason: Mapped[FailureReason | None]
    expires_at: Mapped[datetime]

    minutes: Mapped[int] = mapped_column(default=0)
    emergency_minutes: Mapped[int] = mapped_column(default=0)
    price_full: Mapped[int]
    emergency_credit: Mapped[int] = mapped_column(default=0)
    discount: Mapped[int] = mapped_column(default=0)
    amount: Mapped[int]
    # Includes refunds that the gateway has not completed.
    refunded_amount: Mapped[int] = mapped_column(default=0)
    currency: Mapped[str] = mapped_column(default=CURRENCY)

    method: Mapped[PaymentMethod | None]
    gateway: Mapped[str | None]
    intent_id: Mapped[str | None] = mapped_column(unique=True)
    # Whether the gateway could still charge the intent.
    is_intent_open: Mapped[bool] = mapped_column(default=False)

    payee: Mapped[User | None] = relationship(foreign_keys=payee_id)
    refunds: Mapped[list["Refund"]] = relationship(
        back_populates="payment", order_by="Refund.created_at"
    )

    @property
    def price(self) -> Price:
        return Price(
            price_full=self.price_full,
            minutes=self.minutes,
            emergency_minutes=self.emergency_minutes,
            emergency_credit=self.emergency_credit,
            discount=self.discount,
        )

    @property
    def is_fulfilled(self) -> bool:
        return self.status != PaymentStatus.PENDING and self.failure_reason is None

    @property
    def refundable_amount(self) -> int:
        return self.amount - self.refunded_amount if self.status == PaymentStatus.SUCCEEDED else 0


class Refund(Entity):
    __tablename__ = "refunds"
    __table_args__ = (
        Index(None, "status", "created_at", "id"),
        CheckConstraint("amount > 0", name="amount"),
    )

    payment_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("payments.id"), index=True)
    amount: Mapped[int]
    reason: Mapped[RefundReason]
    status: Mapped[RefundStatus] = mapped_column(default=RefundStatus.PENDING)
    # Replaced when the admin retries a failed refund, which is a new refund for the gateway.
    idempotency_key: Mapped[uuid.UUID] = mapped_column(default=uuid.uuid4)
    gateway_refund_id: Mapped[str | None] = mapped_column(unique=True)
    attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[datetime]

    payment: Mapped[Payment] = relationship(back_populates="refunds")


class Payout(Entity):
    """A transfer to a provider that the admin made outside the app."""

    __tablename__ = "payouts"
    __table_args__ = (Index(None, "provider_id", "created_at", "id"),)

    provider_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL")
    )
    amount: Mapped[int]
    reference: Mapped[str]


class Earning(Entity):
    """A provider's ledger entry. A reversal is a second entry with negative amounts."""

    __tablename__ = "earnings"
    __table_args__ = (
        Index(None, "provider_id", "created_at", "id"),
        Index(
            "ix_earnings_unpaid",
            "provider_id",
            "amount",
            postgresql_where=text("payout_id IS NULL"),
        ),
    )

    provider_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL")
    )
    kind: Mapped[PurchaseKind]
    subject_id: Mapped[uuid.UUID] = mapped_column(index=True)
    title: Mapped[str | None]
    minutes: Mapped[int] = mapped_column(default=0)
    gross_amount: Mapped[int]
    commission: Mapped[int]
    amount: Mapped[int]
    # The part of `gross_amount` that the user did not pay: discount, free minutes and waiver.
    platform_funded_amount: Mapped[int]
    payout_id: Mapped[uuid.UUID | None] = mapped_column(ForeignKey("payouts.id"), index=True)
