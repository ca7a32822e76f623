import uuid
from datetime import timedelta

import pytest

from anamel.core.clock import get_current_time
from anamel.core.extensions import get_redis
from anamel.features.calls.tasks import end_unreported_calls
from tests.bookings.support import create_confirmed_booking, create_paid_booking
from tests.calls.support import CallSide
from tests.support.clients import refresh_test_session
from tests.support.factories import UserFactory

SIGNAL = {"type": "offer", "sessionId": str(uuid.uuid4()), "offerIndex": 1, "sdp": "v=0"}
TEXT = {"id": str(uuid.uuid4()), "text": "دواء الضغط"}


@pytest.fixture
def advance_time(time_machine):
    time_machine.move_to(get_current_time(), tick=False)
    return lambda **duration: time_machine.shift(timedelta(**duration))


@pytest.mark.parametrize(
    ("event_name", "expected_status"), [("call:answer", "confirmed"), ("call:decline", "refunded")]
)
def test_interpreter_decides_a_ring(client, provider, connect_socket, event_name, expected_status):
    interpreter = CallSide(connect_socket(provider.user), create_paid_booking(client, provider))

    assert interpreter.emit(event_name)["data"]["status"] == expected_status


def test_caller_cannot_answer_their_own_ring(client, user, provider, connect_socket):
    caller = CallSide(connect_socket(user), create_paid_booking(client, provider))

    assert caller.emit("call:answer")["error"]["code"] == "forbidden"


def test_signal_reaches_only_the_other_side(caller, interpreter, booking):
    caller.join()

    caller.emit("call:signal", signal=SIGNAL)

    assert interpreter.get_payloads("call:signal") == [
        {"bookingId": str(booking.id), "signal": SIGNAL}
    ]
    assert caller.get_payloads("call:signal") == []


@pytest.mark.parametrize(
    ("event_name", "payload"),
    [
        ("call:join", {"consentsToRecording": True}),
        ("call:signal", {"signal": SIGNAL}),
        ("call:connection", {"isConnected": True}),
        ("call:text", TEXT),
        ("call:recording-access", {}),
        ("call:sync", {}),
        ("call:end", {}),
    ],
)
def test_third_party_is_refused(connect_socket, booking, event_name, payload):
    third_party = CallSide(connect_socket(UserFactory()), booking)

    assert third_party.emit(event_name, **payload)["error"]["code"] == "not_found"


def test_signal_before_an_appointment_opens_is_refused(client, user, provider, connect_socket):
    booking = create_confirmed_booking(client, provider, 30, "remote")

    acknowledgement = CallSide(connect_socket(user), booking).emit("call:signal", signal=SIGNAL)

    assert acknowledgement["error"]["code"] == "booking_not_started"


def test_signal_after_the_end_is_refused(caller):
    caller.connect()
    caller.emit("call:end")

    assert caller.emit("call:signal", signal=SIGNAL)["error"]["code"] == "booking_changed"


def test_join_returns_expiring_turn_credentials(caller, user, override_config):
    override_config(turn_urls=["turn:turn.example.com"], turn_secret="secret")

    (server,) = caller.join()["iceServers"]

    expiry, username = server["username"].split(":")
    assert username == str(user.id)
    assert int(expiry) > get_current_time().timestamp()


def test_text_reaches_the_other_side(caller, interpreter):
    caller.join()

    sent_text = caller.emit("call:text", **TEXT)["data"]

    assert interpreter.get_payloads("call:text") == [sent_text]


def test_rejoining_returns_a_retried_text_once(caller, interpreter):
    caller.join()
    caller.emit("call:text", **TEXT)
    sent_text = caller.emit("call:text", **TEXT)["data"]

    assert interpreter.join()["texts"] == [sent_text]


def test_text_is_deleted_when_the_call_ends(caller):
    caller.connect()
    caller.emit("call:text", **TEXT)
    assert get_redis().keys("call-texts:*")

    caller.emit("call:end")

    assert get_redis().keys("call-texts:*") == []


def test_early_end_tells_both_sides_the_refund(advance_time, caller, interpreter):
    caller.connect()
    interpreter.connect()
    advance_time(minutes=4, seconds=10)

    caller.emit("call:end")

    for side in (caller, interpreter):
        assert [item["refundedAmount"] for item in side.get_payloads("call:end")] == [1000]


def test_call_that_nobody_reports_is_billed_to_the_last_report(advance_time, caller, booking):
    caller.connect()
    advance_time(seconds=110)
    caller.emit("call:connection", isConnected=True)
    advance_time(minutes=5)

    end_unreported_calls()
    advance_time(seconds=30)
    end_unreported_calls()

    refresh_test_session()
    assert (booking.end_reason, booking.billed_minutes) == ("connection_lost", 2)
    assert booking.refunded_amount == 1300


def test_appointment_that_nobody_reports_can_be_rejoined(
    time_machine, client, user, provider, connect_socket
):
    booking = create_confirmed_booking(client, provider, 30, "remote")
    time_machine.move_to(booking.start_at, tick=False)
    caller = CallSide(connect_socket(user), booking)
    caller.connect()
    time_machine.shift(timedelta(minutes=5))
    end_unreported_calls()
    time_machine.shift(timedelta(seconds=30))
    end_unreported_calls()
    refresh_test_session()
    assert booking.disconnected_at is not None

    caller.connect()

    refresh_test_session()
    assert (booking.status, booking.disconnected_at) == ("in_call", None)


def test_call_that_reports_after_a_server_outage_survives(advance_time, caller, booking):
    caller.connect()
    advance_time(minutes=2)
    end_unreported_calls()
    end_unreported_calls()

    advance_time(seconds=10)
    caller.emit("call:connection", isConnected=True)
    advance_time(seconds=20)
    end_unreported_calls()

    refresh_test_session()
    assert booking.status == "in_call"


def test_call_survives_a_short_gap_in_reports(advance_time, caller, booking):
    caller.connect()
    advance_time(seconds=60)
    end_unreported_calls()
    advance_time(seconds=30)

    end_unreported_calls()

    refresh_test_session()
    assert booking.status == "in_call"


def test_reconnection_within_30_seconds_keeps_the_call(advance_time, run_tasks, caller, booking):
    caller.connect()
    caller.emit("call:connection", isConnected=False)
    advance_time(seconds=29)
    caller.emit("call:connection", isConnected=True)
    advance_time(seconds=5)

    run_tasks()

    assert booking.status == "in_call"


def test_sync_refunds_an_expired_ring_without_the_worker(
    advance_time, client, user, provider, connect_socket
):
    caller = CallSide(connect_socket(user), create_paid_booking(client, provider))
    advance_time(seconds=45)

    assert caller.emit("call:sync")["data"]["endReason"] == "no_answer"
