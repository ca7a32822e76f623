"""The steps of the app's checkout, and the gateway's webhooks."""

import uuid
from collections.abc import Mapping
from dataclasses import dataclass
from http import HTTPStatus

from sqlalchemy import select

from anamel.core.database import db
from anamel.core.errors import ApiError
from anamel.features.accounts.models import User
from anamel.features.payments.gateway import get_gateway, use_gateway
from anamel.features.payments.models import FailureReason, Payment, PaymentStatus, Refund
from anamel.features.payments.operations import (
    expire_overdue_payment,
    fail_payment,
    get_user_payment,
    lock_payment,
    record_intent,
)
from anamel.features.payments.refunds import synchronize_refund
from anamel.integrations.payment_gateway import Intent, IntentStatus, InvalidWebhookError


@dataclass(frozen=True)
class PaymentSheet:
    client_secret: str
    publishable_key: str


@dataclass(frozen=True)
class Checkout:
    payment: Payment
    # None when the user has nothing to do: the payment is final, or the bank is processing it.
    sheet: PaymentSheet | None = None


def open_checkout(user: User, payment_id: uuid.UUID) -> Checkout:
    """Create the payment's one intent, or return it again."""
    payment = get_user_payment(user, payment_id)
    expire_overdue_payment(payment)
    if payment.status != PaymentStatus.PENDING:
        return Checkout(payment)

    intent = _refresh_payment(payment) or _create_intent(payment)
    if payment.status != PaymentStatus.PENDING or intent.status == IntentStatus.PROCESSING:
        return Checkout(payment)
    return Checkout(payment, PaymentSheet(intent.client_secret, get_gateway().publishable_key))


def confirm_payment(user: User, payment_id: uuid.UUID) -> Payment:
    """Record the gateway's result after the sheet has closed. The app's word is not trusted."""
    payment = get_user_payment(user, payment_id)
    intent = _refresh_payment(payment)
    if intent and intent.status == IntentStatus.DECLINED:
        fail_payment(payment, FailureReason.DECLINED)
    expire_overdue_payment(payment)
    return payment


def cancel_payment(user: User, payment_id: uuid.UUID) -> Payment:
    """Abandon the payment, unless the gateway has already charged it."""
    payment = confirm_payment(user, payment_id)
    fail_payment(payment, FailureReason.CANCELLED)
    return payment


def handle_webhook(body: bytes, headers: Mapping[str, str]) -> None:
    """Refresh what the event names.

    A declined attempt is not final here, because the open sheet lets the user try another card.
    """
    try:
        event = get_gateway().parse_webhook(body, headers)
    except InvalidWebhookError as error:
        raise ApiError("invalid_signature", str(error), HTTPStatus.BAD_REQUEST) from error
    if event.intent_id:
        if payment := db.session.scalar(select(Payment).filter_by(intent_id=event.intent_id)):
            _refresh_payment(payment)
    elif event.refund_id:
        statement = select(Refund).filter_by(gateway_refund_id=event.refund_id)
        if refund := db.session.scalar(statement):
            synchronize_refund(refund)


def _create_intent(payment: Payment) -> Intent:
    with use_gateway() as gateway:
        intent = gateway.create_intent(payment.amount, str(payment.id))
    lock_payment(payment)
    if payment.intent_id is None:
        payment.intent_id = intent.id
        payment.is_intent_open = True
    return intent


def _refresh_payment(payment: Payment) -> Intent | None:
    if not (payment.intent_id and payment.is_intent_open):
        return None
    with use_gateway() as gateway:
        intent = gateway.fetch_intent(payment.intent_id)
    record_intent(payment, intent)
    return intent
