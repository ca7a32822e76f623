"""How many examples the recognizer has of each sign, and which signs it needs most."""

from collections import Counter
from collections.abc import Iterable
from functools import cache

import numpy as np
from sqlalchemy import func, select

from anamel.core.database import db
from anamel.features.accounts.models import User
from anamel.features.contributions.models import Contribution, ContributionStatus
from anamel.features.signs.vocabulary import Sign, load_signs
from anamel.recognition.model_file import MODEL_PATH
from anamel.recognition.vocabulary import Category


@cache
def _count_base_examples() -> Counter[str]:
    # Only this array is read from the archive, so the API process never holds the model.
    with np.load(MODEL_PATH, allow_pickle=False) as archive:
        return Counter(archive["index/sign_ids"].tolist())


def count_examples(sign_ids: Iterable[str] | None = None) -> Counter[str]:
    """Count the base model's examples, and the accepted clips of `sign_ids` or of all signs."""
    statement = (
        select(Contribution.sign_id, func.count())
        .where(Contribution.status == ContributionStatus.ACCEPTED)
        .group_by(Contribution.sign_id)
    )
    if sign_ids is not None:
        statement = statement.where(Contribution.sign_id.in_(list(sign_ids)))
    accepted_counts = Counter({row[0]: row[1] for row in db.session.execute(statement)})
    return _count_base_examples() + accepted_counts


def list_known_signs() -> list[Sign]:
    """Return the letters, and the signs that have an example."""
    signs = load_signs().values()
    counts = count_examples(sign.id for sign in signs if sign.id not in _count_base_examples())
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
    counts = count_examples()
    # The sort is stable: among equals, everyday phrases stay first and words precede numbers.
    return sorted(signs, key=lambda sign: (counts[sign.id], sign.category == Category.NUMBERS))
