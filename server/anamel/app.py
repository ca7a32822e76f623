"""The application factories."""

from datetime import timedelta
from pathlib import Path

from flask import Flask, Response
from flask_smorest import Api
from gevent.monkey import is_module_patched
from redis import BlockingConnectionPool, Redis
from werkzeug.middleware.proxy_fix import ProxyFix

from anamel.core.access import deny_undeclared_route
from anamel.core.config import Config
from anamel.core.database import build_engine_url, db
from anamel.core.discovery import import_feature_modules
from anamel.core.errors import ErrorSchema, register_error_handlers
from anamel.core.extensions import jwt, limiter, migrate, socketio
from anamel.core.redis_options import REDIS_OPTIONS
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


def init_services(app: Flask, config: Config, integrations: Integrations) -> None:
    """Connect `app` to everything that operations use. Each process's factory calls it."""
    database_url = build_engine_url(config.database_url)
    app.config.update(
        SECRET_KEY=config.secret_key,
        MAX_CONTENT_LENGTH=MAX_JSON_BODY_BYTES,
        SQLALCHEMY_DATABASE_URI=database_url,
        SQLALCHEMY_ENGINE_OPTIONS={
            "pool_pre_ping": True,
            "pool_size": 10,
            "pool_timeout": 5,
            # Statement parameters hold codes and medical data, which must not reach the logs.
            "hide_parameters": True,
            "connect_args": {
                "options": "-c timezone=UTC -c jit=off",
                "connect_timeout": 5,
                # Without these, a query on a host that vanished blocks for about 15 minutes.
                "keepalives_idle": 5,
                "keepalives_interval": 2,
                "tcp_user_timeout": 10_000,
            },
        },
        JWT_ACCESS_TOKEN_EXPIRES=SESSION_TOKEN_LIFETIME,
        RATELIMIT_STORAGE_URI=config.redis_url,
        RATELIMIT_STORAGE_OPTIONS=dict(REDIS_OPTIONS),
        RATELIMIT_IN_MEMORY_FALLBACK_ENABLED=True,
    )
    app.extensions["config"] = config
    app.extensions["integrations"] = integrations
    # The default pool raises when it is exhausted, as when every socket reconnects at once.
    redis_pool = BlockingConnectionPool.from_url(
        config.redis_url, max_connections=100, timeout=5, decode_responses=True, **REDIS_OPTIONS
    )
    app.extensions["redis"] = Redis(connection_pool=redis_pool)
    app.extensions["celery"] = create_celery(app, config)

    for module_name in ("models", "tasks", "events"):
        import_feature_modules(module_name)

    register_request_log(app)
    db.init_app(app)
    migrate.init_app(app, db, directory=str(MIGRATIONS_DIRECTORY))
    jwt.init_app(app)
    limiter.init_app(app)
    init_mail(app, config)
    socketio.init_app(
        app,
        async_mode="gevent" if is_module_patched("socket") else "threading",
        # Redis channels span its databases, so deployments that share a Redis need distinct names.
        client_manager=SocketQueue(app.extensions["redis"], f"socketio:{database_url.database}"),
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
    init_services(app, config, integrations)

    api = AnamelApi(
        app, spec_kwargs={"title": "Anamel API", "version": "1", "openapi_version": "3.1.0"}
    )
    app.extensions["api"] = api
    for routes in import_feature_modules("routes"):
        api.register_blueprint(routes.blueprint)

    register_error_handlers(app)
    app.before_request(deny_undeclared_route)
    app.after_request(_add_security_headers)
    return app


def _add_security_headers(response: Response) -> Response:
    response.headers.setdefault("Cache-Control", "no-store")
    response.headers["X-Content-Type-Options"] = "nosniff"
    return response
