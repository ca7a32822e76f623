import pytest

from anamel.core import rate_limits
from anamel.core.errors import ApiError
from anamel.core.rate_limits import RateLimiter
from anamel.features.accounts.events import MAX_CONNECTION_COUNT
from tests.support.clients import SocketClient
from tests.support.factories import UserFactory


@pytest.fixture
def set_time(monkeypatch):
    def set_monotonic_time(seconds):
        monkeypatch.setattr(rate_limits, "monotonic", lambda: seconds)

    return set_monotonic_time


@pytest.fixture
def limit_requests(app, monkeypatch, set_time):
    set_time(0)
    monkeypatch.setitem(app.extensions, "request_limiter", RateLimiter("1/minute"))


def test_count_restarts_in_the_next_window(set_time):
    limiter = RateLimiter("1/second;2/minute")
    for seconds in (0, 1):
        set_time(seconds)
        limiter.count("key")
    set_time(2)

    with pytest.raises(ApiError, match="2 per 1 minute"):
        limiter.count("key")


def test_request_limit_is_per_user(limit_requests, client, create_client):
    other_client = create_client(UserFactory())

    responses = [client.get("/me"), client.get("/me"), other_client.get("/me")]

    assert [response.status_code for response in responses] == [200, 429, 200]


def test_request_limit_without_a_session_is_per_address(limit_requests, anonymous_client):
    responses = [
        anonymous_client.get("/auth/methods", environ_base={"REMOTE_ADDR": address})
        for address in ("203.0.113.1", "203.0.113.1", "203.0.113.2")
    ]

    assert [response.status_code for response in responses] == [200, 429, 200]


def test_connections_past_the_limit_are_refused_for_that_session_only(
    app, create_token, user, set_time
):
    set_time(0)
    token = create_token(user)

    sockets = [SocketClient(app, token) for _ in range(MAX_CONNECTION_COUNT + 1)]
    sockets.append(SocketClient(app, create_token(user)))

    assert [socket.is_connected() for socket in sockets[-3:]] == [True, False, True]
