"""Look-ups and changes of one provider's profile."""

import uuid
from typing import Any

from sqlalchemy import select

from anamel.core.database import db
from anamel.core.errors import ForbiddenError, NotFoundError
from anamel.features.accounts.models import User
from anamel.features.providers.models import ProviderKind, ProviderProfile, ProviderStatus


def find_provider(provider_id: uuid.UUID) -> ProviderProfile | None:
    return db.session.get(ProviderProfile, provider_id)


def get_provider(provider_id: uuid.UUID) -> ProviderProfile:
    provider = find_provider(provider_id)
    if provider is None:
        raise NotFoundError("Provider", provider_id)
    return provider


def is_approved(provider: ProviderProfile, kind: ProviderKind | None = None) -> bool:
    return provider.status is ProviderStatus.APPROVED and (kind is None or kind in provider.kinds)


def require_approved_provider(user: User, kind: ProviderKind | None = None) -> ProviderProfile:
    """Return the profile of `user`, or refuse a user who is not an approved provider of `kind`."""
    provider = find_provider(user.id)
    if provider is None or not is_approved(provider, kind):
        message = f"User {user.id} is not an approved {kind or 'provider'}"
        raise ForbiddenError(message, "provider_not_approved")
    return provider


def lock_provider(provider_id: uuid.UUID) -> ProviderProfile:
    """Lock and reload the profile. Rows that refer to it can still be inserted meanwhile."""
    provider = db.session.scalar(
        select(ProviderProfile)
        .filter_by(user_id=provider_id)
        .with_for_update(of=ProviderProfile, key_share=True)
        .execution_options(populate_existing=True)
    )
    if provider is None:
        raise NotFoundError("Provider", provider_id)
    return provider


def lock_approved_provider(user: User, kind: ProviderKind | None = None) -> ProviderProfile:
    return lock_provider(require_approved_provider(user, kind).user_id)


def update_profile(user: User, changes: dict[str, Any]) -> ProviderProfile:
    provider = require_approved_provider(user)
    for attribute_name, value in changes.items():
        setattr(provider, attribute_name, value)
    return provider


def add_rating(provider: ProviderProfile, stars: int) -> None:
    provider = lock_provider(provider.user_id)
    provider.rating_sum += stars
    provider.rating_count += 1
