"""A payment gateway whose state is in Redis, so that the API and the worker share it."""

import hmac
import json
from collections.abc import Mapping
from typing import cast

from redis import Redis
from redis.client import Pipeline

from anamel.integrations.payment_gateway import (
    MINIMUM_CHARGE,
    GatewayRefund,
    GatewayRefusalError,
    Intent,
    IntentStatus,
    InvalidWebhookError,
    PaymentMethod,
    RefundStatus,
    WebhookEvent,
)

# A charge of exactly this amount is declined: 5 minutes at 4.44 AED with the discount.
DECLINED_AMOUNT = 1110
WEBHOOK_HEADER = "Fake-Signature"

_WEBHOOK_SECRET = b"fake-webhook-secret"
_SECRET_SUFFIX = "_secret"


def sign_webhook(body: bytes) -> str:
    return hmac.digest(_WEBHOOK_SECRET, body, "sha256").hex()


class FakePaymentGateway:
    name = "fake"
    publishable_key = "pk_fake"

    def __init__(self, redis_url: str) -> None:
        self._redis = Redis.from_url(redis_url, decode_responses=True)

    def create_intent(self, amount: int, idempotency_key: str) -> Intent:
        if amount < MINIMUM_CHARGE:
            raise GatewayRefusalError(f"amount {amount} is below {MINIMUM_CHARGE}")
        intent_id = f"fake_{idempotency_key}"
        self._redis.hsetnx(_get_key(intent_id), "amount", amount)
        return self.fetch_intent(intent_id)

    def fetch_intent(self, intent_id: str) -> Intent:
        record = self._read_record(intent_id)
        return Intent(
            id=intent_id,
            status=IntentStatus(record.get("status", IntentStatus.OPEN)),
            client_secret=intent_id + _SECRET_SUFFIX,
            method=PaymentMethod(record["method"]) if "method" in record else None,
        )

    def cancel_intent(self, intent_id: str) -> Intent:
        return self._update_open_intent(intent_id, status=IntentStatus.CANCELLED)

    def confirm_intent(
        self, client_secret: str, method: PaymentMethod = PaymentMethod.CARD
    ) -> Intent:
        """Do what the payment sheet does when the user pays."""
        intent_id = client_secret.removesuffix(_SECRET_SUFFIX)
        is_declined = int(self._read_record(intent_id)["amount"]) == DECLINED_AMOUNT
        status = IntentStatus.DECLINED if is_declined else IntentStatus.SUCCEEDED
        return self._update_open_intent(intent_id, status=status, method=method)

    def submit_refund(self, intent_id: str, amount: int, idempotency_key: str) -> GatewayRefund:
        field = f"refund:{idempotency_key}"
        if field not in self._read_record(intent_id):
            if amount > self.get_balance(intent_id):
                raise GatewayRefusalError(f"amount {amount} exceeds the balance of {intent_id}")
            self._redis.hsetnx(_get_key(intent_id), field, amount)
        return GatewayRefund(f"fake_{idempotency_key}", RefundStatus.SUCCEEDED)

    def get_balance(self, intent_id: str) -> int:
        """Return what the intent charged, less its refunds."""
        record = self._read_record(intent_id)
        if record.get("status") != IntentStatus.SUCCEEDED:
            return 0
        refunds = [int(value) for field, value in record.items() if field.startswith("refund:")]
        return int(record["amount"]) - sum(refunds)

    def parse_webhook(self, body: bytes, headers: Mapping[str, str]) -> WebhookEvent:
        if headers.get(WEBHOOK_HEADER) != sign_webhook(body):
            raise InvalidWebhookError(f"{WEBHOOK_HEADER} does not match the body")
        return WebhookEvent(**json.loads(body))

    def _read_record(self, intent_id: str) -> dict[str, str]:
        record = cast(dict[str, str], self._redis.hgetall(_get_key(intent_id)))
        if not record:
            raise GatewayRefusalError(f"Intent {intent_id} does not exist")
        return record

    def _update_open_intent(self, intent_id: str, **values: str) -> Intent:
        key = _get_key(intent_id)

        def update_record(pipeline: Pipeline) -> None:
            if pipeline.hget(key, "status") not in (IntentStatus.SUCCEEDED, IntentStatus.CANCELLED):
                pipeline.multi()
                pipeline.hset(key, mapping={field: str(value) for field, value in values.items()})

        self._read_record(intent_id)
        self._redis.transaction(update_record, key)
        return self.fetch_intent(intent_id)


def _get_key(intent_id: str) -> str:
    return f"dev:intent:{intent_id}"
