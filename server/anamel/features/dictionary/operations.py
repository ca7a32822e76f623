"""The vocabulary as users browse it: what recognition knows, and how each sign is made."""

from collections import Counter
from enum import StrEnum
from functools import cache

from sqlalchemy import select

from anamel.core.database import db
from anamel.core.pagination import Page, PageQuery
from anamel.features.accounts.models import User
from anamel.features.contributions.examples import (
    count_examples,
    is_sign_known,
    list_known_signs,
    list_prompts,
)
from anamel.features.contributions.models import Contribution, ContributionStatus
from anamel.features.signs.paging import paginate_sequence
from anamel.features.signs.vocabulary import CATEGORIES, Sign, filter_signs, get_sign, load_signs
from anamel.recognition.animation import Animation, Keyframe, get_sign_animation

MAX_COMMUNITY_ANIMATION_COUNT = 3


class SignScope(StrEnum):
    # Signs that recognition has an example of.
    KNOWN = "known"
    # Signs that accept contributions.
    CONTRIBUTABLE = "contributable"
    # Contributable signs that the user has not given, those with the fewest examples first.
    NEEDED = "needed"


class AnimationSource(StrEnum):
    BASE = "base"
    COMMUNITY = "community"


class SignQuery(PageQuery, total=False):
    search: str
    category: str
    scope: SignScope


def _describe_sign(sign: Sign, counts: Counter[str]) -> dict[str, object]:
    return {
        **vars(sign),
        "example_count": counts[sign.id],
        "is_known": is_sign_known(sign, counts),
        "accepts_contributions": sign.accepts_contributions,
    }


def list_signs(user: User, query: SignQuery) -> Page:
    scope = query.get("scope", SignScope.KNOWN)
    match scope:
        case SignScope.KNOWN:
            signs = list_known_signs()
        case SignScope.CONTRIBUTABLE:
            signs = [sign for sign in load_signs().values() if sign.accepts_contributions]
        case SignScope.NEEDED:
            signs = list_prompts(user)
    matches = filter_signs(signs, query.get("search", ""), query.get("category", ""))
    page = paginate_sequence(matches, query)
    counts = count_examples(sign.id for sign in page.items)
    has_posters = scope is SignScope.KNOWN
    items = [
        {**_describe_sign(sign, counts), "poster": _find_poster(sign.id) if has_posters else None}
        for sign in page.items
    ]
    return Page(items, page.next_cursor)


@cache
def _find_poster(sign_id: str) -> Keyframe | None:
    animation = get_sign_animation(sign_id)
    if animation is None:
        return None
    middle = [len(animation.times_ms) // 2]
    return Animation(animation.times_ms[middle], animation.points[middle]).to_keyframes()[0]


def list_categories() -> list[dict[str, object]]:
    """Return each category that has a known sign."""
    sizes = Counter(sign.category for sign in list_known_signs())
    return [{"category": name, "sign_count": sizes[name]} for name in CATEGORIES if sizes[name]]


def describe_sign_with_animations(sign_id: str) -> dict[str, object]:
    sign = get_sign(sign_id)
    return {**_describe_sign(sign, count_examples([sign.id])), "animations": _list_animations(sign)}


def _list_animations(sign: Sign) -> list[dict[str, object]]:
    animations: list[dict[str, object]] = []
    if base_animation := get_sign_animation(sign.id):
        animations.append(
            {"source": AnimationSource.BASE, "keyframes": base_animation.to_keyframes()}
        )
    statement = (
        select(Contribution.keyframes)
        .filter_by(sign_id=sign.id, status=ContributionStatus.ACCEPTED, dictionary_consent=True)
        .order_by(Contribution.reviewed_at, Contribution.id)
        .limit(MAX_COMMUNITY_ANIMATION_COUNT)
    )
    return animations + [
        {"source": AnimationSource.COMMUNITY, "keyframes": keyframes}
        for keyframes in db.session.scalars(statement)
    ]
