"""Refunds: a row is committed first, then submitted until the gateway completes it."""

import logging
import uuid
from datetime import timedelta

from celery import shared_task
from sqlalchemy import func, select
from sqlalchemy.orm import joinedload

from anamel.core.clock import get_current_time
from anamel.core.database import db
from anamel.core.errors import ConflictError
from anamel.core.pagination import Page, PageQuery, paginate
from anamel.core.tasks import enqueue_task
from anamel.core.transactions import commit
from anamel.features.payments.events import emit_payment_update
from anamel.features.payments.gateway import use_gateway
from anamel.features.payments.models import Payment, PaymentStatus, Refund, RefundReason
from anamel.integrations.payment_gateway import GatewayRefund, GatewayRefusalError, RefundStatus

logger = logging.getLogger(__name__)

FIRST_RETRY_DELAY = timedelta(minutes=1)
MAX_RETRY_EXPONENT = 6


def refund_payment(payment: Payment, reason: RefundReason, amount: int | None = None) -> int:
    """Refund `amount` (default: all), capped at what remains, and return the refunded amount."""
    db.session.flush()
    db.session.refresh(payment, with_for_update=True)
    amount = payment.refundable_amount if amount is None else min(amount, payment.refundable_amount)
    if amount <= 0:
        return 0
    payment.refunded_amount += amount
    if payment.refunded_amount == payment.amount:
        payment.status = PaymentStatus.REFUNDED
    refund = Refund(
        payment=payment, amount=amount, reason=reason, next_attempt_at=get_current_time()
    )
    db.session.add(refund)
    db.session.flush()
    enqueue_task(submit_due_refund, str(refund.id))
    emit_payment_update(payment)
    return amount


def list_refunds(status: RefundStatus, query: PageQuery) -> Page:
    statement = select(Refund).filter_by(status=status).options(joinedload(Refund.payment))
    return paginate(statement, query, Refund.created_at, Refund.id)


def count_failed_refunds() -> int:
    statement = select(func.count()).where(Refund.status == RefundStatus.FAILED)
    return db.session.scalars(statement).one()


def retry_failed_refund(refund_id: uuid.UUID) -> None:
    refund = db.session.get(Refund, refund_id, with_for_update=True, populate_existing=True)
    if refund is None or refund.status != RefundStatus.FAILED:
        raise ConflictError("refund_not_failed", f"Refund {refund_id} is not a failed refund")
    refund.status = RefundStatus.PENDING
    refund.idempotency_key = uuid.uuid4()
    refund.gateway_refund_id = None
    refund.attempt_count = 0
    refund.next_attempt_at = get_current_time()
    enqueue_task(submit_due_refund, str(refund.id))


@shared_task
def submit_due_refund(refund_id: str) -> None:
    refund = db.session.get_one(Refund, uuid.UUID(refund_id), with_for_update=True)
    now = get_current_time()
    if refund.status != RefundStatus.PENDING or refund.next_attempt_at > now:
        return
    # The next attempt is committed before this one, so that a crash cannot lose the refund.
    refund.next_attempt_at = now + FIRST_RETRY_DELAY * 2 ** min(
        refund.attempt_count, MAX_RETRY_EXPONENT
    )
    refund.attempt_count += 1
    synchronize_refund(refund)
    commit()


def synchronize_refund(refund: Refund) -> None:
    """Submit `refund` if the gateway does not have it, and record its state."""
    intent_id, idempotency_key = str(refund.payment.intent_id), refund.idempotency_key
    result: GatewayRefund | None = None
    with use_gateway() as gateway:
        try:
            result = gateway.submit_refund(intent_id, refund.amount, str(idempotency_key))
        except GatewayRefusalError:
            logger.exception("The gateway refused refund %s", refund.id)

    db.session.refresh(refund, with_for_update=True)
    if refund.idempotency_key != idempotency_key or refund.status == RefundStatus.FAILED:
        return
    if result is None:
        refund.status = RefundStatus.FAILED
    else:
        refund.gateway_refund_id = result.id
        # A succeeded refund can still fail, but a stale response must not make it pending again.
        if result.status != RefundStatus.PENDING:
            refund.status = result.status
    emit_payment_update(refund.payment)
