from datetime import timedelta

import pytest

from anamel.core.clock import get_current_time
from anamel.core.transactions import commit
from anamel.features.media.models import MediaKind
from anamel.features.media.storage import get_media_directory
from anamel.features.personal_signs import erasure, operations
from anamel.features.personal_signs.operations import load_personal_examples
from anamel.features.personal_signs.tasks import clean_up_takes
from anamel.recognition.model import load_model
from tests.media.factories import create_media
from tests.signs.factories import create_template
from tests.support.factories import UserFactory


@pytest.fixture
def record_take(client, user, run_tasks):
    def submit_and_process_take(media_id=None):
        media_id = media_id or create_media(user, MediaKind.PERSONAL_SIGN).id
        take_id = client.post("/personal-sign-takes", json={"mediaId": str(media_id)}).json["id"]
        run_tasks()
        return take_id

    return submit_and_process_take


@pytest.fixture
def take_ids(record_take, fake_extraction):
    return [record_take(), record_take()]


@pytest.fixture
def sign_id(client, take_ids):
    return create_sign(client, take_ids).json["id"]


def create_sign(client, take_ids):
    return client.post("/personal-signs", json={"text": " سارة ", "takeIds": take_ids})


def test_personal_sign_is_recognised_for_its_owner(user, sign_id):
    model = load_model().add_examples(load_personal_examples(user.id))

    best = model.rank_template(create_template(take=1))[0]

    assert (best.sign_id, best.text) == (f"personal-{sign_id}", "سارة")


def test_personal_sign_is_invisible_to_other_users(create_client, user, sign_id, take_ids):
    other_user = UserFactory()
    other_client = create_client(other_user)

    other_client.delete(f"/personal-signs/{sign_id}")

    assert load_personal_examples(other_user.id) == []
    assert other_client.get("/personal-signs").json["items"] == []
    assert other_client.get(f"/personal-signs/{sign_id}").status_code == 404
    assert other_client.get(f"/personal-sign-takes/{take_ids[0]}").status_code == 404
    assert len(load_personal_examples(user.id)) == 2


def test_video_is_deleted_once_the_take_is_processed(user, record_take, fake_extraction):
    media_id = create_media(user, MediaKind.PERSONAL_SIGN).id

    record_take(media_id)

    assert not get_media_directory(media_id).exists()


def test_take_without_hands_is_refused(client, record_take):
    take = client.get(f"/personal-sign-takes/{record_take()}").json

    assert (take["status"], take["refusal"]) == ("refused", "no_hands")


def test_one_take_is_not_enough(client, take_ids):
    assert create_sign(client, take_ids[:1]).json["code"] == "invalid_input"


def test_same_take_does_not_count_twice(client, take_ids):
    assert create_sign(client, [take_ids[0]] * 2).json["code"] == "takes_unavailable"


def test_takes_of_another_user_are_refused(create_client, take_ids):
    assert create_sign(create_client(UserFactory()), take_ids).json["code"] == "takes_unavailable"


def test_repeated_request_creates_one_sign(client, take_ids, sign_id):
    assert create_sign(client, take_ids).json["id"] == sign_id


def test_sign_count_is_limited(client, record_take, sign_id, monkeypatch):
    further_take_ids = [record_take(), record_take()]
    monkeypatch.setattr(operations, "MAX_PERSONAL_SIGN_COUNT", 1)

    assert create_sign(client, further_take_ids).json["code"] == "too_many_personal_signs"


def test_detail_has_the_movement_of_each_take(client, sign_id):
    takes = client.get(f"/personal-signs/{sign_id}").json["takes"]

    assert [bool(take["keyframes"]) for take in takes] == [True, True]


def test_renamed_sign_is_recognised_under_its_new_text(client, user, sign_id):
    client.patch(f"/personal-signs/{sign_id}", json={"text": "نورة"})

    assert {example.text for example in load_personal_examples(user.id)} == {"نورة"}


def test_deleted_sign_is_no_longer_recognised(client, user, sign_id):
    client.delete(f"/personal-signs/{sign_id}")

    assert load_personal_examples(user.id) == []


def test_only_unsaved_takes_expire(client, user, sign_id, record_take, time_machine):
    unsaved_take_id = record_take()
    time_machine.move_to(get_current_time() + timedelta(hours=25))

    clean_up_takes()

    assert client.get(f"/personal-sign-takes/{unsaved_take_id}").status_code == 404
    assert len(load_personal_examples(user.id)) == 2


def test_erasure_deletes_signs_and_unprocessed_videos(client, user, sign_id):
    media_id = create_media(user, MediaKind.PERSONAL_SIGN).id
    client.post("/personal-sign-takes", json={"mediaId": str(media_id)})

    erasure.delete_user_data(user.id)
    commit()

    assert client.get("/personal-signs").json["items"] == []
    assert not get_media_directory(media_id).exists()
