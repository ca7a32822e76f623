"""Embedded examples of signs, and the search for the nearest ones."""

from collections import Counter, defaultdict
from collections.abc import Sequence
from dataclasses import dataclass, replace
from functools import cached_property
from typing import NamedTuple

import numpy as np

from anamel.recognition.landmarks import Array
from anamel.recognition.matching.encoder import (
    Embeddings,
    Encoder,
    measure_distances,
    summarize_embeddings,
)
from anamel.recognition.matching.trajectory import (
    Trajectory,
    is_left_dominant,
    resample_trajectory,
    stack_trajectories,
)

# "Left" and "right" are mirror images of each other, whichever hand the signer prefers.
MIRROR_PAIR_SIGN_IDS = ("karsl-287", "karsl-288")
_MIRROR_PENALTY = 0.3
_SHORTLIST_SIZE = 96
_NEIGHBOR_COUNT = 30
_HUBNESS_WEIGHT = 0.5
_POOLED_EXAMPLE_COUNT = 3
_POOLING_WEIGHT = 0.6
_MAX_POOLED_GAP = 0.2


class Match(NamedTuple):
    distance: float
    sign_id: str


@dataclass(frozen=True)
class ExampleIndex:
    """Immutable. Every example is stored with its dominant hand on the right."""

    sign_ids: Array
    embeddings: Embeddings
    was_mirrored: Array
    offsets: Array
    """Added to each example's distances, so that an example near everything does not always win."""

    @cached_property
    def summaries(self) -> Array:
        return summarize_embeddings(self.embeddings)

    @cached_property
    def _summary_norms(self) -> Array:
        return (self.summaries * self.summaries).sum(axis=1)

    @cached_property
    def _example_counts(self) -> Counter[str]:
        return Counter(self.sign_ids.tolist())

    def select(self, index: Array) -> "ExampleIndex":
        return ExampleIndex(
            self.sign_ids[index],
            self.embeddings.select(index),
            self.was_mirrored[index],
            self.offsets[index],
        )

    def find_shortlist(self, query: Embeddings) -> Array:
        """Return the indices of the examples whose summaries are nearest to any of `query`."""
        summaries = summarize_embeddings(query)
        squared = self._summary_norms - 2 * summaries @ self.summaries.T
        squared += (summaries * summaries).sum(axis=1, keepdims=True)
        return np.argsort(squared.min(axis=0))[:_SHORTLIST_SIZE]

    def search(self, query: Embeddings) -> tuple[Array, Array]:
        """Return example indices and their distances to a query from `embed_query`."""
        if len(self.sign_ids) == 0:
            return np.zeros(0, int), np.zeros(0)
        indices = self.find_shortlist(query)
        distances = measure_distances(query, self.embeddings.select(indices))
        nearest = distances.min(axis=0)
        same_direction = np.where(self.was_mirrored[indices], distances[1], distances[0])
        is_directional = np.isin(self.sign_ids[indices], MIRROR_PAIR_SIGN_IDS)
        penalties = is_directional * _MIRROR_PENALTY * (same_direction - nearest)
        return indices, nearest + penalties + self.offsets[indices]

    def match_signs(self, query: Embeddings) -> list[Match]:
        """Return a match per shortlisted sign, which is nearer if several of its examples agree."""
        indices, distances = self.search(query)
        distances_by_sign: dict[str, list[float]] = defaultdict(list)
        for row in np.argsort(distances):
            sign_id = str(self.sign_ids[indices[row]])
            distances_by_sign[sign_id].append(float(distances[row]))
        matches = []
        for sign_id, (nearest, *others) in distances_by_sign.items():
            count = min(self._example_counts[sign_id], _POOLED_EXAMPLE_COUNT)
            # The cap keeps a regional variant from being outvoted by the sign's other examples.
            gaps = [min(other - nearest, _MAX_POOLED_GAP) for other in others[: count - 1]]
            total_gap = sum(gaps) + (count - 1 - len(gaps)) * _MAX_POOLED_GAP
            distance = nearest + _POOLING_WEIGHT * total_gap / count
            matches.append(Match(distance, sign_id))
        return matches


def embed_query(encoder: Encoder, sign: Trajectory) -> Embeddings:
    """Embed `sign` as it was made and mirrored, which covers left-handed signers."""
    resampled = resample_trajectory(sign)
    return encoder.embed_signs(stack_trajectories([resampled, resampled.mirror()]))


def build_index(
    encoder: Encoder,
    sign_ids: Sequence[str],
    signs: Sequence[Trajectory],
    cohort: ExampleIndex | None = None,
) -> ExampleIndex:
    """Embed `signs`. Offsets are measured against `cohort`, or else against `signs` themselves.

    With a fixed cohort no example affects another, so removing one forgets it exactly.
    """
    was_mirrored = np.array([is_left_dominant(sign) for sign in signs])
    batch = stack_trajectories(
        [
            resample_trajectory(sign.mirror() if is_mirrored else sign)
            for sign, is_mirrored in zip(signs, was_mirrored, strict=True)
        ]
    )
    index = ExampleIndex(
        np.array(sign_ids), encoder.embed_signs(batch), was_mirrored, np.zeros(len(signs))
    )
    offsets = [
        _measure_offset(index.embeddings.select(slice(row, row + 1)), sign_id, cohort or index)
        for row, sign_id in enumerate(sign_ids)
    ]
    return replace(index, offsets=np.array(offsets, np.float32))


def _measure_offset(example: Embeddings, sign_id: str, cohort: ExampleIndex) -> float:
    indices = cohort.find_shortlist(example)
    indices = indices[cohort.sign_ids[indices] != sign_id]
    if len(indices) == 0:
        return 0.0
    distances = measure_distances(example, cohort.embeddings.select(indices))[0]
    return -_HUBNESS_WEIGHT * float(np.sort(distances)[:_NEIGHBOR_COUNT].mean())


def find_nearest_signs(indexes: Sequence[ExampleIndex], query: Embeddings) -> list[Match]:
    """Return one match per shortlisted sign, nearest first."""
    matches: dict[str, Match] = {}
    for match in sorted(match for index in indexes for match in index.match_signs(query)):
        matches.setdefault(match.sign_id, match)
    return list(matches.values())
