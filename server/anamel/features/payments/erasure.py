import uuid

from sqlalchemy import or_, select

from anamel.core.database import db
from anamel.features.payments.models import FailureReason, Payment, PaymentStatus
from anamel.features.payments.operations import fail_payment


def delete_user_account(user_id: uuid.UUID) -> None:
    """Abandon pending payments. The rows stay, and lose their user with the user's row."""
    statement = select(Payment).where(
        or_(Payment.user_id == user_id, Payment.payee_id == user_id),
        Payment.status == PaymentStatus.PENDING,
    )
    for payment in db.session.scalars(statement).all():
        fail_payment(payment, FailureReason.CANCELLED)
