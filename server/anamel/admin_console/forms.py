"""Validates forms and query strings with marshmallow, and restores a refused form."""

import json
from dataclasses import dataclass
from datetime import timedelta
from decimal import Decimal
from typing import Any, cast
from urllib.parse import urlsplit

from flask import g, request, session, url_for
from marshmallow import Schema, ValidationError, fields, validate
from werkzeug.datastructures import MultiDict

from anamel.admin_console.formatting import CONSOLE_TIME_ZONE, FILS_PER_DIRHAM
from anamel.core.crypto import compute_keyed_hash
from anamel.core.errors import ApiError, InvalidInputError
from anamel.core.extensions import get_redis
from anamel.core.pagination import PageQuery, PageQuerySchema
from anamel.core.text import normalize_digits

REFUSED_FORM_LIFETIME = timedelta(minutes=1)
MAX_AMOUNT_FILS = 100_000_000

_UNSTORED_FIELD_NAMES = {"csrf_token", "code"}


class MoneyField(fields.Field[int]):
    """A positive amount typed in dirhams, loaded as fils."""

    def _deserialize(self, value: Any, attr: Any, data: Any, **options: Any) -> int:
        text = normalize_digits(value).replace("٫", ".").strip()
        limits = validate.Range(Decimal("0.01"), MAX_AMOUNT_FILS // FILS_PER_DIRHAM)
        fils = fields.Decimal(validate=limits).deserialize(text) * FILS_PER_DIRHAM
        if fils != int(fils):
            raise ValidationError("Must have at most two decimal places.")
        return int(fils)


class LocalDateTimeField(fields.AwareDateTime):
    """The value of a datetime-local input, read as the time in Dubai."""

    def __init__(self, **options: Any) -> None:
        super().__init__(default_timezone=CONSOLE_TIME_ZONE, **options)
        self.validators.append(self._validate_year)

    @staticmethod
    def _validate_year(value: Any) -> None:
        validate.Range(2000, 2100, error="The year must be from 2000 to 2100.")(value.year)


def _load_values(schema: Schema, source: MultiDict[str, str]) -> dict[str, Any]:
    names_by_key = {field.data_key or name: name for name, field in schema.load_fields.items()}
    data: dict[str, Any] = {}
    for key, name in names_by_key.items():
        if values := [value for value in source.getlist(name) if value.strip()]:
            data[key] = values if isinstance(schema.fields[name], fields.List) else values[0]
    try:
        return schema.load(data)
    except ValidationError as error:
        messages = error.normalized_messages().items()
        raise InvalidInputError({names_by_key.get(k, k): v for k, v in messages}) from error


def load_form(schema: type[Schema]) -> dict[str, Any]:
    """Validate the posted form. Inputs have the fields' attribute names; a blank one is absent."""
    return _load_values(schema(), request.form)


def load_query(schema: type[Schema]) -> dict[str, Any]:
    """Validate the query string as `load_form` does the form."""
    return _load_values(schema(), request.args)


def get_page_query() -> PageQuery:
    return cast(PageQuery, load_query(PageQuerySchema))


def build_page_url(**changes: str | None) -> str:
    """Return the current URL with `changes` applied to its query string. None removes a key."""
    arguments: dict[str, Any] = {
        name: value for name, value in request.args.items() if not name.startswith("_")
    }
    return url_for(str(request.endpoint), **{**arguments, **changes, **(request.view_args or {})})


@dataclass(frozen=True)
class RefusedForm:
    path: str
    values: dict[str, str]
    errors: dict[str, list[str]]


def _get_refused_form_key() -> str:
    # The values go to Redis because a long text would overflow the session cookie.
    return "console-form:" + compute_keyed_hash("console-form", session.get("csrf_token", ""))


def store_refused_form(error: ApiError) -> None:
    values = {k: v for k, v in request.form.items() if k not in _UNSTORED_FIELD_NAMES}
    form = {"path": request.path, "values": values, "errors": error.field_errors}
    get_redis().set(_get_refused_form_key(), json.dumps(form), ex=REFUSED_FORM_LIFETIME)


def find_refused_form(action: str) -> RefusedForm | None:
    """Return the submission to `action` that the previous request refused."""
    if "refused_form" not in g:
        stored = cast(str | None, get_redis().getdel(_get_refused_form_key()))
        g.refused_form = RefusedForm(**json.loads(stored)) if stored else None
    form: RefusedForm | None = g.refused_form
    return form if form and form.path == urlsplit(action).path else None
