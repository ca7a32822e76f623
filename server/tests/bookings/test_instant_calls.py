from datetime import timedelta

import pytest

from anamel.features.bookings.call_operations import (
    end_call,
    report_connected,
    report_disconnected,
)
from anamel.features.providers.presence import is_provider_available
from dev.fakes.payment_gateway import DECLINED_AMOUNT
from tests.bookings.support import (
    create_confirmed_booking,
    create_connected_call,
    create_paid_booking,
    create_unpaid_booking,
    get_slot_time,
    order_quote,
    request_quote,
    run_operation,
)
from tests.payments.support import get_kept_amount, pay
from tests.providers.factories import create_available_interpreter
from tests.support.factories import UserFactory


def test_provider_rings_only_after_payment(client, provider, connect_socket):
    socket = connect_socket(provider.user)
    booking = create_unpaid_booking(client, provider)
    assert socket.get_payloads("call:ring") == socket.get_payloads("booking:update") == []

    pay(client, booking.payment_id)

    (ring,) = socket.get_payloads("call:ring")
    assert (ring["id"], ring["deadlineAt"]) == (str(booking.id), "2027-01-11T08:00:45+00:00")


def test_provider_is_held_during_payment(client, provider, create_client):
    create_unpaid_booking(client, provider)

    response = request_quote(create_client(UserFactory()), provider)

    assert response.json["code"] == "provider_unavailable"


def test_declined_payment_fails_the_booking_and_frees_everything(client):
    provider = create_available_interpreter(rate=DECLINED_AMOUNT * 2 // 5)

    booking = create_paid_booking(client, provider, 5)

    assert (booking.status, booking.end_reason) == ("failed", "payment_declined")
    assert client.get("/me/offers").json["hasDiscount"]
    assert is_provider_available(provider)


def test_quote_can_be_ordered_again_after_a_dismissed_sheet(client, provider):
    quote = request_quote(client, provider).json
    client.post(f"/payments/{order_quote(client, quote).json['payment']['id']}/cancel")

    payment = pay(client, order_quote(client, quote).json["payment"]["id"])

    assert (payment["status"], payment["amount"]) == ("succeeded", 1500)


def test_unanswered_call_is_refunded_after_timeout(client, provider, advance_time):
    booking = create_paid_booking(client, provider)
    advance_time(seconds=44)
    assert booking.status == "paid"

    advance_time(seconds=1)

    assert (booking.status, booking.end_reason) == ("refunded", "no_answer")
    assert get_kept_amount(booking.id) == 0
    assert "15.00" in client.get("/notifications").json["items"][0]["body"]


@pytest.mark.parametrize(("missed_count", "is_switched_on"), [(1, True), (2, False)])
def test_second_missed_ring_switches_the_provider_off(
    client, provider, advance_time, missed_count, is_switched_on
):
    for _ in range(missed_count):
        create_paid_booking(client, provider)
        advance_time(seconds=45)

    assert provider.is_switched_on is is_switched_on


def test_answer_after_the_deadline_is_refused_before_the_task_runs(
    client, provider, provider_client, time_machine
):
    booking = create_paid_booking(client, provider)
    time_machine.shift(timedelta(seconds=45))

    response = provider_client.post(f"/bookings/{booking.id}/accept")

    assert response.json["code"] == "booking_changed"


def test_declined_call_is_refunded(client, provider, provider_client, run_tasks):
    booking = create_paid_booking(client, provider)

    provider_client.post(f"/bookings/{booking.id}/decline")
    run_tasks()

    assert (booking.end_reason, get_kept_amount(booking.id)) == ("declined", 0)


def test_answered_call_that_never_connects_is_refunded_and_keeps_the_discount(
    client, provider, advance_time
):
    booking = create_confirmed_booking(client, provider)

    advance_time(booking.deadline_at)

    assert (booking.end_reason, get_kept_amount(booking.id)) == ("never_connected", 0)
    assert client.get("/me/offers").json["hasDiscount"]


def test_early_end_keeps_the_minutes_used_rounded_up(client, user, provider, advance_time):
    booking = create_connected_call(client, provider, 15)
    advance_time(minutes=4, seconds=10)

    run_operation(end_call, user, booking)
    advance_time()

    assert (booking.paid_amount, booking.refunded_amount) == (1500, 1000)
    assert get_kept_amount(booking.id) == 500
    assert is_provider_available(provider)


def test_call_ends_for_both_sides_when_its_block_runs_out(
    client, user, provider, advance_time, connect_socket
):
    sockets = [connect_socket(user), connect_socket(provider.user)]
    create_connected_call(client, provider, 30)

    advance_time(minutes=30)

    for socket in sockets:
        (booking,) = socket.get_payloads("call:end")
        assert (booking["endReason"], booking["billedMinutes"]) == ("time_elapsed", 30)


def test_provider_earns_the_undiscounted_price_less_commission(
    client, provider, provider_client, advance_time
):
    create_connected_call(client, provider, 30)

    advance_time(minutes=30)

    assert provider_client.get("/me/earnings/summary").json["unpaidAmount"] == 4800


def test_one_sided_connection_report_bills_and_reaches_the_admin(client, provider, advance_time):
    booking = create_confirmed_booking(client, provider, 5)
    run_operation(report_connected, provider.user, booking)

    advance_time(minutes=5)

    assert (booking.billed_minutes, booking.disagreement) == (5, "one_sided_connection")


def test_interruption_of_30_seconds_ends_the_call_and_is_not_billed(
    client, user, provider, advance_time
):
    booking = create_connected_call(client, provider)
    advance_time(minutes=3, seconds=50)
    run_operation(report_disconnected, user, booking)

    advance_time(seconds=30)

    assert (booking.end_reason, booking.billed_minutes) == ("connection_lost", 4)


def test_reconnecting_within_30_seconds_continues_the_call(client, user, provider, advance_time):
    booking = create_connected_call(client, provider)
    run_operation(report_disconnected, user, booking)
    advance_time(seconds=29)

    run_operation(report_connected, user, booking)
    advance_time(seconds=10)

    assert booking.status == "in_call"


def test_block_that_runs_into_the_providers_next_booking_is_refused(
    client, provider, create_client, advance_time
):
    other_client = create_client(UserFactory())
    create_confirmed_booking(other_client, provider, 30, "remote", start_at=get_slot_time(1))
    advance_time(minutes=40)

    assert request_quote(client, provider, 30).json["code"] == "provider_booked_soon"
    assert request_quote(client, provider, 15).status_code == 201


def test_user_cannot_start_a_second_call(client, provider):
    create_paid_booking(client, provider)
    quote = request_quote(client, create_available_interpreter()).json

    assert order_quote(client, quote).json["code"] == "call_in_progress"


def test_provider_who_is_calling_another_provider_is_not_rung(client, provider, provider_client):
    quote = request_quote(client, provider).json
    create_connected_call(provider_client, create_available_interpreter())

    assert order_quote(client, quote).json["code"] == "provider_unavailable"


def test_active_call_is_returned_to_both_sides(client, provider, provider_client):
    booking = create_paid_booking(client, provider)

    for participant_client in (client, provider_client):
        assert participant_client.get("/bookings/active").json["booking"]["id"] == str(booking.id)
