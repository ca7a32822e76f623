"""Turns the distances to the nearest signs into probabilities."""

import numpy as np

from anamel.recognition.landmarks import Array
from anamel.recognition.layers import apply_softmax

_TEMPERATURE = 0.04


def compute_confidence_features(distances: Array) -> Array:
    """Return a constant, the best distance, and its soft margin over the other sorted ones."""
    other_mass = np.exp((distances[0] - distances[1:]) / _TEMPERATURE).sum()
    return np.array([1.0, distances[0], -_TEMPERATURE * np.log(other_mass + 1e-9)])


def compute_confidences(distances: Array, coefficients: Array) -> Array:
    """Return a probability per sorted distance. What is missing from 1 is an unknown sign's."""
    logit = compute_confidence_features(distances) @ coefficients
    shares = apply_softmax(-distances / _TEMPERATURE)
    best = 1 / (1 + np.exp(-logit))
    confidences = np.minimum(
        best * shares / shares[0], (1 - best) * shares / (1 - shares[0] + 1e-9)
    )
    confidences[0] = best
    return confidences
