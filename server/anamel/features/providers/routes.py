import uuid
from datetime import date
from typing import Any

from flask_smorest import Blueprint

from anamel.core.config import get_config
from anamel.core.pagination import Page
from anamel.core.transactions import commit
from anamel.features.accounts.access import get_current_user, require_user
from anamel.features.providers import applications, directory, hours, profiles, schemas, services
from anamel.features.providers.models import MIN_RATE_PER_MINUTE, ProviderProfile, ServiceType

blueprint = Blueprint("providers", __name__)


@blueprint.get("/providers")
@require_user
@blueprint.arguments(schemas.ProviderQuerySchema, location="query")
@blueprint.response(200, schemas.ProviderPageSchema)
def list_providers(query: dict[str, Any]) -> Page:
    return directory.list_providers(get_current_user(), query)


@blueprint.get("/providers/availability")
@require_user
@blueprint.response(200, schemas.ProviderAvailabilitySchema)
def count_available_interpreters() -> dict[str, int]:
    return {"available_count": directory.count_available_interpreters(get_current_user())}


@blueprint.get("/providers/<uuid:provider_id>")
@require_user
@blueprint.response(200, schemas.ProviderSchema)
def get_provider(provider_id: uuid.UUID) -> dict[str, Any]:
    return directory.describe_provider(get_current_user(), provider_id)


def _describe_account(provider: ProviderProfile | None) -> dict[str, Any]:
    config = get_config()
    return {
        "profile": provider,
        "days_off": hours.list_days_off(provider, hours.get_local_date()) if provider else [],
        "terms": {
            "min_rate": MIN_RATE_PER_MINUTE,
            "max_rate": config.max_rate_per_minute,
            "max_emergency_rate": config.max_emergency_rate_per_minute,
            "commission_percent": config.commission_percent,
        },
    }


@blueprint.get("/me/provider")
@require_user
@blueprint.response(200, schemas.ProviderAccountSchema)
def get_account() -> dict[str, Any]:
    return _describe_account(profiles.find_provider(get_current_user().id))


@blueprint.post("/me/provider/application")
@require_user
@blueprint.arguments(schemas.ProviderApplicationInputSchema)
@blueprint.response(201, schemas.ProviderAccountSchema)
def submit_application(body: dict[str, Any]) -> dict[str, Any]:
    provider = applications.submit_application(get_current_user(), **body)
    commit()
    return _describe_account(provider)


@blueprint.put("/me/provider/profile")
@require_user
@blueprint.arguments(schemas.ProviderProfileInputSchema)
@blueprint.response(200, schemas.ProviderAccountSchema)
def update_profile(body: dict[str, Any]) -> dict[str, Any]:
    provider = profiles.update_profile(get_current_user(), body)
    commit()
    return _describe_account(provider)


@blueprint.patch("/me/provider/settings")
@require_user
@blueprint.arguments(schemas.ProviderSettingsInputSchema)
@blueprint.response(200, schemas.ProviderAccountSchema)
def update_settings(body: dict[str, bool]) -> dict[str, Any]:
    provider = services.update_settings(get_current_user(), **body)
    commit()
    return _describe_account(provider)


@blueprint.post("/me/provider/services")
@require_user
@blueprint.arguments(schemas.ServiceInputSchema)
@blueprint.response(200, schemas.ProviderAccountSchema)
def save_service(body: dict[str, Any]) -> dict[str, Any]:
    """Add the service of `type`, or change its rate and minimum duration."""
    provider = services.save_service(get_current_user(), body.pop("type"), **body)
    commit()
    return _describe_account(provider)


@blueprint.delete("/me/provider/services")
@require_user
@blueprint.arguments(schemas.ServiceTypeInputSchema, location="query")
@blueprint.response(200, schemas.ProviderAccountSchema)
def remove_service(query: dict[str, ServiceType]) -> dict[str, Any]:
    provider = services.remove_service(get_current_user(), query["type"])
    commit()
    return _describe_account(provider)


@blueprint.put("/me/provider/weekly-hours")
@require_user
@blueprint.arguments(schemas.WeeklyHoursInputSchema)
@blueprint.response(200, schemas.ProviderAccountSchema)
def replace_weekly_hours(body: dict[str, Any]) -> dict[str, Any]:
    provider = hours.replace_weekly_hours(get_current_user(), body["intervals"])
    commit()
    return _describe_account(provider)


@blueprint.post("/me/provider/days-off")
@require_user
@blueprint.arguments(schemas.DayOffInputSchema)
@blueprint.response(200, schemas.ProviderAccountSchema)
def add_day_off(body: dict[str, date]) -> dict[str, Any]:
    provider = hours.add_day_off(get_current_user(), body["day"])
    commit()
    return _describe_account(provider)


@blueprint.delete("/me/provider/days-off")
@require_user
@blueprint.arguments(schemas.DayOffInputSchema, location="query")
@blueprint.response(200, schemas.ProviderAccountSchema)
def remove_day_off(query: dict[str, date]) -> dict[str, Any]:
    provider = hours.remove_day_off(get_current_user(), query["day"])
    commit()
    return _describe_account(provider)
