"""Fixtures on real PostgreSQL and Redis. The schema is built by the migrations."""

import dataclasses

import pytest
from aiosmtpd.controller import Controller
from celery import Task
from flask_migrate import upgrade
from hypothesis import settings
from socketio import Manager
from sqlalchemy import Engine, event, text

from anamel.app import create_app
from anamel.core.config import Config
from anamel.core.database import db
from anamel.core.extensions import get_redis, socketio
from anamel.core.transactions import commit
from anamel.features.accounts.sessions import create_session_token
from dev.databases import create_database
from dev.fakes.outbox import Outbox
from dev.fakes.senders import FakeMailHandler
from dev.integrations import create_fake_integrations
from tests.support.clients import IsolatedClient, SocketClient, refresh_test_session
from tests.support.environment import find_free_port, get_test_database_url, get_test_redis_url
from tests.support.factories import UserFactory
from tests.support.task_queue import TaskQueue

pytest_plugins = ["tests.support.console"]

settings.register_profile("seeded", derandomize=True, deadline=None)
settings.load_profile("seeded")


@pytest.fixture(scope="session")
def config(tmp_path_factory):
    return Config(
        database_url=get_test_database_url(),
        redis_url=get_test_redis_url(),
        secret_key="test-secret-key-" * 3,
        data_key="test-data-key-" * 3,
        media_directory=tmp_path_factory.mktemp("media"),
        stream_server_urls=["http://127.0.0.1:8001"],
        mail_server="127.0.0.1",
        mail_port=find_free_port(),
        mail_use_tls=False,
        mail_sender="Anamel <codes@example.com>",
        # It is counted in memory, so the count carries over from one test to the next.
        request_rate_limit="100000/minute",
    )


@pytest.fixture(scope="session")
def outbox(config):
    """The email, SMS and push messages that were sent."""
    return Outbox(config.redis_url)


@pytest.fixture(scope="session")
def migrated_app(config, outbox):
    create_database(config.database_url, drop_existing=True)
    app = create_app(config, create_fake_integrations(config))
    app.test_client_class = IsolatedClient
    with app.app_context():
        upgrade()
    handler = FakeMailHandler(outbox)
    smtp_server = Controller(handler, config.mail_server, config.mail_port, ready_timeout=30)
    smtp_server.start()
    yield app
    smtp_server.stop()


@pytest.fixture
def app(migrated_app, config, task_queue):
    """The application inside its context, with empty tables, an empty Redis and new fakes."""
    migrated_app.extensions["config"] = config
    migrated_app.extensions["integrations"] = create_fake_integrations(config)
    # Flask-SocketIO's test client needs in-process delivery instead of the Redis queue.
    socketio.server = migrated_app.wsgi_app.engineio_app
    socketio.server.manager = Manager()
    socketio.server.manager.set_server(socketio.server)
    with migrated_app.app_context():
        # One statement, so that foreign keys are checked only after every table is empty.
        deletions = [f'"delete_{name}" AS (DELETE FROM "{name}")' for name in db.metadata.tables]
        db.session.execute(text(f"WITH {', '.join(deletions)} SELECT 1"))
        db.session.commit()
        get_redis().flushdb()
        yield migrated_app


@pytest.fixture
def task_queue(monkeypatch):
    queue = TaskQueue()
    monkeypatch.setattr(
        Task, "apply_async", lambda task, arguments, eta=None: queue.add_task(task, arguments, eta)
    )
    return queue


@pytest.fixture
def run_tasks(app, task_queue):
    """Runs the enqueued tasks that are due."""

    def run_due_tasks():
        task_queue.run_due_tasks()
        refresh_test_session()

    return run_due_tasks


@pytest.fixture
def override_config(app):
    def replace_values(**values):
        app.extensions["config"] = dataclasses.replace(app.extensions["config"], **values)

    return replace_values


@pytest.fixture
def override_integrations(app):
    def replace_values(**values):
        integrations = app.extensions["integrations"]
        app.extensions["integrations"] = dataclasses.replace(integrations, **values)

    return replace_values


@pytest.fixture
def create_token(app):
    def create_user_token(user):
        token = create_session_token(user)
        commit()
        return token

    return create_user_token


@pytest.fixture
def create_client(app, create_token):
    def create_user_client(user):
        client = app.test_client()
        client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {create_token(user)}"
        return client

    return create_user_client


@pytest.fixture
def connect_socket(app, create_token):
    sockets = []

    def connect_user_socket(user):
        sockets.append(SocketClient(app, create_token(user)))
        return sockets[-1]

    yield connect_user_socket
    for socket in sockets:
        socket.disconnect()


@pytest.fixture
def anonymous_client(app):
    return app.test_client()


@pytest.fixture
def user(app):
    return UserFactory()


@pytest.fixture
def client(create_client, user):
    """A client signed in as `user`."""
    return create_client(user)


@pytest.fixture
def count_queries(app):
    """Returns the number of SQL statements that a function executes."""

    def count_function_queries(function):
        statements = []

        def record_statement(_connection, _cursor, statement, *_arguments):
            statements.append(statement)

        event.listen(Engine, "before_cursor_execute", record_statement)
        try:
            function()
        finally:
            event.remove(Engine, "before_cursor_execute", record_statement)
        return len(statements)

    return count_function_queries
