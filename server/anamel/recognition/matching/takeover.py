"""Finds the signs that a new example would displace."""

from collections import Counter

import numpy as np

from anamel.recognition.matching.index import ExampleIndex, embed_query, find_nearest_signs
from anamel.recognition.matching.matcher import SignMatcher
from anamel.recognition.matching.trajectory import Trajectory
from anamel.recognition.segments import CONFIDENCE_THRESHOLD

_CHECKED_EXAMPLE_COUNT = 16


def count_displaced_examples(matcher: SignMatcher, sign_id: str, sign: Trajectory) -> Counter[str]:
    """Count, per other sign, the examples that adding `sign` as `sign_id` would take over.

    An example is taken over when the rest of the model recognises it correctly, but would
    recognise it as `sign_id` afterwards. That test cannot protect a sign with a single example,
    so a sign that `sign` is confidently recognised as counts at least once.
    """
    new_index = matcher.add_signs([sign_id], [sign]).indexes[-1]
    query = embed_query(matcher.encoder, sign)
    counts: Counter[str] = Counter()
    for index in matcher.indexes:
        rows, distances = index.search(query)
        for row in rows[np.argsort(distances)[:_CHECKED_EXAMPLE_COUNT]]:
            owner_id = str(index.sign_ids[row])
            if owner_id != sign_id and _is_displaced(matcher, index, row, new_index):
                counts[owner_id] += 1
    best_id, confidence = next(iter(matcher.rank_signs(sign).items()), (sign_id, 0.0))
    if best_id != sign_id and confidence >= CONFIDENCE_THRESHOLD:
        counts[best_id] = max(counts[best_id], 1)
    return counts


def _is_displaced(
    matcher: SignMatcher, index: ExampleIndex, row: int, new_index: ExampleIndex
) -> bool:
    # A stored example has no mirrored embedding, so it stands for both halves of the query.
    query = index.embeddings.select(np.array([row, row]))
    rows = index.find_shortlist(query)
    others = [other for other in matcher.indexes if other is not index]
    matches = find_nearest_signs([*others, index.select(rows[rows != row])], query)
    _, (new_distance,) = new_index.search(query)
    return bool(
        matches and matches[0].sign_id == index.sign_ids[row] and new_distance < matches[0].distance
    )
