import uuid
from collections import Counter

import pytest

from anamel.core.transactions import commit
from anamel.features.payments import handlers
from anamel.features.payments.models import PurchaseKind
from anamel.features.payments.operations import create_payment
from anamel.features.payments.price import Price


@pytest.fixture
def handler_calls(app, monkeypatch):
    """Replaces the handler of courses, and counts its `fulfil` and `release` calls."""
    calls = Counter()
    handler = handlers.PurchaseHandler(
        lock_subject=lambda _subject_id: None,
        fulfil=lambda _payment: calls.update(["fulfil"]),
        release=lambda _payment: calls.update(["release"]),
    )
    monkeypatch.setitem(handlers._handlers, PurchaseKind.COURSE, handler)
    return calls


@pytest.fixture
def start_payment(user, handler_calls):
    def start_course_payment(price_full=3000, **deductions):
        payment = create_payment(
            user,
            kind=PurchaseKind.COURSE,
            subject_id=uuid.uuid4(),
            payee_id=None,
            price=Price(price_full=price_full, **deductions),
        )
        commit()
        return payment

    return start_course_payment


@pytest.fixture
def payment(start_payment):
    return start_payment()
