"""Validates forms and query strings with marshmallow."""

from decimal import Decimal
from typing import Any, cast

from flask import request
from marshmallow import Schema, ValidationError, fields, validate
from werkzeug.datastructures import MultiDict

from anamel.admin_console.formatting import CONSOLE_TIME_ZONE, FILS_PER_DIRHAM
from anamel.admin_console.i18n import N_, _
from anamel.core.errors import InvalidInputError
from anamel.core.pagination import PageQuery, PageQuerySchema
from anamel.core.schemas import EmailField, PhoneField, RequestSchema, TextField
from anamel.core.text import normalize_digits
from anamel.features.accounts.schemas import CodeField

MAX_AMOUNT_FILS = 100_000_000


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
        validate.Range(2000, 2100)(value.year)


class EmailFormSchema(RequestSchema):
    email = EmailField(required=True)


class SearchQuerySchema(RequestSchema):
    search = TextField(max_length=254)


class UserFilterSchema(RequestSchema):
    user_id = fields.UUID()


# What a refused value should have been. A subclass precedes its base class.
_FIELD_HINTS: dict[type[fields.Field[Any]], str] = {
    CodeField: N_("Enter the six digits."),
    EmailField: N_("Enter a valid email address."),
    PhoneField: N_("Enter a valid phone number."),
    TextField: N_("Enter a shorter text, without special characters."),
    MoneyField: N_("Enter an amount above zero, such as 12.50."),
    LocalDateTimeField: N_("Enter a date between the years 2000 and 2100."),
    fields.Integer: N_("Enter a whole number within the limits."),
    fields.Field: N_("Choose a value from the list."),
}


def _describe_field_error(field: fields.Field[Any], *, is_missing: bool) -> str:
    if is_missing:
        return _("Fill in this field.")
    return _(next(hint for kind, hint in _FIELD_HINTS.items() if isinstance(field, kind)))


def _load_values(schema: Schema, source: MultiDict[str, str]) -> dict[str, Any]:
    names_by_key = {field.data_key or name: name for name, field in schema.load_fields.items()}
    data: dict[str, Any] = {}
    for key, name in names_by_key.items():
        if source.get(name, "").strip():
            data[key] = source[name]
    try:
        return schema.load(data)
    except ValidationError as error:
        messages = {
            name: [_describe_field_error(schema.fields[name], is_missing=key not in data)]
            for key, name in names_by_key.items()
            if key in error.messages_dict
        }
        raise InvalidInputError(messages) from error


def load_form(schema: type[Schema]) -> dict[str, Any]:
    """Validate the posted form. Inputs have the fields' attribute names; a blank one is absent."""
    return _load_values(schema(), request.form)


def load_query(schema: type[Schema]) -> dict[str, Any]:
    """Validate the query string as `load_form` does the form."""
    return _load_values(schema(), request.args)


def get_page_query() -> PageQuery:
    return cast(PageQuery, load_query(PageQuerySchema))
