import uuid
from typing import Any

from flask_smorest import Blueprint

from anamel.core.pagination import Page, PageQuery, PageQuerySchema
from anamel.core.transactions import commit
from anamel.features.accounts.access import get_current_user, require_user
from anamel.features.contributions import operations
from anamel.features.contributions.campaigns import describe_current_campaign
from anamel.features.contributions.schemas import (
    ContributionConsentSchema,
    ContributionInputSchema,
    ContributionPageSchema,
    ContributionSchema,
    CurrentCampaignSchema,
)

blueprint = Blueprint("contributions", __name__)


@blueprint.get("/campaigns/current")
@require_user
@blueprint.response(200, CurrentCampaignSchema)
def get_current_campaign() -> dict[str, object]:
    """The running campaign that ends soonest, else the next one."""
    return describe_current_campaign()


@blueprint.get("/contributions")
@require_user
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, ContributionPageSchema)
def list_contributions(query: PageQuery) -> Page:
    return operations.list_contributions(get_current_user(), query)


@blueprint.post("/contributions")
@require_user
@blueprint.arguments(ContributionInputSchema)
@blueprint.response(201, ContributionSchema)
def submit_contribution(body: dict[str, Any]) -> dict[str, object]:
    """Submit a clip. It is `processing` until the worker has looked for a sign in it."""
    contribution = operations.submit_contribution(get_current_user(), **body)
    commit()
    return operations.describe_contribution(contribution)


@blueprint.get("/contributions/<uuid:contribution_id>")
@require_user
@blueprint.response(200, ContributionSchema)
def get_contribution(contribution_id: uuid.UUID) -> dict[str, object]:
    contribution = operations.get_own_contribution(get_current_user(), contribution_id)
    return operations.describe_contribution(contribution)


@blueprint.patch("/contributions/<uuid:contribution_id>")
@require_user
@blueprint.arguments(ContributionConsentSchema)
@blueprint.response(200, ContributionSchema)
def set_dictionary_consent(body: dict[str, Any], contribution_id: uuid.UUID) -> dict[str, object]:
    contribution = operations.set_dictionary_consent(get_current_user(), contribution_id, **body)
    commit()
    return operations.describe_contribution(contribution)


@blueprint.delete("/contributions/<uuid:contribution_id>")
@require_user
@blueprint.response(204)
def withdraw_contribution(contribution_id: uuid.UUID) -> None:
    operations.withdraw_contribution(get_current_user(), contribution_id)
    commit()
