import uuid
from datetime import date, timedelta

import pytest
from sqlalchemy.exc import IntegrityError

from anamel.core.database import db
from anamel.core.transactions import commit, rollback
from anamel.features.moderation.operations import block_user
from anamel.features.providers.hours import add_day_off, replace_weekly_hours
from tests.bookings.support import create_unpaid_booking, get_slot_time, request_quote

TUESDAY_MORNING = {"weekday": 1, "start_minute": 9 * 60, "end_minute": 11 * 60}


def list_slots(client, provider, minutes=60, **query):
    path = f"/providers/{provider.user_id}/slots"
    return client.get(path, query_string={"durationMin": minutes, **query}).json


def get_utc_times(slots):
    return [time[11:16] for time in slots["startTimes"]]


@pytest.fixture
def tuesday_provider(provider):
    replace_weekly_hours(provider.user, [TUESDAY_MORNING])
    commit()
    return provider


def test_slots_fit_within_the_weekly_hours_in_dubai(client, tuesday_provider):
    slots = list_slots(client, tuesday_provider)

    assert slots["days"][:2] == ["2027-01-12", "2027-01-19"]
    assert get_utc_times(slots) == ["05:00", "05:30", "06:00"]


def test_day_off_has_no_slots(client, tuesday_provider):
    add_day_off(tuesday_provider.user, date(2027, 1, 12))
    commit()

    assert list_slots(client, tuesday_provider, day="2027-01-12")["day"] == "2027-01-19"


def test_slot_is_held_during_payment_and_freed_at_expiry(client, tuesday_provider, advance_time):
    create_unpaid_booking(client, tuesday_provider, 30, "remote", start_at=get_slot_time(22))
    assert get_utc_times(list_slots(client, tuesday_provider)) == ["05:00"]

    advance_time(minutes=5)

    assert get_utc_times(list_slots(client, tuesday_provider)) == ["05:00", "05:30", "06:00"]


@pytest.mark.parametrize("hours_ahead", [-3, 0, 23, 24 * 200])
def test_time_outside_the_slots_is_refused(client, tuesday_provider, hours_ahead):
    response = request_quote(client, tuesday_provider, 30, "remote", get_slot_time(hours_ahead))

    assert response.json["code"] == "slot_unavailable"


def test_database_forbids_overlapping_bookings(client, provider):
    first = create_unpaid_booking(client, provider, 30, "remote")
    second = create_unpaid_booking(client, provider, 30, "remote", start_at=first.end_at)
    second.start_at -= timedelta(minutes=1)

    with pytest.raises(IntegrityError, match="ex_bookings_provider_overlap"):
        db.session.flush()
    rollback()


def test_minimum_minutes_apply_to_scheduled_bookings_only(client, provider):
    assert request_quote(client, provider, 5, "remote").json["code"] == "duration_too_short"
    assert request_quote(client, provider, 5).status_code == 201


def test_provider_cannot_book_themselves(provider_client, provider):
    assert request_quote(provider_client, provider).json["code"] == "self_booking"


def test_blocked_user_cannot_book(client, user, provider):
    block_user(provider.user, user.id)
    commit()

    assert request_quote(client, provider).json["code"] == "provider_unavailable"


def test_instant_call_of_another_length_than_a_block_is_refused(client, provider):
    assert "durationMin" in request_quote(client, provider, 10).json["fieldErrors"]


def test_in_person_booking_needs_an_address(client, provider):
    quote = request_quote(client, provider, 30, "in_person").json

    assert "address" in client.post("/bookings", json={"quoteId": quote["id"]}).json["fieldErrors"]


def test_unknown_quote_is_refused(client):
    response = client.post("/bookings", json={"quoteId": str(uuid.uuid4())})

    assert response.json["code"] == "quote_expired"
