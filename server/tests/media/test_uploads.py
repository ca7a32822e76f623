import io
import uuid

import pytest
from PIL import ExifTags, Image

from anamel.features.media.limits import MEGABYTE
from anamel.features.media.models import MediaKind
from anamel.features.media.storage import get_media_path
from tests.media.factories import build_photo, build_video, upload_media


def upload_clip(client, content):
    return upload_media(client, MediaKind.CONTRIBUTION, content).json


def upload_photo(client, content):
    return upload_media(client, MediaKind.ID_DOCUMENT, content).json


def read_stored_file(media):
    return get_media_path(uuid.UUID(media["id"])).read_bytes()


def test_rotated_hevc_mov_is_measured_upright(client):
    media = upload_clip(client, build_video(codec="libx265", container_format="mov", rotation=-90))

    assert (media["width"], media["height"]) == (64, 96)


def test_webm_is_accepted(client):
    media = upload_clip(client, build_video(codec="libvpx", container_format="webm"))

    assert media["durationMs"] == pytest.approx(1000, abs=50)


def test_variable_rate_duration_is_measured(client):
    media = upload_clip(client, build_video(frame_times_ms=[0, 20, 500, 1900, 1940, 1980]))

    assert media["durationMs"] == pytest.approx(2000, abs=100)


def test_clip_that_ran_to_the_limit_is_accepted(client):
    assert upload_clip(client, build_video(seconds=10.08))["durationMs"] > 10_000


def test_clip_of_eleven_seconds_is_refused_with_the_limit(client):
    error = upload_clip(client, build_video(seconds=11))

    assert (error["code"], error["details"]) == ("media_too_long", {"maxSeconds": 10})


@pytest.mark.parametrize(
    "content", [b"", b"plain text", build_photo()], ids=["empty", "text", "jpeg"]
)
def test_file_that_is_not_a_video_is_refused(client, content):
    assert upload_clip(client, content)["code"] == "media_not_video"


@pytest.mark.parametrize(("codec", "container_format"), [("libx264", "mp4"), ("libvpx", "webm")])
def test_truncated_video_is_refused(client, codec, container_format):
    content = build_video(seconds=8, codec=codec, container_format=container_format)

    assert upload_clip(client, content[:-1500])["code"] == "media_damaged"


def test_video_wider_than_the_limit_is_refused(client):
    content = build_video(seconds=0.04, size=(4200, 16))

    assert upload_clip(client, content)["code"] == "media_resolution_too_high"


def test_oversized_file_is_refused_with_the_limit(client):
    error = upload_photo(client, bytes(21 * MEGABYTE))

    assert (error["code"], error["details"]) == ("media_too_large", {"maxMegabytes": 20})


def test_video_location_is_removed(client):
    content = build_video(container_format="mov", metadata={"location": "+25.2048+055.2708/"})
    assert b"+25.2048" in content

    assert b"+25.2048" not in read_stored_file(upload_clip(client, content))


def test_heic_photo_is_stored_as_jpeg(client):
    media = upload_photo(client, build_photo("HEIF"))

    assert Image.open(io.BytesIO(read_stored_file(media))).format == "JPEG"


def test_exif_rotated_photo_is_stored_upright_without_exif(client):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    media = upload_photo(client, build_photo(size=(96, 64), exif=exif))

    image = Image.open(io.BytesIO(read_stored_file(media)))
    assert (image.size, dict(image.getexif())) == ((64, 96), {})


def test_truncated_photo_is_refused(client):
    assert upload_photo(client, build_photo()[:-60])["code"] == "media_not_image"


def test_server_only_kind_cannot_be_uploaded(client):
    assert "kind" in upload_media(client, MediaKind.RECORDING).json["fieldErrors"]
