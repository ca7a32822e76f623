import uuid

from anamel.features.contributions.models import Contribution
from anamel.features.signs.clips import delete_clips


def delete_user_data(user_id: uuid.UUID) -> None:
    """Running stream servers drop the deleted templates at their next poll."""
    delete_clips(Contribution, Contribution.user_id == user_id)
