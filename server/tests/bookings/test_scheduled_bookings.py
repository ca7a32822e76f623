from datetime import timedelta

import pytest

from anamel.core.errors import ConflictError
from anamel.core.transactions import commit
from anamel.features.bookings.call_operations import end_call, join_call
from anamel.features.bookings.lifecycle import refund_provider_bookings
from tests.bookings.support import (
    connect_call,
    create_confirmed_booking,
    create_paid_booking,
    create_unpaid_booking,
    get_slot_time,
    run_operation,
)
from tests.payments.support import get_kept_amount
from tests.providers.factories import create_available_interpreter
from tests.support.factories import UserFactory


@pytest.fixture
def booking(client, provider):
    return create_confirmed_booking(client, provider, 30, "remote")


@pytest.fixture
def visit(client, provider):
    return create_confirmed_booking(client, provider, 30, "in_person")


def list_booking_ids(client, name):
    return [item["id"] for item in client.get(f"/bookings?list={name}").json["items"]]


def list_notification_types(client):
    return [item["type"] for item in client.get("/notifications").json["items"]]


def test_paid_booking_is_a_request_for_its_provider(client, provider, provider_client):
    booking = create_paid_booking(client, provider, 30, "remote")

    assert list_booking_ids(provider_client, "provider_requests") == [str(booking.id)]
    assert list_notification_types(provider_client) == ["booking_requested"]


def test_request_without_a_reply_is_refunded_after_10_minutes(client, provider, advance_time):
    booking = create_paid_booking(client, provider, 30, "remote")

    advance_time(minutes=10)

    assert (booking.status, get_kept_amount(booking.id)) == ("refunded", 0)


def test_provider_who_accepts_automatically_confirms_at_payment(client):
    provider = create_available_interpreter(accepts_automatically=True)

    assert create_paid_booking(client, provider, 30, "remote").status == "confirmed"


def test_only_the_provider_accepts(client, provider):
    booking = create_paid_booking(client, provider, 30, "remote")

    assert client.post(f"/bookings/{booking.id}/accept").status_code == 403


def test_unpaid_booking_is_hidden_from_everyone_but_its_user(
    client, provider, provider_client, create_client
):
    booking = create_unpaid_booking(client, provider, 30, "in_person")

    for other_client in (provider_client, create_client(UserFactory())):
        assert other_client.get(f"/bookings/{booking.id}").status_code == 404


def test_user_cannot_hold_more_than_three_unpaid_slots(client, provider):
    for hours_ahead in (30, 31, 32):
        create_unpaid_booking(client, provider, 30, "remote", start_at=get_slot_time(hours_ahead))

    with pytest.raises(AssertionError, match="too_many_unpaid_bookings"):
        create_unpaid_booking(client, provider, 30, "remote")


@pytest.mark.parametrize(
    ("seconds", "status", "kept"), [(1, "refunded", 0), (0, "cancelled", 3000)]
)
def test_cancelling_is_free_only_more_than_24_hours_ahead(
    client, booking, advance_time, seconds, status, kept
):
    advance_time(booking.start_at - timedelta(hours=24, seconds=seconds))

    client.post(f"/bookings/{booking.id}/cancel", json={"acceptsCharge": True})
    advance_time()

    assert (booking.status, get_kept_amount(booking.id)) == (status, kept)


def test_late_cancellation_needs_the_users_agreement(client, booking, advance_time):
    advance_time(hours=30)

    response = client.post(f"/bookings/{booking.id}/cancel", json={})

    assert (response.json["code"], booking.status) == ("cancellation_not_free", "confirmed")


def test_late_cancellation_earns_on_the_amount_paid(client, booking, advance_time):
    advance_time(hours=30)

    client.post(f"/bookings/{booking.id}/cancel", json={"acceptsCharge": True})

    assert booking.provider_earning == 2400


def test_cancelling_before_confirmation_is_free_within_24_hours(client, provider, run_tasks):
    booking = create_paid_booking(client, provider, 30, "remote", start_at=get_slot_time(2))

    client.post(f"/bookings/{booking.id}/cancel", json={})
    run_tasks()

    assert (booking.status, get_kept_amount(booking.id)) == ("refunded", 0)


def test_provider_cancellation_refunds_at_any_time(provider_client, booking, advance_time):
    advance_time(booking.start_at)

    provider_client.post(f"/bookings/{booking.id}/cancel", json={})
    advance_time()

    assert (booking.end_reason, get_kept_amount(booking.id)) == ("provider_cancelled", 0)


