"""The real adapter and Stripe's SDK, against a mock on loopback."""

import dataclasses
import json
import threading
import time
from datetime import timedelta

import pytest
from stripe import WebhookSignature
from werkzeug.serving import make_server

from anamel.core.config import ConfigError
from anamel.core.transactions import commit
from anamel.features.payments.models import RefundReason
from anamel.features.payments.refunds import refund_payment, retry_failed_refund
from anamel.features.payments.tasks import recover_payments
from anamel.integrations.payment_gateway import GatewayError, GatewayRefusalError
from anamel.integrations.registry import create_production_integrations
from anamel.integrations.stripe_gateway import StripeGateway
from tests.payments.stripe_mock import StripeMock
from tests.payments.support import open_sheet

WEBHOOK_SECRET = "whsec_test"


@pytest.fixture
def stripe_mock():
    return StripeMock()


@pytest.fixture
def gateway(stripe_mock, override_integrations, monkeypatch):
    monkeypatch.setenv("no_proxy", "127.0.0.1")
    server = make_server("127.0.0.1", 0, stripe_mock.app)
    threading.Thread(target=server.serve_forever, args=[0.005]).start()
    gateway = StripeGateway("sk_test", "pk_test", WEBHOOK_SECRET, f"http://127.0.0.1:{server.port}")
    override_integrations(payment_gateway=gateway)
    yield gateway
    server.shutdown()
    server.server_close()


@pytest.fixture
def open_payment(gateway, client, start_payment):
    payment = start_payment()
    open_sheet(client, payment.id)
    return payment


@pytest.fixture
def charged_payment(open_payment, stripe_mock, client):
    charge_intent(stripe_mock)
    client.post(f"/payments/{open_payment.id}/confirm")
    return open_payment


def charge_intent(stripe_mock, wallet=None):
    method = {"id": "pm_1", "object": "payment_method", "card": {"wallet": wallet}}
    stripe_mock.intents["pi_0"].update(status="succeeded", payment_method=method)


def send_event(client, event_type, object_id, secret=WEBHOOK_SECRET, age_seconds=0):
    event = {"object": "event", "type": event_type, "data": {"object": {"id": object_id}}}
    body = json.dumps(event)
    timestamp = int(time.time()) - age_seconds
    signature = WebhookSignature.generate_signature_header(body, secret, timestamp)
    return client.post("/payments/webhook", data=body, headers={"Stripe-Signature": signature})


def test_intent_is_created_in_aed_with_the_payment_id_as_its_key(open_payment, stripe_mock):
    (request,) = stripe_mock.requests

    assert request["headers"]["Idempotency-Key"] == str(open_payment.id)
    assert request["form"] == {
        "amount": "3000",
        "currency": "aed",
        "allowed_payment_method_types[0]": "card",
        "metadata[reference]": str(open_payment.id),
    }


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({"status": "requires_action"}, "open"),
        ({"status": "processing"}, "processing"),
        ({"status": "canceled"}, "cancelled"),
        ({"last_payment_error": {"code": "card_declined"}}, "declined"),
    ],
)
def test_intent_status_is_converted(gateway, stripe_mock, fields, expected):
    intent = gateway.create_intent(200, "key")
    stripe_mock.intents[intent.id].update(fields)

    assert gateway.fetch_intent(intent.id).status == expected


@pytest.mark.parametrize("wallet_type", [None, "apple_pay", "google_pay"])
def test_method_is_read_from_the_wallet(gateway, stripe_mock, wallet_type):
    intent = gateway.create_intent(200, "key")
    charge_intent(stripe_mock, wallet_type and {"type": wallet_type})

    assert gateway.fetch_intent(intent.id).method == (wallet_type or "card")


def test_cancelling_a_charged_intent_returns_its_success(gateway, stripe_mock):
    intent = gateway.create_intent(200, "key")
    charge_intent(stripe_mock)

    assert gateway.cancel_intent(intent.id).status == "succeeded"


@pytest.mark.parametrize(("status", "expected"), [(400, GatewayRefusalError), (500, GatewayError)])
def test_http_error_is_converted(gateway, stripe_mock, status, expected):
    stripe_mock.forced_status = status

    with pytest.raises(GatewayError) as error:
        gateway.create_intent(200, "key")

    assert error.type is expected


def test_refund_is_not_repeated_after_its_key_expired(gateway, stripe_mock):
    intent = gateway.create_intent(3000, "intent")
    gateway.submit_refund(intent.id, 1000, "refund")
    stripe_mock.expire_idempotency_keys()

    gateway.submit_refund(intent.id, 1000, "refund")

    assert [refund["amount"] for refund in stripe_mock.refunds] == [1000]


def test_failure_event_after_success_changes_nothing(
    open_payment, stripe_mock, anonymous_client, handler_calls
):
    charge_intent(stripe_mock)

    for event_type in ("payment_intent.succeeded", "payment_intent.payment_failed"):
        assert send_event(anonymous_client, event_type, "pi_0").status_code == 204

    assert (open_payment.status, handler_calls) == ("succeeded", {"fulfil": 1})


def test_second_card_in_the_same_sheet_succeeds_after_a_decline(
    open_payment, stripe_mock, anonymous_client
):
    stripe_mock.intents["pi_0"]["last_payment_error"] = {"code": "card_declined"}
    send_event(anonymous_client, "payment_intent.payment_failed", "pi_0")
    charge_intent(stripe_mock)

    send_event(anonymous_client, "payment_intent.succeeded", "pi_0")

    assert open_payment.is_fulfilled


@pytest.mark.parametrize("options", [{"secret": "whsec_other"}, {"age_seconds": 301}])
def test_event_with_a_wrong_or_old_signature_is_refused(
    open_payment, stripe_mock, anonymous_client, options
):
    charge_intent(stripe_mock)

    response = send_event(anonymous_client, "payment_intent.succeeded", "pi_0", **options)

    assert (response.status_code, open_payment.status) == (400, "pending")


def test_pending_refund_is_polled_until_it_succeeds(
    charged_payment, stripe_mock, run_tasks, time_machine
):
    refund_payment(charged_payment, RefundReason.SUPPORT, 1000)
    commit()
    run_tasks()
    assert charged_payment.refunds[0].status == "pending"
    stripe_mock.refunds[0]["status"] = "succeeded"

    time_machine.move_to(charged_payment.refunds[0].next_attempt_at + timedelta(seconds=1))
    recover_payments()
    run_tasks()

    assert (charged_payment.refunds[0].status, len(stripe_mock.refunds)) == ("succeeded", 1)


def test_refund_that_the_bank_fails_can_be_sent_again(
    charged_payment, stripe_mock, run_tasks, anonymous_client
):
    refund_payment(charged_payment, RefundReason.SUPPORT)
    commit()
    run_tasks()
    stripe_mock.refunds[0]["status"] = "failed"
    send_event(anonymous_client, "refund.failed", "re_0")

    retry_failed_refund(charged_payment.refunds[0].id)
    commit()
    run_tasks()

    assert [refund["status"] for refund in stripe_mock.refunds] == ["failed", "pending"]


def test_incomplete_stripe_settings_stop_the_server(config):
    with pytest.raises(ConfigError, match="STRIPE_WEBHOOK_SECRET"):
        create_production_integrations(dataclasses.replace(config, stripe_secret_key="sk_test"))
