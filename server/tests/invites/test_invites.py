import filecmp
from datetime import timedelta
from pathlib import Path

import pytest
from PIL import Image

from anamel.core.clock import get_current_time
from anamel.features.invites.rendering import FRAMES_DIRECTORY
from anamel.features.invites.tasks import restart_stalled_renders
from anamel.features.media.models import MediaKind
from anamel.features.media.tasks import clean_up_media
from tests.media.factories import (
    GREEN,
    RED,
    build_video,
    is_close_color,
    read_first_frame,
    upload_media,
)
from tests.support.factories import UserFactory

SHORT_SECONDS = 0.2


def start_render(client, content=None, **options):
    content = content or build_video(SHORT_SECONDS)
    media = upload_media(client, MediaKind.INVITE_SOURCE, content).json
    return client.post("/invite/render", json={"mediaId": media["id"], **options}).json


def build_long_video():
    return build_video(frame_times_ms=range(0, 75_001, 5000))


@pytest.fixture
def finish_render(client, run_tasks):
    def get_finished_render(render):
        run_tasks()
        return client.get(f"/invite/render/{render['id']}").json

    return get_finished_render


@pytest.fixture
def render_first_frame(client, finish_render):
    def get_first_frame(**video_options):
        render = finish_render(start_render(client, build_video(SHORT_SECONDS, **video_options)))
        return read_first_frame(client.get(render["video"]["url"]).data)

    return get_first_frame


@pytest.mark.parametrize(("size", "name"), [((90, 160), "portrait"), ((160, 90), "landscape")])
def test_frame_is_burnt_in(render_first_frame, size, name):
    expected = Image.open(FRAMES_DIRECTORY / f"{name}.png").convert("RGB")

    frame = render_first_frame(size=size)

    assert frame.size == expected.size
    assert is_close_color(frame.getpixel((8, 300)), expected.getpixel((8, 300)))


@pytest.mark.parametrize("rotation", [0, 90, -90, 180])
def test_signer_is_upright_and_uncovered(render_first_frame, rotation):
    frame = render_first_frame(size=(90, 160), rotation=rotation, has_audio=True)

    assert is_close_color(frame.getpixel((360, 30)), RED)
    assert is_close_color(frame.getpixel((360, 1114)), GREEN)


def test_clip_over_sixty_seconds_must_be_trimmed(client):
    assert start_render(client, build_long_video())["code"] == "invite_too_long"


def test_trimmed_range_is_rendered(client, finish_render):
    render = start_render(client, build_video(seconds=3), startMs=1500, endMs=2000)

    assert finish_render(render)["video"]["durationMs"] == pytest.approx(500, abs=80)


def test_start_after_the_end_is_refused(client):
    assert "startMs" in start_render(client, startMs=5000)["fieldErrors"]


def test_repeated_request_returns_the_same_render(client):
    body = {"mediaId": upload_media(client, MediaKind.INVITE_SOURCE).json["id"]}

    render_ids = {client.post("/invite/render", json=body).json["id"] for _ in range(2)}

    assert len(render_ids) == 1


def test_another_user_cannot_read_a_render(client, create_client):
    render = start_render(client)

    response = create_client(UserFactory()).get(f"/invite/render/{render['id']}")

    assert response.status_code == 404


def test_lost_render_is_restarted(client, task_queue, finish_render, time_machine):
    render = start_render(client)
    task_queue.entries.clear()
    time_machine.move_to(get_current_time() + timedelta(minutes=3))

    restart_stalled_renders()

    assert finish_render(render)["status"] == "done"


def test_files_expire_after_a_day(client, finish_render, time_machine, override_config, tmp_path):
    override_config(media_directory=tmp_path)
    finish_render(start_render(client))
    time_machine.move_to(get_current_time() + timedelta(days=1))

    clean_up_media()

    assert [path for path in tmp_path.rglob("*") if path.is_file()] == []


@pytest.mark.parametrize("name", ["portrait.png", "landscape.png", "layouts.json"])
def test_app_previews_the_same_frame(name):
    app_directory = Path(__file__).parents[3] / "assets" / "invite"

    assert filecmp.cmp(app_directory / name, FRAMES_DIRECTORY / name, shallow=False)
