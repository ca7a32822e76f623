"""A payment's life: pending, then succeeded or failed, whichever is recorded first."""

import uuid
from collections.abc import Sequence
from datetime import timedelta

from celery import shared_task
from sqlalchemy import or_, select
from sqlalchemy.orm import joinedload, selectinload

from anamel.core.clock import get_current_time
from anamel.core.database import db
from anamel.core.errors import NotFoundError
from anamel.core.pagination import Page, PageQuery, paginate
from anamel.core.tasks import enqueue_task
from anamel.core.transactions import commit
from anamel.features.accounts.models import User
from anamel.features.payments.events import emit_payment_update
from anamel.features.payments.gateway import get_gateway, use_gateway
from anamel.features.payments.handlers import get_purchase_handler
from anamel.features.payments.models import (
    FailureReason,
    Payment,
    PaymentStatus,
    PurchaseKind,
    RefundReason,
)
from anamel.features.payments.price import Price
from anamel.features.payments.refunds import refund_payment
from anamel.integrations.payment_gateway import Intent, IntentStatus, PaymentMethod

PAYMENT_TIMEOUT = timedelta(minutes=5)


def create_payment(
    user: User,
    *,
    kind: PurchaseKind,
    subject_id: uuid.UUID,
    payee_id: uuid.UUID | None,
    price: Price,
    title: str | None = None,
    payment_id: uuid.UUID | None = None,
) -> Payment:
    """Start paying for a subject that the caller has locked. A total of 0 is fulfilled at once."""
    payment = Payment(
        id=payment_id or uuid.uuid4(),
        user_id=user.id,
        payee_id=payee_id,
        kind=kind,
        subject_id=subject_id,
        title=title,
        status=PaymentStatus.PENDING if price.total else PaymentStatus.SUCCEEDED,
        expires_at=get_current_time() + PAYMENT_TIMEOUT,
        minutes=price.minutes,
        emergency_minutes=price.emergency_minutes,
        price_full=price.price_full,
        emergency_credit=price.emergency_credit,
        discount=price.discount,
        amount=price.total,
        gateway=get_gateway().name if price.total else None,
    )
    db.session.add(payment)
    db.session.flush()
    if payment.status == PaymentStatus.SUCCEEDED:
        get_purchase_handler(kind).fulfil(payment)
    else:
        enqueue_task(reconcile_payment, str(payment.id), eta=payment.expires_at)
    emit_payment_update(payment)
    return payment


def get_user_payment(user: User, payment_id: uuid.UUID) -> Payment:
    payment = db.session.scalar(select(Payment).filter_by(id=payment_id, user_id=user.id))
    if payment is None:
        raise NotFoundError("Payment", payment_id)
    return payment


def find_pending_payment(subject_id: uuid.UUID) -> Payment | None:
    statement = select(Payment).filter_by(subject_id=subject_id, status=PaymentStatus.PENDING)
    return db.session.scalar(statement)


def list_subject_payments(subject_id: uuid.UUID) -> Sequence[Payment]:
    statement = select(Payment).filter_by(subject_id=subject_id).order_by(Payment.created_at)
    return db.session.scalars(statement.execution_options(populate_existing=True)).all()


def list_user_payments(user: User, query: PageQuery) -> Page:
    """List the receipts, without the attempts that the user abandoned."""
    statement = (
        select(Payment)
        .where(
            Payment.user_id == user.id,
            or_(
                Payment.status != PaymentStatus.FAILED,
                Payment.failure_reason == FailureReason.DECLINED,
            ),
        )
        .options(joinedload(Payment.payee), selectinload(Payment.refunds))
    )
    return paginate(statement, query, Payment.created_at, Payment.id)


def lock_payment(payment: Payment) -> None:
    db.session.flush()
    get_purchase_handler(payment.kind).lock_subject(payment.subject_id)
    db.session.refresh(payment, with_for_update=True)


def fail_payment(payment: Payment, reason: FailureReason) -> None:
    """Fail `payment` if it is pending. If its intent is charged anyway, the charge is refunded."""
    lock_payment(payment)
    if payment.status != PaymentStatus.PENDING:
        return
    payment.status = PaymentStatus.FAILED
    payment.failure_reason = reason
    get_purchase_handler(payment.kind).release(payment)
    if payment.is_intent_open:
        enqueue_task(reconcile_payment, str(payment.id))
    emit_payment_update(payment)


def record_intent(payment: Payment, intent: Intent) -> None:
    """Apply the gateway's state. A repeated or stale state changes nothing."""
    lock_payment(payment)
    if not payment.is_intent_open:
        return
    if intent.status == IntentStatus.CANCELLED:
        payment.is_intent_open = False
        fail_payment(payment, FailureReason.CANCELLED)
    elif intent.status == IntentStatus.SUCCEEDED:
        payment.is_intent_open = False
        _record_success(payment, intent.method or PaymentMethod.CARD)


def _record_success(payment: Payment, method: PaymentMethod) -> None:
    expire_overdue_payment(payment)
    payment.status = PaymentStatus.SUCCEEDED
    payment.method = method
    if payment.failure_reason:
        refund_payment(payment, RefundReason.LATE_PAYMENT)
    else:
        get_purchase_handler(payment.kind).fulfil(payment)
        emit_payment_update(payment)


def expire_overdue_payment(payment: Payment) -> None:
    if payment.status == PaymentStatus.PENDING and payment.expires_at <= get_current_time():
        fail_payment(payment, FailureReason.EXPIRED)


@shared_task
def reconcile_payment(payment_id: str) -> None:
    """Expire the payment if it is overdue, and bring it and its intent into agreement."""
    payment = db.session.get_one(Payment, uuid.UUID(payment_id))
    expire_overdue_payment(payment)
    if payment.intent_id and payment.is_intent_open:
        with use_gateway() as gateway:
            if payment.status == PaymentStatus.PENDING:
                intent = gateway.fetch_intent(payment.intent_id)
            else:
                intent = gateway.cancel_intent(payment.intent_id)
        record_intent(payment, intent)
    commit()
