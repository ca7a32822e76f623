"""Every sign that has a text: the bundled ones, merged with the admins' entries."""

import csv
import uuid
from collections.abc import Iterable, Mapping
from dataclasses import dataclass
from functools import cache, lru_cache
from pathlib import Path

from sqlalchemy import delete, select

from anamel.core.database import db
from anamel.core.errors import ConflictError, NotFoundError
from anamel.core.text import normalize_search_text
from anamel.core.transactions import acquire_transaction_lock
from anamel.features.signs.models import VocabularyEntry
from anamel.recognition.vocabulary import Category, load_vocabulary

EVERYDAY_CATEGORY = "everyday"
CATEGORIES = (EVERYDAY_CATEGORY, *(category.value for category in Category))
MAX_TEXT_LENGTH = 60

_EVERYDAY_SIGNS_PATH = Path(__file__).parent / "everyday_signs.csv"
_DEFINITE_ARTICLE = "ال"

_normalize_text = lru_cache(maxsize=32_768)(normalize_search_text)


@dataclass(frozen=True)
class Sign:
    id: str
    text_ar: str
    text_en: str
    category: str

    @property
    def is_bundled(self) -> bool:
        return self.id in _load_bundled_signs()

    @property
    def accepts_contributions(self) -> bool:
        """Letters mode uses a trained classifier, which does not learn from single clips."""
        return self.category != Category.LETTERS


@cache
def _load_bundled_signs() -> Mapping[str, Sign]:
    rows = csv.DictReader(_EVERYDAY_SIGNS_PATH.read_text(encoding="utf-8").splitlines())
    signs = [Sign(row["id"], row["arabic"], row["english"], EVERYDAY_CATEGORY) for row in rows]
    signs += [
        Sign(sign.id, sign.arabic, sign.english, sign.category.value)
        for sign in load_vocabulary().values()
    ]
    return {sign.id: sign for sign in signs}


def load_signs() -> dict[str, Sign]:
    """Return all signs by id: the everyday phrases, the base model's signs, then added ones."""
    entry = VocabularyEntry
    statement = select(entry.id, entry.text_ar, entry.text_en, entry.category).order_by(entry.id)
    entries = {row.id: Sign(*row) for row in db.session.execute(statement)}
    return {**_load_bundled_signs(), **entries}


def get_sign(sign_id: str) -> Sign:
    sign = load_signs().get(sign_id)
    if sign is None:
        raise NotFoundError("Sign", sign_id)
    return sign


def get_sign_lock_key(sign_id: str) -> str:
    """Return the lock that keeps a sign from being deleted while a clip is submitted for it."""
    return f"sign:{sign_id}"


def filter_signs(signs: Iterable[Sign], search: str = "", category: str = "") -> list[Sign]:
    """Return the signs of `category` whose texts hold every word of `search`, best match first."""
    matches = [sign for sign in signs if category in ("", sign.category)]
    query = normalize_search_text(search)
    if not query:
        return matches
    stems = [_remove_article(word) for word in query.split()]

    def rank_match(sign: Sign) -> tuple[bool, bool]:
        texts = _get_search_texts(sign)
        is_exact = query in texts or " ".join(stems) in texts
        has_word_prefix = any(word.startswith(stems[0]) for word in " ".join(texts).split())
        return not is_exact, not has_word_prefix

    def is_match(sign: Sign) -> bool:
        text = " ".join(_get_search_texts(sign))
        return all(stem in text for stem in stems)

    return sorted(filter(is_match, matches), key=rank_match)


def _get_search_texts(sign: Sign) -> tuple[str, str]:
    return _normalize_text(sign.text_ar), _normalize_text(sign.text_en)


def _remove_article(word: str) -> str:
    # In a shorter word the same two letters can be its root, as in "الم" (pain).
    return word.removeprefix(_DEFINITE_ARTICLE) if len(word) > 3 else word


def save_sign(sign_id: str | None, text_ar: str, text_en: str, category: str) -> Sign:
    """Change the sign `sign_id`, or add one if it is None."""
    acquire_transaction_lock("vocabulary")
    previous = get_sign(sign_id) if sign_id else None
    sign = Sign(sign_id or f"custom-{uuid.uuid4().hex}", text_ar, text_en, category)
    if sign.accepts_contributions != (previous.accepts_contributions if previous else True):
        raise ConflictError("alphabet_fixed", "No sign can join or leave the letters category")
    if previous is None or _normalize_text(previous.text_ar) != _normalize_text(text_ar):
        _check_text_is_unique(sign)
    db.session.merge(VocabularyEntry(**vars(sign)))
    return sign


def _check_text_is_unique(sign: Sign) -> None:
    for other in load_signs().values():
        if _normalize_text(other.text_ar) == _normalize_text(sign.text_ar):
            message = f"The sign '{other.text_en}' already has the text {other.text_ar}"
            raise ConflictError("sign_text_in_use", message)


def delete_vocabulary_entry(sign_id: str) -> None:
    db.session.execute(delete(VocabularyEntry).filter_by(id=sign_id))
