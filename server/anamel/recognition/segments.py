"""What a recognition session returns. Imports only the standard library."""

from collections.abc import Sequence
from dataclasses import dataclass
from enum import StrEnum
from typing import Self

MAX_ALTERNATIVE_COUNT = 4
CONFIDENCE_THRESHOLD = 0.5


class Mode(StrEnum):
    WORDS = "words"
    LETTERS = "letters"


class Framing(StrEnum):
    NOBODY = "nobody"
    """No signer. In words mode this includes a hand whose shoulders are out of view."""
    NO_HANDS = "no_hands"
    """A signer whose hands are out of view or at rest."""
    HANDS_VISIBLE = "hands_visible"


@dataclass(frozen=True)
class Candidate:
    sign_id: str
    text: str
    confidence: float

    def to_json(self) -> dict[str, object]:
        return {"signId": self.sign_id, "text": self.text, "confidence": round(self.confidence, 3)}


@dataclass(frozen=True)
class Segment(Candidate):
    t_ms: int
    """When the sign ended, on the clock of the pushed frames."""
    alternatives: tuple[Candidate, ...]
    starts_word: bool = True
    """False for a letter that continues the word of the previous letter."""

    @classmethod
    def from_ranking(
        cls, ranking: Sequence[Candidate], time_ms: float, *, starts_word: bool = True
    ) -> Self:
        best, *alternatives = ranking[: 1 + MAX_ALTERNATIVE_COUNT]
        return cls(
            best.sign_id,
            best.text,
            best.confidence,
            round(time_ms),
            tuple(alternatives),
            starts_word,
        )

    def to_json(self) -> dict[str, object]:
        """Return the command line's format, which leaves out `starts_word`."""
        alternatives = [alternative.to_json() for alternative in self.alternatives]
        return {**super().to_json(), "tMs": self.t_ms, "alternatives": alternatives}
