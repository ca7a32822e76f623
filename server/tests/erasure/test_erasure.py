import pytest
from sqlalchemy import func, select

from anamel.core.clock import get_current_time
from anamel.core.database import db
from anamel.features.accounts.models import User
from anamel.features.erasure.execution import attempt_erasure
from anamel.features.erasure.models import ErasureRequest
from anamel.features.erasure.tasks import resume_erasures
from anamel.features.media.models import MediaKind
from anamel.features.media.storage import get_media_path
from anamel.features.saved_items import erasure as saved_items_erasure
from anamel.features.saved_items.models import SavedItem
from tests.media.factories import create_media
from tests.support.factories import UserFactory


def count_rows(model):
    return db.session.scalar(select(func.count()).select_from(model))


def save_item(client):
    client.post("/saved-items", json={"kind": "translation", "text": "شكراً"})


@pytest.fixture
def send_interrupted_request(client, monkeypatch, run_tasks):
    """Sends a DELETE and runs its task, while one feature's hook fails."""

    def raise_error(_user_id):
        raise OSError("Interrupted")

    def send_request(path):
        with monkeypatch.context() as patch:
            patch.setattr(saved_items_erasure, "delete_user_data", raise_error)
            response = client.delete(path)
            run_tasks()
            return response

    return send_request


def test_data_is_gone_at_the_response_and_the_user_stays_signed_in(client):
    save_item(client)

    response = client.delete("/me/data")

    assert response.json["isComplete"]
    assert client.get("/saved-items").json["items"] == []


def test_deleting_data_tells_the_other_phones(client, user, connect_socket):
    socket = connect_socket(user)

    response = client.delete("/me/data")

    assert socket.get_payloads("account:erased") == [response.json]


def test_deleting_the_account_revokes_every_token_before_the_worker_runs(
    client, user, create_client
):
    other_phone = create_client(user)

    client.delete("/me")

    assert [phone.get("/me").status_code for phone in (client, other_phone)] == [401, 401]


def test_request_to_delete_the_account_leaves_the_features_to_the_worker(client, count_queries):
    assert count_queries(lambda: client.delete("/me")) <= 4


def test_deleting_the_account_tells_a_socket_and_then_closes_it(client, user, connect_socket):
    socket = connect_socket(user)

    client.delete("/me")

    assert [payload["scope"] for payload in socket.get_payloads("account:erased")] == ["account"]
    assert not socket.is_connected()


def test_deleting_the_account_removes_its_files(client, user, run_tasks):
    path = get_media_path(create_media(user, MediaKind.ID_DOCUMENT).id)
    assert path.exists()

    client.delete("/me")
    run_tasks()

    assert not path.exists()


def test_deletion_leaves_the_data_of_other_users(client, create_client, run_tasks):
    save_item(create_client(UserFactory()))

    client.delete("/me")
    run_tasks()

    assert (count_rows(User), count_rows(SavedItem)) == (1, 1)


def test_interrupted_data_deletion_is_reported_as_incomplete(client, send_interrupted_request):
    assert not send_interrupted_request("/me/data").json["isComplete"]
    assert client.get("/me/data-deletion").json == {"deletion": None}


def test_periodic_task_finishes_an_account_deletion_whose_task_was_lost(client):
    client.delete("/me")

    resume_erasures()

    assert count_rows(User) == 0


def test_offline_phone_learns_the_time_and_age_of_the_deletion(client, time_machine):
    time_machine.move_to(get_current_time(), tick=False)
    deleted_at = client.delete("/me/data").json["deletedAt"]

    time_machine.shift(90)

    deletion = client.get("/me/data-deletion").json["deletion"]
    assert deletion == {"deletedAt": deleted_at, "ageMs": 90_000}
    assert client.get("/me").json["dataDeletedAt"] == deleted_at


@pytest.mark.parametrize(("path", "expected_user_count"), [("/me/data", 1), ("/me", 0)])
def test_periodic_task_finishes_an_interrupted_deletion(
    client, send_interrupted_request, path, expected_user_count
):
    save_item(client)
    send_interrupted_request(path)
    assert count_rows(SavedItem) == 1

    resume_erasures()

    assert (count_rows(SavedItem), count_rows(ErasureRequest)) == (0, 0)
    assert count_rows(User) == expected_user_count


def test_repeated_attempt_keeps_data_saved_after_the_deletion(client):
    request_id = client.delete("/me/data").json["id"]
    save_item(client)

    attempt_erasure(request_id)

    assert count_rows(SavedItem) == 1
