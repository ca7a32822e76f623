from datetime import UTC, datetime, timedelta

import pytest

from anamel.core.transactions import commit
from anamel.features.contributions.campaigns import delete_campaign, find_running_campaign
from anamel.features.contributions.models import ContributionStatus
from tests.signs.factories import AcceptedContributionFactory, CampaignFactory, ContributionFactory

NOW = datetime(2027, 3, 1, 8, tzinfo=UTC)
DAY = timedelta(days=1)


@pytest.fixture(autouse=True)
def _freeze_time(time_machine):
    time_machine.move_to(NOW, tick=False)


def get_current_campaign(client):
    return client.get("/campaigns/current").json["campaign"]


def test_response_carries_server_time(client):
    assert client.get("/campaigns/current").json == {
        "campaign": None,
        "serverTime": NOW.isoformat(),
    }


def test_running_campaign_that_ends_soonest_is_current(client):
    CampaignFactory(end_at=NOW + 5 * DAY)
    expected = CampaignFactory(end_at=NOW + 3 * DAY)
    CampaignFactory(start_at=NOW + DAY, end_at=NOW + 2 * DAY)

    assert get_current_campaign(client)["id"] == str(expected.id)


def test_next_campaign_is_current_when_none_runs(client):
    CampaignFactory(start_at=NOW + 2 * DAY)
    expected = CampaignFactory(start_at=NOW + DAY)

    assert get_current_campaign(client)["id"] == str(expected.id)


def test_start_is_inclusive(app):
    campaign = CampaignFactory(start_at=NOW)

    assert find_running_campaign() == campaign


def test_end_is_exclusive(client):
    CampaignFactory(end_at=NOW)

    assert get_current_campaign(client) is None


def test_progress_counts_only_accepted_clips_of_the_campaign(client):
    campaign = CampaignFactory()
    for status in ContributionStatus:
        ContributionFactory(campaign_id=campaign.id, status=status)
    AcceptedContributionFactory()

    assert get_current_campaign(client)["currentCount"] == 1


def test_deleting_a_campaign_keeps_its_contributions(client, user):
    campaign = CampaignFactory()
    ContributionFactory(user_id=user.id, campaign_id=campaign.id)

    delete_campaign(campaign)
    commit()

    assert [item["campaignId"] for item in client.get("/contributions").json["items"]] == [None]
