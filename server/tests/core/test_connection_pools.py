import pytest
from sqlalchemy import func, select, text
from sqlalchemy.exc import InternalError

from anamel.core.database import db, use_transactional_pool
from anamel.features.accounts.models import User


def test_get_request_cannot_write(app):
    with app.app_context(), app.test_request_context("/health"):
        app.preprocess_request()
        db.session.add(User(email="new@example.com"))

        with pytest.raises(InternalError, match="read-only"):
            db.session.flush()


def test_get_request_can_opt_into_a_transaction(app, user):
    with app.app_context(), app.test_request_context("/health"):
        app.preprocess_request()
        use_transactional_pool()

        assert db.session.scalar(select(User.id).with_for_update()) == user.id


@pytest.mark.parametrize("method", ["GET", "PATCH"])
def test_connections_that_postgresql_closed_are_replaced(client, method):
    client.open("/me", method=method, json={"name": "Sara"})
    select_other_backends = text(
        "SELECT pid FROM pg_stat_activity WHERE datname = current_database() "
        "AND backend_type = 'client backend' AND pid <> pg_backend_pid()"
    )
    for process_id in db.session.scalars(select_other_backends).all():
        db.session.execute(select(func.pg_terminate_backend(process_id, 5000)))

    assert client.open("/me", method=method, json={"name": "Sara"}).status_code == 200
