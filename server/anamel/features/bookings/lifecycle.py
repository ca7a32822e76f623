"""What the two sides do with a booking outside its call."""

import uuid

from anamel.core.clock import get_current_time
from anamel.core.errors import ConflictError, ForbiddenError
from anamel.features.accounts.models import User
from anamel.features.bookings import deadlines
from anamel.features.bookings.models import (
    Booking,
    BookingMode,
    BookingStatus,
    Disagreement,
    EndReason,
)
from anamel.features.bookings.notifications import CONFIRMED, notify_participant
from anamel.features.bookings.queries import list_open_booking_ids
from anamel.features.bookings.settlement import complete_booking, forfeit_booking, refund_booking
from anamel.features.bookings.transitions import (
    change_status,
    lock_booking,
    lock_participant_booking,
    publish_booking,
    require_status,
)
from anamel.features.providers.presence import reset_missed_rings
from anamel.features.providers.profiles import (
    add_rating,
    find_provider,
    get_provider,
    lock_provider,
)


def lock_current_booking(user: User, booking_id: uuid.UUID) -> Booking:
    """Lock the booking and apply an overdue deadline, so that a late worker changes no outcome."""
    booking = lock_participant_booking(user, booking_id)
    deadlines.apply_deadline(booking)
    return booking


def lock_user_booking(user: User, booking_id: uuid.UUID) -> Booking:
    booking = lock_current_booking(user, booking_id)
    if booking.user_id != user.id:
        raise ForbiddenError(f"Only the user who made booking {booking_id} may do this")
    return booking


def _lock_provider_booking(user: User, booking_id: uuid.UUID) -> Booking:
    booking = lock_current_booking(user, booking_id)
    if booking.provider_id != user.id:
        raise ForbiddenError(f"Only the provider of booking {booking_id} may do this")
    return booking


def accept_booking(user: User, booking_id: uuid.UUID) -> Booking:
    """Answer a ring or accept a request. Repeating it changes nothing."""
    booking = _lock_provider_booking(user, booking_id)
    if booking.status not in (BookingStatus.CONFIRMED, BookingStatus.IN_CALL):
        confirm_booking(booking)
        if booking.mode == BookingMode.INSTANT:
            reset_missed_rings(get_provider(user.id))
    return booking


def confirm_booking(booking: Booking) -> None:
    change_status(booking, BookingStatus.CONFIRMED)
    if booking.mode == BookingMode.INSTANT:
        deadlines.set_deadline(booking, get_current_time() + deadlines.CONNECT_TIMEOUT)
    else:
        if booking.mode == BookingMode.REMOTE:
            deadlines.set_deadline(booking, booking.start_at + deadlines.ABSENCE_TIMEOUT)
        else:
            deadlines.set_deadline(booking, booking.end_at + deadlines.IN_PERSON_COMPLETION_DELAY)
        deadlines.schedule_next_reminder(booking)
        notify_participant(booking, booking.user_id, CONFIRMED)
    publish_booking(booking)


def decline_booking(user: User, booking_id: uuid.UUID) -> Booking:
    booking = _lock_provider_booking(user, booking_id)
    if booking.is_open:
        require_status(booking, BookingStatus.PAID)
        if booking.mode == BookingMode.INSTANT:
            reset_missed_rings(get_provider(user.id))
        refund_booking(booking, EndReason.DECLINED)
    return booking


def is_cancellation_free(booking: Booking) -> bool:
    return (
        booking.status != BookingStatus.CONFIRMED
        or booking.mode == BookingMode.INSTANT
        or get_current_time() < booking.free_cancellation_until
    )


def cancel_booking(user: User, booking_id: uuid.UUID, accepts_charge: bool = False) -> Booking:
    """Cancel from either side. A cancellation without a refund needs `accepts_charge`."""
    booking = lock_current_booking(user, booking_id)
    if not booking.is_open:
        return booking
    require_status(booking, BookingStatus.QUOTED, BookingStatus.PAID, BookingStatus.CONFIRMED)
    if user.id == booking.provider_id:
        refund_booking(booking, EndReason.PROVIDER_CANCELLED)
    elif is_cancellation_free(booking):
        refund_booking(booking, EndReason.USER_CANCELLED)
    elif accepts_charge:
        forfeit_booking(booking, EndReason.USER_CANCELLED)
    else:
        message = f"Booking {booking_id} starts within 24 h, so acceptsCharge must be true"
        raise ConflictError("cancellation_not_free", message)
    return booking


def _require_started_visit(booking: Booking) -> None:
    if booking.mode != BookingMode.IN_PERSON or get_current_time() < booking.start_at:
        message = f"Booking {booking.id} is not an in-person booking that has started"
        raise ConflictError("booking_not_started", message)


def complete_visit(user: User, booking_id: uuid.UUID) -> Booking:
    """Record the user's confirmation that an in-person booking took place."""
    booking = lock_user_booking(user, booking_id)
    _require_started_visit(booking)
    if booking.status != BookingStatus.COMPLETED:
        require_status(booking, BookingStatus.CONFIRMED)
        booking.disagreement = None
        complete_booking(booking, EndReason.USER_ENDED)
    return booking


def report_provider_absence(user: User, booking_id: uuid.UUID) -> Booking:
    """Send an in-person booking to the admin, since only its two sides know who came."""
    booking = lock_user_booking(user, booking_id)
    _require_started_visit(booking)
    require_status(booking, BookingStatus.CONFIRMED)
    booking.disagreement = Disagreement.PROVIDER_ABSENCE_REPORTED
    publish_booking(booking)
    return booking


def rate_booking(user: User, booking_id: uuid.UUID, rating: int) -> Booking:
    booking = lock_user_booking(user, booking_id)
    require_status(booking, BookingStatus.COMPLETED)
    if booking.rating is None:
        booking.rating = rating
        if provider := booking.provider_id and find_provider(booking.provider_id):
            add_rating(provider, rating)
        publish_booking(booking)
    elif booking.rating != rating:
        raise ConflictError("already_rated", f"Booking {booking_id} already has a rating")
    return booking


def refund_provider_bookings(provider_id: uuid.UUID) -> None:
    """Refund every open booking of a provider who is suspended or leaves."""
    for booking_id in list_open_booking_ids(Booking.provider_id == provider_id):
        booking = lock_booking(booking_id)
        if booking.is_open:
            refund_booking(booking, EndReason.PROVIDER_CANCELLED)


def _has_started(booking: Booking) -> bool:
    return booking.status == BookingStatus.IN_CALL or (
        booking.status == BookingStatus.CONFIRMED and booking.start_at <= get_current_time()
    )


def cancel_blocked_bookings(blocker: User, blocked_id: uuid.UUID) -> None:
    """Cancel, on behalf of `blocker`, the bookings between the two that cost nothing to cancel.

    A booking that has started stays, and so does one whose cancellation needs `accepts_charge`.
    """
    party_ids = sorted([blocker.id, blocked_id])
    # An order holds its provider's lock, so it either is listed below or sees the block.
    for party_id in party_ids:
        if find_provider(party_id):
            lock_provider(party_id)
    is_shared = Booking.user_id.in_(party_ids) & Booking.provider_id.in_(party_ids)
    for booking_id in list_open_booking_ids(is_shared):
        booking = lock_booking(booking_id)
        deadlines.apply_deadline(booking)
        if not booking.is_open or _has_started(booking):
            continue
        if blocker.id == booking.provider_id:
            refund_booking(booking, EndReason.PROVIDER_CANCELLED)
        elif is_cancellation_free(booking):
            refund_booking(booking, EndReason.USER_CANCELLED)
