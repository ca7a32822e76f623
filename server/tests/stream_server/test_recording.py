import av
import pytest

from anamel.core.transactions import commit
from anamel.features.calls.models import Recording
from anamel.features.calls.recordings import (
    create_recording_access,
    delete_recordings,
    list_booking_recordings,
)
from anamel.features.media.storage import get_media_path
from tests.bookings.support import create_connected_call
from tests.calls.recording_support import count_fragments, set_consent
from tests.providers.factories import create_available_interpreter
from tests.stream_server.support import send_media, wait_until


@pytest.fixture
def booking(client):
    booking = create_connected_call(client, create_available_interpreter())
    for participant in (booking.user, booking.provider):
        set_consent(participant, booking, True)
    return booking


async def test_withdrawn_consent_ends_the_stream_and_keeps_the_earlier_part(
    connect_stream, booking, user
):
    stream = await connect_stream(create_recording_access(user, booking.id).token, "/recording")
    connection = await send_media(stream)
    await wait_until(lambda: count_fragments() > 0)

    set_consent(booking.provider, booking, False)

    assert (await stream.receive("stream:end"))["code"] == "recording_not_allowed"
    await connection.close()
    await wait_until(lambda: list_booking_recordings(booking.id))
    (recording,) = list_booking_recordings(booking.id)
    with av.open(get_media_path(recording.media_id)) as container:
        assert next(container.decode(video=0)).width == 640


async def test_deleting_an_open_recording_ends_its_stream(connect_stream, booking, user):
    stream = await connect_stream(create_recording_access(user, booking.id).token, "/recording")
    connection = await send_media(stream)
    await wait_until(lambda: count_fragments() > 0)

    delete_recordings(Recording.booking_id == booking.id)
    commit()

    assert (await stream.receive("stream:end"))["code"] == "recording_not_allowed"
    await connection.close()


async def test_token_is_refused_once_consent_is_withdrawn(connect_stream, booking, user):
    token = create_recording_access(user, booking.id).token
    set_consent(booking.provider, booking, False)

    stream = await connect_stream(token, "/recording")

    assert stream.refusal["code"] == "recording_not_allowed"


async def test_translation_token_is_refused(connect_stream, request_token, user):
    stream = await connect_stream(request_token(user), "/recording")

    assert stream.refusal["code"] == "invalid_stream_token"
