import pytest

from anamel.features.bookings.call_operations import report_connected
from anamel.features.bookings.support import search_bookings
from anamel.integrations.payment_gateway import GatewayRefusalError
from tests.bookings.support import create_confirmed_booking, run_operation
from tests.payments.support import get_gateway, get_kept_amount
from tests.support.console import get_notices


@pytest.fixture
def booking(client, provider, advance_time):
    """A discounted call of 30 minutes that only the provider reported as connected."""
    booking = create_confirmed_booking(client, provider, 30)
    run_operation(report_connected, provider.user, booking)
    advance_time(minutes=30)
    return booking


def test_booking_is_found_by_email_id_or_receipt_number(booking, user, console_client):
    for search_text in (user.email, str(booking.id), str(booking.payment_id)[:8].upper()):
        page = console_client.get("/bookings", query_string={"search": search_text})
        assert f"/bookings/{booking.id}" in page.text
    assert f"/bookings/{booking.id}" not in console_client.get("/bookings?search=nobody").text


def test_search_pages_through_bookings_whose_two_parties_match_once_each(booking, client, provider):
    later_booking = create_confirmed_booking(client, provider, 30, "in_person")

    first_page = search_bookings({"limit": 1}, "@example.com", None)
    last_page = search_bookings({"cursor": first_page.next_cursor}, "@example.com", None)

    assert [row.id for row in first_page.items + last_page.items] == [later_booking.id, booking.id]


def test_search_that_matches_many_users_finds_their_bookings(booking, user, monkeypatch):
    monkeypatch.setattr("anamel.features.bookings.support.MAX_LOOKUP_USER_COUNT", 0)

    assert [row.id for row in search_bookings({}, user.email, None).items] == [booking.id]


def test_disagreement_is_listed_until_it_is_closed(booking, console_client):
    assert str(booking.id) in console_client.get("/bookings/disagreements").text

    console_client.submit_form(f"/bookings/{booking.id}/resolve")

    assert str(booking.id) not in console_client.get("/bookings/disagreements").text


def test_reported_absence_reaches_the_admin(client, provider, advance_time, request):
    visit = create_confirmed_booking(client, provider, 30, "in_person")
    advance_time(visit.end_at)

    client.post(f"/bookings/{visit.id}/absence")

    console_client = request.getfixturevalue("console_client")
    assert str(visit.id) in console_client.get("/bookings/disagreements").text


def test_full_refund_restores_the_discount_and_takes_back_the_earning(
    booking, client, provider_client, console_client, run_tasks
):
    console_client.submit_form(f"/bookings/{booking.id}/full-refund", {"reverses_earning": "true"})
    run_tasks()

    assert get_kept_amount(booking.id) == 0
    assert client.get("/me/offers").json["hasDiscount"]
    assert provider_client.get("/me/earnings/summary").json["unpaidAmount"] == 0


def test_resubmitted_partial_refund_refunds_once(booking, console_client, run_tasks):
    form = {"amount": "٧٫٥٠", "expected_refunded_amount": "0"}

    for _ in range(2):
        console_client.submit_form(f"/bookings/{booking.id}/partial-refund", form)
    run_tasks()

    assert get_kept_amount(booking.id) == 2250


def test_refund_above_the_payment_is_refused(booking, console_client):
    form = {"amount": "30.01", "expected_refunded_amount": "0"}

    response = console_client.submit_form(f"/bookings/{booking.id}/partial-refund", form)

    assert "more than what is left" in get_notices(response)[0]


def test_refused_refund_is_listed_and_can_be_retried(
    booking, client, console_client, monkeypatch, run_tasks
):
    def raise_refusal(*_arguments):
        raise GatewayRefusalError("charge_disputed")

    console_client.submit_form(f"/bookings/{booking.id}/full-refund")
    with monkeypatch.context() as patch:
        patch.setattr(get_gateway(), "submit_refund", raise_refusal)
        run_tasks()
    (refund,) = client.get("/payments").json["items"][0]["refunds"]
    assert refund["id"] in console_client.get("/refunds").text

    console_client.submit_form(f"/refunds/{refund['id']}/retry")
    run_tasks()

    assert get_kept_amount(booking.id) == 0


def test_payout_list_shows_the_platform_funded_share(booking, console_client):
    assert "30.00 AED (50%)" in console_client.get("/payouts").text


def test_payout_is_recorded_once(booking, provider, provider_client, console_client):
    form = {"expected_amount": "4800", "reference": "TR-1"}

    for _ in range(2):
        console_client.submit_form(f"/payouts/{provider.user_id}", form)

    summary = provider_client.get("/me/earnings/summary").json
    assert (summary["unpaidAmount"], summary["paidAmount"]) == (0, 4800)
    assert provider_client.get("/me/payouts").json["items"][0]["reference"] == "TR-1"


def test_grant_adds_minutes_and_shows_its_reason_as_text(client, user, console_client):
    form = {"minutes": "20", "reason": "<b>Hospital</b>"}

    console_client.submit_form(f"/emergency-minutes/{user.id}", form)

    assert client.get("/me/offers").json["emergencyMinutesLeft"] == 30
    assert "&lt;b&gt;Hospital" in console_client.get("/emergency-minutes").text
