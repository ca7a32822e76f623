"""Typed Socket.IO events. Their schemas are published in the OpenAPI file."""

import uuid
from collections.abc import Callable
from dataclasses import dataclass
from typing import Any

from flask import request
from marshmallow import Schema, ValidationError

from anamel.core.errors import InvalidInputError
from anamel.core.extensions import socketio
from anamel.core.transactions import run_after_commit


@dataclass(frozen=True)
class ClientEventSchemas:
    payload: type[Schema]
    result: type[Schema] | None


client_events: dict[str, ClientEventSchemas] = {}
server_events: dict[str, type[Schema]] = {}

SIGNED_IN_ROOM = "signed-in"


def get_socket_id() -> str:
    """Return the id of the socket whose event is being handled."""
    return request.sid  # type: ignore[attr-defined]


def get_user_room(user_id: uuid.UUID) -> str:
    return f"user:{user_id}"


class ServerEvent:
    """An event that the server sends. Emitting works in every process and waits for the commit."""

    def __init__(self, name: str, schema: type[Schema]) -> None:
        self.name = name
        self.schema = schema()
        server_events[name] = schema

    def emit_to_room(self, room: str, payload: object) -> None:
        data = self.schema.dump(payload)
        run_after_commit(lambda: socketio.emit(self.name, data, to=room))

    def emit_to_user(self, user_id: uuid.UUID, payload: object) -> None:
        self.emit_to_room(get_user_room(user_id), payload)


def declare_client_event(
    name: str, payload_schema: type[Schema], result_schema: type[Schema] | None = None
) -> Callable[[object], Any]:
    """Publish the event's schemas and return a function that validates its payload."""
    client_events[name] = ClientEventSchemas(payload_schema, result_schema)
    schema = payload_schema()

    def load_payload(payload: Any) -> Any:
        try:
            return schema.load(payload)
        except ValidationError as error:
            raise InvalidInputError(error.normalized_messages()) from error

    return load_payload
