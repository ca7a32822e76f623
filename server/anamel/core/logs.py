"""One JSON object per log line, without codes, tokens, medical or identity data.

gunicorn's master imports this module before gevent patches, so it uses only the standard library.
"""

import json
import logging
import logging.config
import re
import traceback
from datetime import UTC, datetime
from typing import Any

# Any other exception's message can quote data: a failing row, a refused recipient, a bad value.
_TYPES_WITH_SAFE_MESSAGE = {
    "anamel.core.config.ConfigError",
    "builtins.AttributeError",
    "builtins.ConnectionError",
    "builtins.ImportError",
    "builtins.NameError",
    "builtins.TimeoutError",
    "psycopg.OperationalError",
    "redis.exceptions.ConnectionError",
    "redis.exceptions.TimeoutError",
}
# gunicorn and Flask quote the URL of a request that fails outside the error handlers.
_URL_SECRET = re.compile(r"(?<=/media/files/)\S+|(?<=\w\?)\S+")
# At INFO these log URLs, event payloads or the addresses of peers.
_VERBOSE_LOGGERS = ("aioice", "engineio.server", "socketio.server", "stripe")


def _get_type_name(error_type: type) -> str:
    return f"{error_type.__module__}.{error_type.__qualname__}"


def _describe_exceptions(error: BaseException | None) -> list[dict[str, object]]:
    """Describe `error`, followed by its causes."""
    chain: list[BaseException] = []
    while error is not None and error not in chain:
        chain.append(error)
        error = error.__cause__ or (None if error.__suppress_context__ else error.__context__)
    return [_describe_exception(entry) for entry in chain]


def _describe_exception(error: BaseException) -> dict[str, object]:
    is_safe = not _TYPES_WITH_SAFE_MESSAGE.isdisjoint(map(_get_type_name, type(error).__mro__))
    frames = traceback.extract_tb(error.__traceback__)
    return {
        "type": _get_type_name(type(error)),
        "message": str(error) if is_safe else None,
        "stack": [f"{frame.filename}:{frame.lineno} in {frame.name}" for frame in frames],
    }


def _format_message(record: logging.LogRecord) -> str:
    if isinstance(record.args, dict) and "exc" in record.args:
        # Celery quotes a task's exception in the message of a retry or a failure.
        return str(record.msg) % {**record.args, "exc": "(omitted)"}
    return _URL_SECRET.sub("(omitted)", record.getMessage())


class JsonFormatter(logging.Formatter):
    """Adds the entries of `extra={"fields": {...}}` to the line."""

    def format(self, record: logging.LogRecord) -> str:
        entry: dict[str, object] = {
            "time": datetime.fromtimestamp(record.created, UTC).isoformat(),
            "level": record.levelname,
            "logger": record.name,
            "message": _format_message(record),
            **getattr(record, "fields", {}),
        }
        if record.exc_info:
            entry["exceptions"] = _describe_exceptions(record.exc_info[1])
        return json.dumps(entry, ensure_ascii=False)


LOGGING_CONFIG: dict[str, Any] = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {"json": {"()": JsonFormatter}},
    "handlers": {"stderr": {"class": "logging.StreamHandler", "formatter": "json"}},
    "root": {"level": "INFO", "handlers": ["stderr"]},
    "loggers": {
        "alembic.runtime.plugins": {"level": "WARNING"},
        "gunicorn.error": {"level": "INFO", "propagate": True},
        **{name: {"level": "WARNING"} for name in _VERBOSE_LOGGERS},
    },
}


def configure_json_logging() -> None:
    logging.config.dictConfig(LOGGING_CONFIG)
    logging.captureWarnings(True)
