"""One log line per HTTP request. It names the route's pattern, since a URL can hold a token."""

import logging
import time

from flask import Flask, Response, g, request

logger = logging.getLogger("anamel.request")


def _record_start_time() -> None:
    g.request_start_time = time.perf_counter()


def _log_request(response: Response) -> Response:
    fields = {
        "method": request.method,
        "route": request.url_rule.rule if request.url_rule else None,
        "status": response.status_code,
        "durationMs": round((time.perf_counter() - g.request_start_time) * 1000, 1),
    }
    logger.info("Request", extra={"fields": fields})
    return response


def register_request_log(app: Flask) -> None:
    """Call it before any other `before_request` registration, which could end a request early."""
    app.before_request(_record_start_time)
    app.after_request(_log_request)
