import uuid

from flask import Blueprint, redirect, render_template, url_for
from flask.typing import ResponseReturnValue
from marshmallow import fields, validate

from anamel.admin_console.access import commit_action, record_view
from anamel.admin_console.forms import (
    MoneyField,
    get_page_query,
    load_form,
    load_query,
)
from anamel.admin_console.i18n import N_, _
from anamel.admin_console.navigation import NavigationEntry, Section, UserLink, WorkQueue
from anamel.core.database import db
from anamel.core.schemas import RequestSchema, TextField
from anamel.features.bookings import support
from anamel.features.bookings.models import Booking, BookingStatus
from anamel.features.payments.earnings import list_subject_earnings
from anamel.features.payments.operations import list_subject_payments

blueprint = Blueprint("bookings", __name__, url_prefix="/bookings")
navigation = [
    NavigationEntry(N_("Bookings"), "bookings.list_bookings", Section.MONEY),
    NavigationEntry(
        N_("Disagreements"),
        "bookings.list_disagreements",
        Section.MONEY,
        WorkQueue(N_("Disagreements"), support.count_disagreements),
    ),
]
user_links = [UserLink(N_("Bookings"), "bookings.list_bookings")]


class BookingSearchSchema(RequestSchema):
    search = TextField(max_length=254)
    user_id = fields.UUID()
    status = fields.Enum(BookingStatus, by_value=True)


class FullRefundSchema(RequestSchema):
    reverses_earning = fields.Boolean(load_default=False)


class PartialRefundSchema(RequestSchema):
    amount = MoneyField(required=True)
    expected_refunded_amount = fields.Integer(required=True, validate=validate.Range(min=0))


@blueprint.get("")
def list_bookings() -> str:
    query = load_query(BookingSearchSchema)
    search_text = str(query.get("search") or query.get("user_id") or "")
    page = support.search_bookings(get_page_query(), search_text, query.get("status"))
    return render_template("bookings/list.html", page=page, statuses=BookingStatus)


@blueprint.get("/disagreements")
def list_disagreements() -> str:
    page = support.list_disagreements(get_page_query())
    return render_template("bookings/disagreements.html", page=page)


@blueprint.get("/<uuid:booking_id>")
def show_booking(booking_id: uuid.UUID) -> str:
    booking = db.get_or_404(Booking, booking_id)
    record_view(N_("Viewed a booking"), booking.id, booking.user_id)
    return render_template(
        "bookings/detail.html",
        booking=booking,
        payments=list_subject_payments(booking.id),
        earnings=list_subject_earnings(booking.id),
    )


def _finish_action(booking: Booking, action: str, notice: str) -> ResponseReturnValue:
    commit_action(action, notice, booking.id, booking.user_id)
    return redirect(url_for(".show_booking", booking_id=booking.id))


@blueprint.post("/<uuid:booking_id>/full-refund")
def refund_in_full(booking_id: uuid.UUID) -> ResponseReturnValue:
    booking = support.refund_in_full(booking_id, **load_form(FullRefundSchema))
    return _finish_action(booking, N_("Refunded a booking in full"), _("The booking is refunded."))


@blueprint.post("/<uuid:booking_id>/partial-refund")
def refund_in_part(booking_id: uuid.UUID) -> ResponseReturnValue:
    booking = support.refund_in_part(booking_id, **load_form(PartialRefundSchema))
    return _finish_action(
        booking, N_("Refunded a part of a booking"), _("The refund is on its way.")
    )


@blueprint.post("/<uuid:booking_id>/resolve")
def resolve_disagreement(booking_id: uuid.UUID) -> ResponseReturnValue:
    booking = support.resolve_disagreement(booking_id)
    return _finish_action(booking, N_("Closed a disagreement"), _("The disagreement is closed."))
