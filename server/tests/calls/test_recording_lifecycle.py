"""A recording whose stream server stops before it finishes the file."""

from datetime import timedelta

import av
import pytest
import time_machine

from anamel.core.clock import get_current_time
from anamel.core.database import db
from anamel.core.errors import ConflictError
from anamel.core.transactions import commit
from anamel.features.calls import tasks
from anamel.features.calls.models import Recording
from anamel.features.calls.recording_lifecycle import (
    HEARTBEAT_TIMEOUT,
    record_heartbeat,
    start_recording,
)
from anamel.features.calls.recordings import list_booking_recordings
from anamel.features.media.storage import get_media_path
from tests.calls.recording_support import FRAME_SIZE, start_consented_recording


@pytest.fixture
def abandon_recording(booking, provider):
    """Leave the provider's file as a killed process does: without what `close` would add."""

    def abandon_provider_recording(seconds=4, lost_byte_count=0, **options):
        media_id, writer = start_consented_recording(booking, provider.user_id, seconds, **options)
        path = get_media_path(media_id)
        content = path.read_bytes()
        writer.close()
        path.write_bytes(content[: len(content) - lost_byte_count])
        return media_id

    return abandon_provider_recording


def pass_heartbeat_timeout():
    return time_machine.travel(get_current_time() + HEARTBEAT_TIMEOUT + timedelta(seconds=1))


@pytest.fixture
def recover_recordings(run_tasks):
    def run_recovery():
        tasks.recover_recordings()
        run_tasks()

    return run_recovery


@pytest.mark.parametrize(
    ("options", "min_seconds"),
    [({}, 2.9), ({"lost_byte_count": 10}, 1.9), ({"is_audio_sent": False}, 1.9)],
)
def test_abandoned_recording_keeps_its_complete_fragments(
    booking, abandon_recording, recover_recordings, options, min_seconds
):
    media_id = abandon_recording(seconds=4, **options)

    with pass_heartbeat_timeout():
        recover_recordings()

    (recording,) = list_booking_recordings(booking.id)
    with av.open(get_media_path(media_id)) as container:
        *_frames, last_frame = container.decode(video=0)
    assert last_frame.time >= min_seconds - 0.1
    assert recording.media.duration_ms / 1000 == pytest.approx(last_frame.time, abs=0.2)


def test_recording_with_a_recent_heartbeat_stays_open(
    booking, abandon_recording, recover_recordings
):
    media_id = abandon_recording()

    with pass_heartbeat_timeout():
        record_heartbeat(media_id)
        commit()
        recover_recordings()

    assert list_booking_recordings(booking.id) == []


def test_recording_without_a_complete_fragment_is_deleted(abandon_recording, recover_recordings):
    media_id = abandon_recording(seconds=0.2)

    with pass_heartbeat_timeout():
        recover_recordings()

    assert db.session.query(Recording).count() == 0
    assert not get_media_path(media_id).exists()


def test_finishing_twice_changes_nothing(abandon_recording):
    media_id = abandon_recording()
    tasks.finish_recording(str(media_id))
    inode = get_media_path(media_id).stat().st_ino

    tasks.finish_recording(str(media_id))

    assert get_media_path(media_id).stat().st_ino == inode


def test_console_lists_no_unfinished_recording(console_client, booking, abandon_recording):
    abandon_recording()

    page = console_client.get("/recordings")

    assert page.status_code == 200
    assert str(booking.id) not in page.text


def test_deleting_an_account_deletes_an_unfinished_recording(client, abandon_recording, run_tasks):
    media_id = abandon_recording()

    client.delete("/me")
    run_tasks()

    assert not get_media_path(media_id).exists()


def test_recording_cannot_start_after_an_account_deletion(
    client, booking, provider, abandon_recording, run_tasks
):
    abandon_recording()
    client.delete("/me")
    run_tasks()

    with pytest.raises(ConflictError):
        start_recording(booking.id, provider.user_id, *FRAME_SIZE)
