"""A real stream server stops while it records a call."""

import asyncio
import signal

import av
import pytest
import time_machine

from anamel.core.clock import get_current_time
from anamel.features.calls.recording_lifecycle import HEARTBEAT_TIMEOUT
from anamel.features.calls.recordings import create_recording_access, list_booking_recordings
from anamel.features.calls.tasks import recover_recordings
from anamel.features.media.storage import get_media_path
from tests.bookings.support import create_connected_call
from tests.calls.recording_support import count_fragments, set_consent
from tests.providers.factories import create_available_interpreter
from tests.stream_server.support import StreamClient, send_media, wait_until
from tests.support.processes import Process, build_environment, start_processes


@pytest.fixture
def stream_server(app, config, tmp_path):
    command = "dev.stream_server --port {port}"
    process = Process("stream", command, build_environment(config), tmp_path)
    start_processes(process)
    yield process
    process.kill()


@pytest.mark.parametrize("signal_number", [signal.SIGKILL, signal.SIGTERM])
async def test_stopped_stream_server_keeps_what_it_recorded(
    stream_server, client, user, run_tasks, signal_number
):
    booking = create_connected_call(client, create_available_interpreter())
    for participant in (booking.user, booking.provider):
        set_consent(participant, booking, True)
    stream = StreamClient("/recording")
    await stream.connect(stream_server.url, create_recording_access(user, booking.id).token)
    connection = await send_media(stream)
    await wait_until(lambda: count_fragments() >= 3)

    stream_server.send_signal(signal_number)
    await asyncio.to_thread(stream_server.wait_for_exit)
    await connection.close()
    with time_machine.travel(get_current_time() + HEARTBEAT_TIMEOUT):
        recover_recordings()
        run_tasks()

    (recording,) = list_booking_recordings(booking.id)
    with av.open(get_media_path(recording.media_id)) as container:
        *_frames, last_frame = container.decode(video=0)
    assert last_frame.time > 1.5
