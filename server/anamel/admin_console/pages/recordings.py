import uuid

from flask import Blueprint, redirect, render_template, url_for
from flask.typing import ResponseReturnValue

from anamel.admin_console.access import commit_action, record_view
from anamel.admin_console.forms import (
    UserFilterSchema,
    get_page_query,
    load_query,
)
from anamel.admin_console.i18n import N_, _
from anamel.admin_console.navigation import NavigationEntry, Section, UserLink
from anamel.core.database import db
from anamel.features.bookings.models import Booking
from anamel.features.calls import recordings
from anamel.features.calls.models import Recording
from anamel.features.media.urls import create_media_url

blueprint = Blueprint("recordings", __name__, url_prefix="/recordings")
navigation = [NavigationEntry(N_("Recordings"), "recordings.list_recordings", Section.INTERPRETERS)]
user_links = [UserLink(N_("Recordings"), "recordings.list_recordings")]


@blueprint.get("")
def list_recordings() -> str:
    page = recordings.list_recordings(get_page_query(), **load_query(UserFilterSchema))
    return render_template("recordings/list.html", page=page)


@blueprint.get("/<uuid:booking_id>")
def show_session(booking_id: uuid.UUID) -> str:
    booking = db.get_or_404(Booking, booking_id)
    session_recordings = recordings.list_booking_recordings(booking_id)
    for recording in session_recordings:
        record_view(N_("Viewed a recording"), recording.id, recording.media.owner_id)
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
    commit_action(
        N_("Deleted the recordings of a session"),
        _("The recordings are deleted."),
        booking_id,
        booking.user_id,
    )
    return redirect(url_for(".list_recordings"))
