import pytest
from sqlalchemy import select

from anamel.core.database import db
from anamel.core.transactions import commit
from anamel.features.bookings.offers import get_offers
from anamel.features.erasure.models import ErasureScope
from anamel.features.erasure.operations import erase_user
from anamel.features.payments.models import Payment
from tests.bookings.support import create_confirmed_booking, create_connected_call
from tests.payments.support import get_kept_amount
from tests.support.factories import UserFactory


def delete_account(user):
    assert erase_user(user, ErasureScope.ACCOUNT).is_complete
    commit()


def test_deleting_a_user_refunds_and_keeps_the_payment_without_them(
    client, user, provider, run_tasks
):
    booking = create_confirmed_booking(client, provider, 30, "in_person")

    delete_account(user)
    run_tasks()

    assert (booking.status, booking.user_id, booking.address) == ("refunded", None, None)
    assert get_kept_amount(booking.id) == 0
    assert db.session.scalars(select(Payment)).one().user_id is None


def test_deleting_a_user_in_a_call_settles_it(client, user, provider, advance_time):
    booking = create_connected_call(client, provider, 15)
    advance_time(minutes=5)

    delete_account(user)
    advance_time()

    assert (booking.status, get_kept_amount(booking.id)) == ("completed", 500)


def test_deleting_a_provider_refunds_their_users(client, provider, run_tasks):
    booking = create_confirmed_booking(client, provider, 30, "remote")

    delete_account(provider.user)
    run_tasks()

    assert client.get(f"/bookings/{booking.id}").json["provider"] is None
    assert client.get("/payments").json["items"][0]["status"] == "refunded"


@pytest.mark.parametrize(
    ("days", "expected"), [(0, (False, 0)), (31, (False, 10)), (365, (True, 10))]
)
def test_signing_up_again_renews_neither_offer(
    client, user, provider, advance_time, days, expected
):
    create_connected_call(client, provider, 30, isEmergency=True)
    advance_time(minutes=30)
    email = user.email
    delete_account(user)

    advance_time(days=days)

    offers = get_offers(UserFactory(email=email))
    assert (offers.has_discount, offers.emergency_minutes_left) == expected
