from anamel.features.contributions.models import ContributionStatus
from anamel.features.media.models import MediaKind
from anamel.features.signs.vocabulary import get_sign
from tests.media.factories import create_media
from tests.signs.factories import AcceptedContributionFactory, CampaignFactory, ContributionFactory
from tests.support.console import get_notices

CAMPAIGN_FORM = {
    "title_ar": "حملة <b>الربيع</b>",
    "title_en": "Spring",
    "start_at": "2099-03-01T09:00",
    "end_at": "2099-03-08T09:00",
    "target_count": "500",
}


def test_new_campaign_reaches_the_app_in_dubai_time(console_client, client):
    console_client.submit_form("/campaigns/new", CAMPAIGN_FORM)

    campaign = client.get("/campaigns/current").json["campaign"]
    assert (campaign["startAt"], campaign["targetCount"]) == ("2099-03-01T05:00:00+00:00", 500)


def test_campaign_title_is_shown_as_text(console_client):
    response = console_client.submit_form("/campaigns/new", CAMPAIGN_FORM)

    assert "&lt;b&gt;الربيع" in response.text


def test_campaign_that_ends_before_its_start_is_refused_and_refilled(console_client):
    form = CAMPAIGN_FORM | {"end_at": "2099-02-01T09:00"}

    response = console_client.submit_form("/campaigns/new", form, "/campaigns/new")

    assert "Must be after the start." in response.text
    assert 'value="Spring"' in response.text


def test_campaign_can_be_edited(console_client):
    campaign = CampaignFactory()

    console_client.submit_form(f"/campaigns/{campaign.id}", CAMPAIGN_FORM)

    assert 'value="Spring"' in console_client.get(f"/campaigns/{campaign.id}").text


def test_new_sign_is_listed_as_not_recognised(console_client):
    form = {"text_ar": "قهوة", "text_en": "coffee", "category": "home"}

    response = console_client.submit_form("/vocabulary/new", form)

    assert "coffee" in response.text
    assert "Not recognised yet" in response.text


def test_bundled_sign_can_be_corrected(console_client):
    form = {"text_ar": "مشكور", "text_en": "thanks", "category": "social"}

    console_client.submit_form("/vocabulary/karsl-293", form)

    assert 'value="مشكور"' in console_client.get("/vocabulary/karsl-293").text


def test_bundled_sign_cannot_be_deleted(console_client):
    response = console_client.submit_form("/vocabulary/karsl-293/delete")

    assert get_notices(response) == ["A bundled sign cannot be deleted."]
    assert get_sign("karsl-293")


def test_queue_lists_only_clips_that_await_review(console_client):
    waiting, accepted = ContributionFactory(), AcceptedContributionFactory()

    text = console_client.get("/contributions").text

    assert str(waiting.id) in text
    assert str(accepted.id) not in text


def test_review_page_shows_the_video_beside_the_ranking(console_client, user):
    AcceptedContributionFactory(take=1)
    media = create_media(user, MediaKind.CONTRIBUTION)
    contribution = ContributionFactory(user_id=user.id, media_id=media.id)

    text = console_client.get(f"/contributions/{contribution.id}").text

    assert '<video src="/media/files/' in text
    assert "Target" in text


def test_review_page_names_the_sign_that_would_be_taken_over(console_client):
    AcceptedContributionFactory(sign_id="everyday-water", take=1)

    text = console_client.get(f"/contributions/{ContributionFactory().id}").text

    assert "ماء" in text.split("cannot be accepted")[1].split("</ul>")[0]
    assert "/accept" not in text


def test_accepting_opens_the_next_clip(console_client):
    first, second = ContributionFactory(), ContributionFactory(movement=1)

    response = console_client.submit_form(f"/contributions/{first.id}/accept")

    assert first.status is ContributionStatus.ACCEPTED
    assert response.request.path == f"/contributions/{second.id}"


def test_rejected_clip_shows_its_reason(console_client):
    path = f"/contributions/{ContributionFactory().id}"

    console_client.submit_form(f"{path}/reject", {"reason": "wrong_sign"})

    assert "Wrong sign" in console_client.get(path).text


def test_deleted_clip_is_gone(console_client):
    path = f"/contributions/{AcceptedContributionFactory().id}"

    console_client.submit_form(f"{path}/delete")

    assert console_client.get(path).status_code == 404
