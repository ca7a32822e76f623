import pytest
from aiohttp import request

from anamel.stream_server import connection_rate, namespace
from tests.support.factories import UserFactory

ADDRESS_LIMIT = 3


@pytest.fixture(autouse=True)
def _lower_limits(monkeypatch):
    monkeypatch.setattr(connection_rate, "ADDRESS_CONNECTION_LIMIT", f"{ADDRESS_LIMIT}/hour")
    monkeypatch.setattr(namespace, "USER_CONNECTION_LIMIT", "1/hour")


@pytest.fixture
def get_status(stream_server):
    async def send_request(path="/socket.io/", forwarded_for=None):
        headers = {"X-Forwarded-For": forwarded_for} if forwarded_for else {}
        async with request("GET", stream_server.make_url(path), headers=headers) as response:
            return response.status

    return send_request


async def exhaust_limit(get_status, **options):
    statuses = [await get_status(**options) for _ in range(ADDRESS_LIMIT)]
    assert 429 not in statuses


async def test_address_past_its_limit_is_refused_before_the_handshake(get_status):
    await exhaust_limit(get_status)

    assert await get_status() == 429


async def test_health_check_is_never_limited(get_status):
    await exhaust_limit(get_status)

    assert await get_status("/health") == 200


async def test_forwarded_address_is_ignored_without_a_trusted_proxy(get_status):
    await exhaust_limit(get_status, forwarded_for="192.0.2.1")

    assert await get_status(forwarded_for="192.0.2.2") == 429


async def test_only_the_address_that_the_trusted_proxy_added_counts(get_status, override_config):
    override_config(trusted_proxy_count=1)
    await exhaust_limit(get_status, forwarded_for="192.0.2.1")

    assert await get_status(forwarded_for="192.0.2.2") != 429
    assert await get_status(forwarded_for="192.0.2.3, 192.0.2.1") == 429


async def test_user_past_the_limit_is_refused_and_keeps_the_open_stream(
    start_translation, connect_stream, request_token, user
):
    first_stream = await start_translation(user)

    second_stream = await connect_stream(request_token(user))

    assert second_stream.refusal["code"] == "rate_limited"
    assert await first_stream.send_frame() == {"data": None}
    assert (await connect_stream(request_token(UserFactory()))).is_connected
