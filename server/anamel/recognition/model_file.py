"""The base model as one NumPy archive, without pickle."""

from collections.abc import Mapping
from pathlib import Path

import numpy as np

from anamel.recognition.landmarks import Array
from anamel.recognition.letters import LetterClassifier
from anamel.recognition.matching.encoder import Embeddings, Encoder
from anamel.recognition.matching.index import ExampleIndex
from anamel.recognition.matching.matcher import SignMatcher

MODEL_PATH = Path(__file__).parent / "data" / "model.npz"


def write_model_file(path: Path, matcher: SignMatcher, letter_classifier: LetterClassifier) -> None:
    (index,) = matcher.indexes
    step_scales = np.abs(index.embeddings.steps).max(axis=-1, keepdims=True) / 127
    groups = {
        "letters": letter_classifier.parameters,
        "projection": matcher.encoder.projection,
        "network": matcher.encoder.network or {},
        "index": {
            "sign_ids": index.sign_ids,
            "steps": np.round(index.embeddings.steps / step_scales).astype(np.int8),
            "step_scales": step_scales,
            "weights": index.embeddings.weights,
            "was_mirrored": index.was_mirrored,
            "offsets": index.offsets,
        },
    }
    arrays = {
        f"{group_name}/{name}": array.astype(np.float16) if array.dtype.kind == "f" else array
        for group_name, group in groups.items()
        for name, array in group.items()
    }
    np.savez_compressed(path, **arrays)


def read_model_file(path: Path) -> tuple[SignMatcher, LetterClassifier]:
    groups: dict[str, dict[str, Array]] = {}
    with np.load(path, allow_pickle=False) as archive:
        for key, array in archive.items():
            group_name, name = key.split("/")
            group = groups.setdefault(group_name, {})
            group[name] = array.astype(np.float32) if array.dtype.kind == "f" else array
    encoder = Encoder(groups.get("network"), groups["projection"])
    matcher = SignMatcher(encoder, (_create_index(groups["index"]),))
    return matcher, LetterClassifier(groups["letters"])


def _create_index(arrays: Mapping[str, Array]) -> ExampleIndex:
    embeddings = Embeddings(arrays["steps"] * arrays["step_scales"], arrays["weights"])
    return ExampleIndex(arrays["sign_ids"], embeddings, arrays["was_mirrored"], arrays["offsets"])
