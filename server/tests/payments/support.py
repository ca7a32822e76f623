"""Steps of the app's checkout against the fake gateway."""

import json

from anamel.features.payments.operations import list_subject_payments
from anamel.integrations.registry import get_integrations
from dev.fakes.payment_gateway import WEBHOOK_HEADER, sign_webhook


def get_gateway():
    return get_integrations().payment_gateway


def open_sheet(client, payment_id):
    """Return the client secret of the payment's intent."""
    response = client.post("/payments", json={"paymentId": str(payment_id)})
    return response.json["sheet"]["clientSecret"]


def pay(client, payment_id):
    """Pay by card as the app does, and return the payment's JSON."""
    get_gateway().confirm_intent(open_sheet(client, payment_id))
    return client.post(f"/payments/{payment_id}/confirm").json


def send_webhook(client, **event):
    body = json.dumps(event).encode()
    return client.post("/payments/webhook", data=body, headers={WEBHOOK_HEADER: sign_webhook(body)})


def get_kept_amount(subject_id):
    """Return what the gateway charged for a subject, less what it refunded."""
    intent_ids = [payment.intent_id for payment in list_subject_payments(subject_id)]
    return sum(get_gateway().get_balance(intent_id) for intent_id in intent_ids if intent_id)
