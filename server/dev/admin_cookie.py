"""Prints a signed-in console cookie for end-to-end tests: `python -m dev.admin_cookie`."""

import json

from flask.sessions import SecureCookieSessionInterface

from anamel.admin_console.access import SESSION_TOKEN_KEY
from anamel.core.transactions import commit
from anamel.features.admins.sessions import create_admin_session
from dev.admin_console import app
from dev.seeds.admins import get_or_create_admin


def main() -> None:
    with app.app_context():
        token = create_admin_session(get_or_create_admin(), is_verified=True)
        commit()
    serializer = SecureCookieSessionInterface().get_signing_serializer(app)
    assert serializer is not None
    value = serializer.dumps({SESSION_TOKEN_KEY: token})
    print(json.dumps({"name": app.config["SESSION_COOKIE_NAME"], "value": value}))


if __name__ == "__main__":
    main()
