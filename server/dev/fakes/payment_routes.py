"""The route through which the preview's payment sheet pays the fake gateway."""

from flask import Blueprint, request

from anamel.core.access import allow_anonymous
from anamel.core.errors import NotFoundError
from anamel.integrations.payment_gateway import PaymentMethod
from anamel.integrations.registry import get_integrations
from dev.fakes.payment_gateway import FakePaymentGateway

blueprint = Blueprint("payment_sheet", __name__)


@blueprint.post("/dev/payment-sheet")
@allow_anonymous
def confirm_intent() -> dict[str, str]:
    gateway = get_integrations().payment_gateway
    if not isinstance(gateway, FakePaymentGateway):
        raise NotFoundError("Gateway", FakePaymentGateway.name)
    body = request.get_json()
    intent = gateway.confirm_intent(body["clientSecret"], PaymentMethod(body["method"]))
    return {"status": intent.status}
