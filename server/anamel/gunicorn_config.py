"""gunicorn's production settings: `gunicorn --config python:anamel.gunicorn_config`."""

import gc

from gunicorn.glogging import Logger

from anamel.core.logs import LOGGING_CONFIG


class ErrorLogger(Logger):
    def access(self, *_arguments: object) -> None:
        """Skip building gunicorn's access line: `core.request_log` writes one without the URL."""


logger_class = ErrorLogger
logconfig_dict = LOGGING_CONFIG
# Each signed-in phone holds a WebSocket, and the default of 1,000 would block further requests.
worker_connections = 4000
# Longer than the proxy's idle timeout, so that the proxy never reuses a closing connection.
keepalive = 75
# An open WebSocket never finishes, so every shutdown lasts this long.
graceful_timeout = 10
control_socket_disable = True


def post_worker_init(_worker: object) -> None:
    """Exempt start-up's objects from collection; scanning them stalls every request for 0.1 s."""
    gc.collect()
    gc.freeze()
