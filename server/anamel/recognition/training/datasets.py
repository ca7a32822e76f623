"""Readers for the KArSL, ArSL21L and Egyptian directories under one dataset directory."""

import csv
from dataclasses import dataclass
from pathlib import Path

import numpy as np

from anamel.recognition.landmarks import Array


@dataclass(frozen=True)
class KarslClip:
    path: Path
    sign_number: int
    signer_id: str
    is_core_test: bool

    @property
    def sign_id(self) -> str:
        return f"karsl-{self.sign_number}"


@dataclass(frozen=True)
class LetterHands:
    """Single hands that form a letter. All arrays share their first axis."""

    points: Array
    world_points: Array
    letters: Array
    signer_ids: Array

    def select_hands(self, index: Array) -> "LetterHands":
        return LetterHands(
            self.points[index],
            self.world_points[index],
            self.letters[index],
            self.signer_ids[index],
        )


def _read_rows(path: Path) -> list[dict[str, str]]:
    with path.open(encoding="utf-8", newline="") as file:
        return list(csv.DictReader(file))


def read_karsl_clips(dataset_directory: Path) -> list[KarslClip]:
    directory = dataset_directory / "karsl"
    return [
        KarslClip(
            directory / row["file"],
            int(row["sign_id"]),
            row["signer_id"],
            row["is_core_test"] == "1",
        )
        for row in _read_rows(directory / "clips.csv")
    ]


def read_egyptian_paths(dataset_directory: Path) -> list[Path]:
    directory = dataset_directory / "egyptian"
    return [directory / row["file"] for row in _read_rows(directory / "clips.csv")]


def read_arsl21l_hands(dataset_directory: Path) -> LetterHands:
    with np.load(dataset_directory / "arsl21l" / "landmarks.npz") as arrays:
        return LetterHands(
            arrays["landmarks"], arrays["world_landmarks"], arrays["letter"], arrays["signer_id"]
        )
