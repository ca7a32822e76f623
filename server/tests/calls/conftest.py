import pytest

from tests.bookings.support import create_confirmed_booking
from tests.calls.support import CallSide
from tests.providers.factories import create_available_interpreter


@pytest.fixture
def provider(app):
    return create_available_interpreter(has_emergency_duty=True)


@pytest.fixture
def booking(client, provider):
    """An answered 15-minute call, paid 1500 fils."""
    return create_confirmed_booking(client, provider)


@pytest.fixture
def caller(connect_socket, user, booking):
    return CallSide(connect_socket(user), booking)


@pytest.fixture
def interpreter(connect_socket, provider, booking):
    return CallSide(connect_socket(provider.user), booking)
