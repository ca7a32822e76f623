"""Joining a call, consent to its recording, and the state of its connection."""

import uuid
from datetime import datetime, timedelta
from typing import Any

from sqlalchemy import select

from anamel.core.clock import get_current_time
from anamel.core.database import db
from anamel.core.extensions import get_redis
from anamel.core.realtime import ServerEvent
from anamel.features.accounts.models import User
from anamel.features.bookings import call_operations
from anamel.features.bookings.deadlines import apply_deadline
from anamel.features.bookings.models import Booking, BookingStatus
from anamel.features.bookings.transitions import lock_booking
from anamel.features.calls.models import Call
from anamel.features.calls.relay import list_texts
from anamel.features.calls.schemas import CallRecordingStateSchema
from anamel.features.streaming.ice import create_ice_servers

# Phones report every 10 s. The video does not need the API, so a restart of it is tolerated.
REPORT_TIMEOUT = timedelta(seconds=60)
# After an outage of the server every call is overdue, until its phones have reconnected.
RECHECK_DELAY = timedelta(seconds=25)

recording_state_event = ServerEvent("call:recording", CallRecordingStateSchema)


def _get_or_create_call(booking: Booking) -> Call:
    """`booking` must be locked."""
    call = db.session.get(Call, booking.id) or Call(booking_id=booking.id, booking=booking)
    db.session.add(call)
    return call


def join_call(user: User, booking_id: uuid.UUID, consents_to_recording: bool) -> dict[str, Any]:
    """Enter or re-enter the call. Re-entering without consent stops a running recording."""
    call = _get_or_create_call(call_operations.join_call(user, booking_id))
    is_user = user.id == call.booking.user_id
    attribute_name = "user_consented_at" if is_user else "provider_consented_at"
    if consents_to_recording and not call.booking.is_emergency:
        setattr(call, attribute_name, getattr(call, attribute_name) or get_current_time())
    elif call.is_recording:
        call.recording_stopped_at = get_current_time()
    elif call.recording_stopped_at is None:
        setattr(call, attribute_name, None)
    for user_id in call.booking.participant_ids:
        recording_state_event.emit_to_user(user_id, call)
    return {
        "ice_servers": create_ice_servers(user.id),
        "has_recording_consent": call.has_recording_consent,
        "texts": list_texts(booking_id),
    }


def report_connection(user: User, booking_id: uuid.UUID, is_connected: bool) -> None:
    if is_connected:
        booking = call_operations.report_connected(user, booking_id)
        _get_or_create_call(booking).last_connected_at = get_current_time()
    else:
        call_operations.report_disconnected(user, booking_id)


def _get_overdue_duration(booking_id: uuid.UUID) -> timedelta:
    """Return the time since this function first saw the call, within REPORT_TIMEOUT."""
    key, now = f"overdue-call:{booking_id}", get_current_time()
    get_redis().set(key, now.isoformat(), nx=True, ex=REPORT_TIMEOUT)
    return now - datetime.fromisoformat(str(get_redis().get(key) or now))


def list_unreported_booking_ids() -> list[uuid.UUID]:
    """Return the calls whose report is still overdue RECHECK_DELAY after it was first missed."""
    statement = (
        select(Booking.id)
        .join(Call)
        .where(Booking.status == BookingStatus.IN_CALL, Booking.disconnected_at.is_(None))
        .where(Call.last_connected_at < get_current_time() - REPORT_TIMEOUT)
    )
    booking_ids = db.session.scalars(statement).all()
    return [
        booking_id
        for booking_id in booking_ids
        if _get_overdue_duration(booking_id) >= RECHECK_DELAY
    ]


def interrupt_unreported_call(booking_id: uuid.UUID) -> None:
    """Interrupt a call from its last report, which ends it unless it is a scheduled one."""
    booking = lock_booking(booking_id)
    last_connected_at = db.session.scalar(
        select(Call.last_connected_at).filter_by(booking_id=booking_id)
    )
    if (
        booking.status == BookingStatus.IN_CALL
        and booking.disconnected_at is None
        and last_connected_at is not None
        and last_connected_at < get_current_time() - REPORT_TIMEOUT
    ):
        call_operations.interrupt_call(booking, last_connected_at)
        apply_deadline(booking)
