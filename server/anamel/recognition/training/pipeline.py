"""From the dataset directory to the model and animation files."""

from collections import defaultdict
from collections.abc import Collection, Sequence
from contextlib import suppress
from pathlib import Path

import numpy as np

from anamel.recognition.animation import (
    ANIMATIONS_PATH,
    Animation,
    create_animation,
    write_animations,
)
from anamel.recognition.errors import NoHandsError, NoSignError
from anamel.recognition.matching.trajectory import extract_sign, get_raised_weights
from anamel.recognition.model_file import MODEL_PATH, write_model_file
from anamel.recognition.template import Template
from anamel.recognition.training.datasets import KarslClip, read_arsl21l_hands, read_karsl_clips
from anamel.recognition.training.encoder_training import TrainingClip
from anamel.recognition.training.extraction import View, extract_landmarks
from anamel.recognition.training.letter_training import (
    LetterSamples,
    convert_letter_clips,
    convert_photo_hands,
    train_letter_classifier,
)
from anamel.recognition.training.matcher_training import create_empty_matcher, train_matcher
from anamel.recognition.vocabulary import get_alphabet

# Kept out of the committed model, so that end-to-end tests can play clips it has never seen.
HELD_OUT_CLIP_NAMES = (
    "0238_01_1.mp4",
    "0272_01_3.mp4",
    "0289_01_1.mp4",
    "0293_01_1.mp4",
    "0250_02_2.mp4",
)
# The only clips of "mattress" (the signer stands up) and "suitcase" (the hand is out of view).
_UNUSABLE_CLIP_NAMES = ("0307_02_1.mp4", "0353_02_1.mp4")
TRAINING_VIEWS = (View.ORIGINAL, View.MIRRORED, View.CLOSE_PORTRAIT)


def load_training_clips(clips: Sequence[KarslClip], job_count: int) -> list[TrainingClip]:
    """Return the clips in which the tracker finds a sign."""
    paths = [clip.path for clip in clips]
    sequences_by_view = [extract_landmarks(paths, view, job_count) for view in TRAINING_VIEWS]
    training_clips = []
    for clip, *sequences in zip(clips, *sequences_by_view, strict=True):
        signs = [
            sign.mirror() if view is View.MIRRORED else sign
            for view, sign in zip(TRAINING_VIEWS, map(extract_sign, sequences), strict=True)
            if sign
        ]
        if signs and clip.path.name not in _UNUSABLE_CLIP_NAMES:
            training_clips.append(TrainingClip(clip.sign_id, clip.signer_id, signs))
    return training_clips


def load_letter_frames(clips: Sequence[KarslClip], job_count: int) -> LetterSamples:
    letter_ids = {sign.id for sign in get_alphabet()}
    letters = [clip for clip in clips if clip.sign_id in letter_ids]
    paths = [clip.path for clip in letters]
    return convert_letter_clips(
        [
            (clip.sign_id, sequence)
            for view in TRAINING_VIEWS
            for clip, sequence in zip(
                letters, extract_landmarks(paths, view, job_count), strict=True
            )
        ]
    )


def _create_animations(clips: Sequence[KarslClip], job_count: int) -> dict[str, Animation]:
    templates_by_sign: dict[str, list[Template]] = defaultdict(list)
    clips = [clip for clip in clips if clip.path.name not in _UNUSABLE_CLIP_NAMES]
    paths = [clip.path for clip in clips]
    for clip, sequence in zip(
        clips, extract_landmarks(paths, View.ORIGINAL, job_count), strict=True
    ):
        with suppress(NoHandsError, NoSignError):
            template = Template(sequence)
            templates_by_sign[clip.sign_id].append(template)
    return {
        sign_id: create_animation(max(templates, key=_measure_tracking_quality))
        for sign_id, templates in templates_by_sign.items()
    }


def _measure_tracking_quality(template: Template) -> float:
    """Return the mean score of the raised hands, with a small bonus for a longer take."""
    sign = template.sign
    mean_score = np.average(sign.scores, weights=get_raised_weights(sign.positions))
    return float(mean_score + 0.01 * min(len(sign.scores), 15))


def train_model_files(
    dataset_directory: Path, dataset_names: Collection[str], output_directory: Path, job_count: int
) -> None:
    photos = clip_frames = None
    matcher, animations = create_empty_matcher(), {}
    if "arsl21l" in dataset_names:
        photos = convert_photo_hands(read_arsl21l_hands(dataset_directory))
    if "karsl" in dataset_names:
        all_clips = read_karsl_clips(dataset_directory)
        clips = [clip for clip in all_clips if clip.path.name not in HELD_OUT_CLIP_NAMES]
        matcher = train_matcher(load_training_clips(clips, job_count))
        clip_frames = load_letter_frames(clips, job_count)
        animations = _create_animations(clips, job_count)
    letter_classifier = train_letter_classifier(photos, clip_frames)
    output_directory.mkdir(parents=True, exist_ok=True)
    write_model_file(output_directory / MODEL_PATH.name, matcher, letter_classifier)
    write_animations(output_directory / ANIMATIONS_PATH.name, animations)
