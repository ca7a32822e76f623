"""Turns a quote into a booking, and acts on the result of its payment."""

import uuid
from dataclasses import dataclass
from typing import cast

from sqlalchemy import func, select

from anamel.core.clock import get_current_time
from anamel.core.database import db
from anamel.core.errors import ConflictError, InvalidInputError
from anamel.features.accounts.models import User
from anamel.features.bookings.deadlines import CONFIRMATION_TIMEOUT, RING_TIMEOUT, set_deadline
from anamel.features.bookings.events import call_ring_event
from anamel.features.bookings.lifecycle import confirm_booking
from anamel.features.bookings.models import (
    IS_OPEN,
    Booking,
    BookingMode,
    BookingStatus,
    EndReason,
    Quote,
)
from anamel.features.bookings.notifications import CONFIRMED, REQUESTED, notify_participant
from anamel.features.bookings.offers import (
    Offers,
    lock_offers,
    release_emergency_minutes,
    reserve_emergency_minutes,
)
from anamel.features.bookings.queries import find_ongoing_call
from anamel.features.bookings.quotes import get_period, validate_order
from anamel.features.bookings.settlement import get_purchase_kind
from anamel.features.bookings.transitions import change_status, close_booking, publish_booking
from anamel.features.payments.models import FailureReason, Payment
from anamel.features.payments.operations import create_payment, get_user_payment
from anamel.features.providers.profiles import get_provider, lock_provider

# Bounds how many slots one user can hold without paying.
MAX_UNPAID_BOOKING_COUNT = 3


@dataclass(frozen=True)
class Order:
    booking: Booking
    payment: Payment


def create_booking(
    user: User, quote_id: uuid.UUID, address: str | None = None, pin: dict[str, float] | None = None
) -> Order:
    """Hold the slot and the offers, and start the payment. A quote has one live booking."""
    quote = db.session.scalar(select(Quote).filter_by(id=quote_id, user_id=user.id))
    if quote is None:
        raise ConflictError("quote_expired", f"Quote {quote_id} does not exist")
    provider = lock_provider(quote.provider_id)
    offers = lock_offers(user)
    statement = select(Booking).filter_by(quote_id=quote_id)
    if booking := db.session.scalar(statement.where(Booking.status != BookingStatus.FAILED)):
        return Order(booking, get_user_payment(user, booking.payment_id))

    _validate_user(user, quote)
    validate_order(quote, provider)
    # The ring would cover, and so interrupt, a call in which the provider is the caller.
    if quote.mode == BookingMode.INSTANT and find_ongoing_call(provider.user):
        raise ConflictError("provider_unavailable", f"Provider {provider.user_id} is in a call")
    _validate_price(quote, offers)
    start_at, end_at = get_period(quote)
    booking = Booking(
        id=uuid.uuid4(),
        user_id=user.id,
        provider_id=quote.provider_id,
        quote_id=quote_id,
        payment_id=uuid.uuid4(),
        mode=quote.mode,
        is_emergency=quote.is_emergency,
        start_at=start_at,
        end_at=end_at,
        duration_min=quote.duration_min,
        rate_per_minute=quote.rate_per_minute,
        is_discount_eligible=quote.has_discount,
        holds_discount=quote.price.discount > 0,
    )
    booking.set_price([quote.price])
    if quote.mode == BookingMode.IN_PERSON:
        if address is None:
            raise InvalidInputError({"address": ["Required for an in-person booking."]})
        booking.address = address
        if pin:
            booking.latitude, booking.longitude = pin["latitude"], pin["longitude"]
    db.session.add(booking)
    reserve_emergency_minutes(user, offers, booking.payment_id, quote.price.emergency_minutes)
    payment = create_payment(
        user,
        kind=get_purchase_kind(booking),
        subject_id=booking.id,
        payee_id=quote.provider_id,
        price=quote.price,
        payment_id=booking.payment_id,
    )
    if booking.status == BookingStatus.QUOTED:
        publish_booking(booking)
    return Order(booking, payment)


def _validate_user(user: User, quote: Quote) -> None:
    if quote.mode == BookingMode.INSTANT and (call := find_ongoing_call(user)):
        message = f"User {user.id} already has the open call {call.id}"
        raise ConflictError("call_in_progress", message, bookingId=str(call.id))
    unpaid_count = db.session.scalars(
        select(func.count()).where(
            IS_OPEN, Booking.user_id == user.id, Booking.status == BookingStatus.QUOTED
        )
    ).one()
    if unpaid_count >= MAX_UNPAID_BOOKING_COUNT and not quote.is_emergency:
        message = f"User {user.id} has {unpaid_count} unpaid bookings"
        raise ConflictError("too_many_unpaid_bookings", message)


def _validate_price(quote: Quote, offers: Offers) -> None:
    if quote.expires_at <= get_current_time():
        raise ConflictError("quote_expired", f"Quote {quote.id} expired at {quote.expires_at}")
    is_discount_gone = quote.price.discount > 0 and not offers.has_discount
    if is_discount_gone or quote.price.emergency_minutes > offers.emergency_minutes_left:
        raise ConflictError("price_changed", f"Another booking took an offer of quote {quote.id}")


def fulfil_booking(payment: Payment) -> None:
    booking = db.session.get_one(Booking, payment.subject_id)
    provider = get_provider(cast(uuid.UUID, booking.provider_id))
    now = get_current_time()
    change_status(booking, BookingStatus.PAID)
    booking.paid_at = now
    booking.paid_amount = payment.amount
    if booking.mode == BookingMode.INSTANT:
        set_deadline(booking, now + RING_TIMEOUT)
        call_ring_event.emit_to_user(provider.user_id, booking)
        publish_booking(booking)
    elif provider.accepts_automatically:
        confirm_booking(booking)
        notify_participant(booking, provider.user_id, CONFIRMED)
    else:
        set_deadline(booking, now + CONFIRMATION_TIMEOUT)
        notify_participant(booking, provider.user_id, REQUESTED)
        publish_booking(booking)


def release_booking(payment: Payment) -> None:
    booking = db.session.get_one(Booking, payment.subject_id)
    release_emergency_minutes(payment.id)
    is_declined = payment.failure_reason == FailureReason.DECLINED
    reason = EndReason.PAYMENT_DECLINED if is_declined else EndReason.PAYMENT_ABANDONED
    close_booking(booking, BookingStatus.FAILED, reason)
