import json
import logging
import smtplib

import pytest
from celery.app.trace import LOG_RETRY
from sqlalchemy.exc import IntegrityError

from anamel.core.logs import JsonFormatter
from tests.support.factories import UserFactory

EMAIL = "mariam@example.com"


def format_record(message, *arguments, error=None):
    exc_info = error and (type(error), error, error.__traceback__)
    record = logging.LogRecord("test", logging.ERROR, "", 0, message, arguments, exc_info)
    return JsonFormatter().format(record)


def test_database_error_is_logged_without_the_row(app):
    with pytest.raises(IntegrityError, match=EMAIL) as raised:
        UserFactory.create_batch(2, email=EMAIL)

    line = format_record("Unhandled exception", error=raised.value)

    assert EMAIL not in line
    assert json.loads(line)["exceptions"][1]["type"] == "psycopg.errors.UniqueViolation"


def test_refused_email_is_logged_without_the_recipient():
    error = smtplib.SMTPRecipientsRefused({EMAIL: (550, b"Unknown user")})

    assert EMAIL not in format_record("Attempt 1 to send a code failed", error=error)


def test_task_retry_is_logged_without_its_exception():
    line = format_record(LOG_RETRY, {"name": "send_push", "id": "1", "exc": OSError(EMAIL)})

    assert json.loads(line)["message"] == "Task send_push[1] retry: (omitted)"


@pytest.mark.parametrize("url", ["/media/files/secret.token", "/providers?search=secret"])
def test_failed_request_is_logged_without_the_token_or_query(url):
    assert "secret" not in format_record("Error handling request %s", url)


def test_connection_error_keeps_its_message():
    line = format_record("Failed", error=ConnectionRefusedError("Port 6379 refused"))

    assert json.loads(line)["exceptions"][0]["message"] == "Port 6379 refused"
