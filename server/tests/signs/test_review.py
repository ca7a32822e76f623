import pytest

from anamel.core.errors import ConflictError
from anamel.core.transactions import commit
from anamel.features.contributions import erasure, review
from anamel.features.contributions.community import get_community_model
from anamel.features.contributions.models import RejectionReason
from anamel.features.media.models import MediaKind
from anamel.features.media.storage import get_media_directory
from anamel.features.signs.vocabulary import load_signs, save_sign
from anamel.recognition.model import load_model
from anamel.recognition.template import Example
from tests.media.factories import create_media
from tests.signs.factories import AcceptedContributionFactory, ContributionFactory, create_template

pytestmark = pytest.mark.usefixtures("app")


def rank_other_take(movement=0):
    return get_community_model().rank_template(create_template(movement, take=1))


def test_pending_clip_does_not_affect_the_model():
    ContributionFactory()

    assert rank_other_take() == load_model().rank_template(create_template(take=1))


def test_accepted_clip_teaches_a_new_sign():
    review.accept_contribution(ContributionFactory().id)

    best = rank_other_take()[0]
    assert (best.sign_id, best.text) == ("everyday-yes", "نعم")
    assert best.confidence >= 0.5


def test_accepted_clip_teaches_a_variant_of_a_bundled_sign():
    review.accept_contribution(ContributionFactory(sign_id="karsl-293").id)

    assert rank_other_take()[0].text == "شكراً"


def test_deleted_clip_is_forgotten_exactly():
    AcceptedContributionFactory(sign_id="everyday-no", movement=1)
    expected = rank_other_take()
    contribution = AcceptedContributionFactory()
    assert rank_other_take() != expected

    review.delete_contribution(contribution.id)

    assert rank_other_take() == expected


def test_erasure_removes_what_the_model_learned():
    contribution = AcceptedContributionFactory()
    assert rank_other_take()[0].sign_id == "everyday-yes"

    erasure.delete_user_data(contribution.user_id)

    assert "everyday-yes" not in [candidate.sign_id for candidate in rank_other_take()]


def test_incremental_model_ranks_like_one_built_at_once():
    examples = [
        Example("everyday-yes", "نعم", create_template(0)),
        Example("everyday-no", "لا", create_template(1)),
    ]
    for movement, example in enumerate(examples):
        AcceptedContributionFactory(sign_id=example.sign_id, movement=movement)
        get_community_model()

    expected = load_model().add_examples(examples).rank_template(create_template(take=1))

    assert [(row.sign_id, row.confidence) for row in rank_other_take()] == [
        (row.sign_id, pytest.approx(row.confidence, abs=1e-4)) for row in expected
    ]


def test_unchanged_model_is_the_same_object():
    AcceptedContributionFactory()

    assert get_community_model() is get_community_model()


def test_damaged_template_does_not_stop_the_other_clips():
    AcceptedContributionFactory(sign_id="everyday-no", template=b"damaged")
    AcceptedContributionFactory()

    assert rank_other_take()[0].sign_id == "everyday-yes"


def test_edited_text_reaches_the_model():
    save_sign("karsl-293", "مشكور", "thanks", "social")

    assert get_community_model().texts["karsl-293"] == "مشكور"


def test_clip_that_takes_over_another_sign_is_refused_with_its_name():
    AcceptedContributionFactory(sign_id="everyday-water")
    contribution = ContributionFactory(take=1)

    with pytest.raises(ConflictError, match="ماء") as error:
        review.accept_contribution(contribution.id)

    assert error.value.code == "sign_takeover"


def test_reviewed_clip_cannot_be_reviewed_again():
    contribution = AcceptedContributionFactory()

    with pytest.raises(ConflictError, match="accepted"):
        review.reject_contribution(contribution.id, RejectionReason.UNCLEAR)


def test_acceptance_notifies_the_contributor(client, user):
    review.accept_contribution(ContributionFactory(user_id=user.id).id)
    commit()

    (notification,) = client.get("/notifications").json["items"]
    assert notification["type"] == "contribution_accepted"
    assert "نعم" in notification["body"]


def test_rejection_tells_the_contributor_the_reason(client, user):
    review.reject_contribution(ContributionFactory(user_id=user.id).id, RejectionReason.UNCLEAR)
    commit()

    assert client.get("/notifications").json["items"][0]["type"] == "contribution_rejected"
    assert client.get("/contributions").json["items"][0]["rejectionReason"] == "unclear"


def test_rejection_deletes_the_video_and_the_template(user):
    media_id = create_media(user, MediaKind.CONTRIBUTION).id
    contribution = ContributionFactory(user_id=user.id, media_id=media_id)

    review.reject_contribution(contribution.id, RejectionReason.UNCLEAR)
    commit()

    assert (contribution.template, contribution.keyframes) == (None, None)
    assert not get_media_directory(media_id).exists()


def test_added_sign_without_clips_can_be_deleted():
    sign = save_sign(None, "قهوة", "coffee", "home")

    review.delete_added_sign(sign.id)

    assert sign.id not in load_signs()


def test_added_sign_with_a_clip_cannot_be_deleted():
    sign = save_sign(None, "قهوة", "coffee", "home")
    ContributionFactory(sign_id=sign.id)

    with pytest.raises(ConflictError, match="contributions first"):
        review.delete_added_sign(sign.id)
