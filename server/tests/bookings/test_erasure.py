import re

import pytest
from sqlalchemy import select

from anamel.core.database import db
from anamel.features.bookings.offers import get_offers
from anamel.features.payments.models import Payment
from tests.bookings.support import create_confirmed_booking, create_connected_call
from tests.payments.support import get_kept_amount
from tests.support.factories import UserFactory


@pytest.fixture
def delete_account(create_client, run_tasks):
    def delete_user_account(user):
        create_client(user).delete("/me")
        run_tasks()

    return delete_user_account


@pytest.fixture
def change_email(client, run_tasks, outbox):
    def replace_email(email):
        contact = {"email": email, "language": "ar"}
        client.post("/me/contact/request-code", json=contact)
        run_tasks()
        code = re.search("[0-9]{6}", outbox.list_messages(email)[0].text)[0]
        assert client.post("/me/contact/verify", json={**contact, "code": code}).status_code == 200

    return replace_email


def test_deleting_a_user_refunds_and_keeps_the_payment_without_them(
    client, user, provider, delete_account
):
    booking = create_confirmed_booking(client, provider, 30, "in_person")

    delete_account(user)

    assert (booking.status, booking.user_id, booking.address) == ("refunded", None, None)
    assert get_kept_amount(booking.id) == 0
    assert db.session.scalars(select(Payment)).one().user_id is None


def test_deleting_a_user_in_a_call_settles_it(client, user, provider, advance_time, delete_account):
    booking = create_connected_call(client, provider, 15)
    advance_time(minutes=5)

    delete_account(user)
    advance_time()

    assert (booking.status, get_kept_amount(booking.id)) == ("completed", 500)


def test_deleting_a_provider_refunds_their_users(client, provider, delete_account):
    booking = create_confirmed_booking(client, provider, 30, "remote")

    delete_account(provider.user)

    assert client.get(f"/bookings/{booking.id}").json["provider"] is None
    assert client.get("/payments").json["items"][0]["status"] == "refunded"


@pytest.mark.parametrize(
    ("days", "expected"), [(0, (False, 0)), (31, (False, 10)), (365, (True, 10))]
)
def test_signing_up_again_renews_neither_offer(
    client, user, provider, advance_time, delete_account, days, expected
):
    create_connected_call(client, provider, 30, isEmergency=True)
    advance_time(minutes=30)
    email = user.email
    delete_account(user)

    advance_time(days=days)

    offers = get_offers(UserFactory(email=email))
    assert (offers.has_discount, offers.emergency_minutes_left) == expected


@pytest.mark.parametrize("is_deleted", [False, True])
def test_signing_up_with_a_replaced_contact_renews_neither_offer(
    client, user, provider, advance_time, change_email, delete_account, is_deleted
):
    create_connected_call(client, provider, 30, isEmergency=True)
    advance_time(minutes=30)
    previous_email = user.email

    change_email("new@example.com")
    if is_deleted:
        delete_account(user)

    offers = get_offers(UserFactory(email=previous_email))
    assert (offers.has_discount, offers.emergency_minutes_left) == (False, 0)


def test_taking_a_contact_back_counts_used_minutes_once(
    client, user, provider, advance_time, change_email
):
    create_connected_call(client, provider, 5, isEmergency=True)
    advance_time(minutes=5)
    previous_email = user.email

    change_email("new@example.com")
    change_email(previous_email)

    assert get_offers(user).emergency_minutes_left == 5


def test_taking_a_contact_back_keeps_the_minutes_of_its_deleted_account(
    client, user, provider, advance_time, change_email, delete_account, create_client
):
    deleted_user = UserFactory(email="used@example.com")
    create_connected_call(create_client(deleted_user), provider, 5, isEmergency=True)
    advance_time(minutes=5)
    delete_account(deleted_user)

    for email in ("used@example.com", "new@example.com", "used@example.com"):
        advance_time(minutes=1)
        change_email(email)

    assert get_offers(user).emergency_minutes_left == 5
