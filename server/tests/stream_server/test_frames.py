"""Stills and tracks, good and bad, through the real tracker."""

import asyncio
import threading

import pytest
from PIL import ExifTags, Image

from anamel.stream_server import translation
from anamel.stream_server.app import MAX_MESSAGE_BYTES
from anamel.stream_server.frames import MAX_JPEG_BYTES, decode_jpeg
from tests.stream_server.support import encode_image, send_media, wait_until
from tests.support.factories import UserFactory

BAD_FRAMES = {
    "not Base64": ("ليست صورة", "invalid_frame"),
    "PNG": (encode_image(image_format="PNG"), "invalid_frame"),
    "truncated": (encode_image()[:900], "invalid_frame"),
    "tiny": (encode_image((4, 4)), "invalid_frame"),
    "too many pixels": (encode_image((2000, 1500)), "frame_too_large"),
    "too many bytes": ("A" * MAX_JPEG_BYTES * 2, "frame_too_large"),
}


async def test_empty_scene_yields_framing_and_no_segment(start_translation, user):
    stream = await start_translation(user)

    for _ in range(5):
        await stream.send_frame()
    await stream.call("translate:stop", {})

    assert await stream.receive("translate:framing") == {"framing": "nobody"}
    assert stream.payloads["translate:segment"] == []


@pytest.mark.parametrize(("image", "code"), BAD_FRAMES.values(), ids=BAD_FRAMES)
async def test_bad_frame_is_refused_and_the_stream_continues(start_translation, user, image, code):
    stream = await start_translation(user)

    assert (await stream.send_frame(image))["error"]["code"] == code
    assert await stream.send_frame() == {"data": None}


async def test_malformed_payload_names_its_fields(start_translation, user):
    stream = await start_translation(user)

    acknowledgement = await stream.call("translate:frame", {"image": 1})

    assert set(acknowledgement["error"]["fieldErrors"]) == {"image", "tMs"}


async def test_frame_before_start_is_refused(connect_stream, request_token, user):
    stream = await connect_stream(request_token(user))

    assert (await stream.send_frame())["error"]["code"] == "stream_not_started"


def test_still_is_turned_upright_by_its_exif_orientation():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    assert decode_jpeg(encode_image((640, 480), exif=exif)).shape == (640, 480, 3)


async def test_frames_beyond_the_window_are_dropped_while_others_are_served(
    start_translation, user, monkeypatch
):
    flooding_stream = await start_translation(user)
    other_stream = await start_translation(UserFactory())
    slow_image, can_decode = encode_image((64, 64)), threading.Event()

    def decode_slowly(image):
        if image == slow_image:
            can_decode.wait(30)
        return decode_jpeg(image)

    monkeypatch.setattr(translation, "decode_jpeg", decode_slowly)
    sends = asyncio.as_completed([flooding_stream.send_frame(slow_image) for _ in range(10)])

    refusal_codes = [(await next(sends))["error"]["code"] for _ in range(8)]
    other_acknowledgement = await other_stream.send_frame()
    can_decode.set()

    assert refusal_codes == ["frame_flood"] * 8
    assert other_acknowledgement == {"data": None}
    assert [await send for send in sends] == [{"data": None}] * 2


async def test_event_flood_ends_only_its_own_stream(start_translation, user):
    flooding_stream = await start_translation(user)
    other_stream = await start_translation(UserFactory())

    while flooding_stream.is_connected:
        await flooding_stream.emit("translate:frame", {})
        await asyncio.sleep(0)

    assert (await flooding_stream.receive("stream:end"))["code"] == "rate_limited"
    assert await other_stream.send_frame() == {"data": None}


async def test_oversized_message_closes_only_its_own_socket(start_translation, user):
    sending_stream = await start_translation(user)
    other_stream = await start_translation(UserFactory())

    await sending_stream.emit("translate:frame", {"image": "A" * MAX_MESSAGE_BYTES, "tMs": 0})

    await wait_until(lambda: not sending_stream.is_connected)
    assert await other_stream.send_frame() == {"data": None}


async def test_track_reaches_the_recognizer(start_translation, user):
    stream = await start_translation(user)

    connection = await send_media(stream, has_audio=False)

    try:
        assert await stream.receive("translate:framing") == {"framing": "nobody"}
        assert await stream.call("translate:stop", {}) == {"data": None}
    finally:
        await connection.close()


@pytest.mark.parametrize(
    "sdp", ["hello", "v=0\r\nm=video\r\n", "m=audio 9 RTP/AVP 0", "m=video 9 RTP/AVP 96\r\n" * 2]
)
async def test_unusable_offer_is_refused_and_stills_still_work(start_translation, user, sdp):
    stream = await start_translation(user)

    assert (await stream.call("stream:offer", {"sdp": sdp}))["error"]["code"] == "invalid_offer"
    assert await stream.send_frame() == {"data": None}
