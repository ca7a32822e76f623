"""Ranks the signs of words mode for one movement."""

from collections.abc import Sequence
from dataclasses import dataclass, replace

from anamel.recognition.matching.confidence import compute_confidences
from anamel.recognition.matching.encoder import Encoder
from anamel.recognition.matching.index import (
    ExampleIndex,
    build_index,
    embed_query,
    find_nearest_signs,
)
from anamel.recognition.matching.trajectory import Trajectory


@dataclass(frozen=True)
class SignMatcher:
    encoder: Encoder
    indexes: tuple[ExampleIndex, ...]
    """The trained examples, followed by one index per call of `add_signs`."""

    def add_signs(self, sign_ids: Sequence[str], signs: Sequence[Trajectory]) -> "SignMatcher":
        index = build_index(self.encoder, sign_ids, signs, cohort=self.indexes[0])
        return replace(self, indexes=(*self.indexes, index))

    def rank_signs(self, sign: Trajectory) -> dict[str, float]:
        """Return the confidence of each shortlisted sign id, best first."""
        matches = find_nearest_signs(self.indexes, embed_query(self.encoder, sign))
        return compute_confidences(matches)
