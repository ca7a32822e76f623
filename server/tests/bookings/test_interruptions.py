"""A remote booking of 30 minutes, paid 3000 fils, that loses its video after 10."""

import pytest

from anamel.features.bookings.call_operations import end_call, report_disconnected
from tests.bookings.support import (
    connect_call,
    create_confirmed_booking,
    create_paid_booking,
    run_operation,
)
from tests.payments.support import get_kept_amount
from tests.providers.factories import create_available_interpreter


@pytest.fixture
def booking(client, provider, advance_time):
    booking = create_confirmed_booking(client, provider, 30, "remote")
    advance_time(booking.start_at)
    connect_call(booking)
    advance_time(minutes=10)
    return booking


def drop_side(booking, side):
    """Only the other side can report the interruption."""
    reporter = booking.provider if side == "user" else booking.user
    run_operation(report_disconnected, reporter, booking)


@pytest.mark.parametrize("side", ["user", "provider"])
def test_dropped_side_can_rejoin_until_the_booked_time_ends(booking, advance_time, side):
    drop_side(booking, side)
    advance_time(minutes=5)

    connect_call(booking)
    advance_time(minutes=15)

    assert booking.end_reason == "time_elapsed"


@pytest.mark.parametrize(
    ("side", "gap_seconds", "kept"),
    [("user", 300, 3000), ("provider", 29, 3000), ("provider", 300, 2500), ("provider", 330, 2500)],
)
def test_resumed_call_refunds_the_whole_minutes_that_the_provider_was_gone(
    booking, advance_time, side, gap_seconds, kept
):
    drop_side(booking, side)
    advance_time(seconds=gap_seconds)

    connect_call(booking)
    advance_time(minutes=20)

    assert get_kept_amount(booking.id) == kept


def test_provider_who_resumes_and_ends_is_not_paid_for_the_gap(booking, advance_time):
    drop_side(booking, "provider")
    advance_time(minutes=5)
    connect_call(booking)
    advance_time(minutes=2)

    run_operation(end_call, booking.provider, booking)
    advance_time()

    assert (booking.billed_minutes, get_kept_amount(booking.id)) == (12, 1200)


@pytest.mark.parametrize(("side", "kept"), [("provider", 1000), ("user", 3000)])
def test_unrecovered_call_is_repriced_only_if_the_provider_dropped(
    booking, advance_time, side, kept
):
    drop_side(booking, side)

    advance_time(minutes=20)

    assert (booking.end_reason, get_kept_amount(booking.id)) == ("connection_lost", kept)


@pytest.mark.parametrize(("delay_seconds", "kept"), [(29, 3000), (30, 1000)])
def test_user_who_ends_is_repriced_30_seconds_after_the_provider_dropped(
    booking, advance_time, delay_seconds, kept
):
    drop_side(booking, "provider")
    advance_time(seconds=delay_seconds)

    run_operation(end_call, booking.user, booking)
    advance_time()

    assert get_kept_amount(booking.id) == kept


@pytest.mark.parametrize(("delay_seconds", "kept"), [(29, 3000), (30, 1000)])
def test_provider_counts_as_reachable_only_within_30_seconds(
    booking, advance_time, delay_seconds, kept
):
    drop_side(booking, "provider")
    advance_time(seconds=delay_seconds)

    run_operation(report_disconnected, booking.provider, booking)
    advance_time(minutes=20)

    assert get_kept_amount(booking.id) == kept


def test_provider_who_ends_instead_of_waiting_is_paid_up_to_the_interruption(booking, advance_time):
    drop_side(booking, "user")
    advance_time(minutes=5)

    run_operation(end_call, booking.provider, booking)
    advance_time()

    assert (booking.end_reason, get_kept_amount(booking.id)) == ("provider_ended", 1000)


def test_user_can_call_another_interpreter_during_an_interruption(client, booking):
    drop_side(booking, "provider")

    call = create_paid_booking(client, create_available_interpreter())

    assert client.get("/bookings/active").json["booking"]["id"] == str(call.id)
