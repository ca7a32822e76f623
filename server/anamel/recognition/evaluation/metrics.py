"""Scoring of recognition results."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from itertools import islice

from anamel.recognition.segments import CONFIDENCE_THRESHOLD


@dataclass(frozen=True)
class Outcome:
    expected_id: str
    confidences: Mapping[str, float]
    """By sign id, best first. Empty if no sign was found, which counts as an error."""

    def is_within_top(self, count: int) -> bool:
        return self.expected_id in islice(self.confidences, count)

    @property
    def is_confident(self) -> bool:
        return next(iter(self.confidences.values()), 0.0) >= CONFIDENCE_THRESHOLD


def compute_rate(flags: Sequence[bool]) -> float:
    return sum(flags) / len(flags) if flags else 0.0


def compute_accuracy(outcomes: Sequence[Outcome], top_count: int = 1) -> float:
    return compute_rate([outcome.is_within_top(top_count) for outcome in outcomes])


def count_word_errors(expected: Sequence[str], actual: Sequence[str]) -> int:
    """Return the fewest substitutions, insertions and deletions from `expected` to `actual`."""
    costs = list(range(len(actual) + 1))
    for expected_id in expected:
        previous, costs = costs, [costs[0] + 1]
        for column, actual_id in enumerate(actual):
            substitution = previous[column] + (expected_id != actual_id)
            costs.append(min(substitution, previous[column + 1] + 1, costs[column] + 1))
    return costs[-1]
