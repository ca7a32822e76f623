"""Marks a payment's refunds as refused by the bank: `python -m dev.fail_refunds PAYMENT_ID`."""

import sys
import uuid

from sqlalchemy import update

from anamel.core.database import db
from anamel.core.transactions import commit
from anamel.features.payments.models import Refund
from anamel.integrations.payment_gateway import RefundStatus
from dev.api import app

if __name__ == "__main__":
    with app.app_context():
        statement = update(Refund).filter_by(payment_id=uuid.UUID(sys.argv[1]))
        db.session.execute(statement.values(status=RefundStatus.FAILED))
        commit()
