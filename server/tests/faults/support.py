"""A deployment of real processes, and a phone that talks to it."""

import signal
from collections import defaultdict
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager, suppress
from datetime import timedelta

import psycopg
import socketio
from celery import Celery

from anamel.core.clock import get_current_time
from anamel.core.database import db
from anamel.core.extensions import get_redis
from tests.faults.relay import DatabaseRelay
from tests.payments.support import get_gateway, open_sheet
from tests.support.clients import refresh_test_session
from tests.support.processes import (
    REQUEST_TIMEOUT_SECONDS,
    TIMEOUT_SECONDS,
    HttpClient,
    Process,
    RedisProcess,
    build_environment,
    start_processes,
    wait_until,
)

_MODULE = "tests.faults.entry_point"
_API = (
    "gunicorn --config python:anamel.gunicorn_config --worker-class gevent "
    f"--bind 127.0.0.1:{{port}} {_MODULE}:app"
)
_WORKER = (
    f"celery --app {_MODULE}:celery worker --queues default,video --pool threads --concurrency 4 "
    "--without-mingle"
)
_BEAT = f"celery --app {_MODULE}:celery beat --scheduler celery.beat:Scheduler"


class Cluster:
    def __init__(self, config, directory):
        self._database_url = config.database_url
        self.database = DatabaseRelay(config.database_url)
        self.redis = RedisProcess(directory)
        environment = build_environment(
            config,
            DATABASE_URL=self.database.url,
            REDIS_URL=self.redis.url,
            GATEWAY_REDIS_URL=config.redis_url,
            REQUEST_RATE_LIMIT="100000/minute",
            SIGN_IN_RATE_LIMIT="3/hour",
        )
        self.caller_api = Process("caller-api", _API, environment, directory)
        self.provider_api = Process("provider-api", _API, environment, directory)
        self.worker = Process("worker", _WORKER, environment, directory)
        self.beat = Process("beat", _BEAT, environment, directory)
        self.stream_server = Process(
            "stream", "anamel.stream_server --port {port}", environment, directory
        )
        self._processes = (self.caller_api, self.provider_api, self.worker, self.beat)

    def start(self, *processes):
        """Start the services and `processes`: by default all but the stream server."""
        self.database.start()
        start_processes(self.redis)
        start_processes(*(processes or self._processes))

    def stop(self):
        for process in (*self._processes, self.stream_server, self.redis):
            process.kill()
        self.database.stop()

    @contextmanager
    def freeze_redis(self):
        """Redis accepts connections and answers nothing, as when its host is overloaded."""
        self.redis.send_signal(signal.SIGSTOP)
        try:
            yield
        finally:
            self.redis.send_signal(signal.SIGCONT)

    def send_periodic_task(self, task):
        """Send `task` now, instead of waiting out beat's interval."""
        with Celery(broker=self.redis.url, set_as_current=False) as celery:
            celery.send_task(task.name, queue="default")

    @contextmanager
    def kill_worker_before_commit(self, task):
        """The block enqueues `task`. The worker is killed just before it commits, and restarted."""
        get_redis().set("pause-task", task.name)
        yield
        wait_until(lambda: get_redis().exists("task-paused"))
        self.worker.kill()
        get_redis().delete("pause-task")
        self.worker.start()

    @contextmanager
    def block_payment_confirmation(self, phone, booking):
        """Charge the card, and yield the confirmation request while it waits in a transaction."""
        client_secret = open_sheet(phone, booking.payment_id)
        path = f"/payments/{booking.payment_id}/confirm"
        with ThreadPoolExecutor() as executor, psycopg.connect(self._database_url) as connection:
            connection.execute("SELECT FROM bookings WHERE id = %s FOR UPDATE", [booking.id])
            get_gateway().confirm_intent(client_secret)
            request = executor.submit(phone.send_request, "POST", path, timeout=TIMEOUT_SECONDS)
            wait_until(lambda: self._is_waiting_for_lock(self.caller_api))
            yield request

    def _is_waiting_for_lock(self, process):
        query = (
            "SELECT FROM pg_stat_activity WHERE datname = current_database() "
            "AND application_name = %s AND wait_event_type = 'Lock'"
        )
        with psycopg.connect(self._database_url) as connection:
            return connection.execute(query, [process.name]).rowcount


class Phone(HttpClient):
    """An HTTP client and a socket, both on one API process."""

    def __init__(self, api, token):
        super().__init__(api.url, token)
        self.token = token
        self.payloads = defaultdict(list)
        self.socket = None

    def post(self, path, **options):
        response = super().post(path, **options)
        refresh_test_session()
        return response

    def connect(self):
        self.socket = socketio.Client(reconnection=False, handle_sigint=False)
        self.socket.on("*", lambda name, payload: self.payloads[name].append(payload))
        self.socket.connect(
            self._url,
            auth={"token": self.token},
            transports=["websocket"],
            wait_timeout=TIMEOUT_SECONDS,
        )

    def wait_for_disconnection(self):
        wait_until(lambda: not self.socket.connected)

    def reconnect(self):
        """As the app does, open a new socket once the server has closed the old one."""
        self.wait_for_disconnection()
        self.connect()

    def disconnect(self):
        # The library's disconnect races with its own threads when the server closed first.
        with suppress(Exception):
            self.socket.disconnect()

    def emit(self, name, **payload):
        """Send an event and return its acknowledgement."""
        return self.socket.call(name, payload, timeout=REQUEST_TIMEOUT_SECONDS)

    def send_heartbeat(self):
        assert self.emit("presence:heartbeat", isPresent=True) == {"data": None}

    def receive(self, name):
        """Wait for the oldest `name` event that has not been taken yet."""
        return wait_until(lambda: self.payloads[name]).pop(0)


def wait_for_rows(condition):
    """Poll `condition`, which reads rows that other processes change."""

    def evaluate_condition():
        refresh_test_session()
        return condition()

    wait_until(evaluate_condition)


def move_to_past(row, attribute_name, age=timedelta(seconds=1)):
    """Make a time overdue without scheduling a task, so that only a periodic task can act on it."""
    setattr(row, attribute_name, get_current_time() - age)
    db.session.commit()
