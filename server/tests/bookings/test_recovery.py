"""A process that dies loses its open transaction and its queued tasks, and nothing else."""

from datetime import timedelta

import pytest

from anamel.core.transactions import rollback
from anamel.features.bookings.deadlines import process_booking_timers
from anamel.features.payments.checkout import confirm_payment, open_checkout
from anamel.integrations.payment_gateway import GatewayError
from tests.bookings.support import (
    create_confirmed_booking,
    create_connected_call,
    create_paid_booking,
    create_unpaid_booking,
)
from tests.payments.support import get_gateway, get_kept_amount, open_sheet, pay


class ProcessKilled(BaseException):
    pass


@pytest.fixture
def kill_after_gateway_call(monkeypatch, task_queue):
    """Runs `function`, and ends it as soon as the gateway has executed `method_name`."""

    def run_until_killed(method_name, function):
        method = getattr(get_gateway(), method_name)

        def call_and_die(*arguments):
            method(*arguments)
            raise ProcessKilled

        with monkeypatch.context() as patch:
            patch.setattr(get_gateway(), method_name, call_and_die)
            with pytest.raises(ProcessKilled):
                function()
        rollback()
        task_queue.entries.clear()

    return run_until_killed


def test_api_killed_after_creating_the_intent_charges_once_on_retry(
    client, user, provider, kill_after_gateway_call
):
    booking = create_unpaid_booking(client, provider)
    kill_after_gateway_call("create_intent", lambda: open_checkout(user, booking.payment_id))

    pay(client, booking.payment_id)

    assert (booking.status, get_kept_amount(booking.id)) == ("paid", 1500)


@pytest.mark.parametrize(("downtime", "expected"), [(30, ("paid", 1500)), (600, ("failed", 0))])
def test_api_killed_after_the_charge_delivers_or_refunds(
    client, user, provider, kill_after_gateway_call, advance_time, downtime, expected
):
    booking = create_unpaid_booking(client, provider)
    get_gateway().confirm_intent(open_sheet(client, booking.payment_id))
    kill_after_gateway_call("fetch_intent", lambda: confirm_payment(user, booking.payment_id))

    advance_time(seconds=downtime)

    assert (booking.status, get_kept_amount(booking.id)) == expected


def test_worker_killed_after_the_refund_does_not_refund_twice(
    client, provider, provider_client, kill_after_gateway_call, run_tasks, advance_time
):
    booking = create_paid_booking(client, provider)
    provider_client.post(f"/bookings/{booking.id}/decline")
    kill_after_gateway_call("submit_refund", run_tasks)

    advance_time(minutes=1)

    (refund,) = client.get("/payments").json["items"][0]["refunds"]
    assert (refund["status"], get_kept_amount(booking.id)) == ("succeeded", 0)


def test_refund_is_retried_after_a_gateway_outage(
    client, provider, provider_client, monkeypatch, run_tasks, advance_time
):
    def raise_outage(*_arguments):
        raise GatewayError("timeout")

    booking = create_paid_booking(client, provider)
    provider_client.post(f"/bookings/{booking.id}/decline")
    with monkeypatch.context() as patch:
        patch.setattr(get_gateway(), "submit_refund", raise_outage)
        with pytest.raises(Exception, match="timeout"):
            run_tasks()

    advance_time(minutes=1)

    assert get_kept_amount(booking.id) == 0


def test_lost_expiry_task_is_recovered(client, provider, task_queue, advance_time):
    booking = create_paid_booking(client, provider)
    task_queue.entries.clear()

    advance_time(seconds=45)

    assert (booking.status, get_kept_amount(booking.id)) == ("refunded", 0)


def test_expiry_task_after_an_answer_changes_nothing(client, provider, time_machine, run_tasks):
    booking = create_confirmed_booking(client, provider)
    time_machine.shift(timedelta(seconds=45))

    process_booking_timers(str(booking.id))
    run_tasks()

    assert (booking.status, get_kept_amount(booking.id)) == ("confirmed", 1500)


def test_call_that_outlives_an_outage_is_billed_at_most_its_block(
    client, provider, task_queue, advance_time
):
    booking = create_connected_call(client, provider, 15)
    task_queue.entries.clear()

    advance_time(hours=3)

    assert (booking.status, booking.billed_minutes) == ("completed", 15)
