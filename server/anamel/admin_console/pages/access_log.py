from flask import Blueprint, render_template

from anamel.admin_console.forms import (
    UserFilterSchema,
    get_page_query,
    load_query,
)
from anamel.admin_console.i18n import N_
from anamel.admin_console.navigation import NavigationEntry, Section, UserLink
from anamel.features.admins.operations import list_access_log

blueprint = Blueprint("access_log", __name__)
navigation = [NavigationEntry(N_("Access log"), "access_log.list_entries", Section.ADMINISTRATION)]
user_links = [UserLink(N_("Access log"), "access_log.list_entries")]


@blueprint.get("/access-log")
def list_entries() -> str:
    page = list_access_log(get_page_query(), **load_query(UserFilterSchema))
    return render_template("access_log/list.html", page=page)
