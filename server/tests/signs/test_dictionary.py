import pytest

from anamel.core.errors import ConflictError
from anamel.core.transactions import commit
from anamel.features.contributions import examples
from anamel.features.signs.vocabulary import save_sign
from tests.signs.factories import AcceptedContributionFactory, ContributionFactory


def list_signs(client, **query):
    return client.get("/signs", query_string=query).json["items"]


def list_texts(client, **query):
    return [sign["textEn"] for sign in list_signs(client, **query)]


def list_animation_sources(client, sign_id):
    return [animation["source"] for animation in client.get(f"/signs/{sign_id}").json["animations"]]


@pytest.mark.parametrize(
    ("search", "expected_text"),
    [
        ("الم", "pain"),
        ("الألم", "pain"),
        ("مُعَلِّم", "teacher"),
        ("المستشفي", "hospital"),
        ("  THANK ", "thank you"),
        ("٥", "five"),
        ("ام", "mother"),
    ],
)
def test_search_puts_the_typed_sign_first(client, search, expected_text):
    assert list_texts(client, search=search)[0] == expected_text


def test_pages_list_each_sign_of_a_category_once(client):
    categories = client.get("/sign-categories").json["items"]
    expected_count = next(row["signCount"] for row in categories if row["category"] == "health")

    signs, query = [], {"category": "health"}
    while query.get("cursor", "") is not None:
        page = client.get("/signs", query_string=query).json
        signs += page["items"]
        query["cursor"] = page["nextCursor"]

    assert len({sign["id"] for sign in signs}) == len(signs) == expected_count


def test_invalid_cursor_is_refused(client):
    assert client.get("/signs?cursor=-1").status_code == 422


def test_sign_joins_the_dictionary_with_its_first_accepted_clip(client):
    ContributionFactory(sign_id="everyday-no")
    AcceptedContributionFactory(sign_id="everyday-yes")

    assert list_texts(client, category="everyday") == ["yes"]


def test_prompts_start_with_the_missing_everyday_phrases(client):
    expected = ["yes", "no", "please", "water", "emergency"]

    assert list_texts(client, scope="needed", limit=5) == expected


def test_prompts_continue_with_signs_that_have_one_example(client):
    counts = [sign["exampleCount"] for sign in list_signs(client, scope="needed", limit=100)]

    assert counts == sorted(counts)
    assert set(counts) == {0, 1}


def test_accepted_clip_moves_its_sign_behind_those_with_none(client):
    AcceptedContributionFactory(sign_id="everyday-yes")

    assert list_texts(client, scope="needed")[0] == "no"


def test_prompt_shows_more_examples_than_its_rank_counts(client, monkeypatch):
    monkeypatch.setattr(examples, "MAX_RANKED_CLIP_COUNT", 1)
    AcceptedContributionFactory.create_batch(2, sign_id="everyday-yes")

    assert list_signs(client, scope="needed", search="نعم")[0]["exampleCount"] == 2


def test_prompts_skip_what_the_user_already_gave(client, user):
    ContributionFactory(user_id=user.id, sign_id="everyday-yes")

    assert list_texts(client, scope="needed")[0] == "no"


@pytest.mark.parametrize("scope", ["needed", "contributable"])
def test_letters_are_never_requested(client, scope):
    assert list_signs(client, scope=scope, category="letters") == []


def test_bundled_sign_has_keyframes_with_two_hands(client):
    (animation,) = client.get("/signs/karsl-293").json["animations"]

    first_keyframe = animation["keyframes"][0]
    assert first_keyframe["tMs"] == 0
    assert [len(hand) for hand in first_keyframe["hands"]] == [21, 21]


def test_listed_sign_has_one_of_its_keyframes_as_poster(client):
    (sign,) = list_signs(client, search="thank you")

    assert sign["poster"] in client.get("/signs/karsl-293").json["animations"][0]["keyframes"]


def test_movement_is_hidden_without_dictionary_consent(client):
    AcceptedContributionFactory(dictionary_consent=False)

    assert list_animation_sources(client, "everyday-yes") == []


def test_movement_is_hidden_before_acceptance(client):
    ContributionFactory(dictionary_consent=True)

    assert list_animation_sources(client, "everyday-yes") == []


def test_consented_movement_follows_the_bundled_one(client):
    AcceptedContributionFactory(sign_id="karsl-293", dictionary_consent=True)

    assert list_animation_sources(client, "karsl-293") == ["base", "community"]


def test_withdrawn_consent_hides_the_movement(client, user):
    contribution = AcceptedContributionFactory(user_id=user.id, dictionary_consent=True)

    client.patch(f"/contributions/{contribution.id}", json={"dictionaryConsent": False})

    assert list_animation_sources(client, "everyday-yes") == []


def test_added_sign_can_be_contributed(client):
    save_sign(None, "قهوة عربية", "Arabic coffee", "home")
    commit()

    assert list_texts(client, scope="needed", search="قهوه") == ["Arabic coffee"]


def test_second_sign_with_the_same_text_is_refused(app):
    with pytest.raises(ConflictError, match="thank you"):
        save_sign(None, "شكرا", "thanks", "social")


def test_letter_cannot_be_added(app):
    with pytest.raises(ConflictError, match="letters"):
        save_sign(None, "ڤ", "veh", "letters")
