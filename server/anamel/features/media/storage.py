"""The layout of MEDIA_DIRECTORY: one directory per Media row."""

import shutil
import tempfile
import uuid
from contextlib import suppress
from enum import StrEnum
from pathlib import Path

from anamel.core.config import get_config


class Variant(StrEnum):
    ORIGINAL = "original"
    PLAYBACK = "playback.mp4"
    POSTER = "poster.jpg"


def get_media_directory(media_id: uuid.UUID) -> Path:
    return get_config().media_directory / media_id.hex[:2] / media_id.hex


def get_media_path(media_id: uuid.UUID, variant: Variant = Variant.ORIGINAL) -> Path:
    return get_media_directory(media_id) / variant


def get_temporary_root() -> Path:
    root = get_config().media_directory / "tmp"
    root.mkdir(parents=True, exist_ok=True)
    return root


def create_temporary_directory() -> tempfile.TemporaryDirectory[str]:
    """Create it on the media volume, from which a finished file moves into place atomically."""
    return tempfile.TemporaryDirectory(dir=get_temporary_root())


def move_into_storage(path: Path, media_id: uuid.UUID, variant: Variant) -> None:
    get_media_directory(media_id).mkdir(parents=True, exist_ok=True)
    shutil.move(path, get_media_path(media_id, variant))


def remove_directory(directory: Path) -> None:
    with suppress(FileNotFoundError):
        shutil.rmtree(directory)
