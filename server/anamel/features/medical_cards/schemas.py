from marshmallow import fields, validate

from anamel.core.schemas import (
    MAX_SAFE_INTEGER,
    PhoneField,
    RequestSchema,
    ResponseSchema,
    TextField,
)

BLOOD_TYPES = ["O+", "A+", "B+", "AB+", "O-", "A-", "B-", "AB-"]
MAX_ENTRY_COUNT = 20
MAX_ENTRY_LENGTH = 120


def _create_entry_list() -> fields.List[str]:
    return fields.List(
        TextField(max_length=MAX_ENTRY_LENGTH), validate=validate.Length(max=MAX_ENTRY_COUNT)
    )


class MedicalDetailsSchema(ResponseSchema):
    full_name = TextField(min_length=0, max_length=80)
    blood_type = fields.String(allow_none=True, validate=validate.OneOf(BLOOD_TYPES))
    allergies = _create_entry_list()
    conditions = _create_entry_list()
    medications = _create_entry_list()
    contact_name = TextField(min_length=0, max_length=80)
    contact_phone = PhoneField(allow_none=True)
    # Empty selects the app's default message.
    sms_template = TextField(min_length=0, max_length=160)


class MedicalCardSchema(ResponseSchema):
    details = fields.Nested(MedicalDetailsSchema)
    updated_at_ms = fields.Integer(validate=validate.Range(min=0, max=MAX_SAFE_INTEGER))


class MedicalCardEditQuerySchema(RequestSchema):
    edit_age_ms = fields.Integer(
        validate=validate.Range(min=0, max=MAX_SAFE_INTEGER),
        metadata={"description": "The time since the edit. The default is 0."},
    )


class StoredMedicalCardSchema(ResponseSchema):
    card = fields.Nested(MedicalCardSchema, allow_none=True)
