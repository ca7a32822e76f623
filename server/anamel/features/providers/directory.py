"""The providers that a user can see: approved, and not blocked in either direction."""

import uuid
from collections import defaultdict
from collections.abc import Sequence, Set
from dataclasses import replace
from typing import Any, cast

from sqlalchemy import ColumnElement, Row, func, select
from sqlalchemy.orm import Bundle

from anamel.core.config import get_config
from anamel.core.database import db
from anamel.core.errors import NotFoundError
from anamel.core.pagination import Page, PageQuery, paginate
from anamel.core.text import normalize_search_text
from anamel.features.accounts.models import User
from anamel.features.moderation.operations import select_blocked_user_ids
from anamel.features.providers.models import ProviderProfile, ProviderStatus, Service, ServiceType
from anamel.features.providers.presence import (
    build_availability_condition,
    get_available_ids,
)

_ARRAY_FILTER_COLUMNS = {
    "kind": ProviderProfile.kinds,
    "sign_language": ProviderProfile.sign_languages,
    "spoken_language": ProviderProfile.spoken_languages,
}

# Columns, because loading a page as entities is the larger part of a request. The user's two are
# subqueries, which PostgreSQL evaluates after the limit; a join would run for every match.
_PROVIDER_COLUMNS: Bundle[Any] = Bundle(
    "provider",
    ProviderProfile.user_id,
    *(
        select(column).where(User.id == ProviderProfile.user_id).label(column.key)
        for column in (User.name, User.city)
    ),
    ProviderProfile.kinds,
    ProviderProfile.bio,
    ProviderProfile.sign_languages,
    ProviderProfile.spoken_languages,
    ProviderProfile.gender,
    ProviderProfile.rating_average,
    ProviderProfile.rating_count,
    ProviderProfile.accepts_automatically,
    ProviderProfile.has_emergency_duty,
    ProviderProfile.status,
    ProviderProfile.is_switched_on,
    ProviderProfile.busy_until,
)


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


def _describe_providers(
    rows: Sequence[Row[Any]], available_ids: Set[uuid.UUID]
) -> list[dict[str, Any]]:
    """Add the services and the availability to rows of `_PROVIDER_COLUMNS`."""
    statement = (
        select(
            Service.provider_id,
            Service.id,
            Service.type,
            Service.rate_per_minute,
            Service.min_minutes,
        )
        .where(Service.provider_id.in_([row.user_id for row in rows]), Service.is_active)
        .order_by(Service.type)
    )
    services = defaultdict(list)
    for service in db.session.execute(statement):
        services[service.provider_id].append(service._asdict())
    return [
        row._asdict()
        | {"services": services[row.user_id], "is_available": row.user_id in available_ids}
        for row in rows
    ]


def list_providers(user: User, query: dict[str, Any]) -> Page:
    """Return the providers that match the filters in `query`, best rated first."""
    page = paginate(
        select(_PROVIDER_COLUMNS).where(*_build_conditions(user, query)),
        cast(PageQuery, query),
        ProviderProfile.rating_score,
        ProviderProfile.rating_count,
        ProviderProfile.user_id,
    )
    rows = page.items
    is_filtered = query.get("available")
    available_ids = {row.user_id for row in rows} if is_filtered else get_available_ids(rows)
    return replace(page, items=_describe_providers(rows, available_ids))


def describe_provider(user: User, provider_id: uuid.UUID) -> dict[str, Any]:
    statement = select(_PROVIDER_COLUMNS).where(
        ProviderProfile.user_id == provider_id, *_build_conditions(user, {})
    )
    row = db.session.scalar(statement)
    if row is None:
        raise NotFoundError("Provider", provider_id)
    return _describe_providers([row], get_available_ids([row]))[0]


def get_listed_provider(user: User, provider_id: uuid.UUID) -> ProviderProfile:
    statement = select(ProviderProfile).filter_by(user_id=provider_id)
    provider = db.session.scalar(statement.where(*_build_conditions(user, {})))
    if provider is None:
        raise NotFoundError("Provider", provider_id)
    return provider


def count_available_interpreters(user: User) -> int:
    conditions = _build_conditions(user, {"available": True, "service_type": ServiceType.INSTANT})
    statement = select(func.count()).select_from(ProviderProfile).where(*conditions)
    return db.session.scalars(statement).one()
