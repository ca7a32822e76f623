import uuid

from flask import Blueprint, redirect, render_template, url_for
from flask.typing import ResponseReturnValue
from marshmallow import fields

from anamel.admin_console.access import commit_action, record_view
from anamel.admin_console.forms import (
    get_page_query,
    load_form,
    load_query,
)
from anamel.admin_console.i18n import N_, _
from anamel.admin_console.navigation import NavigationEntry, Section, WorkQueue
from anamel.core.schemas import RequestSchema, TextField
from anamel.features.media.models import MediaKind
from anamel.features.media.urls import create_media_url
from anamel.features.providers import applications
from anamel.features.providers.models import ProviderStatus
from anamel.features.providers.profiles import get_provider
from anamel.features.suspensions import operations as suspensions

blueprint = Blueprint("providers", __name__, url_prefix="/providers")
navigation = [
    NavigationEntry(
        N_("Providers"),
        "providers.list_providers",
        Section.INTERPRETERS,
        WorkQueue(N_("Applications"), applications.count_pending_applications),
    )
]


class ProviderFilterSchema(RequestSchema):
    status = fields.Enum(ProviderStatus, by_value=True, load_default=ProviderStatus.PENDING)
    search = TextField(max_length=254, load_default="")


class DecisionFormSchema(RequestSchema):
    reason = TextField(max_length=500, required=True)


@blueprint.get("")
def list_providers() -> str:
    filters = load_query(ProviderFilterSchema)
    return render_template(
        "providers/list.html",
        page=applications.list_applications(**filters, query=get_page_query()),
        status=filters["status"],
        statuses=ProviderStatus,
    )


@blueprint.get("/<uuid:provider_id>")
def show_provider(provider_id: uuid.UUID) -> str:
    return render_template(
        "providers/detail.html",
        provider=get_provider(provider_id),
        document_count=len(applications.list_documents(provider_id)),
    )


@blueprint.get("/<uuid:provider_id>/documents")
def show_documents(provider_id: uuid.UUID) -> str:
    provider = get_provider(provider_id)
    documents = applications.list_documents(provider_id)
    for document in documents:
        is_identity = document.kind is MediaKind.ID_DOCUMENT
        action = N_("Viewed an ID document") if is_identity else N_("Viewed a certificate")
        record_view(action, document.id, provider_id)
    return render_template(
        "providers/documents.html",
        provider=provider,
        documents=documents,
        create_media_url=create_media_url,
    )


def _finish_decision(provider_id: uuid.UUID, action: str, notice: str) -> ResponseReturnValue:
    commit_action(action, notice, user_id=provider_id)
    return redirect(url_for(".show_provider", provider_id=provider_id))


@blueprint.post("/<uuid:provider_id>/approve")
def approve_provider(provider_id: uuid.UUID) -> ResponseReturnValue:
    applications.approve_provider(provider_id)
    return _finish_decision(provider_id, N_("Approved a provider"), _("The provider is approved."))


@blueprint.post("/<uuid:provider_id>/reject")
def reject_provider(provider_id: uuid.UUID) -> ResponseReturnValue:
    applications.reject_provider(provider_id, **load_form(DecisionFormSchema))
    return _finish_decision(
        provider_id, N_("Rejected an application"), _("The application is rejected.")
    )


@blueprint.post("/<uuid:provider_id>/suspend")
def suspend_provider(provider_id: uuid.UUID) -> ResponseReturnValue:
    suspensions.suspend_provider(provider_id, **load_form(DecisionFormSchema))
    notice = _("The provider is suspended, and the open bookings are refunded.")
    return _finish_decision(provider_id, N_("Suspended a provider"), notice)
