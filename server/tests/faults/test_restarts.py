"""Each test stops a real process in the middle of a flow. No money or booking may be lost."""

import time
import uuid

import pytest
import requests
from sqlalchemy import select

from anamel.core.database import db
from anamel.core.extensions import get_redis
from anamel.core.redis_client import REDIS_OPTIONS
from anamel.features.bookings.tasks import recover_bookings
from anamel.features.payments.models import Refund
from anamel.features.payments.tasks import recover_payments
from tests.bookings.support import create_paid_booking, create_unpaid_booking
from tests.faults.support import move_to_past, wait_for_rows
from tests.payments.support import get_kept_amount
from tests.stream_server.support import StreamClient
from tests.stream_server.support import wait_until as wait_until_async
from tests.support.processes import start_processes

# 15 minutes at 2 AED, less the first booking's discount.
PAID_AMOUNT = 1500


@pytest.fixture
def call(caller, interpreter, provider):
    """The booking of a connected call."""
    booking = create_paid_booking(caller, provider)
    interpreter.emit("call:answer", bookingId=interpreter.receive("call:ring")["id"])
    for phone in (caller, interpreter):
        phone.emit("call:join", bookingId=str(booking.id), consentsToRecording=False)
        phone.emit("call:connection", bookingId=str(booking.id), isConnected=True)
    wait_for_rows(lambda: booking.status == "in_call")
    return booking


def restart_redis(cluster, *phones):
    cluster.redis.kill()
    start_processes(cluster.redis)
    for phone in phones:
        phone.reconnect()


def send_text(phone, booking, text):
    return phone.emit("call:text", bookingId=str(booking.id), id=str(uuid.uuid4()), text=text)


def wait_for_refund(booking, amount):
    """Wait until the one refund has succeeded, and compare the gateway's balance with it."""
    wait_for_rows(lambda: db.session.scalars(select(Refund.status)).all() == ["succeeded"])
    assert db.session.scalars(select(Refund.amount)).one() == amount
    assert get_kept_amount(booking.id) == PAID_AMOUNT - amount


def test_api_killed_mid_payment_still_rings_the_interpreter(cluster, caller, interpreter, provider):
    booking = create_unpaid_booking(caller, provider)

    with cluster.block_payment_confirmation(caller, booking) as request:
        cluster.caller_api.kill()
        assert isinstance(request.exception(), requests.ConnectionError)
    cluster.send_periodic_task(recover_payments)

    assert interpreter.receive("call:ring")["id"] == str(booking.id)
    assert get_kept_amount(booking.id) == PAID_AMOUNT


def test_api_killed_mid_call_resumes_and_settles_the_call(cluster, call, caller, interpreter):
    cluster.caller_api.kill()
    send_text(interpreter, call, "Take one tablet")
    cluster.start()
    caller.reconnect()

    state = caller.emit("call:join", bookingId=str(call.id), consentsToRecording=False)["data"]
    ended_call = caller.emit("call:end", bookingId=str(call.id))["data"]

    assert [message["text"] for message in state["texts"]] == ["Take one tablet"]
    assert interpreter.receive("call:end")["endReason"] == "user_ended"
    wait_for_refund(call, ended_call["refundedAmount"])


def test_worker_killed_mid_refund_refunds_once(cluster, caller, interpreter, provider):
    booking = create_paid_booking(caller, provider)
    get_redis().set("delay-refunds", 1)
    interpreter.emit("call:decline", bookingId=str(booking.id))
    wait_for_rows(lambda: get_kept_amount(booking.id) == 0)

    cluster.worker.kill()
    get_redis().delete("delay-refunds")
    refund = db.session.scalars(select(Refund)).one()
    assert refund.status == "pending"
    move_to_past(refund, "next_attempt_at")
    cluster.start()
    cluster.send_periodic_task(recover_payments)

    wait_for_refund(booking, PAID_AMOUNT)


def test_worker_killed_mid_call_settles_the_overdue_call(cluster, call, caller):
    cluster.worker.kill()
    move_to_past(call, "deadline_at")
    cluster.start()

    assert caller.receive("call:end")["endReason"] == "time_elapsed"
    wait_for_rows(lambda: not call.is_open)
    wait_for_rows(lambda: get_kept_amount(call.id) == PAID_AMOUNT - call.refunded_amount)


