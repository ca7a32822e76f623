from datetime import datetime
from typing import Any

from marshmallow import ValidationError, fields, validate, validates_schema

from anamel.core.pagination import PageQuerySchema, create_page_schema
from anamel.core.schemas import RequestSchema, ResponseSchema, TextField
from anamel.features.bookings.models import BookingMode, BookingStatus, Disagreement, EndReason
from anamel.features.bookings.queries import BookingList
from anamel.features.payments.schemas import PaymentSchema, PriceSchema

CALL_BLOCK_MINUTES = (5, 15, 30)
_DURATION_RANGE = validate.Range(min=5, max=480)


def _validate_year(time: datetime) -> None:
    if not 2000 <= time.year < 3000:
        raise ValidationError("The year must be from 2000 to 2999.")


class OffersSchema(ResponseSchema):
    has_discount = fields.Boolean()
    emergency_minutes_left = fields.Integer()


class SlotQuerySchema(RequestSchema):
    duration_min = fields.Integer(required=True, validate=_DURATION_RANGE)
    day = fields.Date()


class SlotsSchema(ResponseSchema):
    days = fields.List(fields.Date())
    day = fields.Date(allow_none=True)
    start_times = fields.List(fields.AwareDateTime())


class QuoteInputSchema(RequestSchema):
    provider_id = fields.UUID(required=True)
    mode = fields.Enum(BookingMode, by_value=True, required=True)
    duration_min = fields.Integer(required=True, strict=True, validate=_DURATION_RANGE)
    start_at = fields.AwareDateTime(validate=_validate_year)
    is_emergency = fields.Boolean()

    @validates_schema
    def validate_mode(self, data: dict[str, Any], **_options: Any) -> None:
        is_instant = data["mode"] == BookingMode.INSTANT
        if is_instant == ("start_at" in data):
            raise ValidationError("Required for scheduled bookings only.", "startAt")
        if is_instant and data["duration_min"] not in CALL_BLOCK_MINUTES:
            raise ValidationError(f"Must be one of {CALL_BLOCK_MINUTES}.", "durationMin")
        if data.get("is_emergency") and not is_instant:
            raise ValidationError("Only an instant call can be an emergency.", "isEmergency")


class QuoteSchema(ResponseSchema):
    id = fields.UUID()
    rate_per_minute = fields.Integer()
    price = fields.Nested(PriceSchema)
    free_cancellation_until = fields.AwareDateTime(allow_none=True)
    expires_at = fields.AwareDateTime()


class PinSchema(RequestSchema):
    latitude = fields.Float(required=True, validate=validate.Range(min=-90, max=90))
    longitude = fields.Float(required=True, validate=validate.Range(min=-180, max=180))


class BookingInputSchema(RequestSchema):
    quote_id = fields.UUID(required=True)
    address = TextField(max_length=300)
    pin = fields.Nested(PinSchema)


class BookingPartySchema(ResponseSchema):
    id = fields.UUID()
    name = fields.String()


class BookingSchema(ResponseSchema):
    id = fields.UUID()
    mode = fields.Enum(BookingMode, by_value=True)
    is_emergency = fields.Boolean()
    status = fields.Enum(BookingStatus, by_value=True)
    end_reason = fields.Enum(EndReason, by_value=True, allow_none=True)
    user = fields.Nested(BookingPartySchema, allow_none=True)
    provider = fields.Nested(BookingPartySchema, allow_none=True)
    payment_id = fields.UUID()
    start_at = fields.AwareDateTime()
    opens_at = fields.AwareDateTime()
    free_cancellation_until = fields.AwareDateTime()
    duration_min = fields.Integer()
    address = fields.String(allow_none=True)
    latitude = fields.Float(allow_none=True)
    longitude = fields.Float(allow_none=True)
    rate_per_minute = fields.Integer()
    price = fields.Nested(PriceSchema)
    paid_amount = fields.Integer()
    refunded_amount = fields.Integer()
    provider_earning = fields.Integer()
    billed_minutes = fields.Integer(allow_none=True)
    deadline_at = fields.AwareDateTime(allow_none=True)
    connected_at = fields.AwareDateTime(allow_none=True)
    call_ends_at = fields.AwareDateTime(allow_none=True)
    provider_lost_at = fields.AwareDateTime(allow_none=True)
    ended_at = fields.AwareDateTime(allow_none=True)
    rating = fields.Integer(allow_none=True)
    disagreement = fields.Enum(Disagreement, by_value=True, allow_none=True)
    server_time = fields.AwareDateTime()


class OrderSchema(ResponseSchema):
    booking = fields.Nested(BookingSchema)
    payment = fields.Nested(PaymentSchema)


class ActiveCallSchema(ResponseSchema):
    booking = fields.Nested(BookingSchema, allow_none=True)


class BookingQuerySchema(PageQuerySchema):
    list = fields.Enum(BookingList, by_value=True, required=True)


class CancellationInputSchema(RequestSchema):
    accepts_charge = fields.Boolean()


class RatingInputSchema(RequestSchema):
    rating = fields.Integer(required=True, strict=True, validate=validate.Range(min=1, max=5))


class ExtensionQuoteInputSchema(RequestSchema):
    minutes = fields.Integer(
        required=True, strict=True, validate=validate.OneOf(CALL_BLOCK_MINUTES)
    )


class ExtensionInputSchema(ExtensionQuoteInputSchema):
    # The values that the user saw. The duration makes a repeated request extend only once.
    expected_total = fields.Integer(required=True, strict=True, validate=validate.Range(0, 10**7))
    current_duration_min = fields.Integer(
        required=True, strict=True, validate=validate.Range(0, 10**5)
    )


BookingPageSchema = create_page_schema(BookingSchema)
