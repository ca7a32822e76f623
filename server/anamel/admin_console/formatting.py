"""The templates' filters.

Never apply one to a literal: Jinja evaluates that once, in the language of the first request.
"""

from collections.abc import Iterable
from datetime import datetime
from zoneinfo import ZoneInfo

from babel import Locale, dates, lists

from anamel.admin_console.i18n import _, get_language, get_translations

CONSOLE_TIME_ZONE = ZoneInfo("Asia/Dubai")
FILS_PER_DIRHAM = 100
LABEL_CONTEXT = "label"

_LEFT_TO_RIGHT_MARK = "\u200e"
_IRREGULAR_LABELS = {
    "in_person_booking": "In-person booking",
    "indo_pakistani": "Indo-Pakistani",
    "one_sided_connection": "One-sided connection",
    "quoted": "Awaiting payment",
    "unified_arabic": "Unified Arabic",
}


def _get_locale() -> Locale:
    return Locale(get_language().value)


def format_datetime(value: datetime | None) -> str:
    if value is None:
        return "–"
    return dates.format_datetime(value, _("dd MMM y, HH:mm"), CONSOLE_TIME_ZONE, _get_locale())


def format_datetime_input(value: datetime | None) -> str:
    return f"{value.astimezone(CONSOLE_TIME_ZONE):%Y-%m-%dT%H:%M}" if value else ""


def format_money(fils: int) -> str:
    # The mark keeps the minus sign on the left of the digits in right-to-left text.
    amount = f"{_LEFT_TO_RIGHT_MARK if fils < 0 else ''}{fils / FILS_PER_DIRHAM:,.2f}"
    return _("%(amount)s AED") % {"amount": amount}


def format_minutes(count: int) -> str:
    return get_translations().ngettext("%(num)d min", "%(num)d min", count) % {"num": count}


def format_receipt_number(payment_id: object) -> str:
    return str(payment_id)[:8].upper()


def build_label_message(identifier: str) -> str:
    """Turn an identifier such as "in_person" into "In person"."""
    return _IRREGULAR_LABELS.get(identifier) or identifier.replace("_", " ").capitalize()


def format_label(identifier: str) -> str:
    return get_translations().pgettext(LABEL_CONTEXT, build_label_message(identifier))


def list_options(identifiers: Iterable[str]) -> list[tuple[str, str]]:
    return [(identifier, format_label(identifier)) for identifier in identifiers]


def format_list(texts: Iterable[str]) -> str:
    return lists.format_list(list(texts), locale=_get_locale())


def format_language(code: str) -> str:
    return str(_get_locale().languages.get(code, code))


def format_country(code: str) -> str:
    return str(_get_locale().territories.get(code, code))


FILTERS = {
    "country": format_country,
    "datetime": format_datetime,
    "datetime_input": format_datetime_input,
    "enumeration": format_list,
    "label": format_label,
    "language": format_language,
    "minutes": format_minutes,
    "money": format_money,
    "options": list_options,
    "receipt_number": format_receipt_number,
}
