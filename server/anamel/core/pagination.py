"""Keyset pagination: a page costs one query at any depth."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any, TypedDict

from itsdangerous import BadData, URLSafeSerializer
from marshmallow import Schema, fields, validate
from sqlalchemy import ColumnElement, Select, Text, cast, literal, tuple_

from anamel.core.config import get_config
from anamel.core.database import db
from anamel.core.errors import InvalidInputError
from anamel.core.schemas import RequestSchema, ResponseSchema, TextField

DEFAULT_PAGE_SIZE = 30
MAX_PAGE_SIZE = 100


class PageQuery(TypedDict, total=False):
    cursor: str
    limit: int


class PageQuerySchema(RequestSchema):
    cursor = TextField(max_length=1000)
    limit = fields.Integer(validate=validate.Range(min=1, max=MAX_PAGE_SIZE))


@dataclass(frozen=True)
class Page:
    items: Sequence[Any]
    next_cursor: str | None


def create_page_schema(item_schema: type[Schema]) -> type[Schema]:
    return ResponseSchema.from_dict(
        {
            "items": fields.List(fields.Nested(item_schema)),
            "next_cursor": fields.String(allow_none=True),
        },
        name=item_schema.__name__.removesuffix("Schema") + "PageSchema",
    )


def paginate(
    statement: Select[Any], query: PageQuery, *sort_columns: Any, descending: bool = True
) -> Page:
    """Return one page of the entities that `statement` selects.

    `sort_columns` must be non-null and jointly unique, such as `created_at, id`.
    """
    limit = query.get("limit", DEFAULT_PAGE_SIZE)
    salt = "cursor:" + ",".join(str(column) for column in sort_columns)
    serializer = URLSafeSerializer(get_config().secret_key, salt=salt)

    if "cursor" in query:
        try:
            values: list[str] = serializer.loads(query["cursor"])
        except BadData as error:
            raise InvalidInputError({"cursor": ["Not a cursor of this list."]}) from error
        pairs = zip(values, sort_columns, strict=True)
        casts: list[ColumnElement[Any]] = [
            cast(literal(value, Text), column.type) for value, column in pairs
        ]
        boundary = tuple_(*casts)
        sort_key = tuple_(*sort_columns)
        statement = statement.where(sort_key < boundary if descending else sort_key > boundary)

    ordering = [column.desc() if descending else column.asc() for column in sort_columns]
    statement = statement.add_columns(*sort_columns).order_by(*ordering).limit(limit + 1)
    rows = db.session.execute(statement).all()

    next_cursor = None
    if len(rows) > limit:
        sort_values: Sequence[object] = rows[limit - 1][1:]
        next_cursor = serializer.dumps([str(value) for value in sort_values])
    return Page(items=[row[0] for row in rows[:limit]], next_cursor=next_cursor)
