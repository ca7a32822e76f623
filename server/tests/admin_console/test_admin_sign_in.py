import re
from datetime import timedelta

import pyotp
import pytest

from anamel.core.clock import get_current_time
from anamel.core.transactions import commit
from anamel.features.admins.operations import disable_admin, find_admin
from anamel.features.admins.sign_in import LOCKOUT_DURATION, MAX_TOTP_ATTEMPT_COUNT, create_totp
from tests.support.console import get_notices


@pytest.fixture(autouse=True)
def clock(time_machine):
    time_machine.move_to(get_current_time(), tick=False)
    return time_machine


@pytest.fixture
def browser(anonymous_console_client):
    return anonymous_console_client


@pytest.fixture
def read_code(run_tasks, outbox):
    def read_newest_code(email):
        run_tasks()
        return re.search(r"\d{6}", outbox.list_messages(email)[0].text)[0]

    return read_newest_code


@pytest.fixture
def pass_email_step(read_code):
    def submit_email_code(browser, email):
        browser.submit_form("/sign-in", {"email": email})
        return browser.submit_form("/sign-in/code", {"code": read_code(email)}, "/sign-in/code")

    return submit_email_code


def submit_totp(browser, code):
    return browser.submit_form("/sign-in/authenticator", {"code": code}, "/sign-in/authenticator")


def get_wrong_totp(admin):
    return create_totp(admin).at(get_current_time() - timedelta(hours=1))


def is_signed_in(browser):
    return browser.get("/").status_code == 200


def create_admin_by_command(console_app, email):
    with console_app.app_context():
        return console_app.test_cli_runner().invoke(args=["admins", "create", email])


def test_email_code_and_totp_sign_an_admin_in(browser, admin, pass_email_step):
    pass_email_step(browser, admin.email)

    submit_totp(browser, create_totp(admin).now())

    assert is_signed_in(browser)


def test_app_code_request_does_not_replace_the_console_code(
    browser, anonymous_client, admin, read_code, clock
):
    browser.submit_form("/sign-in", {"email": admin.email})
    code = read_code(admin.email)
    clock.shift(timedelta(minutes=1))
    anonymous_client.post("/auth/request-code", json={"email": admin.email, "language": "en"})

    browser.submit_form("/sign-in/code", {"code": code}, "/sign-in/code")
    submit_totp(browser, create_totp(admin).now())

    assert is_signed_in(browser)


def test_app_code_request_does_not_delay_the_console_code(
    browser, anonymous_client, admin, pass_email_step, run_tasks
):
    anonymous_client.post("/auth/request-code", json={"email": admin.email, "language": "en"})
    run_tasks()

    pass_email_step(browser, admin.email)
    submit_totp(browser, create_totp(admin).now())

    assert is_signed_in(browser)


def test_email_code_is_sent_in_the_console_language(browser, admin, run_tasks, outbox):
    browser.get("/language/ar")

    browser.submit_form("/sign-in", {"email": admin.email})
    run_tasks()

    assert "رمز" in outbox.list_messages(admin.email)[0].text


def test_email_code_alone_does_not_sign_in(browser, admin, pass_email_step):
    pass_email_step(browser, admin.email)

    assert not is_signed_in(browser)


def test_totp_alone_does_not_sign_in(browser, admin):
    browser.submit_form("/sign-in", {"email": admin.email})

    submit_totp(browser, create_totp(admin).now())

    assert not is_signed_in(browser)


def test_admin_created_by_command_enrolls_with_the_shown_key(console_app, browser, pass_email_step):
    create_admin_by_command(console_app, " First@Example.com")
    page = pass_email_step(browser, "first@example.com")
    secret = re.search(r"<code>(\w+)</code>", page.text)[1]

    submit_totp(browser, pyotp.TOTP(secret).now())

    assert is_signed_in(browser)
    assert secret not in browser.get("/sign-in/authenticator").text
    assert secret not in find_admin("first@example.com").encrypted_totp_secret


def test_command_refuses_an_invalid_email(console_app, app):
    assert "not an email address" in create_admin_by_command(console_app, "nobody").output


def test_enrollment_is_refused_after_a_day(console_app, browser, pass_email_step, clock):
    create_admin_by_command(console_app, "first@example.com")
    clock.shift(timedelta(hours=24))

    page = pass_email_step(browser, "first@example.com")

    assert "invitation has expired" in get_notices(page)[0]


def test_unknown_email_gets_the_same_pages_and_no_code(browser, admin, task_queue):
    def try_wrong_code(email):
        browser.submit_form("/sign-in", {"email": email})
        return get_notices(
            browser.submit_form("/sign-in/code", {"code": "000000"}, "/sign-in/code")
        )

    unknown_notices = try_wrong_code("nobody@example.com")

    assert task_queue.entries == []
    assert unknown_notices == try_wrong_code(admin.email)


def test_code_for_the_app_is_not_accepted(browser, admin, anonymous_client, read_code):
    anonymous_client.post("/auth/request-code", json={"email": admin.email, "language": "en"})
    app_code = read_code(admin.email)
    browser.submit_form("/sign-in", {"email": admin.email})

    page = browser.submit_form("/sign-in/code", {"code": app_code}, "/sign-in/code")

    assert get_notices(page) == ["The code is wrong or has expired."]


def test_used_totp_is_refused_in_another_browser(
    console_app, browser, admin, pass_email_step, clock
):
    code = create_totp(admin).now()
    pass_email_step(browser, admin.email)
    submit_totp(browser, code)
    clock.shift(timedelta(seconds=30))
    other_browser = console_app.test_client()
    pass_email_step(other_browser, admin.email)

    submit_totp(other_browser, code)

    assert not is_signed_in(other_browser)


def test_wrong_totps_lock_the_admin_out_for_a_time(browser, admin, pass_email_step, clock):
    pass_email_step(browser, admin.email)
    for _ in range(MAX_TOTP_ATTEMPT_COUNT):
        submit_totp(browser, get_wrong_totp(admin))

    locked_page = submit_totp(browser, create_totp(admin).now())
    clock.shift(LOCKOUT_DURATION)
    pass_email_step(browser, admin.email)
    submit_totp(browser, create_totp(admin).now())

    assert get_notices(locked_page) == ["Too many wrong codes. Try again in 15 min."]
    assert is_signed_in(browser)


def test_sign_out_revokes_a_copied_cookie(console_app, console_client, browser):
    cookie = console_client.get_cookie(console_app.config["SESSION_COOKIE_NAME"])
    browser.set_cookie(cookie.key, cookie.value)
    assert is_signed_in(browser)

    console_client.submit_form("/sign-out")

    assert not is_signed_in(browser)


def test_session_expires_after_eight_hours(console_client, clock):
    clock.shift(timedelta(hours=8))

    assert not is_signed_in(console_client)


def test_disabled_admin_is_signed_out(console_client, admin):
    disable_admin(admin)
    commit()

    assert not is_signed_in(console_client)
