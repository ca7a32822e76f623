import re

import pytest

from anamel.core.database import db
from anamel.core.transactions import commit
from anamel.features.admins.models import AccessLogEntry
from anamel.features.calls import erasure
from anamel.features.calls.recording_lifecycle import finish_recording
from anamel.features.calls.recordings import list_booking_recordings
from anamel.features.media.storage import get_media_path
from anamel.features.media.urls import create_media_url
from tests.bookings.support import create_confirmed_booking
from tests.calls.recording_support import start_consented_recording
from tests.calls.support import CallSide


def is_recording_allowed(side):
    return "data" in side.emit("call:recording-access")


@pytest.fixture
def store_video(booking):
    def store_owner_video(owner_id):
        media_id, writer = start_consented_recording(booking, owner_id, seconds=0.2)
        writer.close()
        finish_recording(media_id)
        commit()
        return list_booking_recordings(booking.id)

    return store_owner_video


@pytest.mark.parametrize(
    ("caller_consents", "interpreter_consents", "expected"),
    [(True, True, True), (True, False, False), (False, True, False)],
)
def test_recording_needs_both_sides(
    caller, interpreter, caller_consents, interpreter_consents, expected
):
    caller.connect(caller_consents)
    interpreter.connect(interpreter_consents)

    assert is_recording_allowed(caller) is expected
    assert caller.get_payloads("call:recording")[-1]["hasRecordingConsent"] is expected


def test_emergency_call_is_never_recorded(client, user, provider, connect_socket):
    booking = create_confirmed_booking(client, provider, 5, isEmergency=True)
    sides = [CallSide(connect_socket(owner), booking) for owner in (user, provider.user)]

    for side in sides:
        side.connect(consents=True)

    assert not is_recording_allowed(sides[0])


def test_stopped_recording_does_not_resume(caller, interpreter):
    caller.connect(consents=True)
    interpreter.connect(consents=True)

    interpreter.join(consents=False)

    assert caller.get_payloads("call:recording")[-1]["hasRecordingConsent"] is False
    assert interpreter.join(consents=True)["hasRecordingConsent"] is False
    assert not is_recording_allowed(caller)


def test_participant_cannot_download_a_recording(client, user, store_video):
    (recording,) = store_video(user.id)

    assert client.get(create_media_url(recording.media)).status_code == 403


def test_admin_view_of_a_recording_is_logged(console_client, booking, user, store_video):
    store_video(user.id)
    assert f"/recordings/{booking.id}" in console_client.get(f"/recordings?user_id={user.id}").text

    page = console_client.get(f"/recordings/{booking.id}")

    video_url = re.search(r'<video src="([^"]+)"', page.text)[1]
    assert console_client.get(video_url).content_type == "video/mp4"
    assert [entry.action for entry in db.session.query(AccessLogEntry)] == ["Viewed a recording"]


def test_admin_deletes_the_recordings_of_a_session(console_client, booking, user, store_video):
    store_video(user.id)

    console_client.submit_form(f"/recordings/{booking.id}/delete")

    assert list_booking_recordings(booking.id) == []


def test_deleting_an_account_deletes_the_other_sides_recording(user, provider, store_video):
    (recording,) = store_video(provider.user_id)
    path = get_media_path(recording.media_id)

    erasure.delete_user_account(user.id)
    commit()

    assert not path.exists()
