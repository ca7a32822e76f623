import uuid

from anamel.features.bookings.lifecycle import refund_provider_bookings
from anamel.features.providers.applications import mark_provider_suspended


def suspend_provider(provider_id: uuid.UUID, reason: str) -> None:
    """Unlist the provider and refund every open booking, under the provider's lock."""
    mark_provider_suspended(provider_id, reason)
    refund_provider_bookings(provider_id)
