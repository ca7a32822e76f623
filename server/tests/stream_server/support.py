"""A client of a real stream server on loopback."""

import asyncio
import base64
import io
from collections import defaultdict

from aiortc import (
    AudioStreamTrack,
    RTCConfiguration,
    RTCPeerConnection,
    RTCSessionDescription,
    VideoStreamTrack,
)
from PIL import Image
from socketio import AsyncClient

TIMEOUT_SECONDS = 30


def encode_image(size=(120, 160), image_format="JPEG", **options):
    buffer = io.BytesIO()
    Image.new("RGB", size, "gray").save(buffer, image_format, **options)
    return base64.b64encode(buffer.getvalue()).decode()


async def wait_until(condition):
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while not condition():
            await asyncio.sleep(0.01)


async def send_media(stream, has_audio=True):
    """Send generated audio and video, and return the connection that carries them."""
    connection = RTCPeerConnection(RTCConfiguration(iceServers=[]))
    if has_audio:
        connection.addTrack(AudioStreamTrack())
    connection.addTrack(VideoStreamTrack())
    await connection.setLocalDescription(await connection.createOffer())
    answer = await stream.call("stream:offer", {"sdp": connection.localDescription.sdp})
    await connection.setRemoteDescription(RTCSessionDescription(answer["data"]["sdp"], "answer"))
    return connection


class StreamClient:
    def __init__(self, namespace):
        self.payloads = defaultdict(list)
        self.refusal = None
        self._namespace = namespace
        self._frame_time_ms = 0
        self._client = AsyncClient(reconnection=False, handle_sigint=False)
        self._client.on("*", lambda name, data: self.payloads[name].append(data), namespace)
        self._client.on("connect_error", self._record_refusal, namespace)

    async def connect(self, url, token):
        """Return once the server has accepted the socket or set `refusal`."""
        await self._client.connect(
            url,
            auth={"token": token},
            transports=["websocket"],
            namespaces=[self._namespace],
            wait=False,
        )
        await wait_until(lambda: self.is_connected or self.refusal)

    @property
    def is_connected(self):
        return self._namespace in self._client.namespaces

    async def call(self, name, payload):
        """Send an event and return its acknowledgement."""
        return await self._client.call(name, payload, self._namespace, timeout=TIMEOUT_SECONDS)

    async def emit(self, name, payload):
        await self._client.emit(name, payload, self._namespace)

    async def send_frame(self, image=None):
        self._frame_time_ms += 100
        payload = {"image": image or encode_image(), "tMs": self._frame_time_ms}
        return await self.call("translate:frame", payload)

    async def receive(self, name):
        """Wait for the oldest `name` event that has not been taken yet."""
        await wait_until(lambda: self.payloads[name])
        return self.payloads[name].pop(0)

    async def disconnect(self):
        await self._client.disconnect()

    def _record_refusal(self, error):
        self.refusal = error["data"]
