"""Makes time pass for one booking: `python -m dev.shift_booking BOOKING_ID SECONDS`."""

import sys
import uuid
from datetime import datetime, timedelta

from anamel.core.transactions import commit
from anamel.features.bookings.deadlines import set_deadline
from anamel.features.bookings.models import Booking
from anamel.features.bookings.transitions import lock_booking, publish_booking
from dev.api import app


def shift_booking(booking: Booking, duration: timedelta) -> None:
    """Move every time of `booking` back by `duration`. The worker then applies its deadline."""
    if booking.deadline_at:
        set_deadline(booking, booking.deadline_at - duration)
    for name in set(Booking.__table__.columns.keys()) - {"deadline_at"}:
        if isinstance(value := getattr(booking, name), datetime):
            setattr(booking, name, value - duration)
    publish_booking(booking)


if __name__ == "__main__":
    booking_id, seconds = sys.argv[1:]
    with app.app_context():
        shift_booking(lock_booking(uuid.UUID(booking_id)), timedelta(seconds=float(seconds)))
        commit()
