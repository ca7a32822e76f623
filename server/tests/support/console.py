"""Fixtures of the admin console."""

import html
import re

import pytest

from anamel.admin_console.access import SESSION_TOKEN_KEY
from anamel.admin_console.app import create_console_app
from anamel.core.transactions import commit
from anamel.features.admins.operations import create_admin
from anamel.features.admins.sessions import create_admin_session
from dev.integrations import create_fake_integrations
from tests.support.clients import IsolatedClient


class ConsoleClient(IsolatedClient):
    def submit_form(self, path, data=None, referrer="/"):
        """Post `data` with a CSRF token from the page `referrer`, and follow the redirect."""
        token = re.search(r'name="csrf_token" value="([^"]+)"', self.get("/sign-in").text)[1]
        return self.post(
            path,
            data={"csrf_token": token, **(data or {})},
            headers={"Referer": f"http://localhost{referrer}"},
            follow_redirects=True,
        )


def get_notices(response):
    """Return the flashed messages of a page."""
    messages = re.findall(r'<p class="notice [^>]+role=[^>]+>(.*?)</p>', response.text, re.DOTALL)
    return [html.unescape(message).strip() for message in messages]


@pytest.fixture(scope="session")
def console_app(migrated_app, config):
    console_app = create_console_app(config, create_fake_integrations(config))
    console_app.test_client_class = ConsoleClient

    @console_app.url_value_preprocessor
    def share_test_overrides(_endpoint, _values):
        for name in ("config", "integrations"):
            console_app.extensions[name] = migrated_app.extensions[name]

    migrated_app.extensions["celery"].set_default()
    migrated_app.extensions["celery"].set_current()
    return console_app


@pytest.fixture
def admin(app):
    admin = create_admin("admin@example.com")
    admin.enrollment_deadline = None
    commit()
    return admin


@pytest.fixture
def anonymous_console_client(console_app, app):
    return console_app.test_client()


@pytest.fixture
def console_client(console_app, admin):
    """A console client signed in as `admin`."""
    token = create_admin_session(admin, is_verified=True)
    commit()
    client = console_app.test_client()
    with client.session_transaction() as session:
        session[SESSION_TOKEN_KEY] = token
    return client
