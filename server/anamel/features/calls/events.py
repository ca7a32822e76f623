"""The events that a phone sends about a call. Bookings send `call:ring` and `call:end`."""

from typing import Any

from anamel.features.accounts.access import handle_user_event
from anamel.features.accounts.models import User
from anamel.features.bookings.call_operations import end_call
from anamel.features.bookings.lifecycle import accept_booking, decline_booking, lock_current_booking
from anamel.features.bookings.models import Booking
from anamel.features.bookings.schemas import BookingSchema
from anamel.features.calls import operations, recordings, relay, schemas
from anamel.features.streaming.schemas import StreamAccessSchema
from anamel.features.streaming.tokens import StreamAccess

Payload = dict[str, Any]


@handle_user_event("call:answer", schemas.CallReferenceSchema, BookingSchema)
def handle_answer(user: User, payload: Payload) -> Booking:
    return accept_booking(user, **payload)


@handle_user_event("call:decline", schemas.CallReferenceSchema, BookingSchema)
def handle_decline(user: User, payload: Payload) -> Booking:
    return decline_booking(user, **payload)


@handle_user_event("call:end", schemas.CallReferenceSchema, BookingSchema)
def handle_end(user: User, payload: Payload) -> Booking:
    return end_call(user, **payload)


@handle_user_event("call:sync", schemas.CallReferenceSchema, BookingSchema)
def handle_sync(user: User, payload: Payload) -> Booking:
    """Apply a deadline that has passed, so that a late worker keeps no phone waiting."""
    return lock_current_booking(user, **payload)


@handle_user_event("call:join", schemas.CallJoinInputSchema, schemas.CallJoinSchema)
def handle_join(user: User, payload: Payload) -> Payload:
    return operations.join_call(user, **payload)


@handle_user_event("call:signal", schemas.CallSignalSchema)
def handle_signal(user: User, payload: Payload) -> None:
    relay.relay_signal(user, **payload)


@handle_user_event("call:connection", schemas.CallConnectionInputSchema)
def handle_connection_report(user: User, payload: Payload) -> None:
    operations.report_connection(user, **payload)


@handle_user_event("call:text", schemas.CallTextInputSchema, schemas.CallTextSchema)
def handle_text(user: User, payload: Payload) -> Payload:
    return relay.send_text(user, payload["booking_id"], payload["id"], payload["text"])


@handle_user_event("call:recording-access", schemas.CallReferenceSchema, StreamAccessSchema)
def handle_recording_access(user: User, payload: Payload) -> StreamAccess:
    return recordings.create_recording_access(user, **payload)
