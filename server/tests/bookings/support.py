"""Steps that bring a booking to each status, through the API and the fake gateway."""

import uuid
from datetime import timedelta

from anamel.core.clock import get_current_time
from anamel.core.database import db
from anamel.core.transactions import commit
from anamel.features.bookings.call_operations import report_connected
from anamel.features.bookings.lifecycle import accept_booking
from anamel.features.bookings.models import Booking
from tests.payments.support import pay


def get_slot_time(hours_ahead=48):
    hour = get_current_time().replace(minute=0, second=0, microsecond=0)
    return hour + timedelta(hours=hours_ahead)


def request_quote(client, provider, minutes=15, mode="instant", start_at=None, **fields):
    body = {"providerId": str(provider.user_id), "mode": mode, "durationMin": minutes, **fields}
    if mode != "instant":
        body["startAt"] = (start_at or get_slot_time()).isoformat()
    return client.post("/bookings/quote", json=body)


def order_quote(client, quote, **fields):
    return client.post("/bookings", json={"quoteId": quote["id"], "address": "Clinic", **fields})


def create_unpaid_booking(client, provider, minutes=15, mode="instant", **fields):
    """Return the Booking row. One with a total of 0 is already paid."""
    order = order_quote(client, request_quote(client, provider, minutes, mode, **fields).json)
    assert order.status_code == 201, order.json
    return db.session.get_one(Booking, uuid.UUID(order.json["booking"]["id"]))


def create_paid_booking(client, provider, minutes=15, mode="instant", **fields):
    booking = create_unpaid_booking(client, provider, minutes, mode, **fields)
    if booking.status == "quoted":
        pay(client, booking.payment_id)
    return booking


def create_confirmed_booking(client, provider, minutes=15, mode="instant", **fields):
    booking = create_paid_booking(client, provider, minutes, mode, **fields)
    return run_operation(accept_booking, provider.user, booking)


def connect_call(booking):
    for participant in (booking.user, booking.provider):
        run_operation(report_connected, participant, booking)
    return booking


def create_connected_call(client, provider, minutes=15, **fields):
    return connect_call(create_confirmed_booking(client, provider, minutes, **fields))


def run_operation(operation, user, booking, *arguments):
    operation(user, booking.id, *arguments)
    commit()
    return booking


def start_extension(client, booking, minutes):
    path = f"/bookings/{booking.id}"
    price = client.post(f"{path}/extension-quote", json={"minutes": minutes}).json
    body = {
        "minutes": minutes,
        "expectedTotal": price.get("total", 0),
        "currentDurationMin": booking.duration_min,
    }
    return client.post(f"{path}/extensions", json=body)
