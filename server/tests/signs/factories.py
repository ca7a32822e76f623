"""Rows for the sign features, with generated movements that resemble no bundled sign."""

from datetime import timedelta
from functools import cache

import factory
import numpy as np

from anamel.core.clock import get_current_time
from anamel.features.contributions.models import Campaign, Contribution, ContributionStatus
from anamel.recognition.animation import create_animation
from anamel.recognition.landmarks import LandmarkSequence
from anamel.recognition.template import Template
from tests.support.factories import ModelFactory, UserFactory

FRAME_COUNT = 15
_HEAD = [(0, -0.6), (0.1, -0.7), (-0.1, -0.7), (0.2, -0.6), (-0.2, -0.6), (0.1, -0.5), (-0.1, -0.5)]
_ARMS = [(0.5, 0), (-0.5, 0), (0.6, 0.8), (-0.6, 0.8), *[(0.5, 1.5), (-0.5, 1.5)] * 3]
_SHOULDER_WIDTH = 0.3


@cache
def create_template(movement=0, take=0):
    """Takes of one `movement` differ slightly; different movements are unrelated."""
    random = np.random.default_rng(movement)
    shape = np.cumsum(random.normal(0, 0.04, (21, 3)), axis=0)
    waypoints = random.uniform((-0.9, -0.9), (0.3, 0.3), (4, 2))
    steps = np.linspace(0, 3, FRAME_COUNT)
    path = np.stack([np.interp(steps, range(4), axis) for axis in waypoints.T], axis=-1)

    hands = np.full((FRAME_COUNT, 2, 21, 3), np.nan, np.float32)
    hands[:, 1] = shape + np.random.default_rng([movement, take]).normal(0, 0.002, (21, 3))
    world_hands = hands * 0.4
    hands[:, 1, :, :2] += path[:, None]
    body = np.tile([0, 0, 0, 1.0], (FRAME_COUNT, 17, 1)).astype(np.float32)
    body[..., :2] = _HEAD + _ARMS
    body[:, [12, 14, 16], :2] = hands[:, 1, [0, 17, 5], :2]
    for points in (body, hands):
        points[..., :3] *= _SHOULDER_WIDTH
        points[..., :2] += 0.5
    scores = np.tile(np.float32([0, 1]), (FRAME_COUNT, 1))
    return Template(
        LandmarkSequence(np.arange(FRAME_COUNT) * 100.0, body, hands, world_hands, scores)
    )


class CampaignFactory(ModelFactory):
    class Meta:
        model = Campaign

    title_ar = "حملة"
    title_en = factory.Sequence(lambda index: f"Campaign {index}")
    start_at = factory.LazyFunction(lambda: get_current_time() - timedelta(days=1))
    end_at = factory.LazyAttribute(lambda campaign: campaign.start_at + timedelta(days=7))
    target_count = 100


class ContributionFactory(ModelFactory):
    """A processed contribution that awaits review."""

    class Meta:
        model = Contribution

    class Params:
        movement = 0
        take = 0

    user_id = factory.LazyFunction(lambda: UserFactory().id)
    sign_id = "everyday-yes"
    dictionary_consent = False
    status = ContributionStatus.UPLOADED
    template = factory.LazyAttribute(lambda row: create_template(row.movement, row.take).to_bytes())
    keyframes = factory.LazyAttribute(
        lambda row: create_animation(create_template(row.movement, row.take)).to_keyframes()
    )


class AcceptedContributionFactory(ContributionFactory):
    status = ContributionStatus.ACCEPTED
    reviewed_at = factory.LazyFunction(get_current_time)
