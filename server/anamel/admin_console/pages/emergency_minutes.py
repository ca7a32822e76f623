import uuid

from flask import Blueprint, flash, redirect, render_template, url_for
from flask.typing import ResponseReturnValue
from marshmallow import fields, validate

from anamel.admin_console.access import record_access
from anamel.admin_console.forms import get_page_query, load_form, load_query
from anamel.admin_console.navigation import NavigationEntry, Section, UserLink
from anamel.admin_console.pages.users import SearchQuerySchema
from anamel.core.database import db
from anamel.core.schemas import RequestSchema, TextField
from anamel.core.transactions import commit
from anamel.features.accounts.models import User
from anamel.features.admins.user_search import search_users
from anamel.features.bookings import support
from anamel.features.bookings.offers import get_offers

MAX_GRANT_MINUTES = 600

blueprint = Blueprint("emergency_minutes", __name__, url_prefix="/emergency-minutes")
navigation = [NavigationEntry("Emergency minutes", "emergency_minutes.list_grants", Section.MONEY)]
user_links = [UserLink("Emergency minutes", "emergency_minutes.show_minutes")]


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
    record_access("Granted emergency minutes", user_id=user_id)
    commit()
    flash("The minutes are granted.", "success")
    return redirect(url_for(".show_minutes", user_id=user_id))
