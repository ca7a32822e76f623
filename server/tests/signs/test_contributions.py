from datetime import timedelta

import pytest

from anamel.core.clock import get_current_time
from anamel.core.transactions import commit
from anamel.features.contributions import erasure, operations
from anamel.features.contributions.tasks import process_contribution, recover_contributions
from anamel.features.media.models import MediaKind
from anamel.features.media.storage import get_media_directory
from tests.media.factories import create_media
from tests.signs.factories import CampaignFactory, ContributionFactory
from tests.support.factories import UserFactory


@pytest.fixture
def media_id(user):
    return create_media(user, MediaKind.CONTRIBUTION).id


@pytest.fixture
def submit_contribution(client, media_id):
    def post_contribution(**overrides):
        body = {"signId": "everyday-yes", "mediaId": str(media_id), "consent": True}
        return client.post("/contributions", json=body | overrides)

    return post_contribution


def list_contributions(client):
    return client.get("/contributions").json["items"]


def test_submitted_clip_is_processing_until_the_worker_runs(submit_contribution):
    contribution = submit_contribution().json

    assert (contribution["status"], contribution["sign"]["textAr"]) == ("processing", "نعم")


def test_clip_with_a_sign_awaits_review(client, submit_contribution, run_tasks, fake_extraction):
    contribution_id = submit_contribution().json["id"]

    run_tasks()

    assert client.get(f"/contributions/{contribution_id}").json["status"] == "uploaded"


def test_clip_without_hands_is_refused_and_its_video_deleted(
    client, submit_contribution, run_tasks, media_id
):
    submit_contribution()

    run_tasks()

    (contribution,) = list_contributions(client)
    assert (contribution["status"], contribution["refusal"]) == ("rejected", "no_hands")
    assert not get_media_directory(media_id).exists()


def test_crash_in_extraction_is_reported_as_a_refusal(
    client, submit_contribution, run_tasks, monkeypatch
):
    monkeypatch.setattr("anamel.recognition.learning.extract_template", lambda _path: 1 / 0)
    submit_contribution()

    run_tasks()

    assert list_contributions(client)[0]["refusal"] == "recognition_failed"


def test_missing_consent_is_refused(client, submit_contribution):
    assert submit_contribution(consent=False).json["code"] == "consent_required"
    assert list_contributions(client) == []


def test_upload_survives_a_refusal_for_missing_consent(submit_contribution):
    submit_contribution(consent=False)

    assert submit_contribution().status_code == 201


def test_dictionary_consent_is_off_by_default(submit_contribution):
    assert submit_contribution().json["dictionaryConsent"] is False


@pytest.mark.parametrize(
    ("sign_id", "code"), [("karsl-32", "sign_not_contributable"), ("missing", "not_found")]
)
def test_letter_or_unknown_sign_is_refused(submit_contribution, sign_id, code):
    assert submit_contribution(signId=sign_id).json["code"] == code


def test_upload_of_another_user_is_refused(submit_contribution):
    media = create_media(UserFactory(), MediaKind.CONTRIBUTION)

    assert submit_contribution(mediaId=str(media.id)).json["code"] == "media_unavailable"


def test_repeated_submission_creates_one_contribution(submit_contribution):
    assert submit_contribution().json["id"] == submit_contribution().json["id"]


def test_submission_joins_the_running_campaign(submit_contribution):
    campaign = CampaignFactory()

    assert submit_contribution().json["campaignId"] == str(campaign.id)


def test_submission_does_not_join_a_future_campaign(submit_contribution):
    CampaignFactory(start_at=get_current_time() + timedelta(days=1))

    assert submit_contribution().json["campaignId"] is None


def test_pending_contributions_are_limited(submit_contribution, user, monkeypatch):
    monkeypatch.setattr(operations, "MAX_PENDING_COUNT", 1)
    ContributionFactory(user_id=user.id)

    assert submit_contribution().json["code"] == "too_many_pending_contributions"


def test_repeated_task_does_not_process_the_clip_again(
    submit_contribution, run_tasks, fake_extraction, connect_socket, user
):
    socket = connect_socket(user)
    contribution_id = submit_contribution().json["id"]
    run_tasks()

    process_contribution(contribution_id)

    assert socket.get_payloads("contribution:update") == [{"id": contribution_id}]


def test_lost_task_is_recovered(
    client, submit_contribution, task_queue, run_tasks, fake_extraction, time_machine
):
    submit_contribution()
    task_queue.entries.clear()
    time_machine.move_to(get_current_time() + timedelta(minutes=3))

    recover_contributions()
    run_tasks()

    assert list_contributions(client)[0]["status"] == "uploaded"


def test_contribution_of_another_user_is_inaccessible(client):
    contribution = ContributionFactory()
    path = f"/contributions/{contribution.id}"

    client.delete(path)

    assert list_contributions(client) == []
    assert client.get(path).status_code == 404
    assert client.patch(path, json={"dictionaryConsent": True}).status_code == 404
    assert contribution.dictionary_consent is False


def test_withdrawal_deletes_the_row_and_the_video(client, submit_contribution, media_id):
    client.delete(f"/contributions/{submit_contribution().json['id']}")

    assert list_contributions(client) == []
    assert not get_media_directory(media_id).exists()


def test_erasure_deletes_rows_and_videos(client, user, submit_contribution, media_id):
    submit_contribution()

    erasure.delete_user_data(user.id)
    commit()

    assert list_contributions(client) == []
    assert not get_media_directory(media_id).exists()


def test_list_has_a_constant_query_count(client, user, count_queries):
    ContributionFactory(user_id=user.id)
    expected_count = count_queries(lambda: list_contributions(client))
    ContributionFactory.create_batch(3, user_id=user.id)
    list_contributions(client)

    assert count_queries(lambda: list_contributions(client)) <= expected_count
