from datetime import UTC, datetime, timedelta

import pytest

from anamel.core.clock import get_current_time
from anamel.core.transactions import commit
from anamel.features.bookings.tasks import recover_bookings
from anamel.features.payments.tasks import recover_payments
from anamel.features.providers.presence import record_heartbeat
from tests.providers.factories import create_available_interpreter

START_TIME = datetime(2027, 1, 11, 8, tzinfo=UTC)


@pytest.fixture(autouse=True)
def _freeze_time(time_machine):
    time_machine.move_to(START_TIME, tick=False)


@pytest.fixture
def provider(app):
    return create_available_interpreter(has_emergency_duty=True)


@pytest.fixture
def provider_client(create_client, provider):
    return create_client(provider.user)


@pytest.fixture
def advance_time(time_machine, provider, run_tasks):
    """Moves the clock to a time or by a duration, and runs delayed and periodic tasks."""

    def move_clock(time=None, **duration):
        time_machine.move_to(time or get_current_time() + timedelta(**duration), tick=False)
        record_heartbeat(provider)
        commit()
        recover_bookings()
        recover_payments()
        run_tasks()

    return move_clock
