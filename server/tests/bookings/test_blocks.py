from datetime import timedelta

import pytest

from tests.bookings.support import (
    create_confirmed_booking,
    create_paid_booking,
    create_unpaid_booking,
    get_slot_time,
)
from tests.payments.support import get_kept_amount
from tests.support.factories import UserFactory


@pytest.fixture
def visit(client, provider):
    return create_confirmed_booking(client, provider, 30, "in_person")


def block_user(client, user_id):
    assert client.put(f"/blocked-users/{user_id}").status_code == 204


def test_users_block_refunds_a_booking_more_than_24_hours_ahead(client, visit, run_tasks):
    block_user(client, visit.provider_id)
    run_tasks()

    assert (visit.end_reason, get_kept_amount(visit.id)) == ("user_cancelled", 0)


def test_users_block_leaves_a_confirmed_booking_within_24_hours(client, visit, advance_time):
    advance_time(visit.start_at - timedelta(hours=24))

    block_user(client, visit.provider_id)

    assert (visit.status, visit.refunded_amount) == ("confirmed", 0)


def test_users_block_refunds_an_unconfirmed_request_within_24_hours(client, provider):
    booking = create_paid_booking(client, provider, 30, "remote", start_at=get_slot_time(2))

    block_user(client, provider.user_id)

    assert booking.status == "refunded"


def test_providers_block_refunds_a_booking_within_24_hours(provider_client, visit, advance_time):
    advance_time(visit.start_at - timedelta(hours=1))

    block_user(provider_client, visit.user_id)

    assert (visit.end_reason, visit.refunded_amount) == ("provider_cancelled", 3000)


def test_providers_block_stops_a_payment_in_progress(client, user, provider, provider_client):
    booking = create_unpaid_booking(client, provider, 30, "remote")

    block_user(provider_client, user.id)

    assert booking.status == "failed"


def test_block_leaves_a_visit_that_has_started(provider_client, visit, advance_time):
    advance_time(visit.end_at)

    block_user(provider_client, visit.user_id)

    assert visit.status == "confirmed"


def test_block_leaves_the_bookings_of_other_users(provider_client, visit):
    block_user(provider_client, UserFactory().id)

    assert visit.status == "confirmed"
