"""Answers and connects a paid booking without any video: `python -m dev.connect_call ID`."""

import sys
import uuid

from anamel.core.clock import get_current_time
from anamel.core.transactions import commit
from anamel.features.bookings.call_operations import report_connected
from anamel.features.bookings.lifecycle import accept_booking
from anamel.features.bookings.transitions import lock_booking
from dev.api import app
from dev.shift_booking import shift_booking


def connect_call(booking_id: uuid.UUID) -> None:
    """Move the booking's start to now, and report the connection from both sides."""
    booking = lock_booking(booking_id)
    user, provider = booking.user, booking.provider
    if user is None or provider is None:
        raise SystemExit(f"A participant of booking {booking_id} was deleted")
    accept_booking(provider, booking_id)
    shift_booking(booking, booking.start_at - get_current_time())
    for participant in (user, provider):
        report_connected(participant, booking_id)


if __name__ == "__main__":
    with app.app_context():
        connect_call(uuid.UUID(sys.argv[1]))
        commit()
