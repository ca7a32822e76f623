"""How many examples the recognizer has of each sign, and which signs it needs most."""

from collections import Counter
from collections.abc import Iterable
from functools import cache

import numpy as np
from sqlalchemy import ARRAY, Text, func, literal, select, true

from anamel.core.database import db
from anamel.features.accounts.models import User
from anamel.features.contributions.models import Contribution, ContributionStatus
from anamel.features.signs.vocabulary import Sign, load_signs
from anamel.recognition.model_file import MODEL_PATH
from anamel.recognition.vocabulary import Category

# Prompts are ordered by at most this many accepted clips per sign, which bounds the query.
MAX_RANKED_CLIP_COUNT = 20


@cache
def _count_base_examples() -> Counter[str]:
    # Only this array is read from the archive, so the API process never holds the model.
    with np.load(MODEL_PATH, allow_pickle=False) as archive:
        return Counter(archive["index/sign_ids"].tolist())


def count_examples(sign_ids: Iterable[str], max_clip_count: int | None = None) -> Counter[str]:
    """Count all base examples, plus up to `max_clip_count` accepted clips of each of `sign_ids`."""
    requested = select(func.unnest(literal(list(sign_ids), ARRAY(Text))).label("id")).subquery()
    clips = (
        select(Contribution.sign_id)
        .filter_by(sign_id=requested.c.id, status=ContributionStatus.ACCEPTED)
        .limit(max_clip_count)
        .lateral()
    )
    statement = select(clips.c.sign_id, func.count()).join_from(requested, clips, true())
    rows = db.session.execute(statement.group_by(clips.c.sign_id))
    return _count_base_examples() + Counter({row[0]: row[1] for row in rows})


def list_known_signs() -> list[Sign]:
    """Return the letters, and the signs that have an example."""
    signs = load_signs().values()
    new_ids = [sign.id for sign in signs if sign.id not in _count_base_examples()]
    counts = count_examples(new_ids, max_clip_count=1)
    return [sign for sign in signs if is_sign_known(sign, counts)]


def is_sign_known(sign: Sign, counts: Counter[str]) -> bool:
    return counts[sign.id] > 0 or sign.category == Category.LETTERS


def list_prompts(user: User) -> list[Sign]:
    """Return the signs that `user` has not yet given, those with the fewest examples first."""
    statement = select(Contribution.sign_id).where(
        Contribution.user_id == user.id, Contribution.status != ContributionStatus.REJECTED
    )
    contributed_ids = set(db.session.scalars(statement))
    signs = [
        sign
        for sign in load_signs().values()
        if sign.accepts_contributions and sign.id not in contributed_ids
    ]
    counts = count_examples((sign.id for sign in signs), MAX_RANKED_CLIP_COUNT)
    # The sort is stable: among equals, everyday phrases stay first and words precede numbers.
    return sorted(signs, key=lambda sign: (counts[sign.id], sign.category == Category.NUMBERS))
