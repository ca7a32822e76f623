"""Prints the OpenAPI document: `python -m anamel.openapi`."""

import json
from pathlib import Path
from typing import Any

from flask import Flask
from marshmallow import Schema

from anamel.app import create_app
from anamel.core.config import Config
from anamel.core.realtime import client_events, server_events
from anamel.integrations.registry import Integrations


def _describe_object(properties: dict[str, Any]) -> dict[str, Any]:
    return {"type": "object", "properties": properties, "required": sorted(properties)}


def build_openapi_document(app: Flask) -> dict[str, Any]:
    """Describe the routes, plus the socket events as ClientEvents and ServerEvents."""
    api = app.extensions["api"]
    api.spec.components.security_scheme("bearerAuth", {"type": "http", "scheme": "bearer"})

    def resolve_schema(schema: type[Schema] | None) -> Any:
        return api.ma_plugin.converter.resolve_nested_schema(schema) if schema else {"type": "null"}

    client_properties = {
        name: _describe_object(
            {"payload": resolve_schema(event.payload), "result": resolve_schema(event.result)}
        )
        for name, event in client_events.items()
    }
    server_properties = {name: resolve_schema(schema) for name, schema in server_events.items()}
    api.spec.components.schema("ClientEvents", _describe_object(client_properties))
    api.spec.components.schema("ServerEvents", _describe_object(server_properties))
    return api.spec.to_dict()


def main() -> None:
    # Building the document opens no connection, so these values are never used.
    config = Config(
        database_url="postgresql://",
        redis_url="redis://",
        secret_key="",
        data_key="",
        media_directory=Path(),
        stream_server_urls=[],
        mail_server="",
        mail_sender="",
    )
    document = build_openapi_document(create_app(config, Integrations()))
    print(json.dumps(document, indent=2, sort_keys=True))


if __name__ == "__main__":
    main()
