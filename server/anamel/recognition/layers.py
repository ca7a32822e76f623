"""Network layers that run on NumPy arrays at inference and on JAX arrays in training."""

import math
from collections.abc import Callable, Mapping

from anamel.recognition.landmarks import Array

Parameters = Mapping[str, Array]
Dropout = Callable[[Array], Array]


def skip_dropout(values: Array) -> Array:
    return values


def apply_dense(parameters: Parameters, name: str, values: Array) -> Array:
    # One large matrix product is several times faster than a batch of small ones.
    rows = values.reshape(-1, values.shape[-1])
    outputs = rows @ parameters[f"{name}.weight"] + parameters[f"{name}.bias"]
    return outputs.reshape(*values.shape[:-1], -1)


def apply_relu(values: Array) -> Array:
    return values * (values > 0)


def apply_softmax(logits: Array) -> Array:
    exponentials = math.e ** (logits - logits.max(axis=-1, keepdims=True))
    return exponentials / exponentials.sum(axis=-1, keepdims=True)


def measure_lengths(vectors: Array) -> Array:
    """Return Euclidean lengths, keeping the last axis. Differentiable at zero."""
    return ((vectors * vectors).sum(axis=-1, keepdims=True) + 1e-12) ** 0.5


def normalize_vectors(vectors: Array) -> Array:
    return vectors / measure_lengths(vectors)
