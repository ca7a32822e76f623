import pytest
from aiohttp.test_utils import TestServer

from anamel.stream_server.app import create_stream_app
from anamel.stream_server.context import StreamContext
from tests.stream_server.support import StreamClient


@pytest.fixture
async def stream_server(app):
    """A running stream server that, like the development one, accepts private candidates."""
    async with TestServer(create_stream_app(StreamContext(app, lambda _: True))) as server:
        yield server


@pytest.fixture
async def connect_stream(stream_server):
    clients = []

    async def connect_client(token, namespace="/translate"):
        clients.append(StreamClient(namespace))
        await clients[-1].connect(str(stream_server.make_url("")), token)
        return clients[-1]

    yield connect_client
    for client in clients:
        await client.disconnect()


@pytest.fixture
def request_token(create_client):
    return lambda user: create_client(user).post("/translation/streams").json["token"]


@pytest.fixture
def start_translation(connect_stream, request_token):
    async def start_user_translation(user):
        stream = await connect_stream(request_token(user))
        assert await stream.call("translate:start", {"mode": "words"}) == {"data": None}
        return stream

    return start_user_translation
