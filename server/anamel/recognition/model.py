"""The recognition model: the trained base, plus any examples added to it. Needs only NumPy."""

from collections.abc import Iterable, Mapping
from dataclasses import dataclass, replace
from functools import cache
from heapq import nlargest
from operator import itemgetter
from pathlib import Path

from anamel.recognition.letters import LetterClassifier
from anamel.recognition.matching.matcher import SignMatcher
from anamel.recognition.matching.takeover import count_displaced_examples
from anamel.recognition.model_file import MODEL_PATH, read_model_file
from anamel.recognition.segments import MAX_ALTERNATIVE_COUNT, Candidate
from anamel.recognition.template import Example, Template
from anamel.recognition.vocabulary import get_alphabet, load_vocabulary


@dataclass(frozen=True)
class Takeover:
    sign_id: str
    text: str
    example_count: int


@dataclass(frozen=True, eq=False)
class Model:
    """Immutable, so any number of threads and sessions can share one."""

    matcher: SignMatcher
    letter_classifier: LetterClassifier
    texts: Mapping[str, str]

    @classmethod
    def from_parts(cls, matcher: SignMatcher, letter_classifier: LetterClassifier) -> "Model":
        texts = {sign.id: sign.arabic for sign in load_vocabulary().values()}
        return cls(matcher, letter_classifier, texts)

    def add_examples(self, examples: Iterable[Example]) -> "Model":
        """Return a model that also knows `examples`, and shares this one's arrays.

        Examples of the alphabet are ignored: letters mode does not learn from templates.
        """
        letter_ids = {sign.id for sign in get_alphabet()}
        words = [example for example in examples if example.sign_id not in letter_ids]
        if not words:
            return self
        matcher = self.matcher.add_signs(
            [example.sign_id for example in words], [example.template.sign for example in words]
        )
        new_texts = {example.sign_id: example.text for example in words}
        return replace(self, matcher=matcher, texts={**new_texts, **self.texts})

    def rank_template(self, template: Template) -> list[Candidate]:
        """Return the five signs of words mode that `template` most resembles, best first."""
        return self.create_candidates(self.matcher.rank_signs(template.sign))

    def find_takeovers(self, sign_id: str, template: Template) -> list[Takeover]:
        """Return the other signs that adding `template` as `sign_id` would harm, worst first."""
        counts = count_displaced_examples(self.matcher, sign_id, template.sign)
        return [
            Takeover(owner_id, self.texts[owner_id], count)
            for owner_id, count in counts.most_common()
        ]

    def create_candidates(self, confidences: Mapping[str, float]) -> list[Candidate]:
        best = nlargest(1 + MAX_ALTERNATIVE_COUNT, confidences.items(), key=itemgetter(1))
        return [Candidate(sign_id, self.texts[sign_id], confidence) for sign_id, confidence in best]


@cache
def load_model(path: Path = MODEL_PATH) -> Model:
    """Return the base model, read once per process."""
    return Model.from_parts(*read_model_file(path))
