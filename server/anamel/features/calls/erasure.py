import uuid

from anamel.features.calls.recordings import build_participant_condition, delete_recordings


def delete_user_account(user_id: uuid.UUID) -> None:
    """Delete both sides of the user's calls: the other side's video repeats what was said."""
    delete_recordings(build_participant_condition(user_id))
