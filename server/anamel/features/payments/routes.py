import uuid
from typing import Any

from flask import request
from flask_smorest import Blueprint

from anamel.core.access import allow_anonymous
from anamel.core.pagination import Page, PageQuery, PageQuerySchema
from anamel.core.transactions import commit
from anamel.features.accounts.access import get_current_user, require_user
from anamel.features.payments import checkout, earnings, operations, schemas
from anamel.features.payments.models import Payment

blueprint = Blueprint("payments", __name__)


@blueprint.get("/payments")
@require_user
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, schemas.PaymentPageSchema)
def list_payments(query: PageQuery) -> Page:
    return operations.list_user_payments(get_current_user(), query)


@blueprint.post("/payments")
@require_user
@blueprint.arguments(schemas.CheckoutInputSchema)
@blueprint.response(200, schemas.CheckoutSchema)
def open_checkout(body: dict[str, Any]) -> checkout.Checkout:
    """Create the gateway's payment for a purchase. Repeating the request returns the same one."""
    result = checkout.open_checkout(get_current_user(), body["payment_id"])
    commit()
    return result


@blueprint.post("/payments/<uuid:payment_id>/confirm")
@require_user
@blueprint.response(200, schemas.PaymentSchema)
def confirm_payment(payment_id: uuid.UUID) -> Payment:
    """Ask the gateway for the result, and record it."""
    payment = checkout.confirm_payment(get_current_user(), payment_id)
    commit()
    return payment


@blueprint.post("/payments/<uuid:payment_id>/cancel")
@require_user
@blueprint.response(200, schemas.PaymentSchema)
def cancel_payment(payment_id: uuid.UUID) -> Payment:
    payment = checkout.cancel_payment(get_current_user(), payment_id)
    commit()
    return payment


@blueprint.post("/payments/webhook")
@allow_anonymous
@blueprint.response(204)
def receive_webhook() -> None:
    """Receive the gateway's events, which are authenticated by their signature."""
    checkout.handle_webhook(request.get_data(), dict(request.headers))
    commit()


@blueprint.get("/me/earnings")
@require_user
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, schemas.EarningPageSchema)
def list_earnings(query: PageQuery) -> Page:
    return earnings.list_earnings(get_current_user(), query)


@blueprint.get("/me/earnings/summary")
@require_user
@blueprint.response(200, schemas.EarningsSummarySchema)
def get_earnings_summary() -> earnings.EarningsSummary:
    return earnings.get_earnings_summary(get_current_user())


@blueprint.get("/me/payouts")
@require_user
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, schemas.PayoutPageSchema)
def list_payouts(query: PageQuery) -> Page:
    return earnings.list_payouts(get_current_user(), query)
