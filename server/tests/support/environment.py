"""Addresses of the services that one pytest process uses."""

import os
import socket
from urllib.parse import urlsplit

# Each pytest-xdist worker flushes one Redis database, starting at this index.
FIRST_REDIS_DATABASE_INDEX = 10


def get_worker_index():
    return int(os.environ.get("PYTEST_XDIST_WORKER", "gw0").removeprefix("gw"))


def get_test_database_url():
    url = urlsplit(os.environ.get("DATABASE_URL", "postgresql://127.0.0.1:5432/anamel_dev"))
    return url._replace(path=f"{url.path}_test_{get_worker_index()}").geturl()


def get_test_redis_url():
    url = urlsplit(os.environ.get("REDIS_URL", "redis://127.0.0.1:6379/0"))
    return url._replace(path=f"/{FIRST_REDIS_DATABASE_INDEX + get_worker_index()}").geturl()


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as server:
        return server.getsockname()[1]
