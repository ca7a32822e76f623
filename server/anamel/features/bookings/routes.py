import uuid
from typing import Any

from flask_smorest import Blueprint

from anamel.core.pagination import Page
from anamel.core.transactions import commit
from anamel.features.accounts.access import get_current_user, require_user
from anamel.features.bookings import (
    extensions,
    lifecycle,
    offers,
    orders,
    queries,
    quotes,
    schemas,
    slots,
)
from anamel.features.bookings.models import Booking, Quote
from anamel.features.payments.models import Payment
from anamel.features.payments.price import Price
from anamel.features.payments.schemas import PaymentSchema, PriceSchema
from anamel.features.providers.directory import get_listed_provider

blueprint = Blueprint("bookings", __name__)


@blueprint.get("/me/offers")
@require_user
@blueprint.response(200, schemas.OffersSchema)
def get_offers() -> offers.Offers:
    return offers.get_offers(get_current_user())


@blueprint.get("/providers/<uuid:provider_id>/slots")
@require_user
@blueprint.arguments(schemas.SlotQuerySchema, location="query")
@blueprint.response(200, schemas.SlotsSchema)
def list_slots(query: dict[str, Any], provider_id: uuid.UUID) -> slots.Slots:
    """List the days with a free slot, and the slots of one day. Days are in Asia/Dubai."""
    return slots.list_slots(get_listed_provider(get_current_user(), provider_id), **query)


@blueprint.post("/bookings/quote")
@require_user
@blueprint.arguments(schemas.QuoteInputSchema)
@blueprint.response(201, schemas.QuoteSchema)
def create_quote(body: dict[str, Any]) -> Quote:
    quote = quotes.create_quote(get_current_user(), **body)
    commit()
    return quote


@blueprint.post("/bookings")
@require_user
@blueprint.arguments(schemas.BookingInputSchema)
@blueprint.response(201, schemas.OrderSchema)
def create_booking(body: dict[str, Any]) -> orders.Order:
    """Order a quote. Repeating the request returns the same booking and payment."""
    order = orders.create_booking(get_current_user(), **body)
    commit()
    return order


@blueprint.get("/bookings")
@require_user
@blueprint.arguments(schemas.BookingQuerySchema, location="query")
@blueprint.response(200, schemas.BookingPageSchema)
def list_bookings(query: dict[str, Any]) -> Page:
    return queries.list_bookings(get_current_user(), query)


@blueprint.get("/bookings/active")
@require_user
@blueprint.response(200, schemas.ActiveCallSchema)
def get_active_call() -> dict[str, Booking | None]:
    return {"booking": queries.find_active_call(get_current_user())}


@blueprint.get("/bookings/<uuid:booking_id>")
@require_user
@blueprint.response(200, schemas.BookingSchema)
def get_booking(booking_id: uuid.UUID) -> Booking:
    return queries.get_participant_booking(get_current_user(), booking_id)


@blueprint.post("/bookings/<uuid:booking_id>/accept")
@require_user
@blueprint.response(200, schemas.BookingSchema)
def accept_booking(booking_id: uuid.UUID) -> Booking:
    booking = lifecycle.accept_booking(get_current_user(), booking_id)
    commit()
    return booking


@blueprint.post("/bookings/<uuid:booking_id>/decline")
@require_user
@blueprint.response(200, schemas.BookingSchema)
def decline_booking(booking_id: uuid.UUID) -> Booking:
    booking = lifecycle.decline_booking(get_current_user(), booking_id)
    commit()
    return booking


@blueprint.post("/bookings/<uuid:booking_id>/cancel")
@require_user
@blueprint.arguments(schemas.CancellationInputSchema)
@blueprint.response(200, schemas.BookingSchema)
def cancel_booking(body: dict[str, Any], booking_id: uuid.UUID) -> Booking:
    booking = lifecycle.cancel_booking(get_current_user(), booking_id, **body)
    commit()
    return booking


@blueprint.post("/bookings/<uuid:booking_id>/complete")
@require_user
@blueprint.response(200, schemas.BookingSchema)
def complete_visit(booking_id: uuid.UUID) -> Booking:
    booking = lifecycle.complete_visit(get_current_user(), booking_id)
    commit()
    return booking


@blueprint.post("/bookings/<uuid:booking_id>/absence")
@require_user
@blueprint.response(200, schemas.BookingSchema)
def report_provider_absence(booking_id: uuid.UUID) -> Booking:
    booking = lifecycle.report_provider_absence(get_current_user(), booking_id)
    commit()
    return booking


@blueprint.post("/bookings/<uuid:booking_id>/rating")
@require_user
@blueprint.arguments(schemas.RatingInputSchema)
@blueprint.response(200, schemas.BookingSchema)
def rate_booking(body: dict[str, Any], booking_id: uuid.UUID) -> Booking:
    booking = lifecycle.rate_booking(get_current_user(), booking_id, **body)
    commit()
    return booking


@blueprint.post("/bookings/<uuid:booking_id>/extension-quote")
@require_user
@blueprint.arguments(schemas.ExtensionQuoteInputSchema)
@blueprint.response(200, PriceSchema)
def quote_extension(body: dict[str, Any], booking_id: uuid.UUID) -> Price:
    price = extensions.quote_extension(get_current_user(), booking_id, **body)
    commit()
    return price


@blueprint.post("/bookings/<uuid:booking_id>/extensions")
@require_user
@blueprint.arguments(schemas.ExtensionInputSchema)
@blueprint.response(201, PaymentSchema)
def start_extension(body: dict[str, Any], booking_id: uuid.UUID) -> Payment:
    payment = extensions.start_extension(get_current_user(), booking_id, **body)
    commit()
    return payment
