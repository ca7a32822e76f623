from datetime import UTC, datetime

import pytest

from anamel.core.database import db
from anamel.features.admins.operations import create_admin
from anamel.openapi import build_openapi_document
from tests.erasure.activity import create_active_user


@pytest.fixture(scope="session")
def openapi_document(migrated_app):
    return build_openapi_document(migrated_app)


@pytest.fixture
def user(app, create_client, connect_socket, time_machine, override_config):
    """A user with rows in every feature."""
    override_config(sign_in_rate_limit="100000/minute")
    time_machine.move_to(datetime(2027, 1, 11, 8, tzinfo=UTC), tick=False)
    return create_active_user(create_client, connect_socket, time_machine)


@pytest.fixture
def admin(app):
    """An admin other than the one that `user` brings."""
    admin = create_admin("reviewer@example.com")
    db.session.flush()
    return admin
