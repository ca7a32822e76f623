"""Requests that race in threads, each on its own PostgreSQL connection."""

from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from threading import Barrier

import pytest
from sqlalchemy import func, select, text

from anamel.core.database import db
from anamel.core.transactions import commit
from anamel.features.bookings.deadlines import apply_deadline, process_booking_timers
from anamel.features.bookings.lifecycle import accept_booking
from anamel.features.bookings.models import Booking
from anamel.features.bookings.transitions import lock_booking
from anamel.features.payments.models import Payment, Refund
from tests.bookings.support import (
    create_paid_booking,
    create_unpaid_booking,
    order_quote,
    request_quote,
)
from tests.payments.support import get_gateway, get_kept_amount, open_sheet, send_webhook
from tests.providers.factories import create_available_interpreter
from tests.support.clients import refresh_test_session
from tests.support.factories import UserFactory


@pytest.fixture
def run_concurrently(app):
    def run_functions(*functions):
        barrier = Barrier(len(functions))

        def run_function(function):
            with app.app_context():
                barrier.wait()
                return function()

        refresh_test_session()
        with ThreadPoolExecutor(len(functions)) as executor:
            results = list(executor.map(run_function, functions))
        refresh_test_session()
        return results

    return run_functions


def count_rows(model):
    return db.session.scalar(select(func.count()).select_from(model))


def prepare_order(client, provider, mode):
    quote = request_quote(client, provider, 30, mode).json
    return lambda: order_quote(client, quote)


def get_outcomes(responses):
    return sorted(response.json.get("code", "booked") for response in responses)


def test_double_tap_makes_one_booking_and_one_charge(client, provider, run_concurrently):
    order = prepare_order(client, provider, "instant")

    def order_and_open_sheet():
        return open_sheet(client, order().json["payment"]["id"])

    client_secrets = run_concurrently(order_and_open_sheet, order_and_open_sheet)

    assert len(set(client_secrets)) == count_rows(Booking) == count_rows(Payment) == 1


@pytest.mark.parametrize(
    ("mode", "code"), [("remote", "slot_unavailable"), ("instant", "provider_unavailable")]
)
def test_one_of_several_users_gets_the_provider(
    provider, create_client, run_concurrently, mode, code
):
    orders = [prepare_order(create_client(UserFactory()), provider, mode) for _ in range(4)]

    assert get_outcomes(run_concurrently(*orders)) == ["booked", code, code, code]


def test_two_concurrent_bookings_get_one_discount(client, run_concurrently):
    orders = [prepare_order(client, create_available_interpreter(), "remote") for _ in range(2)]

    assert get_outcomes(run_concurrently(*orders)) == ["booked", "price_changed"]


def test_confirmation_racing_its_webhook_rings_once(
    client, anonymous_client, provider, connect_socket, run_concurrently
):
    socket = connect_socket(provider.user)
    payment_id = create_unpaid_booking(client, provider).payment_id
    intent = get_gateway().confirm_intent(open_sheet(client, payment_id))

    run_concurrently(
        lambda: client.post(f"/payments/{payment_id}/confirm"),
        lambda: send_webhook(anonymous_client, intent_id=intent.id),
    )

    assert len(socket.get_payloads("call:ring")) == 1


def wait_until_blocking(future):
    """Wait until `future` waits for a lock of the test's transaction."""
    statement = text(
        "SELECT count(*) FROM pg_locks WHERE pg_backend_pid() = ANY(pg_blocking_pids(pid))"
    )
    while not db.session.scalar(statement):
        assert not future.done(), future.exception()


@pytest.mark.parametrize(
    ("winner", "expected"), [("answer", ("confirmed", 1500)), ("expiry", ("refunded", 0))]
)
def test_answer_racing_expiry_has_the_outcome_of_the_first_lock(
    app, client, provider, provider_client, time_machine, run_tasks, winner, expected
):
    booking = create_paid_booking(client, provider)
    booking_id, deadline_at = str(booking.id), booking.deadline_at
    if winner == "answer":
        accept_booking(provider.user, booking.id)
        time_machine.move_to(deadline_at, tick=False)
    else:
        time_machine.move_to(deadline_at, tick=False)
        apply_deadline(lock_booking(booking.id))
        time_machine.shift(timedelta(seconds=-1))

    def run_loser():
        with app.app_context():
            if winner == "answer":
                process_booking_timers(booking_id)
            else:
                assert provider_client.post(f"/bookings/{booking_id}/accept").status_code == 409

    with ThreadPoolExecutor(1) as executor:
        loser = executor.submit(run_loser)
        wait_until_blocking(loser)
        commit()
        loser.result()
    time_machine.move_to(deadline_at, tick=False)
    run_tasks()

    assert (booking.status, get_kept_amount(booking.id)) == expected


def test_expiry_task_running_twice_at_once_refunds_once(
    client, provider, time_machine, run_concurrently
):
    booking_id = str(create_paid_booking(client, provider).id)
    time_machine.shift(timedelta(seconds=45))

    run_concurrently(*[lambda: process_booking_timers(booking_id)] * 2)

    assert count_rows(Refund) == 1
