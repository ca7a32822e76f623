"""Pages of sign lists, which are built in memory because bundled signs have no rows."""

from collections.abc import Sequence

from anamel.core.errors import InvalidInputError
from anamel.core.pagination import DEFAULT_PAGE_SIZE, Page, PageQuery


def paginate_sequence(items: Sequence[object], query: PageQuery) -> Page:
    cursor = query.get("cursor", "0")
    if not cursor.isdecimal():
        raise InvalidInputError({"cursor": ["Not a cursor of this list."]})
    start = int(cursor)
    end = start + query.get("limit", DEFAULT_PAGE_SIZE)
    return Page(items=items[start:end], next_cursor=str(end) if end < len(items) else None)
