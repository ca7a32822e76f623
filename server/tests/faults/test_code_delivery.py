"""A code outlives a lost task and an outage of the mail server."""

from unittest.mock import Mock

import pytest
from sqlalchemy import select

from anamel.core.clock import get_current_time
from anamel.core.database import db
from anamel.features.accounts.code_delivery import MAX_FAILURE_COUNT
from anamel.features.accounts.codes import CODE_LIFETIME, RESEND_DELAY
from anamel.features.accounts.models import CodeDelivery
from anamel.features.accounts.tasks import resend_codes
from tests.support.environment import find_free_port

CONTACT = {"email": "sara@example.com", "language": "en"}


@pytest.fixture(autouse=True)
def lose_delivery_task(anonymous_client, task_queue):
    anonymous_client.post("/auth/request-code", json=CONTACT)
    task_queue.entries.clear()


@pytest.fixture
def recover_codes(run_tasks):
    def run_recovery():
        resend_codes()
        run_tasks()

    return run_recovery


def list_deliveries():
    return db.session.scalars(select(CodeDelivery)).all()


def test_code_is_sent_once_however_often_recovery_runs(recover_codes, outbox):
    resend_codes()
    recover_codes()

    assert (len(outbox.list_messages()), list_deliveries()) == (1, [])


def test_code_is_sent_when_the_mail_server_returns(recover_codes, outbox, config, override_config):
    override_config(mail_port=find_free_port())
    recover_codes()
    override_config(mail_port=config.mail_port)

    recover_codes()

    assert len(outbox.list_messages()) == 1


def test_delivery_is_abandoned_after_the_last_failure(recover_codes, override_config):
    override_config(mail_port=find_free_port())

    for _ in range(MAX_FAILURE_COUNT):
        assert list_deliveries()
        recover_codes()

    assert list_deliveries() == []


def test_permanent_refusal_is_not_retried(recover_codes, anonymous_client, override_integrations):
    sms_sender = Mock(**{"send_sms.side_effect": ValueError("The number cannot receive SMS")})
    override_integrations(sms_sender=sms_sender)
    anonymous_client.post("/auth/request-code", json={"phone": "+971501234567", "language": "en"})

    recover_codes()

    assert (sms_sender.send_sms.call_count, list_deliveries()) == (1, [])


def test_expired_code_is_not_sent(recover_codes, outbox, time_machine):
    time_machine.move_to(get_current_time() + CODE_LIFETIME)

    recover_codes()

    assert (outbox.list_messages(), list_deliveries()) == ([], [])


def test_replaced_code_is_not_sent(recover_codes, outbox, time_machine, anonymous_client):
    time_machine.move_to(get_current_time() + RESEND_DELAY)
    anonymous_client.post("/auth/request-code", json=CONTACT)

    recover_codes()

    assert (len(outbox.list_messages()), list_deliveries()) == (1, [])


def test_stored_delivery_does_not_reveal_the_address():
    assert CONTACT["email"] not in list_deliveries()[0].encrypted_message
