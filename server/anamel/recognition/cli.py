"""The `anamel-recognition` command. Each subcommand imports its heavy dependencies itself."""

import json
import os
from pathlib import Path

import click

from anamel.recognition.errors import RecognitionError
from anamel.recognition.model import load_model
from anamel.recognition.model_file import MODEL_PATH
from anamel.recognition.segments import Mode
from anamel.recognition.session import translate_video

_DATASET_NAMES = ("karsl", "arsl21l")

_datasets_option = click.option(
    "--datasets",
    "dataset_directory",
    envvar="SIGN_DATASET_DIR",
    show_envvar=True,
    required=True,
    type=click.Path(exists=True, file_okay=False, path_type=Path),
    help="Directory that holds karsl/, arsl21l/ and egyptian/.",
)
_json_option = click.option("--json", "is_json", is_flag=True, help="Print one JSON object.")
_jobs_option = click.option(
    "--jobs",
    "job_count",
    type=click.IntRange(min=1),
    default=max(1, (os.cpu_count() or 1) - 1),
    help="Worker processes. Defaults to all cores but one.",
)


@click.group()
def main() -> None:
    """Translate, train and measure Arabic Sign Language recognition."""


@main.command("translate")
@click.option("--mode", type=click.Choice([mode.value for mode in Mode]), default=Mode.WORDS.value)
@click.argument("videos", nargs=-1, required=True, metavar="VIDEO...")
def translate_videos(mode: str, videos: tuple[str, ...]) -> None:
    """Print one JSON line of segments per video. Exits with 1 if any file is unreadable."""
    has_failed = False
    for video in videos:
        try:
            segments = translate_video(load_model(), Mode(mode), Path(video))
        except RecognitionError as error:
            has_failed = True
            click.echo(f"Error: {error}", err=True)
            continue
        result = {"path": video, "segments": [segment.to_json() for segment in segments]}
        click.echo(json.dumps(result, ensure_ascii=False))
    if has_failed:
        raise SystemExit(1)


@main.command("train")
@_datasets_option
@click.option(
    "--include",
    "dataset_names",
    type=click.Choice(_DATASET_NAMES),
    multiple=True,
    default=_DATASET_NAMES,
    help="A data set to train on; repeat for several. Defaults to all.",
)
@click.option(
    "--output",
    "output_directory",
    type=click.Path(file_okay=False, path_type=Path),
    default=MODEL_PATH.parent,
    help="Where to write model.npz and animations.npz. Defaults to the package's data directory.",
)
@_jobs_option
def train_model(
    dataset_directory: Path, dataset_names: tuple[str, ...], output_directory: Path, job_count: int
) -> None:
    """Build the model and the dictionary's animations from the data sets."""
    from anamel.recognition.training.pipeline import train_model_files

    train_model_files(dataset_directory, dataset_names, output_directory, job_count)
    click.echo(f"Wrote the model to {output_directory}")


@main.command("evaluate")
@_datasets_option
@_json_option
@_jobs_option
def evaluate_model(dataset_directory: Path, is_json: bool, job_count: int) -> None:
    """Measure accuracy on unseen signers, training a new model for each fold."""
    from anamel.recognition.evaluation.accuracy import evaluate_accuracy

    _print_figures(evaluate_accuracy(dataset_directory, job_count), is_json)


@main.command("benchmark")
@_datasets_option
@_json_option
def benchmark_model(dataset_directory: Path, is_json: bool) -> None:
    """Measure the CPU time, latency and memory of the committed model."""
    from anamel.recognition.evaluation.benchmark import run_benchmark

    _print_figures(run_benchmark(dataset_directory), is_json)


def _print_figures(figures: dict[str, float], is_json: bool) -> None:
    rounded = {name: round(value, 4) for name, value in figures.items()}
    lines = [f"{name:<44}{value}" for name, value in rounded.items()]
    click.echo(json.dumps(rounded) if is_json else "\n".join(lines))
