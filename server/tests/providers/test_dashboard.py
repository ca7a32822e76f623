from datetime import UTC, date, datetime, timedelta

import pytest

from anamel.features.providers.hours import get_local_date, list_working_intervals
from anamel.features.providers.models import ProviderStatus
from tests.providers.factories import ProviderFactory

MONDAY = date(2027, 2, 1)


@pytest.fixture
def provider(app):
    return ProviderFactory()


@pytest.fixture
def client(create_client, provider):
    return create_client(provider.user)


def save_service(client, rate, service_type="instant"):
    return client.post("/me/provider/services", json={"type": service_type, "ratePerMinute": rate})


def update_settings(client, **settings):
    return client.patch("/me/provider/settings", json=settings)


def save_hours(client, *intervals):
    keys = ("weekday", "startMinute", "endMinute")
    body = {"intervals": [dict(zip(keys, interval, strict=True)) for interval in intervals]}
    return client.put("/me/provider/weekly-hours", json=body)


def test_saving_a_service_twice_changes_its_rate(client):
    (original,) = save_service(client, 200).json["profile"]["services"]

    assert save_service(client, 250).json["profile"]["services"] == [
        {**original, "ratePerMinute": 250}
    ]


@pytest.mark.parametrize(("rate", "status"), [(99, 422), (100, 200), (1000, 200), (1001, 422)])
def test_rate_must_be_within_limits(client, rate, status):
    assert save_service(client, rate).status_code == status


def test_pending_applicant_cannot_add_a_service(create_client):
    client = create_client(ProviderFactory(status=ProviderStatus.PENDING).user)

    assert save_service(client, 200).json["code"] == "provider_not_approved"


def test_switching_on_needs_an_instant_service(client):
    assert update_settings(client, isSwitchedOn=True).json["code"] == "instant_service_required"


def test_removing_the_instant_service_switches_provider_off(client):
    save_service(client, 200)
    update_settings(client, isSwitchedOn=True, hasEmergencyDuty=True)

    profile = client.delete("/me/provider/services?type=instant").json["profile"]

    assert profile["services"] == []
    assert (profile["isSwitchedOn"], profile["hasEmergencyDuty"]) == (False, False)


def test_emergency_duty_is_refused_above_the_rate_cap(client):
    save_service(client, 301)

    assert update_settings(client, hasEmergencyDuty=True).json["code"] == "emergency_rate_too_high"


def test_rate_cannot_exceed_the_cap_during_emergency_duty(client):
    save_service(client, 300)
    update_settings(client, hasEmergencyDuty=True)

    assert save_service(client, 301).json["code"] == "emergency_rate_too_high"


@pytest.mark.parametrize(
    "intervals",
    [[(0, 600, 600)], [(0, 540, 720), (0, 660, 780)], [(7, 0, 60)], [(0, 5, 60)], [(0, 0, 1455)]],
)
def test_invalid_weekly_hours_are_refused(client, intervals):
    assert save_hours(client, *intervals).status_code == 422


def test_weekly_hours_are_in_dubai_time(client, provider):
    save_hours(client, (0, 9 * 60, 12 * 60))

    assert list_working_intervals(provider, MONDAY, MONDAY + timedelta(days=6)) == [
        (datetime(2027, 2, 1, 5, tzinfo=UTC), datetime(2027, 2, 1, 8, tzinfo=UTC))
    ]


def test_hours_across_midnight_form_one_interval(client, provider):
    save_hours(client, (1, 0, 2 * 60), (0, 22 * 60, 24 * 60))

    assert list_working_intervals(provider, MONDAY, MONDAY + timedelta(days=1)) == [
        (datetime(2027, 2, 1, 18, tzinfo=UTC), datetime(2027, 2, 1, 22, tzinfo=UTC))
    ]


def test_day_off_removes_that_days_hours_until_deleted(client, provider):
    day = get_local_date() + timedelta(days=3)
    save_hours(client, (day.weekday(), 540, 720))

    client.post("/me/provider/days-off", json={"day": str(day)})
    assert list_working_intervals(provider, day, day) == []

    client.delete(f"/me/provider/days-off?day={day}")
    assert len(list_working_intervals(provider, day, day)) == 1


def test_past_day_off_is_refused(client):
    body = {"day": str(get_local_date() - timedelta(days=1))}

    assert client.post("/me/provider/days-off", json=body).json["code"] == "day_off_out_of_range"
