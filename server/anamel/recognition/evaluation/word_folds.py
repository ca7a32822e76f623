"""Leave-one-signer-out measurements of words mode. Each function trains without its test signer."""

from collections.abc import Collection, Sequence
from dataclasses import replace
from pathlib import Path

import numpy as np

from anamel.recognition.evaluation.metrics import (
    Outcome,
    compute_accuracy,
    compute_rate,
    count_word_errors,
)
from anamel.recognition.evaluation.streams import (
    Gap,
    JoinedStream,
    create_streams,
    recognize_sequence,
)
from anamel.recognition.landmarks import LandmarkSequence
from anamel.recognition.letters import LetterClassifier
from anamel.recognition.matching.matcher import SignMatcher
from anamel.recognition.matching.takeover import count_displaced_examples
from anamel.recognition.matching.trajectory import extract_sign
from anamel.recognition.model import Model
from anamel.recognition.training.datasets import KarslClip, read_egyptian_paths, read_karsl_clips
from anamel.recognition.training.extraction import View, extract_landmarks, track_replays
from anamel.recognition.training.matcher_training import train_matcher
from anamel.recognition.training.pipeline import load_training_clips
from anamel.recognition.word_recognizer import WordRecognizer

STREAM_GAPS = (Gap.REST, Gap.RAISED_PAUSE)
_FIRST_WORD_NUMBER = 71
_UNKNOWN_DIVISOR = 5
_TAKEOVER_CLIP_STRIDE = 4


def _is_word(clip: KarslClip) -> bool:
    return clip.sign_number >= _FIRST_WORD_NUMBER


def _is_unknown(clip: KarslClip) -> bool:
    return _is_word(clip) and clip.sign_number % _UNKNOWN_DIVISOR == 0


def split_clips(
    clips: Sequence[KarslClip], signer_id: str
) -> tuple[list[KarslClip], list[KarslClip]]:
    """Return the other signers' clips, and this signer's clips of the words that they cover."""
    training = [clip for clip in clips if clip.signer_id != signer_id]
    word_ids = {clip.sign_id for clip in training if _is_word(clip)}
    return training, [
        clip for clip in clips if clip.signer_id == signer_id and clip.sign_id in word_ids
    ]


def create_test_streams(clips: Sequence[KarslClip], signer_id: str, gap: Gap) -> list[JoinedStream]:
    core_clips = [clip for clip in clips if clip.signer_id == signer_id and clip.is_core_test]
    return create_streams(core_clips, gap)


def _restrict_matcher(matcher: SignMatcher, sign_ids: Collection[str]) -> SignMatcher:
    (index,) = matcher.indexes
    rows = np.flatnonzero(np.isin(index.sign_ids, list(sign_ids)))
    return replace(matcher, indexes=(index.select(rows),))


def _load_landmarks(clips: Sequence[KarslClip], view: View) -> list[LandmarkSequence]:
    return extract_landmarks([clip.path for clip in clips], view, job_count=1)


def _rank_sequence(matcher: SignMatcher, sequence: LandmarkSequence) -> dict[str, float]:
    sign = extract_sign(sequence)
    return matcher.rank_signs(sign) if sign else {}


def _classify_clips(
    matcher: SignMatcher, clips: Sequence[KarslClip], view: View = View.ORIGINAL
) -> list[Outcome]:
    return [
        Outcome(clip.sign_id, _rank_sequence(matcher, sequence))
        for clip, sequence in zip(clips, _load_landmarks(clips, view), strict=True)
    ]


def _recognize_stream(matcher: SignMatcher, sequence: LandmarkSequence) -> list[str]:
    model = Model.from_parts(matcher, LetterClassifier({}))
    return recognize_sequence(WordRecognizer(model), sequence)


def _measure_word_error_rate(matcher: SignMatcher, streams: Sequence[JoinedStream]) -> float:
    error_count = sum(
        count_word_errors(
            [clip.sign_id for clip in stream.clips], _recognize_stream(matcher, sequence)
        )
        for stream, sequence in zip(streams, track_replays(streams, job_count=1), strict=True)
    )
    return error_count / sum(len(stream.clips) for stream in streams)


