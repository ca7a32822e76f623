"""The application factories."""

from datetime import timedelta
from pathlib import Path

from flask import Flask, Request, Response
from flask.sessions import SessionInterface
from flask_smorest import Api
from gevent.monkey import is_module_patched
from sqlalchemy import make_url
from werkzeug.middleware.proxy_fix import ProxyFix

from anamel.core.access import deny_undeclared_route
from anamel.core.config import Config
from anamel.core.connection_pools import init_database
from anamel.core.database import db, route_reads_to_read_only_pool
from anamel.core.discovery import import_feature_modules
from anamel.core.errors import ErrorSchema, register_error_handlers
from anamel.core.extensions import jwt, limiter, migrate, socketio
from anamel.core.rate_limits import register_request_limit
from anamel.core.redis_client import REDIS_OPTIONS, create_redis
from anamel.core.request_log import register_request_log
from anamel.core.socket_queue import SocketQueue
from anamel.core.tasks import create_celery
from anamel.integrations.mail import init_mail
from anamel.integrations.registry import Integrations

MIGRATIONS_DIRECTORY = Path(__file__).parent.parent / "migrations"
MAX_JSON_BODY_BYTES = 256 * 1024
SESSION_TOKEN_LIFETIME = timedelta(days=180)


class AnamelApi(Api):
    ERROR_SCHEMA = ErrorSchema


class CookielessSessionInterface(SessionInterface):
    """The API authenticates with tokens, so it reads and writes no session cookie."""

    def open_session(self, app: Flask, request: Request) -> None:
        return None


def init_services(app: Flask, config: Config, integrations: Integrations) -> None:
    """Connect `app` to everything that operations use. Each process's factory calls it."""
    app.config.update(
        SECRET_KEY=config.secret_key,
        MAX_CONTENT_LENGTH=MAX_JSON_BODY_BYTES,
        JWT_ACCESS_TOKEN_EXPIRES=SESSION_TOKEN_LIFETIME,
        RATELIMIT_STORAGE_URI=config.redis_url,
        RATELIMIT_STORAGE_OPTIONS=dict(REDIS_OPTIONS),
        RATELIMIT_IN_MEMORY_FALLBACK_ENABLED=True,
    )
    app.extensions["config"] = config
    app.extensions["integrations"] = integrations
    app.extensions["redis"] = create_redis(config.redis_url)
    app.extensions["celery"] = create_celery(app, config)

    for module_name in ("models", "tasks", "events"):
        import_feature_modules(module_name)

    register_request_log(app)
    register_request_limit(app, config.request_rate_limit)
    init_database(app, config.database_url)
    migrate.init_app(app, db, directory=str(MIGRATIONS_DIRECTORY))
    jwt.init_app(app)
    limiter.init_app(app)
    init_mail(app, config)
    # Redis channels span its databases, so deployments that share a Redis need distinct names.
    channel = f"socketio:{make_url(config.database_url).database}"
    socketio.init_app(
        app,
        async_mode="gevent" if is_module_patched("socket") else "threading",
        client_manager=SocketQueue(app.extensions["redis"], channel),
        transports=["websocket"],
        # A connection authenticates with a token, never with a cookie, so its origin is irrelevant.
        cors_allowed_origins="*",
        max_http_buffer_size=MAX_JSON_BODY_BYTES,
    )
    if proxy_count := config.trusted_proxy_count:
        proxy_fix = ProxyFix(app.wsgi_app, x_for=proxy_count, x_proto=proxy_count)
        app.wsgi_app = proxy_fix  # type: ignore[method-assign]


def create_app(config: Config, integrations: Integrations) -> Flask:
    app = Flask("anamel", static_folder=None)
    app.session_interface = CookielessSessionInterface()
    init_services(app, config, integrations)

    api = AnamelApi(
        app, spec_kwargs={"title": "Anamel API", "version": "1", "openapi_version": "3.1.0"}
    )
    app.extensions["api"] = api
    for routes in import_feature_modules("routes"):
        api.register_blueprint(routes.blueprint)

    register_error_handlers(app)
    app.before_request(deny_undeclared_route)
    app.before_request(route_reads_to_read_only_pool)
    app.after_request(_add_security_headers)
    return app


def _add_security_headers(response: Response) -> Response:
    response.headers.setdefault("Cache-Control", "no-store")
    response.headers["X-Content-Type-Options"] = "nosniff"
    return response
