"""Applications, their documents and the admin's decisions."""

import uuid
from collections.abc import Sequence
from typing import Any

from sqlalchemy import ColumnElement, and_, func, select

from anamel.core.clock import get_current_time
from anamel.core.database import db
from anamel.core.errors import ConflictError
from anamel.core.pagination import Page, PageQuery, paginate
from anamel.core.text import normalize_search_text
from anamel.core.transactions import acquire_transaction_lock
from anamel.features.accounts.models import Role, User
from anamel.features.media.deletion import delete_media_where
from anamel.features.media.models import Media, MediaKind
from anamel.features.media.operations import claim_media
from anamel.features.notifications.operations import NotificationLink, send_notification
from anamel.features.providers import messages
from anamel.features.providers.models import ProviderProfile, ProviderStatus
from anamel.features.providers.presence import set_switched_on
from anamel.features.providers.profiles import find_provider, lock_provider

_PREVIOUS_STATUSES = {
    ProviderStatus.APPROVED: {ProviderStatus.PENDING, ProviderStatus.SUSPENDED},
    ProviderStatus.REJECTED: {ProviderStatus.PENDING},
    ProviderStatus.SUSPENDED: {ProviderStatus.APPROVED},
}


def _build_document_condition(provider_id: uuid.UUID) -> ColumnElement[bool]:
    return and_(
        Media.owner_id == provider_id,
        Media.kind.in_([MediaKind.ID_DOCUMENT, MediaKind.CERTIFICATE_PHOTO]),
    )


def list_documents(provider_id: uuid.UUID) -> Sequence[Media]:
    """Return the photos of the current application, the ID document first."""
    statement = select(Media).where(
        _build_document_condition(provider_id), Media.expires_at.is_(None)
    )
    is_certificate = Media.kind == MediaKind.CERTIFICATE_PHOTO
    return db.session.scalars(statement.order_by(is_certificate, Media.created_at)).all()


def submit_application(
    user: User,
    id_document_id: uuid.UUID,
    certificate_ids: Sequence[uuid.UUID] = (),
    **profile_fields: Any,
) -> ProviderProfile:
    """Apply for the first time or after a rejection, whose documents are then deleted."""
    acquire_transaction_lock(f"provider-application:{user.id}")
    provider = find_provider(user.id)
    if provider and provider.status is not ProviderStatus.REJECTED:
        if any(document.id == id_document_id for document in list_documents(user.id)):
            return provider  # A retry of the request that created the application.
        raise ConflictError("application_exists", f"The application is {provider.status}")

    claim_media(user, id_document_id, MediaKind.ID_DOCUMENT)
    for certificate_id in certificate_ids:
        claim_media(user, certificate_id, MediaKind.CERTIFICATE_PHOTO)
    delete_media_where(
        _build_document_condition(user.id), Media.id.not_in([id_document_id, *certificate_ids])
    )
    return db.session.merge(
        ProviderProfile(
            user_id=user.id,
            status=ProviderStatus.PENDING,
            status_reason=None,
            applied_at=get_current_time(),
            search_name=normalize_search_text(user.name),
            **profile_fields,
        )
    )


def list_applications(status: ProviderStatus, search: str, query: PageQuery) -> Page:
    """Return the longest-waiting applications first, or the newest decided ones."""
    statement = select(ProviderProfile).where(
        ProviderProfile.status == status,
        ProviderProfile.search_name.contains(normalize_search_text(search), autoescape=True),
    )
    sort_columns = (ProviderProfile.applied_at, ProviderProfile.user_id)
    return paginate(
        statement, query, *sort_columns, descending=status is not ProviderStatus.PENDING
    )


def count_pending_applications() -> int:
    statement = select(func.count()).where(ProviderProfile.status == ProviderStatus.PENDING)
    return db.session.scalars(statement).one()


def _change_status(
    provider_id: uuid.UUID, status: ProviderStatus, reason: str | None = None
) -> ProviderProfile:
    provider = lock_provider(provider_id)
    if provider.status not in _PREVIOUS_STATUSES[status]:
        message = f"A provider who is {provider.status} cannot become {status}"
        raise ConflictError("invalid_provider_status", message)
    provider.status = status
    provider.status_reason = reason
    return provider


def approve_provider(provider_id: uuid.UUID) -> None:
    provider = _change_status(provider_id, ProviderStatus.APPROVED)
    provider.user.role = Role.PROVIDER
    send_notification(provider_id, messages.APPROVED, NotificationLink("ProviderDashboard"))


def reject_provider(provider_id: uuid.UUID, reason: str) -> None:
    _change_status(provider_id, ProviderStatus.REJECTED, reason)
    link = NotificationLink("ProviderApplication")
    send_notification(provider_id, messages.REJECTED, link, reason=reason)


def mark_provider_suspended(provider_id: uuid.UUID, reason: str) -> None:
    """Unlist the provider. The suspensions feature calls this and refunds the open bookings."""
    provider = _change_status(provider_id, ProviderStatus.SUSPENDED, reason)
    set_switched_on(provider, False)
    link = NotificationLink("ProviderApplication")
    send_notification(provider_id, messages.SUSPENDED, link, reason=reason)
