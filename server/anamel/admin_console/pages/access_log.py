from flask import Blueprint, render_template
from marshmallow import fields

from anamel.admin_console.forms import get_page_query, load_query
from anamel.admin_console.navigation import NavigationEntry, Section, UserLink
from anamel.core.schemas import RequestSchema
from anamel.features.admins.operations import list_access_log

blueprint = Blueprint("access_log", __name__)
navigation = [NavigationEntry("Access log", "access_log.list_entries", Section.ADMINISTRATION)]
user_links = [UserLink("Access log", "access_log.list_entries")]


class AccessLogFilterSchema(RequestSchema):
    user_id = fields.UUID()


@blueprint.get("/access-log")
def list_entries() -> str:
    filters = load_query(AccessLogFilterSchema)
    page = list_access_log(get_page_query(), **filters)
    return render_template("access_log/list.html", page=page, is_filtered=bool(filters))
