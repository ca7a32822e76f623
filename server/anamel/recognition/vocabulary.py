"""The signs that the base model knows. Imports only the standard library."""

import csv
from collections.abc import Mapping
from dataclasses import dataclass
from enum import StrEnum
from functools import cache
from importlib.resources import files
from types import MappingProxyType


class Category(StrEnum):
    NUMBERS = "numbers"
    LETTERS = "letters"
    HEALTH = "health"
    VERBS = "verbs"
    FAMILY = "family"
    CHARACTERISTICS = "characteristics"
    DIRECTIONS = "directions"
    SOCIAL = "social"
    HOME = "home"
    RELIGION = "religion"
    PROFESSIONS = "professions"


@dataclass(frozen=True)
class Sign:
    id: str
    arabic: str
    english: str
    category: Category


@cache
def load_vocabulary() -> Mapping[str, Sign]:
    """Return all signs by id, in KArSL's order."""
    path = files("anamel.recognition") / "data" / "vocabulary.csv"
    rows = csv.DictReader(path.read_text(encoding="utf-8").splitlines())
    signs = (
        Sign(row["id"], row["arabic"], row["english"], Category(row["category"])) for row in rows
    )
    return MappingProxyType({sign.id: sign for sign in signs})


def get_alphabet() -> list[Sign]:
    """Return the signs of letters mode. Every other sign belongs to words mode."""
    return [sign for sign in load_vocabulary().values() if sign.category is Category.LETTERS]
