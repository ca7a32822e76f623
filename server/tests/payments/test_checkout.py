from datetime import timedelta

import pytest

from anamel.core.errors import ApiError
from anamel.features.payments.operations import PAYMENT_TIMEOUT
from anamel.features.payments.tasks import recover_payments
from anamel.integrations.payment_gateway import GatewayError, IntentStatus, PaymentMethod
from dev.fakes.payment_gateway import DECLINED_AMOUNT
from tests.payments.support import get_gateway, open_sheet, pay, send_webhook
from tests.support.factories import UserFactory


def test_confirmed_payment_is_fulfilled_with_its_method(client, payment, handler_calls):
    get_gateway().confirm_intent(open_sheet(client, payment.id), PaymentMethod.APPLE_PAY)

    receipt = client.post(f"/payments/{payment.id}/confirm").json

    assert (receipt["status"], receipt["method"]) == ("succeeded", "apple_pay")
    assert handler_calls == {"fulfil": 1}


def test_confirming_an_unpaid_payment_leaves_it_pending(client, payment, handler_calls):
    open_sheet(client, payment.id)

    assert client.post(f"/payments/{payment.id}/confirm").json["status"] == "pending"
    assert not handler_calls


def test_opening_the_checkout_twice_returns_one_intent(client, payment):
    assert open_sheet(client, payment.id) == open_sheet(client, payment.id)


def test_reopening_a_charged_checkout_shows_no_sheet(client, payment):
    get_gateway().confirm_intent(open_sheet(client, payment.id))

    checkout = client.post("/payments", json={"paymentId": str(payment.id)}).json

    assert (checkout["payment"]["status"], checkout["sheet"]) == ("succeeded", None)


def test_declined_payment_fails_and_its_intent_is_cancelled(
    client, start_payment, handler_calls, run_tasks
):
    payment = start_payment(DECLINED_AMOUNT)

    receipt = pay(client, payment.id)
    run_tasks()

    assert (receipt["status"], receipt["failureReason"]) == ("failed", "declined")
    assert handler_calls == {"release": 1}
    assert get_gateway().fetch_intent(payment.intent_id).status == IntentStatus.CANCELLED


def test_dismissed_sheet_charges_nothing_and_leaves_no_receipt(client, payment, handler_calls):
    open_sheet(client, payment.id)

    client.post(f"/payments/{payment.id}/cancel")

    assert handler_calls == {"release": 1}
    assert client.get("/payments").json["items"] == []


def test_cancelling_a_charged_payment_keeps_the_purchase(client, payment):
    get_gateway().confirm_intent(open_sheet(client, payment.id))

    assert client.post(f"/payments/{payment.id}/cancel").json["status"] == "succeeded"


@pytest.mark.parametrize("price_full", [0, 1, 199])
def test_total_below_the_minimum_skips_the_gateway(
    start_payment, handler_calls, override_integrations, price_full
):
    override_integrations(payment_gateway=None)

    payment = start_payment(price_full)

    assert (payment.status, payment.amount, payment.price.waived) == ("succeeded", 0, price_full)
    assert handler_calls == {"fulfil": 1}


def test_paid_purchase_without_a_gateway_is_refused(start_payment, override_integrations):
    override_integrations(payment_gateway=None)

    with pytest.raises(ApiError, match="STRIPE_") as refusal:
        start_payment(200)

    assert refusal.value.code == "payments_unavailable"


def test_gateway_outage_leaves_the_payment_pending(client, payment, monkeypatch):
    def raise_outage(*_arguments):
        raise GatewayError("timeout")

    monkeypatch.setattr(get_gateway(), "create_intent", raise_outage)

    response = client.post("/payments", json={"paymentId": str(payment.id)})

    assert (response.status_code, response.json["code"]) == (502, "gateway_unreachable")
    assert payment.status == "pending"


def test_payment_of_another_user_is_not_found(create_client, payment):
    other_client = create_client(UserFactory())

    assert other_client.post("/payments", json={"paymentId": str(payment.id)}).status_code == 404


def test_repeated_webhook_fulfils_once(client, anonymous_client, payment, handler_calls):
    get_gateway().confirm_intent(open_sheet(client, payment.id))

    for _ in range(2):
        assert send_webhook(anonymous_client, intent_id=payment.intent_id).status_code == 204

    assert handler_calls == {"fulfil": 1}


def test_unsigned_webhook_is_refused(client, anonymous_client, payment):
    get_gateway().confirm_intent(open_sheet(client, payment.id))

    response = anonymous_client.post("/payments/webhook", json={"intent_id": payment.intent_id})

    assert (response.status_code, payment.status) == (400, "pending")


def test_success_after_expiry_is_refunded(client, payment, handler_calls, run_tasks, time_machine):
    get_gateway().confirm_intent(open_sheet(client, payment.id))
    time_machine.move_to(payment.expires_at + timedelta(seconds=1))

    send_webhook(client, intent_id=payment.intent_id)
    run_tasks()

    assert (payment.status, get_gateway().get_balance(payment.intent_id)) == ("refunded", 0)
    assert handler_calls == {"release": 1}


def test_unpaid_payment_expires(client, payment, run_tasks, time_machine):
    client_secret = open_sheet(client, payment.id)
    time_machine.move_to(payment.created_at + PAYMENT_TIMEOUT)

    run_tasks()

    assert (payment.status, payment.failure_reason) == ("failed", "expired")
    assert get_gateway().confirm_intent(client_secret).status == IntentStatus.CANCELLED


def test_charge_without_confirmation_or_webhook_is_recovered(
    client, payment, handler_calls, run_tasks
):
    get_gateway().confirm_intent(open_sheet(client, payment.id))

    recover_payments()
    run_tasks()

    assert (payment.status, handler_calls) == ("succeeded", {"fulfil": 1})


def test_receipt_list_has_a_constant_query_count(client, start_payment, count_queries):
    def count_list_queries(payment_count):
        for _ in range(payment_count):
            start_payment()
        return count_queries(lambda: client.get("/payments"))

    assert count_list_queries(1) == count_list_queries(3)
