"""Video commands for the end-to-end tests: `python -m tests.media.commands`."""

import json
from pathlib import Path

import av
import click
import numpy as np
from PIL import Image

from tests.media.factories import build_video, read_first_frame


@click.group()
def commands():
    pass


@commands.command()
@click.argument("path", type=Path)
@click.argument("seconds", type=int)
def write_video(path, seconds):
    """Write a portrait clip of one frame a second."""
    frame_times_ms = range(0, seconds * 1000 + 1, 1000)
    path.write_bytes(build_video(size=(180, 320), frame_times_ms=frame_times_ms))


@commands.command()
@click.argument("video_path", type=Path)
@click.argument("overlay_path", type=Path)
def compare_overlay(video_path, overlay_path):
    """Print the duration, and the mean colour difference over the overlay's opaque pixels."""
    overlay = np.asarray(Image.open(overlay_path), dtype=int)
    frame = np.asarray(read_first_frame(video_path.read_bytes()), dtype=int)
    difference = np.abs(frame - overlay[..., :3])[overlay[..., 3] == 255].mean()
    with av.open(str(video_path)) as container:
        seconds = container.duration / av.time_base
    print(json.dumps({"seconds": seconds, "meanDifference": difference}))


if __name__ == "__main__":
    commands()
