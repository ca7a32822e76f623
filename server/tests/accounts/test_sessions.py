import pytest

from tests.support.clients import SocketClient


def test_malformed_token_is_unauthorized(anonymous_client):
    response = anonymous_client.get("/me", headers={"Authorization": "Bearer invalid"})

    assert (response.status_code, response.json["code"]) == (401, "unauthorized")


def test_sign_out_revokes_the_token(client):
    client.post("/auth/sign-out")

    assert client.get("/me").status_code == 401


def test_revoked_token_does_not_report_a_deleted_account(client):
    client.post("/auth/sign-out")

    assert client.get("/me").json["details"] == {}


@pytest.mark.parametrize("has_worker_run", [False, True])
def test_other_phone_learns_that_the_account_is_deleted(
    client, create_client, user, run_tasks, has_worker_run
):
    other_client = create_client(user)

    client.delete("/me")
    if has_worker_run:
        run_tasks()

    response = other_client.get("/me")
    assert (response.status_code, response.json["details"]) == (401, {"isAccountDeleted": True})


def test_sign_out_keeps_the_other_phone_signed_in(client, create_client, user):
    other_client = create_client(user)

    client.post("/auth/sign-out")

    assert other_client.get("/me").status_code == 200


def test_socket_with_a_valid_token_connects(connect_socket, user):
    assert connect_socket(user).is_connected()


def test_socket_with_an_invalid_token_is_refused(app):
    assert not SocketClient(app, "invalid").is_connected()


def test_sign_out_disconnects_the_socket(app, anonymous_client, create_token, user):
    token = create_token(user)
    socket = SocketClient(app, token)

    anonymous_client.post("/auth/sign-out", headers={"Authorization": f"Bearer {token}"})

    assert not socket.is_connected()
