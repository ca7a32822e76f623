from datetime import timedelta

from celery import shared_task
from sqlalchemy import or_, select

from anamel.core.clock import get_current_time
from anamel.core.database import db
from anamel.core.tasks import enqueue_task, schedule_periodic_task
from anamel.core.transactions import commit
from anamel.features.payments.models import Payment, PaymentStatus, Refund
from anamel.features.payments.operations import reconcile_payment
from anamel.features.payments.refunds import submit_due_refund
from anamel.integrations.payment_gateway import RefundStatus


@shared_task
def recover_payments() -> None:
    """Pick up what a lost task, a lost webhook or a crashed process left unfinished."""
    unsettled = or_(Payment.status == PaymentStatus.PENDING, Payment.is_intent_open)
    for payment_id in db.session.scalars(select(Payment.id).where(unsettled)):
        enqueue_task(reconcile_payment, str(payment_id))
    due_refunds = select(Refund.id).where(
        Refund.status == RefundStatus.PENDING, Refund.next_attempt_at <= get_current_time()
    )
    for refund_id in db.session.scalars(due_refunds):
        enqueue_task(submit_due_refund, str(refund_id))
    commit()


schedule_periodic_task(recover_payments, timedelta(seconds=30))
