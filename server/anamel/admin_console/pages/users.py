import uuid

from flask import Blueprint, flash, redirect, render_template, url_for
from flask.typing import ResponseReturnValue

from anamel.admin_console.access import record_access
from anamel.admin_console.forms import get_page_query, load_query
from anamel.admin_console.navigation import NavigationEntry, Section, list_user_links
from anamel.core.database import db
from anamel.core.schemas import RequestSchema, TextField
from anamel.core.transactions import commit
from anamel.features.accounts.models import User
from anamel.features.accounts.sessions import revoke_user_sessions
from anamel.features.admins.user_search import search_users

blueprint = Blueprint("users", __name__, url_prefix="/users")
navigation = [NavigationEntry("Users", "users.list_users", Section.ADMINISTRATION)]


class SearchQuerySchema(RequestSchema):
    search = TextField(max_length=254)


@blueprint.get("")
def list_users() -> str:
    page = search_users(get_page_query(), load_query(SearchQuerySchema).get("search"))
    return render_template("users/list.html", page=page)


@blueprint.get("/<uuid:user_id>")
def show_user(user_id: uuid.UUID) -> str:
    user = db.get_or_404(User, user_id)
    record_access("Viewed a profile", user_id=user.id)
    return render_template("users/detail.html", user=user, links=list_user_links())


@blueprint.post("/<uuid:user_id>/sign-out")
def sign_out_user(user_id: uuid.UUID) -> ResponseReturnValue:
    user = db.get_or_404(User, user_id)
    revoke_user_sessions(user.id)
    record_access("Signed a user out", user_id=user.id)
    commit()
    flash("The user is signed out on every phone.", "success")
    return redirect(url_for(".show_user", user_id=user.id))
