"""Trains the letter classifier on still photos and on frames of letter clips."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any

import jax
import numpy as np

from anamel.recognition.handshape import normalize_hand
from anamel.recognition.landmarks import Array, LandmarkSequence, get_palm_center
from anamel.recognition.layers import Dropout, Parameters
from anamel.recognition.letters import (
    MOVEMENT_FEATURE_COUNT,
    LetterClassifier,
    compute_letter_features,
    compute_letter_logits,
    describe_movement,
)
from anamel.recognition.training.augmentation import create_rotations
from anamel.recognition.training.datasets import LetterHands
from anamel.recognition.training.optimizer import initialize_layers, minimize_loss
from anamel.recognition.vocabulary import get_alphabet

STEP_COUNT = 4000
_BATCH_SIZE = 256
_CLIP_FRAME_SHARE = 0.2
_LABEL_SMOOTHING = 0.05
_MOVING_LETTERS = ("أ", "ؤ", "ئ", "ئـ", "ء", "إ", "آ", "ى")


@dataclass(frozen=True)
class LetterSamples:
    points: Array
    world_points: Array
    labels: Array
    """Indices into `get_alphabet`."""
    movements: Array
    """NaN for a still letter, which may arrive by any movement."""


def convert_photo_hands(hands: LetterHands) -> LetterSamples:
    letters = [sign.arabic for sign in get_alphabet()]
    labels = np.array([letters.index(letter) for letter in hands.letters])
    movements = np.full((len(labels), MOVEMENT_FEATURE_COUNT), np.nan)
    return LetterSamples(hands.points, hands.world_points, labels, movements)


def convert_letter_clips(clips: Sequence[tuple[str, LandmarkSequence]]) -> LetterSamples:
    """Return the frames of the higher hand of each (sign id, landmarks)."""
    alphabet = get_alphabet()
    sign_ids = [sign.id for sign in alphabet]
    rows: list[tuple[Array, Array, int, Array]] = []
    for sign_id, sequence in clips:
        heights = np.nan_to_num(get_palm_center(sequence.hands)[..., 1], nan=2)
        side = heights.mean(axis=0).argmin()
        is_seen = sequence.hand_scores[:, side] > 0.1
        if is_seen.sum() < 2:
            continue
        label = sign_ids.index(sign_id)
        points, world_points = sequence.hands[is_seen, side], sequence.world_hands[is_seen, side]
        movement = describe_movement(points)
        if alphabet[label].arabic not in _MOVING_LETTERS:
            movement[:] = np.nan
        rows += [(*hand, label, movement) for hand in zip(points, world_points, strict=True)]
    return LetterSamples(*(np.array(column) for column in zip(*rows, strict=True)))


def _sample_batch(
    sources: Sequence[tuple[LetterSamples, int]], generator: np.random.Generator
) -> tuple[Array, Array]:
    chosen = [(source, generator.integers(len(source.labels), size=n)) for source, n in sources]
    points, world_points, labels, movements = (
        np.concatenate([getattr(source, name)[rows] for source, rows in chosen])
        for name in ("points", "world_points", "labels", "movements")
    )
    count = len(labels)
    transforms = create_rotations(generator.normal(0, [0.2, 0.25, 0.15], (count, 3)))
    transforms *= np.exp(generator.normal(0, 0.08, (count, 3, 1)))
    transforms[generator.random(count) < 0.5, :, 0] *= -1
    points, world_points = (
        (normalize_hand(hand) @ transforms + generator.normal(0, 0.03, hand.shape)).astype("f")
        for hand in (points, world_points)
    )
    arrivals = generator.normal([0, -0.15, 0], [0.3, 0.35, 0.15], movements.shape)
    arrivals *= generator.random((count, 1)) < 0.6
    jittered = movements + generator.normal(0, 0.1, movements.shape)
    movements = np.clip(np.where(np.isnan(movements), arrivals, jittered), [0, -1, 0], 1)
    return compute_letter_features(points, world_points, movements), labels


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
