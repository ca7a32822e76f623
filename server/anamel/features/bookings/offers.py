"""The first-session discount and the free emergency minutes."""

import uuid
from dataclasses import dataclass
from datetime import date, timedelta

from sqlalchemy import Select, case, exists, func, select

from anamel.core.clock import get_current_time
from anamel.core.crypto import compute_keyed_hash
from anamel.core.database import db
from anamel.core.transactions import acquire_transaction_lock
from anamel.features.accounts.models import User
from anamel.features.bookings.models import (
    Booking,
    EmergencyMinuteGrant,
    EmergencyMinuteUsage,
    OfferRecord,
)
from anamel.features.providers.hours import get_local_date

MONTHLY_EMERGENCY_MINUTES = 10
OFFER_RECORD_RETENTION = timedelta(days=365)


@dataclass(frozen=True)
class Offers:
    """What is neither used nor reserved."""

    has_discount: bool
    monthly_minutes_left: int
    granted_minutes_left: int

    @property
    def emergency_minutes_left(self) -> int:
        return self.monthly_minutes_left + self.granted_minutes_left


def _get_current_month() -> date:
    return get_local_date().replace(day=1)


def _compute_contact_hash(address: str) -> str:
    return compute_keyed_hash("offer", address)


def _select_used_monthly_minutes(user: User, month: date) -> Select[int]:
    minutes = func.coalesce(func.sum(EmergencyMinuteUsage.monthly_minutes), 0)
    return select(minutes).filter_by(user_id=user.id, month=month)


def get_offers(user: User) -> Offers:
    month = _get_current_month()
    usage, grant = EmergencyMinuteUsage, EmergencyMinuteGrant
    contact_hashes = [_compute_contact_hash(address) for address in user.contact_addresses]
    is_own_record = OfferRecord.contact_hash.in_(contact_hashes) & (
        OfferRecord.expires_at > get_current_time()
    )
    recorded_minutes = OfferRecord.monthly_minutes - case(
        (OfferRecord.user_id == user.id, OfferRecord.user_minutes), else_=0
    )
    minute_statements = [
        _select_used_monthly_minutes(user, month),
        select(func.max(recorded_minutes)).where(is_own_record, OfferRecord.month == month),
        select(func.sum(grant.minutes)).filter_by(user_id=user.id),
        select(func.sum(usage.granted_minutes)).filter_by(user_id=user.id),
    ]
    is_discount_taken, *minute_counts = db.session.execute(
        select(
            exists().where(Booking.user_id == user.id, Booking.holds_discount)
            | exists().where(is_own_record, OfferRecord.is_discount_used),
            *(func.coalesce(statement.scalar_subquery(), 0) for statement in minute_statements),
        )
    ).one()
    monthly_used, recorded_used, granted, granted_used = minute_counts
    return Offers(
        has_discount=not is_discount_taken,
        monthly_minutes_left=max(0, MONTHLY_EMERGENCY_MINUTES - monthly_used - recorded_used),
        granted_minutes_left=granted - granted_used,
    )


def lock_offers(user: User) -> Offers:
    """Return the offers, which no other transaction can reserve until this one ends."""
    acquire_transaction_lock(f"offers:{user.id}")
    return get_offers(user)


def reserve_emergency_minutes(
    user: User, offers: Offers, payment_id: uuid.UUID, minutes: int
) -> None:
    if minutes == 0:
        return
    monthly_minutes = min(minutes, offers.monthly_minutes_left)
    usage = EmergencyMinuteUsage(
        payment_id=payment_id,
        user_id=user.id,
        month=_get_current_month(),
        monthly_minutes=monthly_minutes,
        granted_minutes=minutes - monthly_minutes,
    )
    db.session.add(usage)


def release_emergency_minutes(payment_id: uuid.UUID, used_minutes: int = 0) -> None:
    """Return the payment's minutes beyond `used_minutes`, each to the pool that it came from."""
    if usage := db.session.get(EmergencyMinuteUsage, payment_id):
        usage.monthly_minutes = min(usage.monthly_minutes, used_minutes)
        usage.granted_minutes = min(usage.granted_minutes, used_minutes - usage.monthly_minutes)


def record_used_offers(user: User, address: str) -> None:
    """Keep what `user` has used, so that signing up again with `address` renews neither offer."""
    offers = lock_offers(user)
    month = _get_current_month()
    monthly_minutes = MONTHLY_EMERGENCY_MINUTES - offers.monthly_minutes_left
    if offers.has_discount and monthly_minutes == 0:
        return
    record = OfferRecord(
        contact_hash=_compute_contact_hash(address),
        is_discount_used=not offers.has_discount,
        month=month,
        monthly_minutes=monthly_minutes,
        expires_at=get_current_time() + OFFER_RECORD_RETENTION,
        user_id=user.id,
        user_minutes=db.session.scalars(_select_used_monthly_minutes(user, month)).one(),
    )
    db.session.merge(record)
