"""Errors that callers of the recognizer handle. `code` is stable and safe to send to a client."""


class RecognitionError(Exception):
    code = "recognition_failed"


class InvalidVideoError(RecognitionError):
    """The file is missing, is not MP4, MOV or WebM, or has no decodable video stream."""

    code = "invalid_video"


class VideoTooLongError(RecognitionError):
    code = "video_too_long"


class NoHandsError(RecognitionError):
    code = "no_hands"


class NoSignError(RecognitionError):
    """Hands are visible, but they stay at rest or the signer's shoulders are out of view."""

    code = "no_sign"


class InvalidFrameError(RecognitionError):
    code = "invalid_frame"


class InvalidTemplateError(RecognitionError):
    code = "invalid_template"
