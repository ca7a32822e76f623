import uuid

from flask import Blueprint, redirect, render_template, url_for
from flask.typing import ResponseReturnValue

from anamel.admin_console.access import commit_action, record_view
from anamel.admin_console.forms import (
    SearchQuerySchema,
    get_page_query,
    load_query,
)
from anamel.admin_console.i18n import N_, _
from anamel.admin_console.navigation import NavigationEntry, Section, list_user_links
from anamel.core.database import db
from anamel.features.accounts.models import User
from anamel.features.accounts.sessions import revoke_user_sessions
from anamel.features.admins.user_search import search_users

blueprint = Blueprint("users", __name__, url_prefix="/users")
navigation = [NavigationEntry(N_("Users"), "users.list_users", Section.ADMINISTRATION)]


@blueprint.get("")
def list_users() -> str:
    page = search_users(get_page_query(), load_query(SearchQuerySchema).get("search"))
    return render_template("users/list.html", page=page)


@blueprint.get("/<uuid:user_id>")
def show_user(user_id: uuid.UUID) -> str:
    user = db.get_or_404(User, user_id)
    record_view(N_("Viewed a profile"), user_id=user.id)
    return render_template("users/detail.html", user=user, links=list_user_links())


@blueprint.post("/<uuid:user_id>/sign-out")
def sign_out_user(user_id: uuid.UUID) -> ResponseReturnValue:
    user = db.get_or_404(User, user_id)
    revoke_user_sessions(user.id)
    commit_action(
        N_("Signed a user out"), _("The user is signed out on every phone."), user_id=user.id
    )
    return redirect(url_for(".show_user", user_id=user.id))
