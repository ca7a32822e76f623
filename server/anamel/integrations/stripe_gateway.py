"""The PaymentGateway on Stripe's PaymentIntents and Refunds."""

from collections.abc import Iterator, Mapping
from contextlib import contextmanager, suppress

import stripe

from anamel.integrations.payment_gateway import (
    CURRENCY,
    GatewayError,
    GatewayRefund,
    GatewayRefusalError,
    Intent,
    IntentStatus,
    InvalidWebhookError,
    PaymentMethod,
    RefundStatus,
    WebhookEvent,
)

# Two tries of this length fit in the app's 15 s request timeout.
REQUEST_TIMEOUT_SECONDS = 6

_INTENT_STATUSES = {
    "succeeded": IntentStatus.SUCCEEDED,
    "canceled": IntentStatus.CANCELLED,
    "processing": IntentStatus.PROCESSING,
}
_REFUND_STATUSES = {
    "succeeded": RefundStatus.SUCCEEDED,
    "failed": RefundStatus.FAILED,
    "canceled": RefundStatus.FAILED,
}
_WALLET_METHODS = {"apple_pay": PaymentMethod.APPLE_PAY, "google_pay": PaymentMethod.GOOGLE_PAY}


class StripeGateway:
    name = "stripe"

    def __init__(
        self,
        secret_key: str,
        publishable_key: str,
        webhook_secret: str,
        api_url: str = stripe.DEFAULT_API_BASE,
    ) -> None:
        self.publishable_key = publishable_key
        self._webhook_secret = webhook_secret
        self._client = stripe.StripeClient(
            secret_key,
            base_addresses={"api": api_url},
            max_network_retries=1,
            http_client=stripe.RequestsClient(timeout=REQUEST_TIMEOUT_SECONDS),
        )

    def create_intent(self, amount: int, idempotency_key: str) -> Intent:
        with _convert_errors():
            intent = self._client.v1.payment_intents.create(
                {
                    "amount": amount,
                    "currency": CURRENCY.lower(),
                    # Apple Pay and Google Pay are card payments.
                    "allowed_payment_method_types": ["card"],
                    "metadata": {"reference": idempotency_key},
                },
                {"idempotency_key": idempotency_key},
            )
        return _convert_intent(intent)

    def fetch_intent(self, intent_id: str) -> Intent:
        with _convert_errors():
            intent = self._client.v1.payment_intents.retrieve(
                intent_id, {"expand": ["payment_method"]}
            )
        return _convert_intent(intent)

    def cancel_intent(self, intent_id: str) -> Intent:
        # Stripe refuses to cancel an intent that has succeeded or is already cancelled.
        with suppress(GatewayRefusalError), _convert_errors():
            return _convert_intent(self._client.v1.payment_intents.cancel(intent_id))
        return self.fetch_intent(intent_id)

    def submit_refund(self, intent_id: str, amount: int, idempotency_key: str) -> GatewayRefund:
        with _convert_errors():
            # A key replays a stale response and expires after 24 h, so the list is authoritative.
            refunds = self._client.v1.refunds.list({"payment_intent": intent_id, "limit": 100})
            for refund in refunds.auto_paging_iter():
                if getattr(refund.metadata, "reference", None) == idempotency_key:
                    return _convert_refund(refund)
            refund = self._client.v1.refunds.create(
                {
                    "payment_intent": intent_id,
                    "amount": amount,
                    "metadata": {"reference": idempotency_key},
                },
                {"idempotency_key": idempotency_key},
            )
        return _convert_refund(refund)

    def parse_webhook(self, body: bytes, headers: Mapping[str, str]) -> WebhookEvent:
        signature = headers.get("Stripe-Signature", "")
        try:
            event = self._client.construct_event(body, signature, self._webhook_secret)
        except (stripe.SignatureVerificationError, ValueError, TypeError) as error:
            raise InvalidWebhookError("Stripe-Signature does not match the body") from error
        if event.type.startswith("payment_intent."):
            return WebhookEvent(intent_id=event.data.object["id"])
        if event.type.startswith("refund."):
            return WebhookEvent(refund_id=event.data.object["id"])
        return WebhookEvent()


@contextmanager
def _convert_errors() -> Iterator[None]:
    try:
        yield
    except (stripe.InvalidRequestError, stripe.CardError) as error:
        raise GatewayRefusalError(f"Stripe refused the request: {error.code}") from error
    except stripe.StripeError as error:
        raise GatewayError(f"Stripe request failed: {type(error).__name__}") from error


def _convert_intent(intent: stripe.PaymentIntent) -> Intent:
    is_declined = intent.status == "requires_payment_method" and intent.last_payment_error
    open_status = IntentStatus.DECLINED if is_declined else IntentStatus.OPEN
    return Intent(
        id=intent.id,
        status=_INTENT_STATUSES.get(intent.status, open_status),
        client_secret=intent.client_secret or "",
        method=_get_method(intent),
    )


def _get_method(intent: stripe.PaymentIntent) -> PaymentMethod | None:
    if not isinstance(intent.payment_method, stripe.PaymentMethod):
        return None
    wallet = getattr(getattr(intent.payment_method, "card", None), "wallet", None)
    return _WALLET_METHODS.get(wallet.type if wallet else "", PaymentMethod.CARD)


def _convert_refund(refund: stripe.Refund) -> GatewayRefund:
    return GatewayRefund(refund.id, _REFUND_STATUSES.get(refund.status or "", RefundStatus.PENDING))
