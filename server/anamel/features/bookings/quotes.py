"""What a user may order from a provider, and at which price."""

import uuid
from datetime import datetime, timedelta

from anamel.core.clock import get_current_time
from anamel.core.database import db
from anamel.core.errors import ApiError, ConflictError
from anamel.features.accounts.models import User
from anamel.features.bookings.models import BookingMode, Quote
from anamel.features.bookings.offers import get_offers
from anamel.features.bookings.slots import is_period_free, is_within_working_hours
from anamel.features.moderation.operations import is_blocked
from anamel.features.providers.models import ProviderKind, ProviderProfile, Service, ServiceType
from anamel.features.providers.presence import is_provider_available
from anamel.features.providers.profiles import get_provider, is_approved
from anamel.features.providers.services import can_take_emergency_calls

QUOTE_LIFETIME = timedelta(minutes=10)
# An instant call holds the calendar for this much longer than its block, to pay and to ring.
CALL_SETUP_MARGIN = timedelta(minutes=2)

_SERVICE_TYPES = {
    BookingMode.INSTANT: ServiceType.INSTANT,
    BookingMode.REMOTE: ServiceType.REMOTE_BOOKING,
    BookingMode.IN_PERSON: ServiceType.IN_PERSON,
}


def create_quote(
    user: User,
    provider_id: uuid.UUID,
    mode: BookingMode,
    duration_min: int,
    start_at: datetime | None = None,
    is_emergency: bool = False,
) -> Quote:
    offers = get_offers(user)
    quote = Quote(
        user_id=user.id,
        provider_id=provider_id,
        mode=mode,
        is_emergency=is_emergency,
        start_at=start_at,
        duration_min=duration_min,
        has_discount=offers.has_discount,
        free_minutes=offers.emergency_minutes_left if is_emergency else 0,
        expires_at=get_current_time() + QUOTE_LIFETIME,
    )
    service = validate_order(quote, get_provider(provider_id))
    if mode != BookingMode.INSTANT and duration_min < service.min_minutes:
        message = f"durationMin {duration_min} is below minMinutes {service.min_minutes}"
        raise ApiError("duration_too_short", message, details={"minutes": service.min_minutes})
    quote.rate_per_minute = service.rate_per_minute
    db.session.add(quote)
    db.session.flush()
    return quote


def get_period(quote: Quote) -> tuple[datetime, datetime]:
    duration = timedelta(minutes=quote.duration_min)
    if quote.start_at:
        return quote.start_at, quote.start_at + duration
    now = get_current_time()
    return now, now + duration + CALL_SETUP_MARGIN


def validate_order(quote: Quote, provider: ProviderProfile) -> Service:
    """Refuse an order that `provider` cannot take now, and return the service that it buys."""
    if provider.user_id == quote.user_id:
        raise ConflictError("self_booking", "providerId must not be the signed-in user")
    service = provider.find_service(_SERVICE_TYPES[quote.mode])
    if (
        service is None
        or not is_approved(provider, ProviderKind.INTERPRETER)
        or is_blocked(quote.user_id, provider.user_id)
        or (quote.is_emergency and not can_take_emergency_calls(provider))
        or (quote.mode == BookingMode.INSTANT and not is_provider_available(provider))
    ):
        message = f"Provider {provider.user_id} cannot take this {quote.mode} booking"
        raise ConflictError("provider_unavailable", message)

    is_free = is_period_free(provider.user_id, *get_period(quote))
    if quote.start_at is None:
        if not is_free:
            message = f"Provider {provider.user_id} has a booking within {quote.duration_min} min"
            raise ConflictError("provider_booked_soon", message)
    elif not (is_free and is_within_working_hours(provider, quote.start_at, quote.duration_min)):
        raise ConflictError("slot_unavailable", f"startAt {quote.start_at} is not a free slot")
    return service
