"""Finds users by what an admin types."""

import uuid
from contextlib import suppress

from marshmallow import ValidationError
from sqlalchemy import ColumnElement, func, literal_column, or_, select

from anamel.core.pagination import Page, PageQuery, paginate
from anamel.core.schemas import PhoneField
from anamel.core.text import normalize_search_text
from anamel.features.accounts.models import User

# The SQL equivalent of `normalize_search_text`, for Latin and Arabic names.
_COMBINING_MARKS = "[\u0300-\u036f\u064b-\u065f\u0670]"
_DECOMPOSED_NAME = func.normalize(func.lower(User.name), literal_column("NFKD"))
_SEARCH_NAME = func.translate(
    func.regexp_replace(_DECOMPOSED_NAME, _COMBINING_MARKS, "", "g"), "ٱىةـ", "ايه"
)


def build_user_condition(search_text: str) -> ColumnElement[bool]:
    """Match a part of the name, email or phone, a whole phone in any format, or the id."""
    with suppress(ValueError):
        return User.id == uuid.UUID(search_text)
    with suppress(ValidationError):
        return User.phone == PhoneField().deserialize(search_text)
    text = normalize_search_text(search_text)
    columns = (_SEARCH_NAME, User.email, User.phone)
    return or_(*(column.contains(text, autoescape=True) for column in columns))


def search_users(query: PageQuery, search_text: str | None = None) -> Page:
    statement = select(User)
    if search_text:
        statement = statement.where(build_user_condition(search_text))
    return paginate(statement, query, User.created_at, User.id)
