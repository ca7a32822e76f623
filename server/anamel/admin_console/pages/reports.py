import uuid

from flask import Blueprint, redirect, render_template, url_for
from flask.typing import ResponseReturnValue
from marshmallow import fields, validate

from anamel.admin_console.access import commit_action
from anamel.admin_console.forms import (
    get_page_query,
    load_query,
)
from anamel.admin_console.i18n import N_, _
from anamel.admin_console.navigation import NavigationEntry, Section, WorkQueue
from anamel.core.schemas import RequestSchema
from anamel.features.moderation import operations

blueprint = Blueprint("reports", __name__, url_prefix="/reports")
navigation = [
    NavigationEntry(
        N_("Reports"),
        "reports.list_reports",
        Section.INTERPRETERS,
        WorkQueue(N_("Open reports"), operations.count_open_reports),
    )
]


class ReportFilterSchema(RequestSchema):
    state = fields.String(load_default="open", validate=validate.OneOf(["open", "resolved"]))


@blueprint.get("")
def list_reports() -> str:
    state = load_query(ReportFilterSchema)["state"]
    page = operations.list_reports(get_page_query(), is_resolved=state == "resolved")
    return render_template("reports/list.html", page=page, state=state)


@blueprint.post("/<uuid:report_id>/resolve")
def resolve_report(report_id: uuid.UUID) -> ResponseReturnValue:
    operations.resolve_report(report_id)
    commit_action(N_("Resolved a report"), _("The report is resolved."), report_id)
    return redirect(url_for(".list_reports"))
