"""Real server processes on loopback, each with its own log file."""

import json
import os
import signal
import subprocess
import sys
import time
from contextlib import suppress
from pathlib import Path
from types import SimpleNamespace

import requests
from redis import Redis, RedisError

from tests.support.environment import find_free_port

SERVER_DIRECTORY = Path(__file__).parents[2]
PYTHON_PATH = sys.executable
TIMEOUT_SECONDS = 90
# The app abandons a request after this time, so a slower response counts as a hang.
REQUEST_TIMEOUT_SECONDS = 15


def wait_until(condition):
    """Poll `condition` until it returns a truthy value, and return that value."""
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not (value := condition()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"{condition} was still false after {TIMEOUT_SECONDS} s")
        time.sleep(0.05)
    return value


def build_environment(config, **variables):
    """Return the variables of a process that shares the database and keys of `config`."""
    names = ("database_url", "redis_url", "secret_key", "data_key", "media_directory")
    names += ("mail_server", "mail_port", "mail_use_tls", "mail_sender")
    return {
        **{name: value for name, value in os.environ.items() if not name.startswith("STRIPE_")},
        **{name.upper(): str(getattr(config, name)) for name in names},
        "STREAM_SERVER_URLS": ",".join(config.stream_server_urls),
        **variables,
    }


class HttpClient:
    """Returns responses with the `status_code`, `data` and `json` of Flask's test client."""

    def __init__(self, url, token=None):
        self._url = url
        self._headers = {"Authorization": f"Bearer {token}"} if token else {}

    def send_request(self, method, path, **options):
        with requests.Session() as session:
            session.trust_env = False
            session.headers.update(self._headers)
            options.setdefault("timeout", REQUEST_TIMEOUT_SECONDS)
            response = session.request(method, self._url + path, **options)
        is_json = response.headers.get("Content-Type", "").startswith("application/json")
        body = json.loads(response.content) if is_json and response.content else None
        return SimpleNamespace(status_code=response.status_code, data=response.content, json=body)

    def get(self, path, **options):
        return self.send_request("GET", path, **options)

    def post(self, path, **options):
        return self.send_request("POST", path, **options)


class Process:
    """Runs `python -m <command>`, in which `{port}` stands for a free port."""

    def __init__(self, name, command, environment, log_directory):
        self.name = name
        self.port = find_free_port()
        self.url = f"http://127.0.0.1:{self.port}"
        self._arguments = [PYTHON_PATH, "-m", *command.format(port=self.port).split()]
        self._has_port = "{port}" in command
        # PGAPPNAME identifies the process in pg_stat_activity.
        self._environment = {**environment, "PGAPPNAME": name}
        self._log_path = log_directory / f"{name}.log"
        self._child = None

    @property
    def is_running(self):
        return self._child is not None and self._child.poll() is None

    def start(self):
        if not self.is_running:
            with self._log_path.open("ab") as log_file:
                self._child = subprocess.Popen(
                    self._arguments,
                    cwd=SERVER_DIRECTORY,
                    env=self._environment,
                    stdin=subprocess.DEVNULL,
                    stdout=log_file,
                    stderr=log_file,
                    start_new_session=True,
                )

    def wait_until_ready(self):
        wait_until(lambda: not self.is_running or self._is_ready())
        assert self.is_running, self.read_log()

    def wait_for_exit(self):
        return self._child.wait(TIMEOUT_SECONDS)

    def send_signal(self, signal_number):
        """Signal the process and its children."""
        os.killpg(self._child.pid, signal_number)

    def kill(self):
        if self.is_running:
            self.send_signal(signal.SIGKILL)
            self._child.wait()

    def read_log(self):
        return self._log_path.read_text()

    def _is_ready(self):
        with suppress(requests.RequestException):
            return not self._has_port or HttpClient(self.url).get("/health").status_code < 300


class RedisProcess(Process):
    """A private Redis without persistence, so that a restart loses every key and task."""

    def __init__(self, directory):
        super().__init__("redis", "", os.environ, directory)
        self.url = f"redis://127.0.0.1:{self.port}/0"
        self._arguments = ["redis-server", "--bind", "127.0.0.1", "--port", str(self.port)]
        self._arguments += ["--save", "", "--dir", str(directory)]

    def _is_ready(self):
        with suppress(RedisError), Redis.from_url(self.url) as client:
            return client.ping()


def start_processes(*processes):
    """Start those that are not running, in parallel, and wait until all are ready."""
    for process in processes:
        process.start()
    for process in processes:
        process.wait_until_ready()
