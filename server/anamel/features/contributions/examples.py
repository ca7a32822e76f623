"""How many examples the recognizer has of each sign, and which signs it needs most."""

from collections import Counter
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


def count_examples() -> Counter[str]:
    """Count the base model's examples and the accepted clips, by sign id."""
    statement = (
        select(Contribution.sign_id, func.count())
        .where(Contribution.status == ContributionStatus.ACCEPTED)
        .group_by(Contribution.sign_id)
    )
    accepted_counts = Counter({row[0]: row[1] for row in db.session.execute(statement)})
    return _count_base_examples() + accepted_counts


def list_prompts(user: User, counts: Counter[str]) -> list[Sign]:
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
    # The sort is stable: among equals, everyday phrases stay first and words precede numbers.
    return sorted(signs, key=lambda sign: (counts[sign.id], sign.category == Category.NUMBERS))
