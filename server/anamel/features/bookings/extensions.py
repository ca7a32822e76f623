"""More minutes for a connected call: a new payment on the same booking."""

import uuid
from datetime import datetime, timedelta

from anamel.core.database import db
from anamel.core.errors import ConflictError
from anamel.features.accounts.models import User
from anamel.features.bookings.deadlines import set_call_deadline
from anamel.features.bookings.lifecycle import lock_user_booking
from anamel.features.bookings.models import Booking, BookingStatus
from anamel.features.bookings.offers import (
    Offers,
    get_offers,
    lock_offers,
    release_emergency_minutes,
    reserve_emergency_minutes,
)
from anamel.features.bookings.pricing import calculate_price
from anamel.features.bookings.settlement import abandon_pending_payment, list_paid_blocks
from anamel.features.bookings.slots import is_period_free
from anamel.features.bookings.transitions import publish_booking, require_status
from anamel.features.payments.models import Payment, PurchaseKind
from anamel.features.payments.operations import create_payment, find_pending_payment
from anamel.features.payments.price import Price


def quote_extension(user: User, booking_id: uuid.UUID, minutes: int) -> Price:
    booking = lock_user_booking(user, booking_id)
    require_status(booking, BookingStatus.IN_CALL)
    pending_payment = find_pending_payment(booking.id)
    if pending_payment and pending_payment.minutes == minutes:
        return pending_payment.price
    return _calculate_extension_price(booking, get_offers(user), minutes)


def start_extension(
    user: User, booking_id: uuid.UUID, minutes: int, expected_total: int, current_duration_min: int
) -> Payment:
    """Hold the extra time and start its payment. Repeating the request returns that payment."""
    booking = lock_user_booking(user, booking_id)
    require_status(booking, BookingStatus.IN_CALL)
    if booking.duration_min != current_duration_min:
        return list_paid_blocks(booking)[-1]
    pending_payment = find_pending_payment(booking.id)
    if pending_payment and pending_payment.minutes == minutes:
        return pending_payment
    abandon_pending_payment(booking)

    offers = lock_offers(user)
    price = _calculate_extension_price(booking, offers, minutes)
    if price.total != expected_total:
        raise ConflictError("price_changed", f"The total is {price.total}, not {expected_total}")
    booking.end_at = _get_extended_end(booking, minutes)
    booking.holds_discount |= price.discount > 0
    payment_id = uuid.uuid4()
    reserve_emergency_minutes(user, offers, payment_id, price.emergency_minutes)
    return create_payment(
        user,
        kind=PurchaseKind.EXTENSION,
        subject_id=booking.id,
        payee_id=booking.provider_id,
        price=price,
        payment_id=payment_id,
    )


def _get_extended_end(booking: Booking, minutes: int) -> datetime:
    return (booking.call_ends_at or booking.end_at) + timedelta(minutes=minutes)


def _calculate_extension_price(booking: Booking, offers: Offers, minutes: int) -> Price:
    end_at = _get_extended_end(booking, minutes)
    if not is_period_free(booking.provider_id, booking.start_at, end_at, booking.id):
        message = f"The provider of booking {booking.id} has another one before {end_at}"
        raise ConflictError("provider_booked_soon", message)
    is_discount_free = booking.is_discount_eligible and offers.has_discount
    return calculate_price(
        booking.rate_per_minute,
        minutes,
        has_discount=booking.holds_discount or is_discount_free,
        free_minutes=offers.emergency_minutes_left if booking.is_emergency else 0,
    )


def fulfil_extension(payment: Payment) -> None:
    booking = db.session.get_one(Booking, payment.subject_id)
    booking.duration_min += payment.minutes
    booking.paid_amount += payment.amount
    booking.set_price([block.price for block in list_paid_blocks(booking)])
    set_call_deadline(booking)
    publish_booking(booking)


def release_extension(payment: Payment) -> None:
    booking = db.session.get_one(Booking, payment.subject_id)
    booking.end_at -= timedelta(minutes=payment.minutes)
    booking.holds_discount = booking.discount > 0
    release_emergency_minutes(payment.id)
