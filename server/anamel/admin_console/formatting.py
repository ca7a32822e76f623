"""The templates' filters."""

from datetime import datetime
from zoneinfo import ZoneInfo

CONSOLE_TIME_ZONE = ZoneInfo("Asia/Dubai")
FILS_PER_DIRHAM = 100


def format_datetime(value: datetime | None) -> str:
    return f"{value.astimezone(CONSOLE_TIME_ZONE):%d %b %Y, %H:%M}" if value else "–"


def format_datetime_input(value: datetime | None) -> str:
    return f"{value.astimezone(CONSOLE_TIME_ZONE):%Y-%m-%dT%H:%M}" if value else ""


def format_money(fils: int) -> str:
    return f"{fils / FILS_PER_DIRHAM:,.2f} AED"


def format_label(identifier: str) -> str:
    """Turn an identifier such as "in_person" into "In person"."""
    return identifier.replace("_", " ").capitalize()


FILTERS = {
    "datetime": format_datetime,
    "datetime_input": format_datetime_input,
    "money": format_money,
    "label": format_label,
}
