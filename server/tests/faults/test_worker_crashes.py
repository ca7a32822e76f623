"""Each test kills the worker when a task has done its work and is about to commit it.

Celery redelivers nothing, so a periodic task must find the unfinished row.
"""

import re
import uuid
from datetime import timedelta

import pytest

from anamel.core.database import db
from anamel.features.accounts.models import User
from anamel.features.accounts.tasks import resend_codes, send_code
from anamel.features.contributions.models import Contribution
from anamel.features.contributions.tasks import process_contribution, recover_contributions
from anamel.features.erasure.tasks import finish_erasure, resume_erasures
from anamel.features.invites.models import InviteRender
from anamel.features.invites.tasks import render_invite, restart_stalled_renders
from anamel.features.media.models import Media, MediaKind
from anamel.features.media.storage import Variant, get_media_path
from anamel.features.media.tasks import clean_up_media, convert_media
from tests.faults.support import move_to_past, wait_for_rows
from tests.media.factories import build_video, create_media, read_first_frame
from tests.support.processes import wait_until

STALL_AGE = timedelta(hours=1)


@pytest.fixture
def cluster(shared_cluster, app):
    shared_cluster.start(shared_cluster.caller_api, shared_cluster.worker)
    return shared_cluster


def get_row(model, response):
    return db.session.get_one(model, uuid.UUID(response.json["id"]))


def test_interrupted_code_is_sent_again_and_signs_in(cluster, caller, outbox):
    contact = {"email": "new@example.com", "language": "en"}
    with cluster.kill_worker_before_commit(send_code):
        caller.post("/auth/request-code", json=contact)

    cluster.send_periodic_task(resend_codes)

    wait_until(lambda: len(outbox.list_messages(contact["email"])) == 2)
    code = re.search(r"\d{6}", outbox.list_messages(contact["email"])[0].text)[0]
    assert caller.post("/auth/verify", json={**contact, "code": code}).status_code == 200


def test_interrupted_conversion_is_repeated(cluster, caller):
    with cluster.kill_worker_before_commit(convert_media):
        media = get_row(Media, caller.post("/media?kind=submission", files={"file": build_video()}))

    move_to_past(media, "created_at", STALL_AGE)
    cluster.send_periodic_task(clean_up_media)

    wait_for_rows(lambda: media.conversion_status == "done")
    assert read_first_frame(get_media_path(media.id, Variant.PLAYBACK).read_bytes())


def test_interrupted_invite_render_is_repeated(cluster, caller, user):
    body = {"mediaId": str(create_media(user, MediaKind.INVITE_SOURCE, build_video(0.2)).id)}
    with cluster.kill_worker_before_commit(render_invite):
        render = get_row(InviteRender, caller.post("/invite/render", json=body))

    move_to_past(render, "updated_at", STALL_AGE)
    cluster.send_periodic_task(restart_stalled_renders)

    wait_for_rows(lambda: render.status == "done")
    assert read_first_frame(get_media_path(render.video.id).read_bytes())


def test_interrupted_learning_is_repeated(cluster, caller, user):
    media = create_media(user, MediaKind.CONTRIBUTION)
    body = {"signId": "everyday-yes", "mediaId": str(media.id), "consent": True}
    with cluster.kill_worker_before_commit(process_contribution):
        contribution = get_row(Contribution, caller.post("/contributions", json=body))

    move_to_past(contribution, "created_at", STALL_AGE)
    cluster.send_periodic_task(recover_contributions)

    wait_for_rows(lambda: contribution.refusal)
    assert contribution.refusal == "no_hands"


def test_interrupted_account_deletion_is_finished(cluster, caller, user):
    user_id = user.id
    path = get_media_path(create_media(user, MediaKind.CONTRIBUTION).id)
    with cluster.kill_worker_before_commit(finish_erasure):
        caller.send_request("DELETE", "/me")

    cluster.send_periodic_task(resume_erasures)

    wait_for_rows(lambda: db.session.get(User, user_id) is None and not path.exists())
