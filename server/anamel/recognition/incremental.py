"""Adds and removes examples without embedding the others again. Needs only NumPy."""

from collections.abc import Sequence
from dataclasses import dataclass, replace

import numpy as np

from anamel.recognition.matching.encoder import Embeddings
from anamel.recognition.matching.index import ExampleIndex
from anamel.recognition.model import Model
from anamel.recognition.template import Template


@dataclass(frozen=True)
class EmbeddedExample:
    sign_id: str
    index: ExampleIndex
    """One row, which depends only on the base model and never on other added examples."""


def embed_example(base_model: Model, sign_id: str, template: Template) -> EmbeddedExample:
    matcher = base_model.matcher.add_signs([sign_id], [template.sign])
    return EmbeddedExample(sign_id, matcher.indexes[-1])


def combine_examples(base_model: Model, examples: Sequence[EmbeddedExample]) -> Model:
    """Return `base_model` with `examples` as one index. The caller supplies new signs' texts."""
    if not examples:
        return base_model
    rows = [example.index for example in examples]
    embedding_arrays = zip(*(row.embeddings for row in rows), strict=True)
    index = ExampleIndex(
        np.concatenate([row.sign_ids for row in rows]),
        Embeddings(*map(np.concatenate, embedding_arrays)),
        np.concatenate([row.was_mirrored for row in rows]),
        np.concatenate([row.offsets for row in rows]),
    )
    matcher = replace(base_model.matcher, indexes=(*base_model.matcher.indexes, index))
    return replace(base_model, matcher=matcher)
