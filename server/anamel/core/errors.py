"""The single error shape of HTTP responses and socket acknowledgements."""

import logging
from collections.abc import Mapping
from http import HTTPStatus
from typing import Any

import redis
from flask import Flask, Response, jsonify
from marshmallow import fields
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from werkzeug.exceptions import HTTPException

from anamel.core.schemas import ResponseSchema
from anamel.core.transactions import rollback

logger = logging.getLogger(__name__)

_CODES_BY_STATUS = {
    400: "invalid_input",
    401: "unauthorized",
    403: "forbidden",
    404: "not_found",
    413: "payload_too_large",
    429: "rate_limited",
    503: "service_unavailable",
}


class ErrorSchema(ResponseSchema):
    code = fields.String()
    message = fields.String()
    field_errors = fields.Dict(keys=fields.String(), values=fields.List(fields.String()))
    details = fields.Dict(keys=fields.String())


class ApiError(Exception):
    """A refusal. The app shows the locale entry `errors.<code>`, interpolated with `details`."""

    def __init__(
        self,
        code: str,
        message: str,
        status: int = HTTPStatus.UNPROCESSABLE_ENTITY,
        *,
        field_errors: Mapping[str, list[str]] | None = None,
        details: Mapping[str, object] | None = None,
    ) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.status = status
        self.field_errors = dict(field_errors or {})
        self.details = dict(details or {})

    def to_dict(self) -> dict[str, Any]:
        return ErrorSchema().dump(self)


class UnauthorizedError(ApiError):
    def __init__(self, message: str) -> None:
        super().__init__("unauthorized", message, HTTPStatus.UNAUTHORIZED)


class ForbiddenError(ApiError):
    def __init__(self, message: str, code: str = "forbidden") -> None:
        super().__init__(code, message, HTTPStatus.FORBIDDEN)


class NotFoundError(ApiError):
    def __init__(self, resource_name: str, resource_id: object) -> None:
        message = f"{resource_name} {resource_id} does not exist"
        super().__init__("not_found", message, HTTPStatus.NOT_FOUND)


class ConflictError(ApiError):
    def __init__(self, code: str, message: str, **details: object) -> None:
        super().__init__(code, message, HTTPStatus.CONFLICT, details=details)


class InvalidInputError(ApiError):
    """Wraps marshmallow's nested `messages`, flattened to dotted field paths."""

    def __init__(self, messages: Mapping[Any, Any]) -> None:
        field_errors = _flatten_messages(messages)
        message = f"Invalid fields: {', '.join(field_errors)}"
        super().__init__("invalid_input", message, field_errors=field_errors)


def _flatten_messages(messages: Mapping[Any, Any], prefix: str = "") -> dict[str, list[str]]:
    flattened: dict[str, list[str]] = {}
    for name, value in messages.items():
        if isinstance(value, Mapping):
            flattened |= _flatten_messages(value, f"{prefix}{name}.")
        else:
            flattened[f"{prefix}{name}"] = [str(message) for message in value]
    return flattened


def convert_exception(error: Exception) -> ApiError:
    """Map `error` to the ApiError that the client receives, and log it if it is unexpected."""
    if isinstance(error, ApiError):
        return error
    if isinstance(error, HTTPException):
        status = error.code or HTTPStatus.INTERNAL_SERVER_ERROR
        if status == HTTPStatus.UNPROCESSABLE_ENTITY:
            # webargs groups the messages by location, such as "json" or "query".
            (messages,) = error.data["messages"].values()  # type: ignore[attr-defined]
            return InvalidInputError(messages)
        code = _CODES_BY_STATUS.get(status, "invalid_request")
        return ApiError(code, error.description or error.name, status)
    logger.error("Unhandled exception", exc_info=error)
    if isinstance(error, OperationalError | PoolTimeoutError | redis.RedisError):
        return ApiError("service_unavailable", "PostgreSQL or Redis is unreachable", 503)
    return ApiError("internal_error", "Unhandled server error", 500)


def _handle_exception(error: Exception) -> Response:
    rollback()
    api_error = convert_exception(error)
    response = jsonify(api_error.to_dict())
    response.status_code = api_error.status
    if isinstance(error, HTTPException):
        response.headers.extend(item for item in error.get_headers() if item[0] != "Content-Type")
    return response


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(HTTPException, _handle_exception)
    app.register_error_handler(Exception, _handle_exception)