def test_redis_restart_mid_ring_refunds_the_unanswered_call(cluster, caller, interpreter, provider):
    booking = create_paid_booking(caller, provider)

    restart_redis(cluster, caller, interpreter)
    move_to_past(booking, "deadline_at")
    cluster.send_periodic_task(recover_bookings)

    assert caller.receive("call:end")["endReason"] == "no_answer"
    wait_for_refund(booking, PAID_AMOUNT)


def test_redis_restart_restores_presence_and_rings(cluster, caller, interpreter, provider):
    restart_redis(cluster, caller, interpreter)
    assert caller.get("/providers/availability").json == {"availableCount": 0}

    interpreter.send_heartbeat()
    booking = create_paid_booking(caller, provider)

    assert interpreter.receive("call:ring")["id"] == str(booking.id)


def test_sign_out_after_a_redis_restart_closes_the_socket(cluster, caller, interpreter):
    restart_redis(cluster, caller, interpreter)

    assert caller.post("/auth/sign-out").status_code == 204

    caller.wait_for_disconnection()


def test_call_ended_while_redis_is_down_is_refunded_later(cluster, call, caller, interpreter):
    cluster.redis.kill()

    ended_call = caller.emit("call:end", bookingId=str(call.id))["data"]
    restart_redis(cluster, caller, interpreter)
    cluster.send_periodic_task(recover_payments)

    assert interpreter.get(f"/bookings/{call.id}").json["endReason"] == "user_ended"
    wait_for_refund(call, ended_call["refundedAmount"])


def test_unresponsive_redis_fails_only_the_requests_that_need_it(cluster, caller):
    body = {"email": "new@example.com", "language": "en"}
    with cluster.freeze_redis():
        profile = caller.get("/me")
        code_request = caller.post("/auth/request-code", json=body)

    assert (profile.status_code, code_request.status_code) == (200, 503)
    assert caller.post("/auth/request-code", json=body).status_code == 202


def test_unresponsive_redis_delays_hanging_up_by_one_timeout(cluster, call, caller):
    with cluster.freeze_redis():
        start_time = time.monotonic()
        acknowledgement = caller.emit("call:end", bookingId=str(call.id))
        elapsed_seconds = time.monotonic() - start_time

    assert acknowledgement["data"]["endReason"] == "user_ended"
    # Each side effect of ending a call would otherwise wait for its own timeout.
    assert elapsed_seconds < 3 * REDIS_OPTIONS["socket_timeout"]


def test_database_lost_mid_payment_charges_once(cluster, caller, interpreter, provider):
    booking = create_unpaid_booking(caller, provider)

    with cluster.block_payment_confirmation(caller, booking) as request:
        cluster.database.stop()
        assert request.result().json["code"] == "service_unavailable"
    assert caller.get("/health").status_code == 503
    cluster.database.start()

    assert caller.post(f"/payments/{booking.payment_id}/confirm").json["status"] == "succeeded"
    assert interpreter.receive("call:ring")["id"] == str(booking.id)
    assert get_kept_amount(booking.id) == PAID_AMOUNT


def test_database_lost_mid_call_keeps_the_call_and_sockets(cluster, call, caller, interpreter):
    cluster.database.stop()
    assert send_text(caller, call, "Lost")["error"]["code"] == "service_unavailable"
    cluster.database.start()

    send_text(caller, call, "My chest hurts")
    ended_call = caller.emit("call:end", bookingId=str(call.id))["data"]

    assert interpreter.receive("call:text")["text"] == "My chest hurts"
    wait_for_refund(call, ended_call["refundedAmount"])


async def start_translation(cluster, phone):
    start_processes(cluster.stream_server)
    stream = StreamClient("/translate")
    token = phone.post("/translation/streams").json["token"]
    await stream.connect(cluster.stream_server.url, token)
    assert await stream.call("translate:start", {"mode": "words"}) == {"data": None}
    assert await stream.send_frame() == {"data": None}
    return stream


async def test_stream_server_killed_mid_stream_accepts_a_new_stream(cluster, caller):
    first_stream = await start_translation(cluster, caller)

    cluster.stream_server.kill()
    await wait_until_async(lambda: not first_stream.is_connected)
    second_stream = await start_translation(cluster, caller)

    assert await second_stream.receive("translate:framing")
    await second_stream.disconnect()
