import uuid

from flask import Blueprint, redirect, render_template, url_for
from flask.typing import ResponseReturnValue
from marshmallow import fields, validate

from anamel.admin_console.access import commit_action
from anamel.admin_console.forms import (
    LocalDateTimeField,
    get_page_query,
    load_form,
)
from anamel.admin_console.i18n import N_, _
from anamel.admin_console.navigation import NavigationEntry, Section
from anamel.core.clock import get_current_time
from anamel.core.database import db
from anamel.core.errors import InvalidInputError
from anamel.core.schemas import RequestSchema, TextField
from anamel.features.contributions import campaigns
from anamel.features.contributions.models import Campaign

blueprint = Blueprint("campaigns", __name__, url_prefix="/campaigns")
navigation = [NavigationEntry(N_("Campaigns"), "campaigns.list_campaigns", Section.COMMUNITY)]


class CampaignFormSchema(RequestSchema):
    title_ar = TextField(max_length=60, required=True)
    title_en = TextField(max_length=60, required=True)
    start_at = LocalDateTimeField(required=True)
    end_at = LocalDateTimeField(required=True)
    target_count = fields.Integer(required=True, validate=validate.Range(1, 1_000_000))


@blueprint.get("")
def list_campaigns() -> str:
    page = campaigns.list_campaigns(get_page_query())
    counts = campaigns.count_accepted_clips(page.items)
    return render_template("campaigns/list.html", page=page, counts=counts, now=get_current_time())


@blueprint.get("/new")
@blueprint.get("/<uuid:campaign_id>")
def show_campaign_form(campaign_id: uuid.UUID | None = None) -> str:
    campaign = db.get_or_404(Campaign, campaign_id) if campaign_id else Campaign()
    return render_template("campaigns/form.html", campaign=campaign)


@blueprint.post("/new")
@blueprint.post("/<uuid:campaign_id>")
def save_campaign(campaign_id: uuid.UUID | None = None) -> ResponseReturnValue:
    campaign = db.get_or_404(Campaign, campaign_id) if campaign_id else Campaign()
    values = load_form(CampaignFormSchema)
    if values["end_at"] <= values["start_at"]:
        raise InvalidInputError({"end_at": [_("Must be after the start.")]})
    campaigns.save_campaign(campaign, **values)
    commit_action(N_("Saved a campaign"), _("The campaign is saved."), campaign.id)
    return redirect(url_for(".list_campaigns"))


@blueprint.post("/<uuid:campaign_id>/delete")
def delete_campaign(campaign_id: uuid.UUID) -> ResponseReturnValue:
    campaigns.delete_campaign(db.get_or_404(Campaign, campaign_id))
    commit_action(N_("Deleted a campaign"), _("The campaign is deleted."), campaign_id)
    return redirect(url_for(".list_campaigns"))