def _measure_takeovers(matcher: SignMatcher, clips: Sequence[KarslClip]) -> dict[str, float]:
    signs = zip(clips, map(extract_sign, _load_landmarks(clips, View.ORIGINAL)), strict=True)
    found = [(clip.sign_id, sign) for clip, sign in signs if sign]
    return {
        "takeover_refusal_rate_for_right_label": compute_rate(
            [bool(count_displaced_examples(matcher, sign_id, sign)) for sign_id, sign in found]
        ),
        "takeover_refusal_rate_for_wrong_label": compute_rate(
            [bool(count_displaced_examples(matcher, "new-sign", sign)) for _, sign in found]
        ),
    }


def evaluate_known_words(dataset_directory: Path, signer_id: str) -> dict[str, float]:
    clips = read_karsl_clips(dataset_directory)
    training_clips, test_clips = split_clips(clips, signer_id)
    matcher = train_matcher(load_training_clips(training_clips, job_count=1))
    word_matcher = _restrict_matcher(matcher, {clip.sign_id for clip in clips if _is_word(clip)})
    core_matcher = _restrict_matcher(matcher, {clip.sign_id for clip in clips if clip.is_core_test})
    core_clips = [clip for clip in test_clips if clip.is_core_test]
    figures: dict[str, float] = {}
    for view in View:
        prefix = "" if view is View.ORIGINAL else f"{view}_"
        outcomes = _classify_clips(word_matcher, test_clips, view)
        confident = [outcome for outcome in outcomes if outcome.is_confident]
        precision = compute_accuracy(confident)
        figures |= {
            f"{prefix}core_top1_accuracy": compute_accuracy(
                _classify_clips(core_matcher, core_clips, view)
            ),
            f"{prefix}words_top1_accuracy": compute_accuracy(outcomes),
            f"{prefix}words_top5_accuracy": compute_accuracy(outcomes, top_count=5),
            f"{prefix}confident_precision": precision,
            f"{prefix}confident_recall": precision * len(confident) / len(outcomes),
        }
    for gap in STREAM_GAPS:
        prefix = "" if gap is Gap.REST else f"{gap}_"
        streams = create_test_streams(clips, signer_id, gap)
        figures[f"{prefix}stream_word_error_rate"] = _measure_word_error_rate(matcher, streams)
    figures["live_words_exact_rate"] = compute_rate(
        [
            _recognize_stream(matcher, sequence) == [clip.sign_id]
            for clip, sequence in zip(
                test_clips, _load_landmarks(test_clips, View.ORIGINAL), strict=True
            )
        ]
    )
    return figures | _measure_takeovers(matcher, test_clips[::_TAKEOVER_CLIP_STRIDE])


def evaluate_unknown_words(dataset_directory: Path, signer_id: str) -> dict[str, float]:
    """The unknown words are absent from the encoder's training as well as from the examples."""
    clips = read_karsl_clips(dataset_directory)
    training_clips, test_clips = split_clips(clips, signer_id)
    known_clips = [clip for clip in training_clips if not _is_unknown(clip)]
    matcher = _restrict_matcher(
        train_matcher(load_training_clips(known_clips, job_count=1)),
        {clip.sign_id for clip in known_clips if _is_word(clip)},
    )
    unknown_clips = [clip for clip in clips if clip.signer_id == signer_id and _is_unknown(clip)]
    egyptian_paths = read_egyptian_paths(dataset_directory)
    outcomes = _classify_clips(matcher, unknown_clips) + [
        Outcome("", _rank_sequence(matcher, sequence))
        for sequence in extract_landmarks(egyptian_paths, View.ORIGINAL, job_count=1)
    ]
    first_clips = {clip.sign_id: clip for clip in reversed(training_clips) if _is_unknown(clip)}
    contributions = load_training_clips(list(first_clips.values()), job_count=1)
    taught_matcher = matcher.add_signs(
        [clip.sign_id for clip in contributions], [clip.views[0] for clip in contributions]
    )
    return {
        "unknown_false_accept_rate": compute_rate([outcome.is_confident for outcome in outcomes]),
        "one_clip_learning_top1_accuracy": compute_accuracy(
            _classify_clips(taught_matcher, [clip for clip in test_clips if _is_unknown(clip)])
        ),
    }
