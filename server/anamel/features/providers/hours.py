"""Weekly hours and days off, which are in the UAE's time zone."""

from collections import defaultdict
from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from sqlalchemy import delete, select

from anamel.core.clock import get_current_time
from anamel.core.database import db
from anamel.core.errors import ApiError
from anamel.features.accounts.models import User
from anamel.features.providers.models import DayOff, ProviderProfile, WeeklyHours
from anamel.features.providers.profiles import lock_approved_provider

PROVIDER_TIME_ZONE = ZoneInfo("Asia/Dubai")
DAY_OFF_HORIZON = timedelta(days=366)


def get_local_date() -> date:
    return get_current_time().astimezone(PROVIDER_TIME_ZONE).date()


def list_days_off(provider: ProviderProfile, first_day: date) -> list[date]:
    statement = select(DayOff.day).where(
        DayOff.provider_id == provider.user_id, DayOff.day >= first_day
    )
    return list(db.session.scalars(statement.order_by(DayOff.day)))


def list_working_intervals(
    provider: ProviderProfile, first_day: date, last_day: date
) -> list[tuple[datetime, datetime]]:
    """Return the UTC intervals from `first_day` to `last_day` inclusive, adjacent ones merged."""
    days_off = set(list_days_off(provider, first_day))
    days = (first_day + timedelta(days=index) for index in range((last_day - first_day).days + 1))
    intervals: list[tuple[datetime, datetime]] = []
    minutes_by_weekday = defaultdict(list)
    for hours in provider.weekly_hours:
        minutes_by_weekday[hours.weekday].append((hours.start_minute, hours.end_minute))
    for day in days:
        if day in days_off:
            continue
        midnight = datetime.combine(day, time(), PROVIDER_TIME_ZONE).astimezone(UTC)
        for start_minute, end_minute in minutes_by_weekday[day.weekday()]:
            start = midnight + timedelta(minutes=start_minute)
            if intervals and intervals[-1][1] == start:
                start, _end = intervals.pop()
            intervals.append((start, midnight + timedelta(minutes=end_minute)))
    return intervals


def replace_weekly_hours(user: User, intervals: list[dict[str, int]]) -> ProviderProfile:
    provider = lock_approved_provider(user)
    provider.weekly_hours = [WeeklyHours(**interval) for interval in intervals]
    return provider


def add_day_off(user: User, day: date) -> ProviderProfile:
    provider = lock_approved_provider(user)
    today = get_local_date()
    if not today <= day <= today + DAY_OFF_HORIZON:
        message = f"day {day} is outside {today}..{today + DAY_OFF_HORIZON}"
        raise ApiError("day_off_out_of_range", message, field_errors={"day": [message]})
    db.session.merge(DayOff(provider_id=user.id, day=day))
    return provider


def remove_day_off(user: User, day: date) -> ProviderProfile:
    provider = lock_approved_provider(user)
    db.session.execute(delete(DayOff).filter_by(provider_id=user.id, day=day))
    return provider
