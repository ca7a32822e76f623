import uuid

from flask import Blueprint, flash, redirect, render_template, url_for
from flask.typing import ResponseReturnValue
from marshmallow import fields

from anamel.admin_console.access import record_access
from anamel.admin_console.forms import get_page_query, load_query
from anamel.admin_console.navigation import NavigationEntry, Section, UserLink
from anamel.core.database import db
from anamel.core.schemas import RequestSchema
from anamel.core.transactions import commit
from anamel.features.bookings.models import Booking
from anamel.features.calls import recordings
from anamel.features.calls.models import Recording
from anamel.features.media.urls import create_media_url

blueprint = Blueprint("recordings", __name__, url_prefix="/recordings")
navigation = [NavigationEntry("Recordings", "recordings.list_recordings", Section.INTERPRETERS)]
user_links = [UserLink("Recordings", "recordings.list_recordings")]


class RecordingFilterSchema(RequestSchema):
    user_id = fields.UUID()


@blueprint.get("")
def list_recordings() -> str:
    page = recordings.list_recordings(get_page_query(), **load_query(RecordingFilterSchema))
    return render_template("recordings/list.html", page=page)


@blueprint.get("/<uuid:booking_id>")
def show_session(booking_id: uuid.UUID) -> str:
    booking = db.get_or_404(Booking, booking_id)
    session_recordings = recordings.list_booking_recordings(booking_id)
    for recording in session_recordings:
        record_access("Viewed a recording", recording.id, recording.media.owner_id)
    return render_template(
        "recordings/detail.html",
        booking=booking,
        recordings=session_recordings,
        create_media_url=create_media_url,
    )


@blueprint.post("/<uuid:booking_id>/delete")
def delete_session(booking_id: uuid.UUID) -> ResponseReturnValue:
    booking = db.get_or_404(Booking, booking_id)
    recordings.delete_recordings(Recording.booking_id == booking_id)
    record_access("Deleted the recordings of a session", booking_id, booking.user_id)
    commit()
    flash("The recordings are deleted.", "success")
    return redirect(url_for(".list_recordings"))
