"""Measurements of letters mode on signers absent from training."""

from collections import defaultdict
from pathlib import Path

import numpy as np

from anamel.recognition.evaluation.metrics import compute_rate
from anamel.recognition.evaluation.streams import recognize_sequence
from anamel.recognition.letter_recognizer import LetterRecognizer
from anamel.recognition.model import Model, load_model
from anamel.recognition.moving_letters import MOVING_LETTERS
from anamel.recognition.training.datasets import read_arsl21l_hands, read_karsl_clips
from anamel.recognition.training.extraction import View, extract_landmarks
from anamel.recognition.training.letter_training import convert_photo_hands, train_letter_classifier
from anamel.recognition.training.pipeline import load_letter_frames
from anamel.recognition.vocabulary import get_alphabet

FOLD_COUNT = 5


def evaluate_letter_clips(dataset_directory: Path) -> dict[str, float]:
    """Train on ArSL21L alone, and play every KArSL letter clip through the letter recognizer."""
    photos = convert_photo_hands(read_arsl21l_hands(dataset_directory))
    model = Model.from_parts(load_model().matcher, train_letter_classifier(photos, None))
    letter_ids = {sign.id for sign in get_alphabet()}
    clips = [clip for clip in read_karsl_clips(dataset_directory) if clip.sign_id in letter_ids]
    sequences = extract_landmarks([clip.path for clip in clips], View.ORIGINAL, job_count=1)
    results = defaultdict(list)
    for clip, sequence in zip(clips, sequences, strict=True):
        recognizer = LetterRecognizer(model)
        kind = "moving" if clip.sign_id in MOVING_LETTERS else "still"
        is_exact = recognize_sequence(recognizer, sequence) == [clip.sign_id]
        results[f"live_{kind}_letters_exact_rate"].append(is_exact)
    return {name: compute_rate(flags) for name, flags in results.items()}


def evaluate_letters(dataset_directory: Path, fold: int) -> dict[str, float]:
    """Test on every fifth ArSL21L signer. All 39 letters are candidates, though it has only 32."""
    hands = read_arsl21l_hands(dataset_directory)
    is_test = np.isin(hands.signer_ids, np.unique(hands.signer_ids)[fold::FOLD_COUNT])
    classifier = train_letter_classifier(
        convert_photo_hands(hands.select_hands(~is_test)),
        load_letter_frames(read_karsl_clips(dataset_directory), job_count=1),
    )
    test = convert_photo_hands(hands.select_hands(is_test))
    predictions = classifier.classify_hands(test.points, test.world_points).argmax(axis=1)
    return {"letters_top1_accuracy": float((predictions == test.labels).mean())}
