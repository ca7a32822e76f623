"""Finds users by what an admin types."""

import uuid
from contextlib import suppress

from marshmallow import ValidationError
from sqlalchemy import ColumnElement, select

from anamel.core.pagination import Page, PageQuery, paginate
from anamel.core.schemas import PhoneField
from anamel.core.text import normalize_search_text
from anamel.features.accounts.models import User


def build_user_condition(search_text: str) -> ColumnElement[bool]:
    """Match a part of the name, email or phone, a whole phone in any format, or the id."""
    with suppress(ValueError):
        return User.id == uuid.UUID(search_text)
    with suppress(ValidationError):
        return User.phone == PhoneField().deserialize(search_text)
    return User.search_text.contains(normalize_search_text(search_text), autoescape=True)


def search_users(query: PageQuery, search_text: str | None = None) -> Page:
    statement = select(User)
    if search_text:
        statement = statement.where(build_user_condition(search_text))
    return paginate(statement, query, User.created_at, User.id)
