"""The admin's operations on bookings and offers."""

import uuid

from anamel.core.clock import get_current_time
from anamel.core.database import db
from anamel.core.errors import ConflictError
from anamel.features.accounts.models import User
from anamel.features.bookings.models import Booking, BookingStatus, EmergencyMinuteGrant, EndReason
from anamel.features.bookings.notifications import (
    MINUTES_GRANTED,
    SUPPORT_REFUND,
    notify_participant,
)
from anamel.features.bookings.settlement import list_paid_blocks, refund_booking
from anamel.features.bookings.transitions import lock_booking, publish_booking, require_status
from anamel.features.notifications.operations import NotificationLink, send_notification
from anamel.features.payments.earnings import reverse_earning
from anamel.features.payments.models import RefundReason
from anamel.features.payments.refunds import refund_payment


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


def resolve_disagreement(booking_id: uuid.UUID) -> None:
    lock_booking(booking_id).resolved_at = get_current_time()
