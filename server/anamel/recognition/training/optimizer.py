"""AdamW with a cosine schedule, on JAX."""

from collections.abc import Callable, Mapping
from typing import Any

import jax
import jax.numpy as jnp
import numpy as np
from tqdm import trange

from anamel.recognition.landmarks import Array
from anamel.recognition.layers import Dropout, Parameters

_PEAK_LEARNING_RATE = 3e-3
_WARM_UP_STEP_COUNT = 40
_WEIGHT_DECAY = 0.05
_MOMENTUM_DECAY = 0.9
_VARIANCE_DECAY = 0.99


def initialize_layers(
    sizes: Mapping[str, tuple[int, int]], generator: np.random.Generator
) -> dict[str, Array]:
    """Return dense layers for `sizes`, which maps a name to (input size, output size)."""
    parameters = {}
    for name, (input_size, output_size) in sizes.items():
        weight = generator.standard_normal((input_size, output_size)) / np.sqrt(input_size)
        parameters[f"{name}.weight"] = weight.astype(np.float32)
        parameters[f"{name}.bias"] = np.zeros(output_size, np.float32)
    return parameters


def _create_dropout(key: Any, rate: float) -> Dropout:
    keys = iter(jax.random.split(key, 8))

    def apply_dropout(values: Array) -> Array:
        # All steps of a sequence share one mask; otherwise its neighbours would fill each gap.
        shape = values.shape if values.ndim == 2 else (len(values), 1, *values.shape[2:])
        return values * jax.random.bernoulli(next(keys), 1 - rate, shape) / (1 - rate)

    return apply_dropout


def minimize_loss(
    compute_loss: Callable[[Parameters, Any, Dropout], Any],
    parameters: Parameters,
    sample_batch: Callable[[], Any],
    *,
    step_count: int,
    dropout_rate: float,
    description: str,
) -> Parameters:
    @jax.jit
    def run_step(state: Any, batch: Any, step: Any) -> Any:
        values, momentum, variance = state
        dropout = _create_dropout(jax.random.key(step), dropout_rate)
        gradients = jax.grad(compute_loss)(values, batch, dropout)
        momentum = jax.tree.map(
            lambda old, new: _MOMENTUM_DECAY * old + (1 - _MOMENTUM_DECAY) * new,
            momentum,
            gradients,
        )
        variance = jax.tree.map(
            lambda old, new: _VARIANCE_DECAY * old + (1 - _VARIANCE_DECAY) * new * new,
            variance,
            gradients,
        )
        learning_rate = _PEAK_LEARNING_RATE * jnp.minimum(
            step / _WARM_UP_STEP_COUNT, 0.5 + 0.5 * jnp.cos(jnp.pi * step / step_count)
        )

        def update(value: Any, mean: Any, square: Any) -> Any:
            deviation = jnp.sqrt(square / (1 - _VARIANCE_DECAY**step)) + 1e-8
            direction = mean / (1 - _MOMENTUM_DECAY**step) / deviation
            return value - learning_rate * (direction + _WEIGHT_DECAY * value)

        return jax.tree.map(update, values, momentum, variance), momentum, variance

    zeros = jax.tree.map(np.zeros_like, parameters)
    state = (parameters, zeros, zeros)
    for step in trange(1, step_count + 1, desc=description, leave=False, disable=None):
        state = run_step(state, sample_batch(), step)
    return jax.tree.map(np.asarray, state[0])
