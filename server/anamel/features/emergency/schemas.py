import re
from typing import Any

from marshmallow import fields

from anamel.core.schemas import PhoneField, RequestSchema, ResponseSchema
from anamel.core.text import normalize_digits, remove_invisible_characters


class SmsNumberField(PhoneField):
    """A short code of three to six digits, or a full number, which is loaded as E.164."""

    def _deserialize(self, value: Any, attr: Any, data: Any, **options: Any) -> str:
        digits = normalize_digits(remove_invisible_characters(str(value)))
        if re.fullmatch("[0-9]{3,6}", digits):
            return digits
        return super()._deserialize(value, attr, data, **options)


class PoliceSmsNumberSchema(RequestSchema):
    number = SmsNumberField(required=True)


class EmergencySettingsSchema(ResponseSchema):
    police_sms_number = fields.String(allow_none=True)
