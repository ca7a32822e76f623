import uuid

from anamel.features.providers.presence import clear_heartbeat
from anamel.features.providers.profiles import find_provider


def delete_user_account(user_id: uuid.UUID) -> None:
    """End the provider's presence. The rows cascade, and the documents are the user's media."""
    if provider := find_provider(user_id):
        clear_heartbeat(provider)
