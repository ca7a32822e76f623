"""Turns the distances to the nearest signs into probabilities."""

from collections.abc import Sequence

import numpy as np

from anamel.recognition.layers import apply_softmax
from anamel.recognition.matching.index import Match

# A logistic curve, set on the evaluation folds so that few unknown signs reach 0.5. Check it with
# `anamel-recognition evaluate` after any change that alters the distances.
_INTERCEPT = 0.75
_DISTANCE_WEIGHT = -4.5
_MARGIN_WEIGHT = 4.5
_TEMPERATURE = 0.08
# A sign that leads by more than this is no more likely to be right, only unlike any other.
_MAX_MARGIN = 0.6


def compute_confidences(matches: Sequence[Match]) -> dict[str, float]:
    """Return a probability per sign id, best first. The remainder is that of an unknown sign."""
    if not matches:
        return {}
    distances = np.array([match.distance for match in matches])
    margins = np.append(distances[1:] - distances[0], _MAX_MARGIN)
    soft_margin = -_TEMPERATURE * np.logaddexp.reduce(-margins / _TEMPERATURE)
    logit = _INTERCEPT + _DISTANCE_WEIGHT * distances[0] + _MARGIN_WEIGHT * soft_margin
    best = 1 / (1 + np.exp(-logit))
    shares = apply_softmax(-distances / _TEMPERATURE)
    scale = min(best / shares[0], (1 - best) / (shares[1:].sum() + 1e-9))
    confidences = [float(best), *np.minimum(scale * shares[1:], best).tolist()]
    return dict(zip((match.sign_id for match in matches), confidences, strict=True))
