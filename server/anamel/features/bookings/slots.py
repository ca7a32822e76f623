"""The free periods of a provider's calendar."""

import uuid
from collections import defaultdict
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


def _generate_start_times(provider: ProviderProfile, duration_min: int) -> Iterator[datetime]:
    """Yield the start times within working hours, ignoring bookings."""
    duration = timedelta(minutes=duration_min)
    earliest_time = get_current_time() + MIN_LEAD_TIME
    today = get_local_date()
    for start_at, interval_end in list_working_intervals(provider, today, today + BOOKING_HORIZON):
        latest_time = interval_end - duration
        while start_at <= latest_time:
            if start_at >= earliest_time:
                yield start_at
            start_at += SLOT_INTERVAL


def is_within_working_hours(
    provider: ProviderProfile, start_at: datetime, duration_min: int
) -> bool:
    return start_at in _generate_start_times(provider, duration_min)


def _generate_free_start_times(provider: ProviderProfile, duration_min: int) -> Iterator[datetime]:
    duration = timedelta(minutes=duration_min)
    statement = (
        select(Booking.start_at, Booking.end_at)
        .where(IS_OPEN, Booking.provider_id == provider.user_id)
        .order_by(Booking.start_at.desc())
    )
    # The open ranges of start times that would overlap a booking, the earliest last.
    conflicts = [(start - duration, end) for start, end in db.session.execute(statement)]
    for start_at in _generate_start_times(provider, duration_min):
        while conflicts and conflicts[-1][1] <= start_at:
            conflicts.pop()
        if not conflicts or start_at <= conflicts[-1][0]:
            yield start_at


def list_slots(provider: ProviderProfile, duration_min: int, day: date | None = None) -> Slots:
    """Return the days that have a free slot, and the slots of `day` or else of the first one."""
    start_times: defaultdict[date, list[datetime]] = defaultdict(list)
    for start_at in _generate_free_start_times(provider, duration_min):
        start_times[start_at.astimezone(PROVIDER_TIME_ZONE).date()].append(start_at)
    if day not in start_times:
        day = next(iter(start_times), None)
    return Slots(list(start_times), day, start_times[day] if day else [])
