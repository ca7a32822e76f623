import re
from typing import Any

import pycountry
from marshmallow import ValidationError, fields, validate, validates_schema

from anamel.core.schemas import EmailField, PhoneField, RequestSchema, ResponseSchema, TextField
from anamel.core.text import normalize_digits, remove_invisible_characters
from anamel.features.accounts.models import Language, Role


class CodeField(TextField):
    """Six digits of any script, optionally separated by spaces or hyphens."""

    def __init__(self, **options: Any) -> None:
        super().__init__(min_length=6, max_length=20, **options)

    def _deserialize(self, value: Any, attr: Any, data: Any, **options: Any) -> str:
        text = remove_invisible_characters(super()._deserialize(value, attr, data, **options))
        code = normalize_digits(text).replace("-", "")
        if not re.fullmatch("[0-9]{6}", code):
            raise ValidationError("Must be six digits.")
        return code


def _validate_country_code(country_code: str) -> None:
    if pycountry.countries.get(alpha_2=country_code) is None:
        raise ValidationError("Not an ISO 3166-1 alpha-2 code.")


class CodeRequestSchema(RequestSchema):
    phone = PhoneField()
    email = EmailField()
    language = fields.Enum(Language, by_value=True, required=True)

    @validates_schema
    def validate_single_contact(self, data: dict[str, Any], **_options: Any) -> None:
        if ("phone" in data) == ("email" in data):
            raise ValidationError("Exactly one of phone and email is required.")


class CodeVerificationSchema(CodeRequestSchema):
    code = CodeField(required=True)


class CodeDeliverySchema(ResponseSchema):
    resend_delay_seconds = fields.Integer()


class SignInMethodsSchema(ResponseSchema):
    phone = fields.Boolean()


class UserSchema(ResponseSchema):
    id = fields.UUID()
    role = fields.Enum(Role, by_value=True)
    name = fields.String()
    phone = fields.String(allow_none=True)
    email = fields.String(allow_none=True)
    city = fields.String(allow_none=True)
    country_code = fields.String()
    language = fields.Enum(Language, by_value=True)
    created_at = fields.AwareDateTime()
    data_deleted_at = fields.AwareDateTime(allow_none=True)


class SessionSchema(ResponseSchema):
    token = fields.String()
    user = fields.Nested(UserSchema)


class ProfileUpdateSchema(RequestSchema):
    name = TextField(max_length=80)
    city = TextField(max_length=80, allow_none=True)
    country_code = fields.String(validate=[validate.Regexp("^[A-Z]{2}$"), _validate_country_code])
    language = fields.Enum(Language, by_value=True)
