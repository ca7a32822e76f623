"""Trains the encoder to place two signers' takes of a sign closer than any other sign."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any

import jax
import jax.numpy as jnp
import numpy as np
from numpy.random import Generator
from scipy.spatial.distance import cdist

from anamel.recognition.landmarks import Array
from anamel.recognition.layers import Dropout, Parameters
from anamel.recognition.matching.encoder import (
    EMBEDDING_SIZE,
    Encoder,
    measure_channel_distances,
    run_network,
)
from anamel.recognition.matching.features import (
    EncoderInputs,
    compute_encoder_inputs,
    compute_geometric_features,
)
from anamel.recognition.matching.index import MIRROR_PAIR_SIGN_IDS
from anamel.recognition.matching.trajectory import (
    Trajectory,
    is_left_dominant,
    resample_trajectory,
    stack_trajectories,
)
from anamel.recognition.training.augmentation import invent_signs, vary_geometry, vary_timing
from anamel.recognition.training.optimizer import initialize_layers, minimize_loss

_SIGNS_PER_BATCH = 64
_VARIANTS_PER_CLIP = 12
_MULTI_SIGNER_WEIGHT = 3.0
_LOOK_ALIKE_SHARE = 0.5
_LOOK_ALIKE_COUNT = 6
_LOGIT_SCALE = 22.0
_DROPOUT_RATE = 0.1


@dataclass(frozen=True)
class TrainingClip:
    sign_id: str
    signer_id: str
    views: list[Trajectory]
    """The same take, tracked in one or more views. The original view comes first."""


class _PairSampler:
    """Draws batches whose two halves hold the same signs, by different signers where possible."""

    def __init__(self, clips: Sequence[TrainingClip], generator: Generator) -> None:
        self._generator = generator
        views = [[_orient_sign(view) for view in clip.views] for clip in clips]
        self._variants = stack_trajectories(
            [
                vary_timing(
                    clip_views[variant % len(clip_views)],
                    views[generator.integers(len(views))][0],
                    generator,
                )
                for clip_views in views
                for variant in range(_VARIANTS_PER_CLIP)
            ]
        )
        rows: dict[str, dict[str, list[int]]] = defaultdict(lambda: defaultdict(list))
        for row, clip in enumerate(clips):
            # Once oriented, the two signs of the mirror pair are the same movement.
            is_paired = clip.sign_id in MIRROR_PAIR_SIGN_IDS
            rows[MIRROR_PAIR_SIGN_IDS[0] if is_paired else clip.sign_id][clip.signer_id].append(row)
        self._rows_by_sign = [list(rows_by_signer.values()) for rows_by_signer in rows.values()]
        weights = np.array([_MULTI_SIGNER_WEIGHT if len(sign) > 1 else 1 for sign in rows.values()])
        self._probabilities = weights / weights.sum()
        self._look_alikes = self._find_look_alikes()

    def sample_batch(self) -> EncoderInputs:
        generator = self._generator
        sign_count = min(_SIGNS_PER_BATCH, len(self._rows_by_sign))
        signs = self._sample_signs(sign_count)
        rows = np.array([self._sample_pair(self._rows_by_sign[sign]) for sign in signs]).T.ravel()
        batch = self._variants.select(
            rows * _VARIANTS_PER_CLIP + generator.integers(_VARIANTS_PER_CLIP, size=len(rows))
        )
        invent_signs(batch, generator)
        return compute_encoder_inputs(vary_geometry(batch, generator))

    def _sample_signs(self, count: int) -> Array:
        """Draw half of the signs at random, and the others among their look-alikes."""
        generator = self._generator
        sign_count = len(self._rows_by_sign)
        drawn = generator.choice(sign_count, count, False, self._probabilities)
        anchors = drawn[: round(count * _LOOK_ALIKE_SHARE)]
        ranks = generator.integers(self._look_alikes.shape[1], size=len(anchors))
        ordered = dict.fromkeys([*anchors, *self._look_alikes[anchors, ranks], *drawn])
        return generator.permutation(list(ordered)[:count])

    def _find_look_alikes(self) -> Array:
        first_rows = np.array([rows_by_signer[0][0] for rows_by_signer in self._rows_by_sign])
        batch = self._variants.select(first_rows * _VARIANTS_PER_CLIP)
        means = compute_geometric_features(batch).mean(axis=1)
        return np.argsort(cdist(means, means), axis=1)[:, 1 : 1 + _LOOK_ALIKE_COUNT]

    def _sample_pair(self, rows_by_signer: list[list[int]]) -> list[int]:
        first = self._generator.integers(len(rows_by_signer))
        takes = (rows_by_signer[first], rows_by_signer[first - 1])
        return [rows[self._generator.integers(len(rows))] for rows in takes]


def _orient_sign(sign: Trajectory) -> Trajectory:
    return sign.mirror() if is_left_dominant(sign) else sign


def _compute_contrastive_loss(
    parameters: Parameters, batch: EncoderInputs, dropout: Dropout
) -> Any:
    steps, weights = run_network(parameters, batch, dropout, jnp.concatenate)
    half = len(steps) // 2
    distances = measure_channel_distances(
        steps[:half], weights[:half], steps[half:], weights[half:]
    )
    log_likelihoods = [jax.nn.log_softmax(-_LOGIT_SCALE * distances, axis) for axis in (0, 1)]
    return -jnp.diagonal(log_likelihoods[0] + log_likelihoods[1]).mean() / 2


def _train_network(sampler: _PairSampler, step_count: int, generator: Generator) -> Parameters:
    inputs = sampler.sample_batch()
    parameters = initialize_layers(
        {
            "hand_input": (inputs.handshapes.shape[-1], 128),
            "hand_output": (128, 64),
            "movement": (inputs.movement.shape[-1], 64),
            "step": (192, 192),
            "output": (192, 1 + EMBEDDING_SIZE),
            "skip": (192, EMBEDDING_SIZE),
        },
        generator,
    )
    parameters["output.weight"] *= 0.3
    return minimize_loss(
        _compute_contrastive_loss,
        parameters,
        sampler.sample_batch,
        step_count=step_count,
        dropout_rate=_DROPOUT_RATE,
        description="Training words",
    )


def _fit_projection(clips: Sequence[TrainingClip]) -> Parameters:
    batch = stack_trajectories([resample_trajectory(_orient_sign(clip.views[0])) for clip in clips])
    features = np.concatenate(
        [compute_geometric_features(half) for half in (batch, batch.mirror())]
    )
    features = features.reshape(-1, features.shape[-1])
    _, eigenvectors = np.linalg.eigh(np.cov(features, rowvar=False))
    weight = eigenvectors[:, -EMBEDDING_SIZE:].astype(np.float32)
    return {"projection.weight": weight, "projection.bias": -features.mean(axis=0) @ weight}


def train_encoder(clips: Sequence[TrainingClip], step_count: int) -> Encoder:
    generator = np.random.default_rng(0)
    sampler = _PairSampler(clips, generator)
    return Encoder(_train_network(sampler, step_count, generator), _fit_projection(clips))
