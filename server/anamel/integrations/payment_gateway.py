"""The interface of a payment service. Amounts are fils."""

from collections.abc import Mapping
from dataclasses import dataclass
from enum import StrEnum
from typing import Protocol

CURRENCY = "AED"
MINIMUM_CHARGE = 200


class PaymentMethod(StrEnum):
    CARD = "card"
    APPLE_PAY = "apple_pay"
    GOOGLE_PAY = "google_pay"


class IntentStatus(StrEnum):
    OPEN = "open"
    PROCESSING = "processing"
    # The last attempt failed. The intent still accepts another card until it is cancelled.
    DECLINED = "declined"
    SUCCEEDED = "succeeded"
    CANCELLED = "cancelled"


class RefundStatus(StrEnum):
    PENDING = "pending"
    SUCCEEDED = "succeeded"
    FAILED = "failed"


@dataclass(frozen=True)
class Intent:
    """The gateway's record of one payment."""

    id: str
    status: IntentStatus
    client_secret: str
    method: PaymentMethod | None = None


@dataclass(frozen=True)
class GatewayRefund:
    id: str
    status: RefundStatus


@dataclass(frozen=True)
class WebhookEvent:
    """Names the object that changed. Events are unordered, so its state is fetched separately."""

    intent_id: str | None = None
    refund_id: str | None = None


class GatewayError(Exception):
    """The request's outcome is unknown, and repeating it is safe."""


class GatewayRefusalError(GatewayError):
    """The gateway refused the request, and will refuse it again."""


class InvalidWebhookError(Exception):
    """The webhook's signature or body is invalid."""


class PaymentGateway(Protocol):
    name: str
    publishable_key: str

    def create_intent(self, amount: int, idempotency_key: str) -> Intent: ...

    def fetch_intent(self, intent_id: str) -> Intent: ...

    def cancel_intent(self, intent_id: str) -> Intent:
        """Cancel the intent if it can still be cancelled, and return its resulting state."""

    def submit_refund(self, intent_id: str, amount: int, idempotency_key: str) -> GatewayRefund:
        """Create the refund, or return the current state of the one that has this key."""

    def parse_webhook(self, body: bytes, headers: Mapping[str, str]) -> WebhookEvent: ...
