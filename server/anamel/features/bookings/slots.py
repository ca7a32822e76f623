"""The free periods of a provider's calendar."""

import uuid
from collections.abc import Iterator
from dataclasses import dataclass
from datetime import date, datetime, timedelta

from sqlalchemy import exists, select

from anamel.core.clock import get_current_time
from anamel.core.database import db
from anamel.features.bookings.models import IS_OPEN, Booking
from anamel.features.providers.hours import (
    PROVIDER_TIME_ZONE,
    get_local_date,
    list_working_intervals,
)
from anamel.features.providers.models import ProviderProfile

SLOT_INTERVAL = timedelta(minutes=30)
# Leaves 5 minutes to pay and 10 for the provider to confirm.
MIN_LEAD_TIME = timedelta(minutes=15)
BOOKING_HORIZON = timedelta(days=90)


@dataclass(frozen=True)
class Slots:
    days: list[date]
    day: date | None
    start_times: list[datetime]


def is_period_free(
    provider_id: uuid.UUID | None,
    start_at: datetime,
    end_at: datetime,
    ignored_booking_id: uuid.UUID | None = None,
) -> bool:
    overlap = exists().where(
        IS_OPEN,
        Booking.provider_id == provider_id,
        Booking.id != ignored_booking_id,
        Booking.start_at < end_at,
        Booking.end_at > start_at,
    )
    return not db.session.scalar(select(overlap))


def _generate_start_times(
    provider: ProviderProfile, duration_min: int, first_day: date, last_day: date
) -> Iterator[datetime]:
    """Yield the start times within working hours, ignoring bookings."""
    duration = timedelta(minutes=duration_min)
    earliest_time = get_current_time() + MIN_LEAD_TIME
    for start_at, interval_end in list_working_intervals(provider, first_day, last_day):
        while start_at + duration <= interval_end:
            if start_at >= earliest_time:
                yield start_at
            start_at += SLOT_INTERVAL


def is_within_working_hours(
    provider: ProviderProfile, start_at: datetime, duration_min: int
) -> bool:
    today = get_local_date()
    return start_at in _generate_start_times(provider, duration_min, today, today + BOOKING_HORIZON)


def list_slots(provider: ProviderProfile, duration_min: int, day: date | None = None) -> Slots:
    """Return the days that have a free slot, and the slots of `day` or else of the first one."""
    today = get_local_date()
    duration = timedelta(minutes=duration_min)
    periods = list(
        db.session.execute(
            select(Booking.start_at, Booking.end_at)
            .where(IS_OPEN, Booking.provider_id == provider.user_id)
            .order_by(Booking.start_at.desc())
        )
    )
    start_times: dict[date, list[datetime]] = {}
    for start_at in _generate_start_times(provider, duration_min, today, today + BOOKING_HORIZON):
        while periods and periods[-1].end_at <= start_at:
            periods.pop()
        if not periods or periods[-1].start_at >= start_at + duration:
            local_day = start_at.astimezone(PROVIDER_TIME_ZONE).date()
            start_times.setdefault(local_day, []).append(start_at)

    if day not in start_times:
        day = next(iter(start_times), None)
    return Slots(list(start_times), day, start_times[day] if day else [])
