from enum import StrEnum
from itertools import pairwise
from typing import Any

from marshmallow import ValidationError, fields, post_load, validate
from marshmallow.types import Validator

from anamel.core.pagination import PageQuerySchema, create_page_schema
from anamel.core.schemas import RequestSchema, ResponseSchema, TextField
from anamel.features.providers.models import (
    MINUTES_PER_DAY,
    Gender,
    ProviderKind,
    ProviderStatus,
    ServiceType,
    SignLanguage,
    SpokenLanguage,
)

MIN_MINUTES_CHOICES = (15, 30, 45, 60, 90, 120)
HOURS_STEP_MINUTES = 15
MAX_WEEKLY_INTERVAL_COUNT = 28
MAX_CERTIFICATE_COUNT = 5
# Bounds the integer only; the configured maximum rate is checked by the operation.
MAX_RATE_INPUT = 1_000_000


class ChoiceListField(fields.List):  # type: ignore[type-arg]
    """A non-empty list of the values of `choices`, loaded without duplicates."""

    def __init__(self, choices: type[StrEnum], **options: Any) -> None:
        values = [choice.value for choice in choices]
        super().__init__(
            fields.String(validate=validate.OneOf(values)),
            validate=validate.Length(min=1, max=len(values)),
            **options,
        )

    def _deserialize(self, value: Any, attr: Any, data: Any, **options: Any) -> list[Any]:
        return list(dict.fromkeys(super()._deserialize(value, attr, data, **options)))


class ProviderQuerySchema(PageQuerySchema):
    kind = fields.Enum(ProviderKind, by_value=True)
    service_type = fields.Enum(ServiceType, by_value=True)
    available = fields.Boolean()
    emergency = fields.Boolean()
    sign_language = fields.Enum(SignLanguage, by_value=True)
    spoken_language = fields.Enum(SpokenLanguage, by_value=True)
    gender = fields.Enum(Gender, by_value=True)
    search = TextField(min_length=0, max_length=80)


class ServiceSchema(ResponseSchema):
    id = fields.UUID()
    type = fields.Enum(ServiceType, by_value=True)
    rate_per_minute = fields.Integer()
    min_minutes = fields.Integer()


class _PublicProfileSchema(ResponseSchema):
    kinds = ChoiceListField(ProviderKind)
    bio = fields.String()
    sign_languages = ChoiceListField(SignLanguage)
    spoken_languages = ChoiceListField(SpokenLanguage)
    gender = fields.Enum(Gender, by_value=True, allow_none=True)
    rating_avg = fields.Float(attribute="rating_average", allow_none=True)
    rating_count = fields.Integer()
    accepts_automatically = fields.Boolean()
    has_emergency_duty = fields.Boolean()
    services = fields.List(fields.Nested(ServiceSchema))


class ProviderSchema(_PublicProfileSchema):
    id = fields.UUID(attribute="user_id")
    name = fields.String()
    city = fields.String(allow_none=True)
    is_available = fields.Boolean()


ProviderPageSchema = create_page_schema(ProviderSchema)


class ProviderAvailabilitySchema(ResponseSchema):
    available_count = fields.Integer()


class PresenceUpdateSchema(ResponseSchema):
    provider_id = fields.UUID()
    is_available = fields.Boolean()


class PresenceSubscriptionSchema(RequestSchema):
    is_subscribed = fields.Boolean(required=True)


class PresenceHeartbeatSchema(RequestSchema):
    # False when the app leaves the foreground, where it cannot ring.
    is_present = fields.Boolean(required=True)


def _validate_hours_step(minute: int) -> None:
    if minute % HOURS_STEP_MINUTES:
        raise ValidationError(f"Must be a multiple of {HOURS_STEP_MINUTES}.")


_MINUTE_VALIDATORS: list[Validator] = [
    validate.Range(min=0, max=MINUTES_PER_DAY),
    _validate_hours_step,
]


class WeeklyIntervalSchema(ResponseSchema):
    weekday = fields.Integer(strict=True, validate=validate.Range(min=0, max=6))
    start_minute = fields.Integer(strict=True, validate=_MINUTE_VALIDATORS)
    end_minute = fields.Integer(strict=True, validate=_MINUTE_VALIDATORS)


class WeeklyHoursInputSchema(RequestSchema):
    intervals = fields.List(
        fields.Nested(WeeklyIntervalSchema),
        required=True,
        validate=validate.Length(max=MAX_WEEKLY_INTERVAL_COUNT),
    )

    @post_load
    def sort_intervals(self, data: dict[str, Any], **_options: Any) -> dict[str, Any]:
        intervals = sorted(
            data["intervals"], key=lambda item: (item["weekday"], item["start_minute"])
        )
        if any(item["start_minute"] >= item["end_minute"] for item in intervals):
            raise ValidationError("startMinute must be less than endMinute.", "intervals")
        if any(
            first["weekday"] == second["weekday"] and first["end_minute"] > second["start_minute"]
            for first, second in pairwise(intervals)
        ):
            raise ValidationError("Intervals of one weekday must not overlap.", "intervals")
        return {"intervals": intervals}


class DayOffInputSchema(RequestSchema):
    day = fields.Date(required=True)


class ServiceTypeInputSchema(RequestSchema):
    type = fields.Enum(ServiceType, by_value=True, required=True)


class ServiceInputSchema(ServiceTypeInputSchema):
    rate_per_minute = fields.Integer(
        required=True, strict=True, validate=validate.Range(min=0, max=MAX_RATE_INPUT)
    )
    min_minutes = fields.Integer(strict=True, validate=validate.OneOf(MIN_MINUTES_CHOICES))


class ProviderSettingsInputSchema(RequestSchema):
    is_switched_on = fields.Boolean()
    has_emergency_duty = fields.Boolean()
    accepts_automatically = fields.Boolean()


class ProviderProfileInputSchema(RequestSchema):
    bio = TextField(max_length=600, required=True)
    sign_languages = ChoiceListField(SignLanguage, required=True)
    spoken_languages = ChoiceListField(SpokenLanguage, required=True)
    gender = fields.Enum(Gender, by_value=True, allow_none=True, required=True)


class ProviderApplicationInputSchema(ProviderProfileInputSchema):
    kinds = ChoiceListField(ProviderKind, required=True)
    id_document_id = fields.UUID(required=True)
    certificate_ids = fields.List(
        fields.UUID(), validate=validate.Length(max=MAX_CERTIFICATE_COUNT)
    )


class OwnProviderProfileSchema(_PublicProfileSchema):
    status = fields.Enum(ProviderStatus, by_value=True)
    status_reason = fields.String(allow_none=True)
    applied_at = fields.AwareDateTime()
    is_switched_on = fields.Boolean()
    missed_ring_count = fields.Integer()
    weekly_hours = fields.List(fields.Nested(WeeklyIntervalSchema))


class ServiceTermsSchema(ResponseSchema):
    min_rate = fields.Integer()
    max_rate = fields.Integer()
    max_emergency_rate = fields.Integer()
    commission_percent = fields.Integer()


class ProviderAccountSchema(ResponseSchema):
    # Null until the user applies.
    profile = fields.Nested(OwnProviderProfileSchema, allow_none=True)
    days_off = fields.List(fields.Date())
    terms = fields.Nested(ServiceTermsSchema)
