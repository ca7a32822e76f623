"""The callbacks through which payments reach what they buy."""

import uuid
from collections.abc import Callable, Iterable
from dataclasses import dataclass

from anamel.features.payments.models import Payment, PurchaseKind


@dataclass(frozen=True, kw_only=True)
class PurchaseHandler:
    # Called before the payment's row is locked, so that all transactions lock in one order.
    lock_subject: Callable[[uuid.UUID], object]
    # Exactly one of these two is called, once, for each payment.
    fulfil: Callable[[Payment], None]
    release: Callable[[Payment], None]


_handlers: dict[PurchaseKind, PurchaseHandler] = {}


def register_purchase_handler(kinds: Iterable[PurchaseKind], handler: PurchaseHandler) -> None:
    """Call it from a feature's tasks.py, which every process imports."""
    _handlers.update(dict.fromkeys(kinds, handler))


def get_purchase_handler(kind: PurchaseKind) -> PurchaseHandler:
    return _handlers[kind]
