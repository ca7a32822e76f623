"""Base classes and shared fields of all marshmallow schemas."""

import re
import unicodedata
from typing import Any

import phonenumbers
from email_validator import EmailNotValidError, validate_email
from marshmallow import RAISE, Schema, ValidationError, fields, validate

from anamel.core.text import normalize_digits, remove_invisible_characters

DEFAULT_COUNTRY_CODE = "AE"
# The largest integer that JavaScript represents exactly.
MAX_SAFE_INTEGER = 2**53 - 1

_UNSTORABLE_CHARACTERS = re.compile("[\x00\ud800-\udfff]")


class RequestSchema(Schema):
    """Maps snake_case attributes to camelCase JSON keys and refuses unknown keys."""

    class Meta:
        unknown = RAISE

    def on_bind_field(self, field_name: str, field_obj: fields.Field[Any]) -> None:
        first_word, *other_words = (field_obj.data_key or field_name).split("_")
        field_obj.data_key = first_word + "".join(word.capitalize() for word in other_words)


class ResponseSchema(RequestSchema):
    """Publishes every field as required; a field that can be null sets `allow_none`."""

    def on_bind_field(self, field_name: str, field_obj: fields.Field[Any]) -> None:
        super().on_bind_field(field_name, field_obj)
        field_obj.required = True


class TextField(fields.String):
    """Typed text: trimmed, in NFC, bounded in length and storable in PostgreSQL."""

    def __init__(self, *, max_length: int, min_length: int = 1, **options: Any) -> None:
        super().__init__(**options)
        self.validators.append(validate.Length(min=min_length, max=max_length))

    def _deserialize(self, value: Any, attr: Any, data: Any, **options: Any) -> str:
        text = super()._deserialize(value, attr, data, **options)
        if _UNSTORABLE_CHARACTERS.search(text):
            raise ValidationError("Must not contain NUL or unpaired surrogate characters.")
        return unicodedata.normalize("NFC", text).strip()


class PhoneField(TextField):
    """A phone number, loaded as E.164. One without a country prefix is read as a UAE number."""

    def __init__(self, **options: Any) -> None:
        super().__init__(max_length=40, **options)

    def _deserialize(self, value: Any, attr: Any, data: Any, **options: Any) -> str:
        text = remove_invisible_characters(super()._deserialize(value, attr, data, **options))
        try:
            number = phonenumbers.parse(normalize_digits(text), DEFAULT_COUNTRY_CODE)
        except phonenumbers.NumberParseException as error:
            raise ValidationError("Not a phone number.") from error
        if not phonenumbers.is_valid_number(number):
            raise ValidationError("Not a valid phone number for its country.")
        return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)


class EmailField(TextField):
    """An email address, loaded in lower case."""

    def __init__(self, **options: Any) -> None:
        super().__init__(max_length=254, **options)

    def _deserialize(self, value: Any, attr: Any, data: Any, **options: Any) -> str:
        text = remove_invisible_characters(super()._deserialize(value, attr, data, **options))
        try:
            email = validate_email(text, check_deliverability=False, allow_smtputf8=False)
        except EmailNotValidError as error:
            raise ValidationError("Not a valid email address.") from error
        return str(email.ascii_email).lower()
