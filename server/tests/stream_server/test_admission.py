"""Who gets a stream, and when it ends."""

import asyncio
from datetime import timedelta

import pytest
import time_machine
from aiohttp import request

from anamel.core.clock import get_current_time
from anamel.core.transactions import commit
from anamel.features.accounts.sessions import revoke_user_sessions
from anamel.features.streaming.tokens import create_stream_access
from anamel.stream_server import translation
from tests.stream_server.support import TIMEOUT_SECONDS
from tests.support.factories import UserFactory


def test_access_needs_a_signed_in_user(anonymous_client):
    assert anonymous_client.post("/translation/streams").status_code == 401


def test_access_lists_no_ice_server_by_default(client, config):
    access = client.post("/translation/streams").json

    assert (access["urls"], access["iceServers"]) == (config.stream_server_urls, [])


def test_turn_credentials_expire_and_name_the_user(client, user, override_config):
    override_config(turn_urls=["turn:turn.example.com"], turn_secret="secret")

    (server,) = client.post("/translation/streams").json["iceServers"]

    expiry, user_id = server["username"].split(":")
    assert int(expiry) > get_current_time().timestamp()
    assert user_id == str(user.id)


@pytest.mark.parametrize("token", [None, "not-a-token", "رمز", {"token": 1}])
async def test_invalid_token_is_refused(connect_stream, token):
    assert (await connect_stream(token)).refusal["code"] == "invalid_stream_token"


async def test_expired_token_is_refused(connect_stream, request_token, user):
    with time_machine.travel(get_current_time() - timedelta(seconds=61)):
        token = request_token(user)

    assert (await connect_stream(token)).refusal["code"] == "invalid_stream_token"


async def test_token_of_another_purpose_is_refused(connect_stream, user):
    token = create_stream_access(user.id, "recording").token

    assert (await connect_stream(token)).refusal["code"] == "invalid_stream_token"


async def test_full_server_refuses_a_stream_and_keeps_the_others(
    start_translation, connect_stream, request_token, override_config, user
):
    override_config(stream_capacity=1)
    first_stream = await start_translation(user)

    second_stream = await connect_stream(request_token(UserFactory()))

    assert second_stream.refusal["code"] == "busy"
    assert await first_stream.send_frame() == {"data": None}


async def test_disconnecting_gives_the_capacity_back(start_translation, stream_server, user):
    async def count_streams():
        async with request("GET", stream_server.make_url("/health")) as response:
            return (await response.json())["streamCount"]

    stream = await start_translation(user)
    assert await count_streams() == 1

    await stream.disconnect()

    async with asyncio.timeout(TIMEOUT_SECONDS):
        while await count_streams():
            await asyncio.sleep(0.01)


async def test_second_stream_of_a_user_replaces_the_first(start_translation, override_config, user):
    override_config(stream_capacity=1)
    first_stream = await start_translation(user)

    await start_translation(user)

    assert (await first_stream.receive("stream:end"))["code"] == "stream_replaced"


async def test_signing_out_ends_an_open_stream(start_translation, user, monkeypatch):
    monkeypatch.setattr(translation, "REFRESH_INTERVAL_SECONDS", 0.02)
    stream = await start_translation(user)

    revoke_user_sessions(user.id)
    commit()

    assert (await stream.receive("stream:end"))["code"] == "unauthorized"


async def test_stream_without_a_signer_ends(start_translation, user, monkeypatch):
    monkeypatch.setattr(translation, "REFRESH_INTERVAL_SECONDS", 0.02)
    stream = await start_translation(user)

    monkeypatch.setattr(translation, "IDLE_TIMEOUT_SECONDS", 0)

    assert (await stream.receive("stream:end"))["code"] == "stream_idle"


async def test_open_stream_gets_heartbeats(start_translation, user, monkeypatch):
    monkeypatch.setattr(translation, "HEARTBEAT_INTERVAL_SECONDS", 0.02)

    assert await (await start_translation(user)).receive("translate:heartbeat") == {}
