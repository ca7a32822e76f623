"""The admin's operations on bookings and offers."""

import re
import uuid
from contextlib import suppress

from sqlalchemy import desc, func, or_, select, union
from sqlalchemy.orm import joinedload

from anamel.core.clock import get_current_time
from anamel.core.database import db
from anamel.core.errors import ConflictError
from anamel.core.pagination import Page, PageQuery, paginate
from anamel.features.accounts.models import User
from anamel.features.admins.user_search import build_user_condition
from anamel.features.bookings.models import Booking, BookingStatus, EmergencyMinuteGrant, EndReason
from anamel.features.bookings.notifications import (
    MINUTES_GRANTED,
    SUPPORT_REFUND,
    notify_participant,
)
from anamel.features.bookings.queries import PARTY_OPTIONS
from anamel.features.bookings.settlement import list_paid_blocks, refund_booking
from anamel.features.bookings.transitions import lock_booking, publish_booking, require_status
from anamel.features.notifications.operations import NotificationLink, send_notification
from anamel.features.payments.earnings import reverse_earning
from anamel.features.payments.models import Payment, RefundReason
from anamel.features.payments.refunds import refund_payment

_IS_UNRESOLVED = Booking.disagreement.is_not(None) & Booking.resolved_at.is_(None)
# Up to this many matching users, their bookings are looked up and sorted. Beyond it, testing the
# newest bookings one by one fills a page sooner.
MAX_LOOKUP_USER_COUNT = 200


def _find_booking_ids(search_text: str) -> list[uuid.UUID]:
    """Read `search_text` as a booking's id, or as a receipt number."""
    with suppress(ValueError):
        return [uuid.UUID(search_text)]
    # A receipt number is the first eight digits of its payment's id.
    if not re.fullmatch("[0-9a-fA-F]{8}", search_text):
        return []
    first_id, last_id = (uuid.UUID(search_text.ljust(32, digit)) for digit in "0f")
    statement = select(Payment.subject_id).where(Payment.id.between(first_id, last_id))
    return list(db.session.scalars(statement))


def search_bookings(query: PageQuery, search_text: str, status: BookingStatus | None) -> Page:
    """List the newest bookings first or, if few users match, those that start last."""
    statement = select(Booking).options(*PARTY_OPTIONS)
    if status:
        statement = statement.filter_by(status=status)
    if not search_text:
        return paginate(statement, query, Booking.created_at, Booking.id)

    is_named = Booking.id.in_(_find_booking_ids(search_text))
    is_match = build_user_condition(search_text)
    party_columns = (Booking.user_id, Booking.provider_id)
    user_ids = db.session.scalars(
        select(User.id).where(is_match).limit(MAX_LOOKUP_USER_COUNT + 1)
    ).all()
    if len(user_ids) > MAX_LOOKUP_USER_COUNT:
        has_party = [select(is_match).where(User.id == c).scalar_subquery() for c in party_columns]
        statement = statement.where(or_(is_named, *has_party))
        return paginate(statement, query, Booking.created_at, Booking.id)

    # Sorting index entries first reads one page of rows. For an OR, PostgreSQL tests every row.
    conditions = (is_named, *(column.in_(user_ids) for column in party_columns))
    select_keys = select(Booking.start_at, Booking.id)
    matches = union(*(select_keys.where(condition) for condition in conditions))
    keys = matches.order_by(desc("start_at"), desc("id")).subquery("keys")
    return paginate(statement.join(keys, keys.c.id == Booking.id), query, *keys.c)


def list_disagreements(query: PageQuery) -> Page:
    statement = select(Booking).where(_IS_UNRESOLVED).options(*PARTY_OPTIONS)
    return paginate(statement, query, Booking.created_at, Booking.id, descending=False)


def count_disagreements() -> int:
    return db.session.scalars(select(func.count()).where(_IS_UNRESOLVED)).one()


def list_grants(query: PageQuery, user: User | None = None) -> Page:
    grant = EmergencyMinuteGrant
    statement = select(grant).options(joinedload(grant.user))
    if user:
        statement = statement.filter_by(user_id=user.id)
    return paginate(statement, query, grant.created_at, grant.id)


def grant_emergency_minutes(user: User, minutes: int, reason: str) -> None:
    db.session.add(EmergencyMinuteGrant(user_id=user.id, minutes=minutes, reason=reason))
    send_notification(user.id, MINUTES_GRANTED, NotificationLink("Emergency"), minutes=minutes)


def refund_in_full(booking_id: uuid.UUID, *, reverses_earning: bool) -> Booking:
    """Refund the booking and restore its offers, cancelling it if it is open."""
    booking = lock_booking(booking_id)
    require_status(booking, *set(BookingStatus) - {BookingStatus.REFUNDED, BookingStatus.FAILED})
    if reverses_earning:
        reverse_earning(booking.id)
        booking.provider_earning = 0
    refund_booking(booking, EndReason.SUPPORT_REFUND)
    booking.resolved_at = get_current_time()
    return booking


def refund_in_part(booking_id: uuid.UUID, amount: int, expected_refunded_amount: int) -> Booking:
    """Refund `amount` of a closed booking at the platform's cost.

    `expected_refunded_amount` is what the admin saw, so that a resubmitted form refunds once.
    """
    booking = lock_booking(booking_id)
    require_status(booking, BookingStatus.COMPLETED, BookingStatus.CANCELLED)
    if booking.refunded_amount != expected_refunded_amount:
        raise ConflictError("booking_changed", f"Booking {booking_id} has a newer refund")
    balance = booking.paid_amount - booking.refunded_amount
    if not 0 < amount <= balance:
        raise ConflictError("refund_too_large", f"amount {amount} is outside 1..{balance} fils")
    booking.refunded_amount += amount
    remaining_amount = amount
    for payment in list_paid_blocks(booking):
        remaining_amount -= refund_payment(payment, RefundReason.SUPPORT, remaining_amount)
    booking.resolved_at = get_current_time()
    notify_participant(booking, booking.user_id, SUPPORT_REFUND, amount)
    publish_booking(booking)
    return booking


def resolve_disagreement(booking_id: uuid.UUID) -> Booking:
    booking = lock_booking(booking_id)
    booking.resolved_at = get_current_time()
    return booking
