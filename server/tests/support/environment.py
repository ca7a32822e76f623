"""Addresses of the services that one pytest process uses."""

import itertools
import os
import socket
from contextlib import suppress
from urllib.parse import urlsplit

# Each pytest-xdist worker flushes one Redis database, starting at this index.
FIRST_REDIS_DATABASE_INDEX = 10
# Below the ephemeral range, where an outgoing connection could take a stopped server's port.
FIRST_PORT = 20_000
PORTS_PER_WORKER = 1000

_port_offsets = itertools.count()


def get_worker_index():
    return int(os.environ.get("PYTEST_XDIST_WORKER", "gw0").removeprefix("gw"))


def get_test_database_url():
    url = urlsplit(os.environ.get("DATABASE_URL", "postgresql://127.0.0.1:5432/anamel_dev"))
    return url._replace(path=f"{url.path}_test_{get_worker_index()}").geturl()


def get_test_redis_url():
    url = urlsplit(os.environ.get("REDIS_URL", "redis://127.0.0.1:6379/0"))
    return url._replace(path=f"/{FIRST_REDIS_DATABASE_INDEX + get_worker_index()}").geturl()


def find_free_port():
    """Return a port that this worker has not used and that no other worker will."""
    while True:
        port = FIRST_PORT + get_worker_index() * PORTS_PER_WORKER + next(_port_offsets)
        with suppress(OSError), socket.create_server(("127.0.0.1", port)):
            return port
