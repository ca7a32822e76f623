"""Runs every fold and averages each figure over its folds."""

from collections import defaultdict
from concurrent.futures import ProcessPoolExecutor
from multiprocessing import get_context
from pathlib import Path
from statistics import fmean

from tqdm import tqdm

from anamel.recognition.evaluation.letter_folds import (
    FOLD_COUNT,
    evaluate_letter_clips,
    evaluate_letters,
)
from anamel.recognition.evaluation.word_folds import (
    STREAM_GAPS,
    create_test_streams,
    evaluate_known_words,
    evaluate_unknown_words,
)
from anamel.recognition.training.datasets import read_egyptian_paths, read_karsl_clips
from anamel.recognition.training.extraction import View, extract_landmarks, track_replays


def evaluate_accuracy(dataset_directory: Path, job_count: int) -> dict[str, float]:
    clips = read_karsl_clips(dataset_directory)
    signer_ids = sorted({clip.signer_id for clip in clips})
    # Filling the cache first keeps two folds from tracking the same clip.
    for view in View:
        extract_landmarks([clip.path for clip in clips], view, job_count)
    extract_landmarks(read_egyptian_paths(dataset_directory), View.ORIGINAL, job_count)
    for signer_id in signer_ids:
        for gap in STREAM_GAPS:
            track_replays(create_test_streams(clips, signer_id, gap), job_count)

    values_by_name = defaultdict(list)
    with ProcessPoolExecutor(job_count, mp_context=get_context("spawn")) as executor:
        futures = [
            executor.submit(evaluate_fold, dataset_directory, signer_id)
            for evaluate_fold in (evaluate_known_words, evaluate_unknown_words)
            for signer_id in signer_ids
        ]
        futures += [
            executor.submit(evaluate_letters, dataset_directory, fold) for fold in range(FOLD_COUNT)
        ]
        futures.append(executor.submit(evaluate_letter_clips, dataset_directory))
        for future in tqdm(futures, "Folds"):
            for name, value in future.result().items():
                values_by_name[name].append(value)
    return {name: fmean(values) for name, values in values_by_name.items()}
