"""Builds and runs the stream server."""

import argparse

from aiohttp import web
from flask import Flask
from socketio import AsyncServer

from anamel.app import init_services
from anamel.core.config import Config
from anamel.integrations.registry import Integrations
from anamel.stream_server.connection_rate import create_rate_limit_middleware
from anamel.stream_server.context import StreamContext
from anamel.stream_server.recording import RecordingNamespace
from anamel.stream_server.sdp import CandidateFilter, is_public_candidate
from anamel.stream_server.translation import TranslationNamespace

HEALTH_PATH = "/health"
# Well above the frame limit, so that an oversized frame gets an error instead of a disconnect.
MAX_MESSAGE_BYTES = 2 * 1024 * 1024
# A dead connection gives its stream back within the sum of these.
PING_INTERVAL_SECONDS = 5
PING_TIMEOUT_SECONDS = 10


def create_stream_app(context: StreamContext) -> web.Application:
    server = AsyncServer(
        async_mode="aiohttp",
        transports=["websocket"],
        # A connection authenticates with a token, never with a cookie, so its origin is irrelevant.
        cors_allowed_origins="*",
        max_http_buffer_size=MAX_MESSAGE_BYTES,
        ping_interval=PING_INTERVAL_SECONDS,
        ping_timeout=PING_TIMEOUT_SECONDS,
    )
    translation = TranslationNamespace(context)
    server.register_namespace(translation)
    server.register_namespace(RecordingNamespace(context))

    async def get_health(_request: web.Request) -> web.Response:
        capacity = context.config.stream_capacity
        return web.json_response({"streamCount": len(translation.streams), "capacity": capacity})

    async def close_streams(_app: web.Application) -> None:
        for namespace in server.namespace_handlers.values():
            for socket_id in list(namespace.streams):
                await namespace.disconnect(socket_id)
        await server.shutdown()

    app = web.Application(middlewares=[create_rate_limit_middleware(context, HEALTH_PATH)])
    server.attach(app)
    app.router.add_get(HEALTH_PATH, get_health)
    app.on_startup.append(lambda _app: translation.warm_up())
    app.on_shutdown.append(close_streams)
    return app


def run_stream_server(
    config: Config,
    integrations: Integrations,
    is_candidate_allowed: CandidateFilter = is_public_candidate,
) -> None:
    """Serve on the command line's `--host` and `--port` until SIGINT or SIGTERM."""
    parser = argparse.ArgumentParser(description="Anamel's stream server")
    parser.add_argument("--host", default="127.0.0.1")
    parser.add_argument("--port", type=int, default=8001)
    arguments = parser.parse_args()

    flask_app = Flask("anamel", static_folder=None)
    init_services(flask_app, config, integrations)
    web.run_app(
        create_stream_app(StreamContext(flask_app, is_candidate_allowed)),
        host=arguments.host,
        port=arguments.port,
        access_log=None,
        print=None,
        shutdown_timeout=2,
    )
