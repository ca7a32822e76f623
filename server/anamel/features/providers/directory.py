"""The providers that a user can see: approved, and not blocked in either direction."""

import uuid
from dataclasses import dataclass, replace
from typing import Any, cast

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.orm import selectinload

from anamel.core.config import get_config
from anamel.core.database import db
from anamel.core.errors import NotFoundError
from anamel.core.pagination import Page, PageQuery, paginate
from anamel.core.text import normalize_search_text
from anamel.features.accounts.models import User
from anamel.features.moderation.operations import is_blocked, select_blocked_user_ids
from anamel.features.providers.models import ProviderProfile, ProviderStatus, Service, ServiceType
from anamel.features.providers.presence import (
    build_availability_condition,
    get_available_ids,
    is_provider_available,
)
from anamel.features.providers.profiles import get_approved_provider

_ARRAY_FILTER_COLUMNS = {
    "kind": ProviderProfile.kinds,
    "sign_language": ProviderProfile.sign_languages,
    "spoken_language": ProviderProfile.spoken_languages,
}


@dataclass(frozen=True)
class ListedProvider:
    profile: ProviderProfile
    is_available: bool


def _build_conditions(user: User, filters: dict[str, Any]) -> list[ColumnElement[bool]]:
    conditions = [
        ProviderProfile.status == ProviderStatus.APPROVED,
        ProviderProfile.user_id.not_in(select_blocked_user_ids(user.id)),
    ]
    for name, column in _ARRAY_FILTER_COLUMNS.items():
        if name in filters:
            conditions.append(column.contains([filters[name].value]))
    if "gender" in filters:
        conditions.append(ProviderProfile.gender == filters["gender"])
    for word in normalize_search_text(filters.get("search", "")).split():
        conditions.append(ProviderProfile.search_name.contains(word, autoescape=True))
    if "service_type" in filters:
        conditions.append(ProviderProfile.services.any(Service.type == filters["service_type"]))
    if filters.get("emergency"):
        is_within_cap = Service.rate_per_minute <= get_config().max_emergency_rate_per_minute
        conditions += [
            ProviderProfile.has_emergency_duty.expression,
            ProviderProfile.services.any((Service.type == ServiceType.INSTANT) & is_within_cap),
        ]
    if filters.get("available"):
        conditions.append(build_availability_condition())
    # These filters list providers to book, and nobody books themselves.
    if any(filters.get(name) for name in ("service_type", "emergency", "available")):
        conditions.append(ProviderProfile.user_id != user.id)
    return conditions


def list_providers(user: User, query: dict[str, Any]) -> Page:
    """Return the providers that match the filters in `query`, best rated first."""
    statement = (
        select(ProviderProfile)
        .where(*_build_conditions(user, query))
        .options(selectinload(ProviderProfile.services))
    )
    page = paginate(
        statement,
        cast(PageQuery, query),
        ProviderProfile.rating_score,
        ProviderProfile.rating_count,
        ProviderProfile.user_id,
    )
    available_ids = get_available_ids(page.items)
    items = [ListedProvider(profile, profile.user_id in available_ids) for profile in page.items]
    return replace(page, items=items)


def get_listed_provider(user: User, provider_id: uuid.UUID) -> ListedProvider:
    profile = get_approved_provider(provider_id)
    if is_blocked(user.id, provider_id):
        raise NotFoundError("Provider", provider_id)
    return ListedProvider(profile, is_provider_available(profile))


def count_available_interpreters(user: User) -> int:
    conditions = _build_conditions(user, {"available": True, "service_type": ServiceType.INSTANT})
    statement = select(func.count()).select_from(ProviderProfile).where(*conditions)
    return db.session.scalars(statement).one()
