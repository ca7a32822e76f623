import io
import uuid
from datetime import timedelta

import av
import pytest

from anamel.core.clock import get_current_time
from anamel.core.database import db
from anamel.core.errors import ApiError
from anamel.core.transactions import commit
from anamel.features.media.deletion import delete_media
from anamel.features.media.limits import ADMIN_ONLY_KINDS
from anamel.features.media.models import ConversionStatus, MediaKind
from anamel.features.media.operations import claim_media
from anamel.features.media.storage import get_media_path
from anamel.features.media.tasks import clean_up_media
from anamel.features.media.urls import create_media_url, create_poster_url
from tests.media.factories import (
    RED,
    build_video,
    create_media,
    is_close_color,
    read_first_frame,
    upload_media,
)
from tests.support.factories import UserFactory


@pytest.fixture
def media(user):
    return create_media(user, MediaKind.LESSON_VIDEO)


@pytest.fixture
def upload_id(client):
    return uuid.UUID(upload_media(client, MediaKind.QUIZ_IMAGE).json["id"])


def test_signed_url_serves_a_byte_range(anonymous_client, media):
    response = anonymous_client.get(create_media_url(media), headers={"Range": "bytes=0-9"})

    assert (response.status_code, len(response.data)) == (206, 10)


def test_signed_url_expires(anonymous_client, media, time_machine):
    url = create_media_url(media)
    time_machine.move_to(get_current_time() + timedelta(minutes=31))

    assert anonymous_client.get(url).json["code"] == "media_url_expired"


@pytest.mark.parametrize("kind", sorted(ADMIN_ONLY_KINDS))
def test_api_never_serves_admin_only_media(client, user, kind):
    assert client.get(create_media_url(create_media(user, kind))).status_code == 403


@pytest.mark.parametrize("rotation", [0, 90, -90, 180])
def test_converted_video_is_upright(client, user, run_tasks, rotation):
    media = create_media(user, MediaKind.LESSON_VIDEO, build_video(rotation=rotation))
    run_tasks()

    frame = read_first_frame(client.get(create_media_url(media)).data)

    assert frame.size == (64, 96)
    assert is_close_color(frame.getpixel((32, 10)), RED)


def test_converted_video_is_h264_with_aac(client, user, run_tasks):
    content = build_video(codec="libx265", container_format="mov", has_audio=True)
    media = create_media(user, MediaKind.LESSON_VIDEO, content)
    run_tasks()

    with av.open(io.BytesIO(client.get(create_media_url(media)).data)) as container:
        assert [stream.codec_context.name for stream in container.streams] == ["h264", "aac"]


def test_converted_video_has_a_poster(client, media, run_tasks):
    run_tasks()

    assert client.get(create_poster_url(media)).mimetype == "image/jpeg"


def test_lost_conversion_is_recovered(media, task_queue, run_tasks, time_machine):
    task_queue.entries.clear()
    time_machine.move_to(get_current_time() + timedelta(minutes=11))

    clean_up_media()
    run_tasks()

    assert media.conversion_status is ConversionStatus.DONE


def test_unclaimed_upload_is_deleted_after_a_day(upload_id, time_machine):
    time_machine.move_to(get_current_time() + timedelta(days=1))

    clean_up_media()

    assert not get_media_path(upload_id).exists()


def test_claimed_upload_is_kept(user, upload_id, time_machine):
    claim_media(user, upload_id, MediaKind.QUIZ_IMAGE)
    commit()
    time_machine.move_to(get_current_time() + timedelta(days=1))

    clean_up_media()

    assert get_media_path(upload_id).exists()


def test_another_user_cannot_claim_an_upload(upload_id):
    with pytest.raises(ApiError, match="has no media"):
        claim_media(UserFactory(), upload_id, MediaKind.QUIZ_IMAGE)


def test_deletion_interrupted_after_its_commit_is_finished(media):
    delete_media(media.id)
    db.session.commit()

    clean_up_media()

    assert not get_media_path(media.id).exists()
