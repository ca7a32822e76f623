from datetime import timedelta

import pytest

from anamel.core.clock import get_current_time
from anamel.core.transactions import commit
from anamel.features.providers import presence, tasks
from tests.providers.factories import ServiceFactory, create_available_interpreter


@pytest.fixture
def is_available(client):
    """Returns the availability, after checking that the SQL and Python rules agree."""

    def get_availability(provider):
        expected = client.get(f"/providers/{provider.user_id}").json["isAvailable"]
        assert client.get("/providers/availability").json == {"availableCount": int(expected)}
        return expected

    return get_availability


def subscribe_socket(socket):
    assert socket.emit("presence:subscribe", {"isSubscribed": True}) == {"data": None}
    return socket


def test_socket_that_never_subscribed_gets_no_update(connect_socket, user):
    user_socket = connect_socket(user)

    create_available_interpreter()

    assert user_socket.get_payloads("presence:update") == []


def test_socket_that_unsubscribed_gets_no_update(connect_socket, user):
    user_socket = subscribe_socket(connect_socket(user))
    user_socket.emit("presence:subscribe", {"isSubscribed": False})

    create_available_interpreter()

    assert user_socket.get_payloads("presence:update") == []


def test_heartbeat_makes_switched_on_provider_available(connect_socket, user, is_available):
    provider = ServiceFactory(provider__is_switched_on=True).provider
    user_socket = subscribe_socket(connect_socket(user))
    provider_socket = connect_socket(provider.user)
    assert not is_available(provider)

    provider_socket.emit("presence:heartbeat", {"isPresent": True})
    provider_socket.emit("presence:heartbeat", {"isPresent": True})

    assert is_available(provider)
    assert user_socket.get_payloads("presence:update") == [
        {"providerId": str(provider.user_id), "isAvailable": True}
    ]


def test_leaving_the_foreground_ends_availability(connect_socket, is_available):
    provider = create_available_interpreter()

    connect_socket(provider.user).emit("presence:heartbeat", {"isPresent": False})

    assert not is_available(provider)


def test_heartbeat_of_plain_user_is_refused(connect_socket, user):
    acknowledgement = connect_socket(user).emit("presence:heartbeat", {"isPresent": True})

    assert acknowledgement["error"]["code"] == "provider_not_approved"


@pytest.mark.parametrize(("age_seconds", "expected"), [(30, True), (31, False)])
def test_heartbeat_is_valid_for_30_seconds(time_machine, is_available, age_seconds, expected):
    time_machine.move_to(get_current_time().replace(microsecond=0), tick=False)
    provider = create_available_interpreter()

    time_machine.shift(age_seconds)

    assert is_available(provider) is expected


def test_expired_heartbeat_is_published_once(time_machine, connect_socket, user):
    provider = create_available_interpreter()
    user_socket = subscribe_socket(connect_socket(user))
    time_machine.move_to(get_current_time() + timedelta(seconds=31))

    tasks.expire_heartbeats()
    tasks.expire_heartbeats()

    assert user_socket.get_payloads("presence:update") == [
        {"providerId": str(provider.user_id), "isAvailable": False}
    ]


def test_busy_provider_is_unavailable_until_cleared(is_available):
    provider = create_available_interpreter()

    presence.mark_provider_busy(provider, get_current_time() + timedelta(minutes=5))
    commit()
    assert not is_available(provider)

    presence.clear_provider_busy(provider)
    commit()
    assert is_available(provider)


def test_second_missed_ring_switches_provider_off(app):
    provider = create_available_interpreter()

    presence.record_missed_ring(provider)
    assert provider.is_switched_on

    presence.record_missed_ring(provider)
    assert not provider.is_switched_on
