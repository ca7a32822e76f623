"""Turns the distances to the nearest signs into probabilities."""

from collections.abc import Sequence

import numpy as np

from anamel.recognition.landmarks import Array
from anamel.recognition.layers import apply_softmax
from anamel.recognition.matching.index import Match

_TEMPERATURE = 0.08
# A sign that leads by more than this is no more likely to be right, only unlike any other.
_MAX_MARGIN = 0.6


def compute_confidence_features(matches: Sequence[Match]) -> Array:
    """Return a constant, and the best match's distance, offset and soft margin over the others."""
    best, *others = matches
    margins = np.array([_MAX_MARGIN] + [other.distance - best.distance for other in others])
    margin = -_TEMPERATURE * np.logaddexp.reduce(-margins / _TEMPERATURE)
    return np.array([1.0, best.distance, best.offset, margin])


def compute_confidences(matches: Sequence[Match], coefficients: Array) -> dict[str, float]:
    """Return a probability per sign id, best first. The remainder is that of an unknown sign."""
    if not matches:
        return {}
    best = np.exp(-np.logaddexp(0, -compute_confidence_features(matches) @ coefficients))
    shares = apply_softmax(-np.array([match.distance for match in matches]) / _TEMPERATURE)
    scale = min(best / shares[0], (1 - best) / (shares[1:].sum() + 1e-9))
    confidences = [float(best), *np.minimum(scale * shares[1:], best).tolist()]
    return dict(zip((match.sign_id for match in matches), confidences, strict=True))
