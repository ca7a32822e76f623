"""Runs the commands of docs/DEPLOYMENT.md."""

import json
import re
import subprocess
import uuid
from contextlib import ExitStack
from pathlib import Path

import pytest
from celery import Celery

from anamel.core.database import db
from anamel.features.media.models import Media, MediaKind
from anamel.features.media.urls import create_media_url
from dev.databases import create_database
from tests.media.factories import build_photo, build_video, create_media
from tests.medical_cards.test_medical_cards import build_card
from tests.support.processes import (
    TIMEOUT_SECONDS,
    HttpClient,
    Process,
    RedisProcess,
    build_environment,
    start_processes,
    wait_until,
)

GUNICORN = "gunicorn --config python:anamel.gunicorn_config --bind 127.0.0.1:{port}"
CELERY = "celery --quiet --app anamel.production:celery"
COMMANDS = {
    "api": f"{GUNICORN} --worker-class gevent --workers 2 anamel.production:app",
    "console": f"{GUNICORN} --threads 4 anamel.admin_console.production:app",
    "default": f"{CELERY} worker --hostname default@%h --queues default --pool threads -c 8",
    "video": f"{CELERY} worker --hostname video@%h --queues video -c 1",
    "beat": f"{CELERY} beat --scheduler celery.beat:Scheduler",
    "stream": "anamel.stream_server --port {port}",
}
# LiteRT's native code writes this line directly to standard error.
LITERT_NOTICE = "INFO: Created TensorFlow Lite XNNPACK delegate for CPU."
EMAIL = "mariam@example.com"


@pytest.fixture
def start_process(tmp_path):
    with ExitStack() as stack:

        def start_command(name, environment, command=None):
            process = Process(name, command or COMMANDS[name], environment, tmp_path)
            stack.callback(process.kill)
            process.start()
            return process

        yield start_command


@pytest.fixture
def environment(app, config, tmp_path):
    redis = RedisProcess(tmp_path)
    start_processes(redis)
    yield build_environment(config, REDIS_URL=redis.url)
    redis.kill()


def test_every_entry_point_refuses_to_start_without_secrets(config, start_process):
    environment = build_environment(config, SECRET_KEY="", DATA_KEY="")

    names = ("api", "console", "default", "stream")
    for process in [start_process(name, environment) for name in names]:
        assert process.wait_for_exit() != 0
        assert re.search("SECRET_KEY.*DATA_KEY", process.read_log())


def test_processes_serve_a_user_and_log_only_json_without_secrets(
    environment, start_process, outbox
):
    processes = {name: start_process(name, environment) for name in COMMANDS}
    start_processes(*processes.values())
    anonymous_client = HttpClient(processes["api"].url)

    contact = {"email": EMAIL, "language": "en"}
    anonymous_client.post("/auth/request-code", json=contact)
    code = re.search(r"\d{6}", wait_until(lambda: outbox.list_messages(EMAIL))[0].text)[0]
    token = anonymous_client.post("/auth/verify", json={**contact, "code": code}).json["token"]
    client = HttpClient(processes["api"].url, token)
    assert client.send_request("PUT", "/me/medical-card", json=build_card()).status_code == 200
    media_id = client.post("/media?kind=submission", files={"file": build_video()}).json["id"]
    media_url = create_media_url(db.session.get_one(Media, uuid.UUID(media_id)))
    assert client.get(media_url).status_code == 200
    client.get("/providers?search=Fatima")
    wait_until(lambda: re.search(r"convert_media\S+ succeeded", processes["video"].read_log()))
    with Celery(broker=environment["REDIS_URL"], set_as_current=False) as celery:
        wait_until(lambda: len(celery.control.ping(limit=2)) == 2)
    wait_until(lambda: "beat: Starting" in processes["beat"].read_log())

    log = "".join(process.read_log() for process in processes.values())
    entries = [json.loads(line) for line in log.splitlines() if line != LITERT_NOTICE]
    secrets = [EMAIL, token, media_url.rsplit("/")[-1], "Penicillin", "Fatima"]
    assert [secret for secret in secrets if secret in log] == []
    assert not re.search(rf"(?<![\w.]){code}\b", log)
    assert [entry for entry in entries if entry["level"] == "ERROR"] == []
    (download,) = [entry for entry in entries if entry.get("route") == "/media/files/<token>"]
    assert (download["method"], download["status"], "durationMs" in download) == ("GET", 200, True)


def test_restored_backup_serves_encrypted_data_and_media(
    environment, start_process, client, user, create_token, tmp_path
):
    client.put("/me/medical-card", json=build_card())
    media_url = create_media_url(create_media(user, MediaKind.QUIZ_IMAGE, build_photo()))
    photo = client.get(media_url).data
    token = create_token(user)
    restored_environment = {
        **environment,
        "DATABASE_URL": re.sub(r"_test_(\d+)", r"_restored_\1", environment["DATABASE_URL"]),
        "MEDIA_DIRECTORY": str(tmp_path / "restored"),
    }
    create_database(restored_environment["DATABASE_URL"], drop_existing=True)

    run_documented_script("Backup", environment, tmp_path)
    run_documented_script("Restore", restored_environment, tmp_path)
    migration = start_process(
        "migration", restored_environment, "flask --app anamel.production db upgrade"
    )
    assert migration.wait_for_exit() == 0
    api = start_process("api", restored_environment)
    api.wait_until_ready()

    restored_client = HttpClient(api.url, token)
    assert restored_client.get("/me/medical-card").json == {"card": build_card()}
    assert restored_client.get(media_url).data == photo


def run_documented_script(heading, environment, directory):
    """Run the first shell block under `heading` in docs/DEPLOYMENT.md."""
    manual = (Path(__file__).parents[3] / "docs" / "DEPLOYMENT.md").read_text()
    script = re.search(rf"# {heading}\n.*?```sh\n(.*?)```", manual, re.DOTALL)[1]
    subprocess.run(
        ["sh", "-ec", script], env=environment, cwd=directory, check=True, timeout=TIMEOUT_SECONDS
    )
