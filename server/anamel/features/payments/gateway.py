from collections.abc import Iterator
from contextlib import contextmanager
from http import HTTPStatus

from anamel.core.errors import ApiError
from anamel.core.transactions import commit
from anamel.integrations.payment_gateway import GatewayError, PaymentGateway
from anamel.integrations.registry import get_integrations


def get_gateway() -> PaymentGateway:
    gateway = get_integrations().payment_gateway
    if gateway is None:
        message = "No payment gateway is configured: set the STRIPE_* variables"
        raise ApiError("payments_unavailable", message, HTTPStatus.CONFLICT)
    return gateway


@contextmanager
def use_gateway() -> Iterator[PaymentGateway]:
    """Commit first, so that no lock or connection is held while the gateway answers."""
    commit()
    try:
        yield get_gateway()
    except GatewayError as error:
        raise ApiError("gateway_unreachable", str(error), HTTPStatus.BAD_GATEWAY) from error
