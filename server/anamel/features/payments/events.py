from anamel.core.realtime import ServerEvent
from anamel.features.payments.models import Payment
from anamel.features.payments.schemas import PaymentUpdateSchema

_PAYMENT_UPDATE = ServerEvent("payment:update", PaymentUpdateSchema)


def emit_payment_update(payment: Payment) -> None:
    if payment.user_id:
        _PAYMENT_UPDATE.emit_to_user(payment.user_id, payment)
