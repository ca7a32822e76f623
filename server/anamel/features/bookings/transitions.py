"""The only code that changes a booking's status.

Transactions lock in one order: provider, booking, offers, payment.
"""

import uuid
from collections.abc import Callable
from datetime import timedelta

from sqlalchemy import select

from anamel.core.clock import get_current_time
from anamel.core.database import db
from anamel.core.errors import ConflictError, NotFoundError
from anamel.features.accounts.models import User
from anamel.features.bookings.events import booking_update_event, call_end_event
from anamel.features.bookings.models import Booking, BookingMode, BookingStatus, EndReason
from anamel.features.bookings.queries import IS_LIVE, get_participant_booking
from anamel.features.payments.operations import PAYMENT_TIMEOUT
from anamel.features.providers.presence import clear_provider_busy, mark_provider_busy
from anamel.features.providers.profiles import get_provider, lock_provider

TRANSITIONS: dict[BookingStatus, set[BookingStatus]] = {
    BookingStatus.QUOTED: {BookingStatus.PAID, BookingStatus.FAILED},
    BookingStatus.PAID: {BookingStatus.CONFIRMED, BookingStatus.REFUNDED},
    BookingStatus.CONFIRMED: {
        BookingStatus.IN_CALL,
        BookingStatus.COMPLETED,
        BookingStatus.CANCELLED,
        BookingStatus.REFUNDED,
    },
    BookingStatus.IN_CALL: {BookingStatus.COMPLETED, BookingStatus.REFUNDED},
    # Only an admin refunds a closed booking.
    BookingStatus.COMPLETED: {BookingStatus.REFUNDED},
    BookingStatus.CANCELLED: {BookingStatus.REFUNDED},
    BookingStatus.REFUNDED: set(),
    BookingStatus.FAILED: set(),
}

# Keeps a provider busy until a slightly late deadline task has run.
_BUSY_MARGIN = timedelta(minutes=1)

_end_listeners: list[Callable[[Booking], None]] = []


def register_booking_end_listener(listener: Callable[[Booking], None]) -> None:
    """Call `listener` in the transaction that closes a paid booking."""
    _end_listeners.append(listener)


def lock_booking(booking_id: uuid.UUID) -> Booking:
    booking = db.session.get(Booking, booking_id)
    if booking is None:
        raise NotFoundError("Booking", booking_id)
    db.session.flush()
    if booking.provider_id:
        lock_provider(booking.provider_id)
    db.session.refresh(booking, with_for_update={"of": Booking, "key_share": True})
    return booking


def lock_participant_booking(user: User, booking_id: uuid.UUID) -> Booking:
    return lock_booking(get_participant_booking(user, booking_id).id)


def require_status(booking: Booking, *statuses: BookingStatus) -> None:
    if booking.status not in statuses:
        message = f"Booking {booking.id} is {booking.status}, not {' or '.join(statuses)}"
        raise ConflictError("booking_changed", message, status=booking.status)


def change_status(booking: Booking, status: BookingStatus) -> None:
    """Move a locked booking to `status`. The caller publishes it once all fields are set."""
    require_status(booking, *(source for source in TRANSITIONS if status in TRANSITIONS[source]))
    booking.status = status


def close_booking(booking: Booking, status: BookingStatus, reason: EndReason) -> None:
    was_open = booking.is_open
    if booking.status in (BookingStatus.QUOTED, BookingStatus.PAID):
        # A provider who never accepted has no further use for the user's address.
        booking.address = booking.latitude = booking.longitude = None
    change_status(booking, status)
    booking.end_reason = reason
    booking.ended_at = booking.ended_at or get_current_time()
    booking.deadline_at = booking.next_reminder_at = None
    booking.holds_discount = status == BookingStatus.COMPLETED and booking.discount > 0
    publish_booking(booking)
    if was_open and booking.paid_at:
        if booking.mode != BookingMode.IN_PERSON:
            for user_id in booking.participant_ids:
                call_end_event.emit_to_user(user_id, booking)
        for listener in _end_listeners:
            listener(booking)


def publish_booking(booking: Booking) -> None:
    """Send the booking to both sides, and bring the provider's busy time up to date."""
    for user_id in booking.participant_ids:
        booking_update_event.emit_to_user(user_id, booking)
    if booking.provider_id and (booking.mode == BookingMode.INSTANT or booking.connected_at):
        _update_busy_time(booking.provider_id)


def _update_busy_time(provider_id: uuid.UUID) -> None:
    provider = get_provider(provider_id)
    statement = select(Booking).where(IS_LIVE, Booking.provider_id == provider_id)
    deadlines = [
        booking.deadline_at or booking.created_at + PAYMENT_TIMEOUT
        for booking in db.session.scalars(statement)
    ]
    if deadlines:
        mark_provider_busy(provider, max(deadlines) + _BUSY_MARGIN)
    elif provider.busy_until:
        clear_provider_busy(provider)
