"""Random sequences of actions on a booking, on the real database."""

from contextlib import suppress
from datetime import timedelta
from itertools import pairwise

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st
from sqlalchemy import event

from anamel.core.clock import get_current_time
from anamel.core.errors import ApiError
from anamel.core.transactions import commit, rollback
from anamel.features.bookings import call_operations, extensions, lifecycle, support
from anamel.features.bookings.models import Booking
from anamel.features.bookings.offers import get_offers
from anamel.features.payments import checkout
from anamel.features.payments.earnings import list_subject_earnings
from anamel.features.payments.operations import find_pending_payment
from tests.bookings.support import create_unpaid_booking
from tests.payments.support import get_gateway, get_kept_amount
from tests.providers.factories import create_available_interpreter
from tests.support.factories import UserFactory

KEPT_STATUSES = ("completed", "cancelled")
# Written out here, so that the test does not take its expectation from the table under test.
LEGAL_TRANSITIONS = {
    "quoted": {"paid", "failed"},
    "paid": {"confirmed", "refunded"},
    "confirmed": {"in_call", "completed", "cancelled", "refunded"},
    "in_call": {"completed", "refunded"},
    "completed": {"refunded"},
    "cancelled": {"refunded"},
}


def charge_pending_payment(booking):
    """Charge the card without telling the server."""
    payment = find_pending_payment(booking.id)
    if sheet := payment and checkout.open_checkout(booking.user, payment.id).sheet:
        commit()
        get_gateway().confirm_intent(sheet.client_secret)
    return payment


def pay_pending_payment(booking):
    if payment := charge_pending_payment(booking):
        checkout.confirm_payment(booking.user, payment.id)


def start_extension(booking):
    total = extensions.quote_extension(booking.user, booking.id, 15).total
    extensions.start_extension(booking.user, booking.id, 15, total, booking.duration_min)


def bind_operation(operation, side, *arguments):
    return lambda booking: operation(getattr(booking, side), booking.id, *arguments)


ACTIONS = {
    "pay": pay_pending_payment,
    "charge": charge_pending_payment,
    "accept": bind_operation(lifecycle.accept_booking, "provider"),
    "connect": bind_operation(call_operations.report_connected, "user"),
    "user_report_drop": bind_operation(call_operations.report_disconnected, "user"),
    "provider_report_drop": bind_operation(call_operations.report_disconnected, "provider"),
    "extend": start_extension,
    "user_end": bind_operation(call_operations.end_call, "user"),
    "provider_end": bind_operation(call_operations.end_call, "provider"),
    "provider_join": bind_operation(call_operations.join_call, "provider"),
    "decline": bind_operation(lifecycle.decline_booking, "provider"),
    "user_cancel": bind_operation(lifecycle.cancel_booking, "user", True),
    "provider_cancel": bind_operation(lifecycle.cancel_booking, "provider"),
    "complete_visit": bind_operation(lifecycle.complete_visit, "user"),
    "suspend": lambda booking: lifecycle.refund_provider_bookings(booking.provider_id),
    "admin_refund": lambda booking: support.refund_in_full(booking.id, reverses_earning=True),
}
# Each sequence starts with a prefix of this one, so that every status is reached often.
MAIN_SEQUENCE = ["pay", "accept", "start", "connect", 130, "extend", "pay", 200]
steps = st.sampled_from(list(ACTIONS)) | st.sampled_from([20, 50, 250, 1000])


@pytest.fixture
def status_history():
    history = []

    def record_status(_booking, status, _previous_status, _initiator):
        history.append(status)

    event.listen(Booking.status, "set", record_status)
    yield history
    event.remove(Booking.status, "set", record_status)


@settings(max_examples=25, suppress_health_check=list(HealthCheck))
@given(
    kind=st.sampled_from(["instant", "emergency", "remote", "in_person"]),
    rate=st.integers(100, 300),
    minutes=st.sampled_from([15, 30]),
    prefix_length=st.sampled_from(range(len(MAIN_SEQUENCE), -1, -1)),
    random_steps=st.lists(steps, min_size=1, max_size=5),
)
def test_any_sequence_conserves_money_and_makes_only_legal_transitions(
    create_client, advance_time, status_history, kind, rate, minutes, prefix_length, random_steps
):
    user, provider = UserFactory(), create_available_interpreter(rate, has_emergency_duty=True)
    is_emergency = kind == "emergency"
    mode = "instant" if is_emergency else kind
    status_history[:] = ["quoted"]
    booking = create_unpaid_booking(
        create_client(user), provider, minutes, mode, isEmergency=is_emergency
    )

    for step in MAIN_SEQUENCE[:prefix_length] + random_steps:
        if step == "start":
            advance_time(max(booking.start_at, get_current_time()))
        elif isinstance(step, int):
            advance_time(seconds=step)
        else:
            with suppress(ApiError):
                ACTIONS[step](booking)
                commit()
            rollback()
    advance_time(booking.start_at + timedelta(days=2))

    assert not booking.is_open
    assert all(after in LEGAL_TRANSITIONS[before] for before, after in pairwise(status_history))
    kept_amount = get_kept_amount(booking.id)
    assert kept_amount == booking.paid_amount - booking.refunded_amount
    assert kept_amount == (booking.price_charged if booking.status in KEPT_STATUSES else 0)
    earnings = list_subject_earnings(booking.id)
    assert kept_amount == sum(
        earning.amount + earning.commission - earning.platform_funded_amount for earning in earnings
    )
    is_discount_used = booking.status == "completed" and booking.discount > 0
    assert get_offers(user).has_discount != is_discount_used
