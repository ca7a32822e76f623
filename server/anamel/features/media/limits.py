"""What each kind of media may contain."""

from dataclasses import dataclass

from anamel.features.media.models import MediaKind

MEGABYTE = 1024 * 1024
# A recorder that stops at its limit overshoots by a few frames.
DURATION_TOLERANCE_MS = 500
MAX_VIDEO_SIDE = 4096
MAX_IMAGE_PIXEL_COUNT = 64_000_000


@dataclass(frozen=True)
class UploadLimits:
    max_megabytes: int
    # None for a photo.
    max_seconds: int | None = None


# A kind without an entry is created only by the server.
UPLOAD_LIMITS = {
    MediaKind.CONTRIBUTION: UploadLimits(50, max_seconds=10),
    MediaKind.PERSONAL_SIGN: UploadLimits(50, max_seconds=10),
    MediaKind.SUBMISSION: UploadLimits(100, max_seconds=30),
    MediaKind.QUIZ_VIDEO: UploadLimits(100, max_seconds=30),
    MediaKind.FEEDBACK: UploadLimits(200, max_seconds=120),
    MediaKind.LESSON_VIDEO: UploadLimits(500, max_seconds=600),
    MediaKind.INVITE_SOURCE: UploadLimits(500, max_seconds=600),
    MediaKind.QUIZ_IMAGE: UploadLimits(20),
    MediaKind.ID_DOCUMENT: UploadLimits(20),
    MediaKind.CERTIFICATE_PHOTO: UploadLimits(20),
}

# Other people watch these, so the worker converts them to an MP4 that every platform plays.
CONVERTED_KINDS = {
    MediaKind.CONTRIBUTION,
    MediaKind.SUBMISSION,
    MediaKind.QUIZ_VIDEO,
    MediaKind.FEEDBACK,
    MediaKind.LESSON_VIDEO,
}

# Only the admin console serves these.
ADMIN_ONLY_KINDS = {MediaKind.ID_DOCUMENT, MediaKind.CERTIFICATE_PHOTO, MediaKind.RECORDING}
