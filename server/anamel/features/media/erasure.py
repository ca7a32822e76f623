import uuid

from anamel.features.media.deletion import delete_media_where
from anamel.features.media.models import Media, MediaKind


def delete_user_data(user_id: uuid.UUID) -> None:
    """Delete the sign clips that were uploaded but never submitted."""
    delete_media_where(
        Media.owner_id == user_id,
        Media.kind.in_([MediaKind.CONTRIBUTION, MediaKind.PERSONAL_SIGN]),
        Media.expires_at.is_not(None),
    )
