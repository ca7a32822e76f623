"""An interpreter's services and rates, and the settings that depend on them."""

from sqlalchemy import select

from anamel.core.config import get_config
from anamel.core.database import db
from anamel.core.errors import ApiError, ConflictError
from anamel.features.accounts.models import User
from anamel.features.providers.models import (
    DEFAULT_MIN_MINUTES,
    MIN_RATE_PER_MINUTE,
    ProviderKind,
    ProviderProfile,
    Service,
    ServiceType,
)
from anamel.features.providers.presence import set_switched_on
from anamel.features.providers.profiles import lock_approved_provider


def can_take_emergency_calls(provider: ProviderProfile) -> bool:
    service = provider.find_service(ServiceType.INSTANT)
    return (
        provider.has_emergency_duty
        and service is not None
        and service.rate_per_minute <= get_config().max_emergency_rate_per_minute
    )


def _validate_rate(rate_per_minute: int) -> None:
    max_rate = get_config().max_rate_per_minute
    if not MIN_RATE_PER_MINUTE <= rate_per_minute <= max_rate:
        message = f"ratePerMinute {rate_per_minute} is outside {MIN_RATE_PER_MINUTE}..{max_rate}"
        raise ApiError("rate_out_of_range", message, field_errors={"ratePerMinute": [message]})


def _validate_emergency_rate(rate_per_minute: int) -> None:
    max_rate = get_config().max_emergency_rate_per_minute
    if rate_per_minute > max_rate:
        message = f"Emergency duty needs ratePerMinute <= {max_rate}, got {rate_per_minute}"
        raise ConflictError("emergency_rate_too_high", message)


def _require_instant_service(provider: ProviderProfile) -> Service:
    service = provider.find_service(ServiceType.INSTANT)
    if service is None:
        message = f"Provider {provider.user_id} has no instant service"
        raise ConflictError("instant_service_required", message)
    return service


def save_service(
    user: User,
    service_type: ServiceType,
    rate_per_minute: int,
    min_minutes: int = DEFAULT_MIN_MINUTES,
) -> ProviderProfile:
    provider = lock_approved_provider(user, ProviderKind.INTERPRETER)
    _validate_rate(rate_per_minute)
    if service_type is ServiceType.INSTANT and provider.has_emergency_duty:
        _validate_emergency_rate(rate_per_minute)

    identity = {"provider_id": user.id, "type": service_type}
    service = db.session.scalar(select(Service).filter_by(**identity)) or Service(**identity)
    service.rate_per_minute = rate_per_minute
    service.min_minutes = min_minutes
    service.is_active = True
    db.session.add(service)
    db.session.expire(provider, ["services"])
    return provider


def remove_service(user: User, service_type: ServiceType) -> ProviderProfile:
    provider = lock_approved_provider(user, ProviderKind.INTERPRETER)
    if service := provider.find_service(service_type):
        service.is_active = False
        db.session.expire(provider, ["services"])
    if service_type is ServiceType.INSTANT:
        provider.has_emergency_duty = False
        set_switched_on(provider, False)
    return provider


def update_settings(
    user: User,
    is_switched_on: bool | None = None,
    has_emergency_duty: bool | None = None,
    accepts_automatically: bool | None = None,
) -> ProviderProfile:
    """Change the settings that are not None."""
    provider = lock_approved_provider(user, ProviderKind.INTERPRETER)
    if is_switched_on:
        _require_instant_service(provider)
    if has_emergency_duty:
        _validate_emergency_rate(_require_instant_service(provider).rate_per_minute)

    if has_emergency_duty is not None:
        provider.has_emergency_duty = has_emergency_duty
    if accepts_automatically is not None:
        provider.accepts_automatically = accepts_automatically
    if is_switched_on is not None:
        set_switched_on(provider, is_switched_on)
    return provider
