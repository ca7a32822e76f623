"""The billing side of a call. Both participants may repeat each operation."""

import uuid
from datetime import datetime

from anamel.core.clock import get_current_time
from anamel.core.errors import ConflictError
from anamel.features.accounts.models import User
from anamel.features.bookings.deadlines import CONNECT_TIMEOUT, set_call_deadline, set_deadline
from anamel.features.bookings.lifecycle import lock_current_booking
from anamel.features.bookings.models import Booking, BookingMode, BookingStatus, EndReason
from anamel.features.bookings.settlement import refund_booking, settle_call
from anamel.features.bookings.transitions import change_status, publish_booking, require_status


def join_call(user: User, booking_id: uuid.UUID) -> Booking:
    """Record that `user` is present, which decides who was absent if the call never connects."""
    booking = lock_current_booking(user, booking_id)
    require_status(booking, BookingStatus.CONFIRMED, BookingStatus.IN_CALL)
    now = get_current_time()
    if booking.mode == BookingMode.IN_PERSON or now < booking.opens_at:
        raise ConflictError("booking_not_started", f"Booking {booking_id} has no open call")

    attribute_name = "user_joined_at" if user.id == booking.user_id else "provider_joined_at"
    if getattr(booking, attribute_name) is None:
        setattr(booking, attribute_name, now)
        if booking.status == BookingStatus.CONFIRMED and booking.deadline_at:
            set_deadline(booking, max(booking.deadline_at, now + CONNECT_TIMEOUT))
    return booking


def report_connected(user: User, booking_id: uuid.UUID) -> Booking:
    """Start billing on the first report from either side, or end an interruption."""
    booking = join_call(user, booking_id)
    now = get_current_time()
    if user.id == booking.user_id:
        booking.user_connected_at = booking.user_connected_at or now
    else:
        booking.provider_connected_at = booking.provider_connected_at or now
    if booking.disconnected_at and booking.is_provider_lost(now):
        booking.provider_downtime += now - booking.disconnected_at
    if booking.status == BookingStatus.CONFIRMED or booking.disconnected_at:
        if booking.status == BookingStatus.CONFIRMED:
            change_status(booking, BookingStatus.IN_CALL)
        booking.disconnected_at = booking.next_reminder_at = None
        booking.is_provider_reachable = False
        set_call_deadline(booking)
        publish_booking(booking)
    return booking


def report_disconnected(user: User, booking_id: uuid.UUID) -> Booking:
    """Start an interruption, and record whether the provider's network caused it."""
    booking = lock_current_booking(user, booking_id)
    if booking.status != BookingStatus.IN_CALL:
        return booking
    now = get_current_time()
    is_provider = user.id == booking.provider_id
    if booking.disconnected_at is None:
        booking.is_provider_reachable = is_provider
        interrupt_call(booking, now)
    elif is_provider and booking.provider_lost_at and not booking.is_provider_lost(now):
        booking.is_provider_reachable = True
        publish_booking(booking)
    return booking


def interrupt_call(booking: Booking, disconnected_at: datetime) -> None:
    """Mark a locked call as having had no video since `disconnected_at`."""
    booking.disconnected_at = disconnected_at
    set_call_deadline(booking)
    publish_booking(booking)


def end_call(user: User, booking_id: uuid.UUID) -> Booking:
    """Hang up. Leaving a scheduled booking that has not connected keeps it open."""
    booking = lock_current_booking(user, booking_id)
    is_user = user.id == booking.user_id
    if booking.status == BookingStatus.IN_CALL:
        reason = EndReason.USER_ENDED if is_user else EndReason.PROVIDER_ENDED
        settle_call(booking, reason, get_current_time())
    elif booking.mode == BookingMode.INSTANT and booking.status == BookingStatus.CONFIRMED:
        refund_booking(booking, EndReason.NEVER_CONNECTED)
    elif booking.mode == BookingMode.INSTANT and booking.is_open:
        refund_booking(booking, EndReason.USER_CANCELLED if is_user else EndReason.DECLINED)
    return booking
