from datetime import timedelta

from anamel.features.bookings.call_operations import end_call
from tests.bookings.support import (
    create_confirmed_booking,
    create_connected_call,
    get_slot_time,
    run_operation,
    start_extension,
)
from tests.payments.support import get_gateway, get_kept_amount, open_sheet, pay
from tests.support.factories import UserFactory


def test_extension_is_a_new_payment_at_the_same_discount(client, provider, advance_time):
    booking = create_connected_call(client, provider, 5)

    payment = pay(client, start_extension(client, booking, 5).json["id"])
    advance_time(minutes=5)

    assert (payment["kind"], payment["amount"]) == ("extension", 500)
    assert booking.status == "in_call"
    assert booking.call_ends_at == booking.connected_at + timedelta(minutes=10)


def test_emergency_extension_uses_the_remaining_free_minutes_first(client, provider):
    booking = create_connected_call(client, provider, 5, isEmergency=True)

    price = start_extension(client, booking, 15).json["price"]

    assert (price["emergencyMinutes"], price["discount"], price["total"]) == (5, 1500, 500)


def test_repeated_request_extends_once(client, provider):
    booking = create_connected_call(client, provider, 5, isEmergency=True)
    body = {"minutes": 5, "expectedTotal": 0, "currentDurationMin": 5}

    responses = [client.post(f"/bookings/{booking.id}/extensions", json=body) for _ in range(2)]

    assert responses[0].json["id"] == responses[1].json["id"]
    assert booking.duration_min == 10


def test_extension_at_another_total_than_shown_is_refused(client, provider):
    booking = create_connected_call(client, provider, 5)
    body = {"minutes": 5, "expectedTotal": 0, "currentDurationMin": 5}

    response = client.post(f"/bookings/{booking.id}/extensions", json=body)

    assert response.json["code"] == "price_changed"


def test_early_end_refunds_the_unused_part_of_an_extension(client, user, provider, advance_time):
    booking = create_connected_call(client, provider, 5)
    pay(client, start_extension(client, booking, 15).json["id"])
    advance_time(minutes=8)

    run_operation(end_call, user, booking)
    advance_time()

    assert get_kept_amount(booking.id) == booking.price_charged == 800


def test_extension_charged_after_the_call_ended_is_refunded(client, user, provider, advance_time):
    booking = create_connected_call(client, provider, 5)
    client_secret = open_sheet(client, start_extension(client, booking, 5).json["id"])
    advance_time(minutes=4, seconds=30)
    run_operation(end_call, user, booking)

    get_gateway().confirm_intent(client_secret)
    advance_time()

    assert get_kept_amount(booking.id) == 500


def test_extension_into_the_providers_next_booking_is_refused(
    client, provider, create_client, advance_time
):
    other_client = create_client(UserFactory())
    create_confirmed_booking(other_client, provider, 30, "remote", start_at=get_slot_time(1))
    advance_time(minutes=45)
    booking = create_connected_call(client, provider, 5)

    response = client.post(f"/bookings/{booking.id}/extension-quote", json={"minutes": 15})

    assert response.json["code"] == "provider_booked_soon"
