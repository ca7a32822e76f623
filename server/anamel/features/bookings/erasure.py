import uuid

from sqlalchemy import update

from anamel.core.clock import get_current_time
from anamel.core.database import db
from anamel.features.accounts.models import User
from anamel.features.bookings.deadlines import apply_deadline
from anamel.features.bookings.lifecycle import is_cancellation_free, refund_provider_bookings
from anamel.features.bookings.models import Booking, BookingMode, BookingStatus, EndReason
from anamel.features.bookings.offers import record_used_offers
from anamel.features.bookings.queries import list_open_booking_ids
from anamel.features.bookings.settlement import (
    complete_booking,
    forfeit_booking,
    refund_booking,
    settle_call,
)
from anamel.features.bookings.transitions import lock_booking


def release_user_contact(user: User, address: str) -> None:
    record_used_offers(user, address)


def delete_user_account(user_id: uuid.UUID) -> None:
    """Settle the open bookings of both sides. The rows stay, without the user or their address."""
    user = db.session.get_one(User, user_id)
    refund_provider_bookings(user_id)
    for booking_id in list_open_booking_ids(Booking.user_id == user_id):
        _settle_user_booking(lock_booking(booking_id))
    for address in user.contact_addresses:
        record_used_offers(user, address)
    statement = update(Booking).where(Booking.user_id == user_id, Booking.address.is_not(None))
    db.session.execute(statement.values(address=None, latitude=None, longitude=None))


def _settle_user_booking(booking: Booking) -> None:
    apply_deadline(booking)
    now = get_current_time()
    if not booking.is_open:
        return
    if booking.status == BookingStatus.IN_CALL:
        settle_call(booking, EndReason.USER_ENDED, now)
    elif is_cancellation_free(booking):
        refund_booking(booking, EndReason.USER_CANCELLED)
    elif booking.mode == BookingMode.IN_PERSON and booking.start_at <= now:
        complete_booking(booking, EndReason.USER_ENDED)
    else:
        forfeit_booking(booking, EndReason.USER_CANCELLED)
