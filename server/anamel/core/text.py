"""Normalization of typed text."""

import re
import unicodedata

_ARABIC_LETTER_VARIANTS = str.maketrans({"ٱ": "ا", "ى": "ي", "ة": "ه", "ـ": None})


def normalize_digits(text: str) -> str:
    """Replace the decimal digits of every script with ASCII digits."""
    return re.sub(r"\d", lambda match: str(int(match[0])), text)


def remove_invisible_characters(text: str) -> str:
    """Remove whitespace and format characters, such as the direction marks of pasted text."""
    return "".join(c for c in text if not c.isspace() and unicodedata.category(c) != "Cf")


def normalize_search_text(text: str) -> str:
    """Fold case, diacritics, hamza forms, tatweel and digits, so that spellings compare equal."""
    decomposed = unicodedata.normalize("NFKD", text.casefold())
    letters = "".join(c for c in decomposed if unicodedata.category(c) not in ("Mn", "Cf"))
    return " ".join(normalize_digits(letters).translate(_ARABIC_LETTER_VARIANTS).split())
