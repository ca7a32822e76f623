import uuid

from flask import Blueprint, redirect, render_template, url_for
from flask.typing import ResponseReturnValue
from marshmallow import fields, validate

from anamel.admin_console.access import commit_action
from anamel.admin_console.forms import (
    SearchQuerySchema,
    get_page_query,
    load_form,
    load_query,
)
from anamel.admin_console.i18n import N_, _
from anamel.admin_console.navigation import NavigationEntry, Section, UserLink
from anamel.core.database import db
from anamel.core.schemas import RequestSchema, TextField
from anamel.features.accounts.models import User
from anamel.features.admins.user_search import search_users
from anamel.features.bookings import support
from anamel.features.bookings.offers import get_offers

MAX_GRANT_MINUTES = 600

blueprint = Blueprint("emergency_minutes", __name__, url_prefix="/emergency-minutes")
navigation = [
    NavigationEntry(N_("Emergency minutes"), "emergency_minutes.list_grants", Section.MONEY)
]
user_links = [UserLink(N_("Emergency minutes"), "emergency_minutes.show_minutes")]


class GrantFormSchema(RequestSchema):
    minutes = fields.Integer(required=True, validate=validate.Range(1, MAX_GRANT_MINUTES))
    reason = TextField(max_length=300, required=True)


@blueprint.get("")
def list_grants() -> str:
    if search_text := load_query(SearchQuerySchema).get("search"):
        page = search_users(get_page_query(), search_text)
    else:
        page = support.list_grants(get_page_query())
    return render_template("emergency_minutes/list.html", page=page, is_search=bool(search_text))


@blueprint.get("/<uuid:user_id>")
def show_minutes(user_id: uuid.UUID) -> str:
    user = db.get_or_404(User, user_id)
    return render_template(
        "emergency_minutes/detail.html",
        user=user,
        offers=get_offers(user),
        page=support.list_grants(get_page_query(), user),
        max_minutes=MAX_GRANT_MINUTES,
    )


@blueprint.post("/<uuid:user_id>")
def grant_minutes(user_id: uuid.UUID) -> ResponseReturnValue:
    support.grant_emergency_minutes(db.get_or_404(User, user_id), **load_form(GrantFormSchema))
    commit_action(N_("Granted emergency minutes"), _("The minutes are granted."), user_id=user_id)
    return redirect(url_for(".show_minutes", user_id=user_id))
