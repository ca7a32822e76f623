"""Trains the letter classifier on still photos and on frames of letter clips."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any

import jax
import numpy as np

from anamel.recognition.handshape import normalize_hand
from anamel.recognition.landmarks import CLEAR_HAND_SCORE, Array, LandmarkSequence, get_palm_center
from anamel.recognition.layers import Dropout, Parameters
from anamel.recognition.letters import (
    LetterClassifier,
    compute_letter_features,
    compute_letter_logits,
)
from anamel.recognition.moving_letters import MOVING_LETTERS
from anamel.recognition.training.augmentation import create_rotations
from anamel.recognition.training.datasets import LetterHands
from anamel.recognition.training.optimizer import initialize_layers, minimize_loss
from anamel.recognition.vocabulary import get_alphabet

STEP_COUNT = 3000
_BATCH_SIZE = 256
_CLIP_FRAME_SHARE = 0.2
_LABEL_SMOOTHING = 0.05


@dataclass(frozen=True)
class LetterSamples:
    points: Array
    world_points: Array
    labels: Array
    """Indices into `get_alphabet`."""


def convert_photo_hands(hands: LetterHands) -> LetterSamples:
    letters = [sign.arabic for sign in get_alphabet()]
    labels = np.array([letters.index(letter) for letter in hands.letters])
    return LetterSamples(hands.points, hands.world_points, labels)


def convert_letter_clips(clips: Sequence[tuple[str, LandmarkSequence]]) -> LetterSamples:
    """Return the frames of the higher hand of each (sign id, landmarks), labelled by handshape."""
    sign_ids = [sign.id for sign in get_alphabet()]
    rows: list[tuple[Array, Array, int]] = []
    for sign_id, sequence in clips:
        heights = np.nan_to_num(get_palm_center(sequence.hands)[..., 1], nan=2)
        side = heights.mean(axis=0).argmin()
        frame_indices = np.flatnonzero(sequence.hand_scores[:, side] >= CLEAR_HAND_SCORE)
        label = sign_ids.index(sign_id)
        if sign_id in MOVING_LETTERS:
            frame_indices = frame_indices[-2:]
            label = sign_ids.index(MOVING_LETTERS[sign_id].still_sign_id)
        rows += [
            (sequence.hands[index, side], sequence.world_hands[index, side], label)
            for index in frame_indices
        ]
    return LetterSamples(*(np.array(column) for column in zip(*rows, strict=True)))


def _sample_batch(
    sources: Sequence[tuple[LetterSamples, int]], generator: np.random.Generator
) -> tuple[Array, Array]:
    chosen = [(source, generator.integers(len(source.labels), size=n)) for source, n in sources]
    points, world_points, labels = (
        np.concatenate([getattr(source, name)[rows] for source, rows in chosen])
        for name in ("points", "world_points", "labels")
    )
    count = len(labels)
    transforms = create_rotations(generator.normal(0, [0.2, 0.25, 0.15], (count, 3)))
    transforms *= np.exp(generator.normal(0, 0.08, (count, 3, 1)))
    transforms[generator.random(count) < 0.5, :, 0] *= -1
    points, world_points = (
        (normalize_hand(hand) @ transforms + generator.normal(0, 0.03, hand.shape)).astype("f")
        for hand in (points, world_points)
    )
    return compute_letter_features(points, world_points), labels


def _compute_loss(parameters: Parameters, batch: tuple[Array, Array], dropout: Dropout) -> Any:
    features, labels = batch
    log_probabilities = jax.nn.log_softmax(compute_letter_logits(parameters, features, dropout))
    true_terms = log_probabilities[np.arange(len(labels)), labels].mean()
    return -(1 - _LABEL_SMOOTHING) * true_terms - _LABEL_SMOOTHING * log_probabilities.mean()


def train_letter_classifier(
    photos: LetterSamples | None, clip_frames: LetterSamples | None, step_count: int = STEP_COUNT
) -> LetterClassifier:
    shares = ((photos, 1 - _CLIP_FRAME_SHARE), (clip_frames, _CLIP_FRAME_SHARE))
    sources = [(source, round(share * _BATCH_SIZE)) for source, share in shares if source]
    generator = np.random.default_rng(0)
    feature_count = _sample_batch(sources, generator)[0].shape[1]
    layers = {
        "input": (feature_count, 384),
        "hidden": (384, 192),
        "output": (192, len(get_alphabet())),
    }
    return LetterClassifier(
        minimize_loss(
            _compute_loss,
            initialize_layers(layers, generator),
            lambda: _sample_batch(sources, generator),
            step_count=step_count,
            dropout_rate=0.1,
            description="Training letters",
        )
    )
