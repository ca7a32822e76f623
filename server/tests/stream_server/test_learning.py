"""What a stream recognises as contributions and personal signs change."""

import dataclasses

import pytest

from anamel.core.database import db
from anamel.core.transactions import commit
from anamel.features.contributions.community import get_community_model
from anamel.features.personal_signs.models import PersonalSign, PersonalSignTake, TakeStatus
from anamel.stream_server import translation
from anamel.stream_server.pipeline import RecognitionPipeline
from tests.signs.factories import FRAME_COUNT, AcceptedContributionFactory, create_template
from tests.stream_server.support import wait_until
from tests.support.factories import UserFactory


class FakeTracker:
    """Sees the next pose of one generated sign in any image."""

    def __init__(self, **_options):
        self._frames = create_template(take=1).landmarks.to_frames()
        self._frame_count = 0

    def track_frame(self, _image, time_ms):
        frame = self._frames[self._frame_count % FRAME_COUNT]
        self._frame_count += 1
        return dataclasses.replace(frame, time_ms=time_ms)


@pytest.fixture(autouse=True)
def fake_tracker(monkeypatch):
    monkeypatch.setattr("anamel.recognition.session.LandmarkTracker", FakeTracker)


@pytest.fixture
def wait_for_refresh(monkeypatch):
    applied_models = []
    update_model = RecognitionPipeline.update_model

    async def record_model(pipeline, model):
        await update_model(pipeline, model)
        applied_models.append(model)

    monkeypatch.setattr(translation, "REFRESH_INTERVAL_SECONDS", 0.05)
    monkeypatch.setattr(RecognitionPipeline, "update_model", record_model)

    async def wait_for_current_model():
        model = get_community_model()
        await wait_until(lambda: any(applied is model for applied in applied_models))

    return wait_for_current_model


async def perform_sign(stream):
    for _ in range(FRAME_COUNT):
        await stream.send_frame()
    await stream.call("translate:stop", {})
    return await stream.receive("translate:segment")


def create_personal_sign(user, text):
    sign = PersonalSign(user_id=user.id, text=text)
    db.session.add(sign)
    db.session.flush()
    template = create_template().to_bytes()
    db.session.add(
        PersonalSignTake(
            user_id=user.id, personal_sign_id=sign.id, status=TakeStatus.READY, template=template
        )
    )
    commit()


async def test_open_stream_learns_an_accepted_clip(wait_for_refresh, start_translation, user):
    stream = await start_translation(user)

    AcceptedContributionFactory(sign_id="everyday-yes")
    await wait_for_refresh()

    segment = await perform_sign(stream)
    assert (segment["signId"], segment["text"]) == ("everyday-yes", "نعم")


async def test_open_stream_forgets_a_deleted_clip(wait_for_refresh, start_translation, user):
    contribution = AcceptedContributionFactory(sign_id="everyday-yes")
    stream = await start_translation(user)

    db.session.delete(contribution)
    commit()
    await wait_for_refresh()

    assert (await perform_sign(stream))["signId"] != "everyday-yes"


async def test_personal_sign_is_recognized_for_its_owner(start_translation, user):
    create_personal_sign(user, "مريم")

    assert (await perform_sign(await start_translation(user)))["text"] == "مريم"


async def test_personal_sign_is_unknown_to_other_users(start_translation, user):
    create_personal_sign(user, "مريم")

    assert (await perform_sign(await start_translation(UserFactory())))["text"] != "مريم"
