from datetime import timedelta

from celery import shared_task
from sqlalchemy import delete, or_, select

from anamel.core.clock import get_current_time
from anamel.core.database import db
from anamel.core.tasks import enqueue_task, schedule_periodic_task
from anamel.core.transactions import commit
from anamel.features.bookings.deadlines import process_booking_timers
from anamel.features.bookings.extensions import fulfil_extension, release_extension
from anamel.features.bookings.lifecycle import cancel_blocked_bookings
from anamel.features.bookings.models import Booking, OfferRecord, Quote
from anamel.features.bookings.orders import fulfil_booking, release_booking
from anamel.features.bookings.transitions import lock_booking
from anamel.features.moderation.operations import register_block_listener
from anamel.features.payments.handlers import PurchaseHandler, register_purchase_handler
from anamel.features.payments.models import PurchaseKind

# A request that is repeated after its quote expired must still find the quote's booking.
EXPIRED_QUOTE_RETENTION = timedelta(hours=1)


@shared_task
def recover_bookings() -> None:
    """Act on reminders, on distant deadlines, and on deadlines whose task was lost."""
    now = get_current_time()
    is_due = or_(Booking.deadline_at <= now, Booking.next_reminder_at <= now)
    for booking_id in db.session.scalars(select(Booking.id).where(is_due)):
        enqueue_task(process_booking_timers, str(booking_id))
    commit()


@shared_task
def delete_expired_records() -> None:
    now = get_current_time()
    db.session.execute(delete(Quote).where(Quote.expires_at < now - EXPIRED_QUOTE_RETENTION))
    db.session.execute(delete(OfferRecord).where(OfferRecord.expires_at < now))
    commit()


schedule_periodic_task(recover_bookings, timedelta(seconds=10))
schedule_periodic_task(delete_expired_records, timedelta(hours=1))

register_block_listener(cancel_blocked_bookings)
register_purchase_handler(
    [
        PurchaseKind.INSTANT_CALL,
        PurchaseKind.EMERGENCY_CALL,
        PurchaseKind.REMOTE_BOOKING,
        PurchaseKind.IN_PERSON_BOOKING,
    ],
    PurchaseHandler(lock_subject=lock_booking, fulfil=fulfil_booking, release=release_booking),
)
register_purchase_handler(
    [PurchaseKind.EXTENSION],
    PurchaseHandler(lock_subject=lock_booking, fulfil=fulfil_extension, release=release_extension),
)
