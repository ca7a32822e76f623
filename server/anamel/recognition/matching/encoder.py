"""Embeds each step of a sign, and measures the distance between two embedded signs.

An embedding has two channels whose distances add up: one from a trained network, and one of
geometric features, which generalise to signs unlike any in training.
"""

from collections.abc import Callable
from dataclasses import dataclass
from typing import Any, NamedTuple

import numpy as np

from anamel.recognition.handshape import flatten_points
from anamel.recognition.landmarks import Array
from anamel.recognition.layers import (
    Dropout,
    Parameters,
    apply_dense,
    apply_relu,
    apply_softmax,
    normalize_vectors,
    skip_dropout,
)
from anamel.recognition.matching.features import (
    EncoderInputs,
    compute_encoder_inputs,
    compute_geometric_features,
)
from anamel.recognition.matching.trajectory import STEP_COUNT, Trajectory

EMBEDDING_SIZE = 96
_GEOMETRIC_CHANNEL_WEIGHT = 0.4
_STEPS = np.arange(STEP_COUNT)
_TIME_SHIFT_COSTS = (((_STEPS[:, None] - _STEPS) / (STEP_COUNT - 1)) ** 2).astype(np.float32)


class Embeddings(NamedTuple):
    steps: Array
    """(sign, channel, step, EMBEDDING_SIZE)"""
    weights: Array
    """(sign, channel, step): how much each step counts."""

    def select(self, index: slice | Array) -> "Embeddings":
        return Embeddings(self.steps[index], self.weights[index])


def run_network(
    parameters: Parameters,
    inputs: EncoderInputs,
    dropout: Dropout = skip_dropout,
    concatenate: Callable[..., Any] = np.concatenate,
) -> tuple[Array, Array]:
    """Return unit step vectors and step weights that sum to 1. Training passes JAX's functions."""
    hands = apply_relu(apply_dense(parameters, "hand_input", dropout(inputs.handshapes)))
    hands = flatten_points(apply_dense(parameters, "hand_output", hands) * inputs.raised_weights)
    movement = apply_relu(apply_dense(parameters, "movement", inputs.movement))
    joined = dropout(concatenate([hands, movement], axis=-1))
    hidden = apply_relu(apply_dense(parameters, "step", joined))
    outputs = apply_dense(parameters, "output", dropout(hidden))
    steps = normalize_vectors(outputs[..., 1:] + apply_dense(parameters, "skip", joined))
    return steps, apply_softmax(outputs[..., 0])


@dataclass(frozen=True)
class Encoder:
    network: Parameters | None
    """None in a model trained without word clips."""
    projection: Parameters
    """One dense layer: the principal components of the geometric features."""

    def embed_signs(self, batch: Trajectory) -> Embeddings:
        projected = apply_dense(self.projection, "projection", compute_geometric_features(batch))
        channels = [
            (projected, np.full(projected.shape[:2], _GEOMETRIC_CHANNEL_WEIGHT / STEP_COUNT))
        ]
        if self.network:
            channels.insert(0, run_network(self.network, compute_encoder_inputs(batch)))
        steps, weights = zip(*channels, strict=True)
        return Embeddings(np.stack(steps, axis=1), np.stack(weights, axis=1, dtype=np.float32))


def measure_channel_distances(
    query_steps: Array, query_weights: Array, template_steps: Array, template_weights: Array
) -> Array:
    """Return (query, template) distances for one channel.

    Every step of either sign is paired with its nearest step of the other, at a cost for pairing
    an early step with a late one. Unlike time warping, this tolerates a different repeat count.
    """
    queries = query_steps.reshape(-1, EMBEDDING_SIZE)
    templates = template_steps.transpose(1, 0, 2).reshape(-1, EMBEDDING_SIZE)
    squared = (queries * queries).sum(axis=1)[:, None] + (templates * templates).sum(axis=1)
    squared = squared - 2 * queries @ templates.T
    squared = squared.reshape(len(query_steps), STEP_COUNT, STEP_COUNT, len(template_steps))
    squared = squared + _TIME_SHIFT_COSTS[:, :, None] + 1e-3
    forward = (squared.min(axis=2) ** 0.5 * query_weights[:, :, None]).sum(axis=1)
    backward = (squared.min(axis=1) ** 0.5 * template_weights.T).sum(axis=1)
    return (forward + backward) / 2


def measure_distances(queries: Embeddings, templates: Embeddings) -> Array:
    """Return (query, template) distances over all channels."""
    return np.sum(
        [
            measure_channel_distances(
                queries.steps[:, channel],
                queries.weights[:, channel],
                templates.steps[:, channel],
                templates.weights[:, channel],
            )
            for channel in range(queries.steps.shape[1])
        ],
        axis=0,
    )


def summarize_embeddings(embeddings: Embeddings) -> Array:
    """Return one vector per sign, whose distances roughly order the signs as the full ones do."""
    means = np.einsum("ncsd,ncs->ncd", embeddings.steps, embeddings.weights)
    return flatten_points(means / np.sqrt(embeddings.weights.sum(axis=-1, keepdims=True)))
