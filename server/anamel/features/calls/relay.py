"""Signals and typed text, passed to the other participant through the Socket.IO queue."""

import json
import uuid
from datetime import timedelta
from typing import Any

from anamel.core.crypto import decrypt_text, encrypt_text
from anamel.core.errors import ConflictError
from anamel.core.extensions import get_redis
from anamel.core.realtime import ServerEvent
from anamel.core.transactions import run_after_commit
from anamel.features.accounts.models import User
from anamel.features.bookings.models import Booking, BookingStatus
from anamel.features.bookings.queries import get_participant_booking
from anamel.features.bookings.transitions import register_booking_end_listener, require_status
from anamel.features.calls.schemas import CallSignalSchema, CallTextSchema

MAX_TEXT_COUNT = 200
# Bounds the text that is left if the deletion at the end of the call is lost.
TEXT_LIFETIME = timedelta(hours=3)

signal_event = ServerEvent("call:signal", CallSignalSchema)
text_event = ServerEvent("call:text", CallTextSchema)


def _get_recipient_ids(user: User, booking_id: uuid.UUID) -> list[uuid.UUID]:
    booking = get_participant_booking(user, booking_id)
    require_status(booking, BookingStatus.CONFIRMED, BookingStatus.IN_CALL)
    joined_at = booking.user_joined_at if user.id == booking.user_id else booking.provider_joined_at
    if joined_at is None:
        raise ConflictError("booking_not_started", f"The user has not joined call {booking_id}")
    return [user_id for user_id in booking.participant_ids if user_id != user.id]


def relay_signal(user: User, booking_id: uuid.UUID, signal: dict[str, Any]) -> None:
    for recipient_id in _get_recipient_ids(user, booking_id):
        signal_event.emit_to_user(recipient_id, {"booking_id": booking_id, "signal": signal})


def _get_texts_key(booking_id: uuid.UUID) -> str:
    return f"call-texts:{booking_id}"


def send_text(user: User, booking_id: uuid.UUID, text_id: uuid.UUID, text: str) -> dict[str, Any]:
    """Deliver `text`, and keep it until the call ends for a recipient who is reconnecting."""
    recipient_ids = _get_recipient_ids(user, booking_id)
    message = {"id": text_id, "booking_id": booking_id, "sender_id": user.id, "text": text}
    key = _get_texts_key(booking_id)
    pipeline = get_redis().pipeline()
    pipeline.rpush(key, encrypt_text(json.dumps(message, default=str)))
    pipeline.ltrim(key, -MAX_TEXT_COUNT, -1)
    pipeline.expire(key, TEXT_LIFETIME)
    pipeline.execute()
    for recipient_id in recipient_ids:
        text_event.emit_to_user(recipient_id, message)
    return message


def list_texts(booking_id: uuid.UUID) -> list[dict[str, str]]:
    ciphertexts = get_redis().lrange(_get_texts_key(booking_id), 0, -1)
    messages = [json.loads(decrypt_text(str(ciphertext))) for ciphertext in ciphertexts]
    return list({message["id"]: message for message in messages}.values())


def _delete_texts(booking: Booking) -> None:
    key = _get_texts_key(booking.id)
    run_after_commit(lambda: get_redis().delete(key))


register_booking_end_listener(_delete_texts)
