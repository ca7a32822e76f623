import av
import numpy as np
from sqlalchemy import select

from anamel.core.database import db
from anamel.core.transactions import commit
from anamel.features.calls.models import Recording
from anamel.features.calls.operations import join_call
from anamel.features.calls.recording_lifecycle import start_recording
from anamel.features.media.storage import get_media_path
from anamel.stream_server.recording_writer import RecordingWriter
from tests.bookings.support import connect_call
from tests.media.factories import draw_picture

FRAME_SIZE = (48, 64)
AUDIO_FRAME_SECONDS = 0.02


def create_audio_frame():
    frame = av.AudioFrame.from_ndarray(np.ones((1, 1920), np.int16), format="s16", layout="stereo")
    frame.sample_rate = 48_000
    return frame


def create_video_frame(size=FRAME_SIZE):
    return av.VideoFrame.from_image(draw_picture(size))


def set_consent(user, booking, consents):
    join_call(user, booking.id, consents)
    commit()


def start_consented_recording(booking, owner_id, seconds, is_audio_sent=True):
    """Write `seconds` of media, and return the media's id and its writer, which is still open."""
    for participant in (booking.user, booking.provider):
        set_consent(participant, booking, True)
    connect_call(booking)
    media_id = start_recording(booking.id, owner_id, *FRAME_SIZE)
    commit()
    writer = RecordingWriter(get_media_path(media_id), FRAME_SIZE, 0, has_audio=True)
    for index in range(round(seconds / AUDIO_FRAME_SECONDS)):
        if index % 5 == 0:
            writer.write_frame(create_video_frame(), index * AUDIO_FRAME_SECONDS)
        if is_audio_sent:
            writer.write_frame(create_audio_frame(), index * AUDIO_FRAME_SECONDS)
    return media_id, writer


def count_fragments():
    """Return how many fragments the open recordings have begun to write."""
    media_ids = db.session.scalars(select(Recording.media_id))
    return sum(get_media_path(media_id).read_bytes().count(b"moof") for media_id in media_ids)
