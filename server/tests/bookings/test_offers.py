from datetime import UTC, datetime, timedelta

import pytest

from anamel.core.transactions import commit
from anamel.features.bookings.call_operations import end_call
from anamel.features.bookings.offers import get_offers
from anamel.features.bookings.support import grant_emergency_minutes
from anamel.features.providers.models import ServiceType
from anamel.features.providers.services import save_service
from tests.bookings.support import (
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


def get_total(client, provider, minutes=30, **fields):
    return request_quote(client, provider, minutes, **fields).json["price"]["total"]


def test_completed_booking_uses_up_the_discount(client, provider, advance_time):
    create_connected_call(client, provider, 5)

    advance_time(minutes=5)

    assert get_total(client, provider) == 6000


def test_free_emergency_call_keeps_the_discount(client, provider, advance_time):
    booking = create_connected_call(client, provider, 5, isEmergency=True)

    advance_time(minutes=5)

    assert (booking.status, booking.paid_amount) == ("completed", 0)
    assert client.get("/me/offers").json == {"hasDiscount": True, "emergencyMinutesLeft": 5}
    assert get_total(client, provider) == 3000


def test_ordinary_call_uses_no_free_minutes(client, provider):
    assert request_quote(client, provider).json["price"]["emergencyMinutes"] == 0


def test_second_booking_is_shown_its_new_price_before_paying(client, provider):
    quote = request_quote(client, provider, 30, "remote", get_slot_time(50)).json
    create_unpaid_booking(client, provider, 30, "remote")

    assert order_quote(client, quote).json["code"] == "price_changed"
    assert get_total(client, provider) == 6000


@pytest.mark.parametrize("ending", ["expiry", "cancellation", "no_answer"])
def test_reserved_offers_are_released(client, provider, advance_time, ending):
    booking = create_unpaid_booking(client, provider, 30, isEmergency=True)
    assert client.get("/me/offers").json == {"hasDiscount": False, "emergencyMinutesLeft": 0}

    if ending == "no_answer":
        pay(client, booking.payment_id)
    if ending == "cancellation":
        client.post(f"/bookings/{booking.id}/cancel", json={})
    else:
        advance_time(minutes=5)

    assert client.get("/me/offers").json == {"hasDiscount": True, "emergencyMinutesLeft": 10}


def test_unused_emergency_minutes_return(client, user, provider, advance_time):
    booking = create_connected_call(client, provider, 30, isEmergency=True)
    advance_time(minutes=2, seconds=1)

    run_operation(end_call, user, booking)
    advance_time()

    assert client.get("/me/offers").json == {"hasDiscount": True, "emergencyMinutesLeft": 7}
    assert get_kept_amount(booking.id) == 0


@pytest.mark.parametrize(("seconds", "expected"), [(-1, 5), (0, 10)])
def test_allowance_resets_at_midnight_in_dubai_without_carry_over(
    client, user, provider, advance_time, seconds, expected
):
    create_connected_call(client, provider, 5, isEmergency=True)

    advance_time(datetime(2027, 1, 31, 20, tzinfo=UTC) + timedelta(seconds=seconds))

    assert get_offers(user).emergency_minutes_left == expected


def test_granted_minutes_are_used_last_and_outlive_the_month(client, user, provider, advance_time):
    grant_emergency_minutes(user, 20, "Hospital stay")
    commit()
    create_connected_call(client, provider, 15, isEmergency=True)

    advance_time(days=31)

    offers = get_offers(user)
    assert (offers.monthly_minutes_left, offers.granted_minutes_left) == (10, 15)


@pytest.mark.parametrize("attributes", [{"has_emergency_duty": False}, {"rate": 301}])
def test_emergency_call_needs_a_provider_on_duty_within_the_cap(client, attributes):
    provider = create_available_interpreter(**{"has_emergency_duty": True, **attributes})

    response = request_quote(client, provider, 5, isEmergency=True)

    assert response.json["code"] == "provider_unavailable"


def test_free_emergency_call_rings_without_a_gateway(client, provider, override_integrations):
    override_integrations(payment_gateway=None)

    assert create_paid_booking(client, provider, 5, isEmergency=True).status == "paid"


def test_quote_holds_its_rate_after_the_provider_raises_it(client, provider, advance_time):
    quote = request_quote(client, provider, 30).json
    save_service(provider.user, ServiceType.INSTANT, 300)
    advance_time(minutes=9, seconds=59)

    payment = pay(client, order_quote(client, quote).json["payment"]["id"])

    assert payment["amount"] == quote["price"]["total"] == 3000


def test_quote_expires_after_10_minutes(client, provider, advance_time):
    quote = request_quote(client, provider).json

    advance_time(minutes=10)

    assert order_quote(client, quote).json["code"] == "quote_expired"