def test_remote_booking_opens_5_minutes_early(user, booking, advance_time):
    advance_time(booking.start_at - timedelta(minutes=5, seconds=1))
    with pytest.raises(ConflictError, match="no open call"):
        join_call(user, booking.id)

    advance_time(seconds=1)

    assert run_operation(join_call, user, booking).user_joined_at is not None


@pytest.mark.parametrize(
    ("present_sides", "reason", "kept"),
    [
        (["user"], "provider_absent", 0),
        ([], "provider_absent", 0),
        (["provider"], "user_absent", 3000),
        (["user", "provider"], "never_connected", 0),
    ],
)
def test_absence_is_decided_after_15_minutes(booking, advance_time, present_sides, reason, kept):
    advance_time(booking.start_at)
    for side in present_sides:
        run_operation(join_call, getattr(booking, side), booking)

    advance_time(minutes=15)

    assert (booking.end_reason, get_kept_amount(booking.id)) == (reason, kept)


@pytest.mark.parametrize(("side", "kept"), [("user", 3000), ("provider", 1000)])
def test_early_end_is_repriced_only_if_the_provider_ends_it(booking, advance_time, side, kept):
    advance_time(booking.start_at)
    connect_call(booking)
    advance_time(minutes=10)

    run_operation(end_call, getattr(booking, side), booking)
    advance_time()

    assert (booking.status, get_kept_amount(booking.id)) == ("completed", kept)


@pytest.mark.parametrize(("seconds_ahead", "expected"), [(301, False), (300, True)])
def test_remote_booking_is_the_active_call_once_it_opens(
    client, provider_client, booking, advance_time, seconds_ahead, expected
):
    advance_time(booking.start_at - timedelta(seconds=seconds_ahead))

    for side in (client, provider_client):
        assert (side.get("/bookings/active").json["booking"] is not None) is expected


def test_both_sides_are_reminded_once(client, provider_client, booking, advance_time):
    advance_time(booking.start_at - timedelta(hours=1))

    advance_time(minutes=1)

    for participant_client in (client, provider_client):
        assert list_notification_types(participant_client).count("booking_reminder") == 1


def test_visit_completes_when_the_user_confirms_it_after_its_start(client, visit, advance_time):
    assert client.post(f"/bookings/{visit.id}/complete").json["code"] == "booking_not_started"
    advance_time(visit.start_at)

    assert client.post(f"/bookings/{visit.id}/complete").json["status"] == "completed"


def test_visit_completes_24_hours_after_its_end(visit, advance_time):
    advance_time(visit.end_at + timedelta(hours=24, seconds=-1))
    assert visit.status == "confirmed"

    advance_time(seconds=1)

    assert (visit.status, visit.provider_earning) == ("completed", 4800)


def test_rating_counts_once(client, provider, visit, advance_time):
    advance_time(days=4)

    for rating in (4, 4, 1):
        client.post(f"/bookings/{visit.id}/rating", json={"rating": rating})

    assert (provider.rating_count, provider.rating_sum, visit.rating) == (1, 4, 4)


def test_open_booking_cannot_be_rated(client, booking):
    assert client.post(f"/bookings/{booking.id}/rating", json={"rating": 5}).status_code == 409


def test_suspension_closes_paid_and_unpaid_bookings(client, provider, booking, run_tasks):
    unpaid = create_unpaid_booking(client, provider, 30, "remote", start_at=get_slot_time(60))

    refund_provider_bookings(provider.user_id)
    commit()
    run_tasks()

    assert (booking.status, unpaid.status) == ("refunded", "failed")
    assert get_kept_amount(booking.id) == 0


def test_booking_list_has_a_constant_query_count(client, booking, count_queries):
    expected = count_queries(lambda: client.get("/bookings?list=upcoming"))
    create_paid_booking(client, create_available_interpreter(), 30, "remote")

    assert count_queries(lambda: client.get("/bookings?list=upcoming")) == expected


def test_provider_who_declines_no_longer_sees_the_address(client, provider, provider_client):
    booking = create_paid_booking(client, provider, 30, "in_person")
    assert provider_client.get(f"/bookings/{booking.id}").json["address"]

    provider_client.post(f"/bookings/{booking.id}/decline")

    assert provider_client.get(f"/bookings/{booking.id}").json["address"] is None
