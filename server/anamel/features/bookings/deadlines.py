"""What happens when a booking's status times out, and its reminders."""

import uuid
from datetime import datetime, timedelta

from celery import shared_task

from anamel.core.clock import get_current_time
from anamel.core.tasks import enqueue_task
from anamel.core.transactions import commit
from anamel.features.bookings.models import (
    EARLY_JOIN_PERIOD,
    Booking,
    BookingMode,
    BookingStatus,
    EndReason,
)
from anamel.features.bookings.notifications import REMINDER, notify_participant
from anamel.features.bookings.settlement import (
    complete_booking,
    forfeit_booking,
    refund_booking,
    settle_call,
)
from anamel.features.bookings.transitions import lock_booking
from anamel.features.providers.presence import record_missed_ring
from anamel.features.providers.profiles import get_provider

RING_TIMEOUT = timedelta(seconds=45)
CONFIRMATION_TIMEOUT = timedelta(minutes=10)
CONNECT_TIMEOUT = timedelta(seconds=90)
ABSENCE_TIMEOUT = timedelta(minutes=15)
IN_PERSON_COMPLETION_DELAY = timedelta(hours=24)
REMINDER_OFFSETS = (timedelta(hours=25), timedelta(hours=1), EARLY_JOIN_PERIOD)

# A worker holds each delayed task in memory. Later deadlines are left to the periodic task.
_MAX_TASK_DELAY = timedelta(minutes=45)


def set_deadline(booking: Booking, deadline_at: datetime) -> None:
    if deadline_at == booking.deadline_at:
        return
    booking.deadline_at = deadline_at
    if deadline_at - get_current_time() <= _MAX_TASK_DELAY:
        enqueue_task(process_booking_timers, str(booking.id), eta=deadline_at)


def set_call_deadline(booking: Booking) -> None:
    """End a connected call when its time runs out, and an instant one if it stays interrupted."""
    reconnect_by = booking.reconnect_by if booking.mode == BookingMode.INSTANT else None
    set_deadline(booking, min(time for time in (booking.call_ends_at, reconnect_by) if time))


def schedule_next_reminder(booking: Booking) -> None:
    now = get_current_time()
    times = (booking.start_at - offset for offset in REMINDER_OFFSETS)
    booking.next_reminder_at = next((time for time in times if time > now), None)


@shared_task
def process_booking_timers(booking_id: str) -> None:
    booking = lock_booking(uuid.UUID(booking_id))
    apply_deadline(booking)
    if booking.next_reminder_at and booking.next_reminder_at <= get_current_time():
        schedule_next_reminder(booking)
        for user_id in booking.participant_ids:
            notify_participant(booking, user_id, REMINDER)
    commit()


def apply_deadline(booking: Booking) -> None:
    """Close a locked booking whose deadline has passed."""
    deadline_at = booking.deadline_at
    if deadline_at is None or deadline_at > get_current_time():
        return
    if booking.status == BookingStatus.PAID:
        if booking.mode == BookingMode.INSTANT and booking.provider_id:
            record_missed_ring(get_provider(booking.provider_id))
        refund_booking(booking, EndReason.NO_ANSWER)
    elif booking.status == BookingStatus.IN_CALL:
        reason = EndReason.CONNECTION_LOST if booking.disconnected_at else EndReason.TIME_ELAPSED
        settle_call(booking, reason, deadline_at)
    elif booking.mode == BookingMode.IN_PERSON:
        complete_booking(booking, EndReason.TIME_ELAPSED)
    elif booking.mode == BookingMode.REMOTE and not booking.provider_joined_at:
        refund_booking(booking, EndReason.PROVIDER_ABSENT)
    elif booking.mode == BookingMode.REMOTE and not booking.user_joined_at:
        forfeit_booking(booking, EndReason.USER_ABSENT)
    else:
        refund_booking(booking, EndReason.NEVER_CONNECTED)
