import uuid

from flask import Blueprint, redirect, render_template, url_for
from flask.typing import ResponseReturnValue
from marshmallow import fields

from anamel.admin_console.access import commit_action
from anamel.admin_console.forms import (
    get_page_query,
    load_query,
)
from anamel.admin_console.i18n import N_, _
from anamel.admin_console.navigation import NavigationEntry, Section, WorkQueue
from anamel.core.schemas import RequestSchema
from anamel.features.payments import refunds
from anamel.integrations.payment_gateway import RefundStatus

blueprint = Blueprint("refunds", __name__, url_prefix="/refunds")
navigation = [
    NavigationEntry(
        N_("Refunds"),
        "refunds.list_refunds",
        Section.MONEY,
        WorkQueue(N_("Failed refunds"), refunds.count_failed_refunds),
    )
]


class RefundQuerySchema(RequestSchema):
    status = fields.Enum(RefundStatus, by_value=True, load_default=RefundStatus.FAILED)


@blueprint.get("")
def list_refunds() -> str:
    status = load_query(RefundQuerySchema)["status"]
    page = refunds.list_refunds(status, get_page_query())
    return render_template("refunds/list.html", page=page, status=status, statuses=RefundStatus)


@blueprint.post("/<uuid:refund_id>/retry")
def retry_refund(refund_id: uuid.UUID) -> ResponseReturnValue:
    refunds.retry_failed_refund(refund_id)
    commit_action(N_("Retried a refund"), _("The refund was sent again."), refund_id)
    return redirect(url_for(".list_refunds"))
