import uuid

import pytest

from anamel.features.phrases import operations
from tests.support.factories import UserFactory


def build_phrase(**fields):
    return {
        "id": str(uuid.uuid4()),
        "boardCategory": "custom",
        "textAr": "أحتاج ماء",
        "textEn": "",
        "vowelledText": "",
        "icon": "droplet",
        "order": 0,
        "updatedAtMs": 1_800_000_000_000,
        **fields,
    }


def build_edit(phrase, text, offset_ms=1):
    return {**phrase, "textAr": text, "updatedAtMs": phrase["updatedAtMs"] + offset_ms}


def post_changes(client, *phrases, deleted_ids=()):
    return client.post("/phrases/sync", json={"phrases": phrases, "deletedIds": deleted_ids})


def sync_phrases(client, *phrases, deleted_ids=()):
    return post_changes(client, *phrases, deleted_ids=deleted_ids).json["phrases"]


def test_repeated_addition_keeps_one_phrase(client):
    phrase = build_phrase()
    sync_phrases(client, phrase)

    assert sync_phrases(client, phrase) == [phrase]


def test_phrases_are_listed_by_order(client):
    first, second = build_phrase(order=1), build_phrase(order=2)

    assert sync_phrases(client, second, first) == [first, second]


def test_later_edit_replaces_the_phrase(client):
    phrase = build_phrase()
    sync_phrases(client, phrase)
    edit = build_edit(phrase, "أحتاج دواء")

    assert sync_phrases(client, edit) == [edit]


def test_replayed_request_does_not_undo_a_later_edit(client):
    phrase = build_phrase()
    edit = build_edit(phrase, "أحتاج دواء")
    sync_phrases(client, edit)

    assert sync_phrases(client, phrase) == [edit]


def test_batch_with_a_repeated_id_keeps_its_latest_edit(client):
    phrase = build_phrase()
    edit = build_edit(phrase, "أحتاج دواء")

    assert sync_phrases(client, edit, phrase) == [edit]


def test_deletion_removes_the_phrase_and_may_repeat(client):
    phrase = build_phrase()
    sync_phrases(client, phrase)
    sync_phrases(client, deleted_ids=[phrase["id"]])

    assert sync_phrases(client, deleted_ids=[phrase["id"]]) == []


def test_addition_that_arrives_after_its_deletion_is_ignored(client):
    phrase = build_phrase()
    sync_phrases(client, deleted_ids=[phrase["id"]])

    assert sync_phrases(client, phrase) == []


def test_another_user_cannot_change_a_phrase(client, create_client):
    phrase = build_phrase()
    sync_phrases(client, phrase)
    other_client = create_client(UserFactory())

    sync_phrases(other_client, build_edit(phrase, "نص آخر"))
    sync_phrases(other_client, deleted_ids=[phrase["id"]])

    assert sync_phrases(client) == [phrase]


def test_another_user_sees_no_phrases(client, create_client):
    sync_phrases(client, build_phrase())

    assert sync_phrases(create_client(UserFactory())) == []


@pytest.mark.parametrize("text", ["  ", "م" * 201, "a\x00"])
def test_invalid_text_is_refused(client, text):
    response = post_changes(client, build_phrase(textAr=text))

    assert "phrases.0.textAr" in response.json["fieldErrors"]


def test_batch_over_the_phrase_limit_stores_nothing(client, monkeypatch):
    monkeypatch.setattr(operations, "MAX_PHRASE_COUNT", 1)

    response = post_changes(client, build_phrase(), build_phrase())

    assert response.json["code"] == "phrase_limit_reached"
    assert sync_phrases(client) == []


def test_query_count_is_independent_of_batch_size(client, count_queries):
    def count_batch_queries(size):
        return count_queries(lambda: post_changes(client, *[build_phrase() for _ in range(size)]))

    assert count_batch_queries(1) == count_batch_queries(50)
