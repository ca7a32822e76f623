from datetime import timedelta

import pytest
from sqlalchemy import select

from anamel.core.clock import get_current_time
from anamel.core.database import db
from anamel.features.accounts.models import VerificationCode
from anamel.features.accounts.tasks import delete_old_codes
from tests.support.factories import UserFactory

EMAIL = "sara@example.com"
PHONE = "+971501234567"


def request_code(client, language="ar", **contact):
    body = {"language": language, **(contact or {"email": EMAIL})}
    return client.post("/auth/request-code", json=body)


def verify_code(client, code, **contact):
    body = {"language": "ar", "code": code, **(contact or {"email": EMAIL})}
    return client.post("/auth/verify", json=body)


def get_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"


@pytest.fixture
def clock(time_machine):
    time_machine.move_to(get_current_time(), tick=False)
    return time_machine


@pytest.fixture
def code(anonymous_client, read_code, clock):
    request_code(anonymous_client)
    return read_code(EMAIL)


def test_emailed_code_returns_a_working_token(anonymous_client, code):
    token = verify_code(anonymous_client, code).json["token"]

    response = anonymous_client.get("/me", headers={"Authorization": f"Bearer {token}"})

    assert response.json["email"] == EMAIL


def test_email_case_and_spaces_reach_the_existing_account(anonymous_client, code):
    user = UserFactory(email=EMAIL)

    response = verify_code(anonymous_client, code, email=" Sara@Example.com ")

    assert response.json["user"]["id"] == str(user.id)


@pytest.mark.parametrize(
    "typed_phone", ["٠٥٠١٢٣٤٥٦٧", "050 123 4567", "00971501234567", "\u202a+971 50-123-4567\u202c"]
)
def test_typed_phone_is_stored_as_e164(anonymous_client, read_code, typed_phone):
    request_code(anonymous_client, phone=typed_phone)

    response = verify_code(anonymous_client, read_code(PHONE), phone=typed_phone)

    assert response.json["user"]["phone"] == PHONE


@pytest.mark.parametrize("digits", ["٠١٢٣٤٥٦٧٨٩", "۰۱۲۳۴۵۶۷۸۹", "0123456789"])
def test_code_is_accepted_in_any_digits_with_a_space(anonymous_client, code, digits):
    typed_code = f"{code[:3]} {code[3:]}".translate(str.maketrans("0123456789", digits))

    assert verify_code(anonymous_client, typed_code).status_code == 200


@pytest.mark.parametrize("contact", [{"phone": "12"}, {"email": "sara@"}, {"email": "a\x00@b.co"}])
def test_invalid_contact_names_its_field(anonymous_client, contact):
    response = request_code(anonymous_client, **contact)

    assert response.json["fieldErrors"].keys() == contact.keys()


def test_message_is_in_the_requested_language(anonymous_client, run_tasks, outbox):
    request_code(anonymous_client, language="en")
    run_tasks()

    assert outbox.list_messages(EMAIL)[0].text.startswith("Your Anamel code")


def test_account_that_awaits_deletion_cannot_be_entered(anonymous_client, code, create_client):
    create_client(UserFactory(email=EMAIL)).delete("/me")

    assert verify_code(anonymous_client, code).json["code"] == "account_being_deleted"


def test_code_refused_during_a_deletion_creates_a_new_account_afterwards(
    anonymous_client, code, create_client, run_tasks
):
    create_client(UserFactory(email=EMAIL)).delete("/me")
    verify_code(anonymous_client, code)

    run_tasks()

    assert verify_code(anonymous_client, code).json["user"]["name"] == ""


def test_code_is_stored_hashed(code):
    row = db.session.scalars(select(VerificationCode)).one()

    assert code not in (row.code_hash, row.destination_hash)
    assert len(row.code_hash) == 64


def test_code_works_once(anonymous_client, code):
    verify_code(anonymous_client, code)

    assert verify_code(anonymous_client, code).json["code"] == "code_expired"


def test_code_expires_after_ten_minutes(anonymous_client, code, clock):
    clock.shift(timedelta(minutes=10))

    assert verify_code(anonymous_client, code).json["code"] == "code_expired"


def test_fifth_attempt_is_accepted(anonymous_client, code):
    for _ in range(4):
        verify_code(anonymous_client, get_wrong_code(code))

    assert verify_code(anonymous_client, code).status_code == 200


def test_sixth_attempt_is_refused(anonymous_client, code):
    for _ in range(5):
        verify_code(anonymous_client, get_wrong_code(code))

    assert verify_code(anonymous_client, code).json["code"] == "code_attempts_exceeded"


def test_resend_within_the_delay_states_the_remaining_seconds(anonymous_client, code, clock):
    clock.shift(timedelta(seconds=10))

    assert request_code(anonymous_client).json["details"] == {"retryAfterSeconds": 20}


def test_sixth_code_in_an_hour_is_refused(anonymous_client, clock):
    statuses = []
    for _ in range(6):
        statuses.append(request_code(anonymous_client).status_code)
        clock.shift(timedelta(minutes=1))

    assert statuses == [202] * 5 + [429]


def test_requests_from_one_address_are_rate_limited(anonymous_client, override_config):
    override_config(sign_in_rate_limit="2/hour")

    responses = [request_code(anonymous_client, email=f"{name}@example.com") for name in "abc"]

    assert responses[-1].json["code"] == "rate_limited"


def test_phone_is_not_offered_without_an_sms_sender(anonymous_client, override_integrations):
    override_integrations(sms_sender=None)

    assert anonymous_client.get("/auth/methods").json == {"phone": False}


def test_phone_code_is_refused_without_an_sms_sender(anonymous_client, override_integrations):
    override_integrations(sms_sender=None)

    assert request_code(anonymous_client, phone=PHONE).json["code"] == "sms_unavailable"


def test_codes_are_deleted_after_a_day(code, clock):
    clock.shift(timedelta(days=1, seconds=1))

    delete_old_codes()

    assert db.session.scalars(select(VerificationCode)).all() == []
