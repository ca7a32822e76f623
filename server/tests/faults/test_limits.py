"""Size and rate limits, on a real gunicorn."""

from contextlib import closing
from http.client import HTTPConnection

import pytest

from anamel.app import MAX_JSON_BODY_BYTES
from anamel.features.accounts.access import MAX_EVENT_COUNT
from anamel.features.media.limits import MEGABYTE
from tests.support.processes import REQUEST_TIMEOUT_SECONDS, wait_until


@pytest.fixture
def cluster(shared_cluster, app):
    shared_cluster.start(shared_cluster.caller_api)
    return shared_cluster


@pytest.mark.parametrize(
    ("path", "content_type", "byte_count"),
    [
        ("/bookings", "application/json", MAX_JSON_BODY_BYTES + 1),
        ("/payments/webhook", "application/json", MAX_JSON_BODY_BYTES + 1),
        ("/media?kind=contribution", "multipart/form-data; boundary=part", 50 * MEGABYTE + 1),
    ],
)
def test_oversized_body_is_refused_before_it_is_sent(
    cluster, caller, path, content_type, byte_count
):
    headers = {
        "Authorization": f"Bearer {caller.token}",
        "Content-Type": content_type,
        "Content-Length": str(byte_count),
    }
    port = cluster.caller_api.port
    with closing(HTTPConnection("127.0.0.1", port, REQUEST_TIMEOUT_SECONDS)) as connection:
        connection.request("POST", path, headers=headers)

        assert connection.getresponse().status == 413


def test_request_past_the_rate_limit_is_refused(caller):
    body = {"email": "new@example.com", "language": "en", "code": "123456"}

    responses = [caller.post("/auth/verify", json=body) for _ in range(8)]

    assert [responses[index].json["code"] for index in (0, -1)] == ["code_expired", "rate_limited"]


def test_event_flood_is_refused_without_affecting_another_socket(cluster, connect_phone, provider):
    flooding_phone, other_phone = (
        connect_phone(cluster.caller_api, provider.user) for _ in range(2)
    )
    error_codes = []

    def record_error(acknowledgement):
        error_codes.append(acknowledgement["error"]["code"])

    # More than two windows allow, in case the flood spans the end of one.
    event_count = 2 * MAX_EVENT_COUNT + 1
    for _ in range(event_count):
        flooding_phone.socket.emit("presence:heartbeat", {}, callback=record_error)
    wait_until(lambda: len(error_codes) == event_count)

    assert "rate_limited" in error_codes
    other_phone.send_heartbeat()


def test_oversized_event_closes_the_socket(caller):
    caller.socket.emit("call:text", {"text": "a" * MAX_JSON_BODY_BYTES})

    caller.wait_for_disconnection()

    assert caller.get("/me").status_code == 200
