"""The admin console's application factory."""

from flask import Flask, Response
from flask_wtf import CSRFProtect
from werkzeug.exceptions import NotFound
from werkzeug.middleware.dispatcher import DispatcherMiddleware

from anamel.admin_console.access import require_admin
from anamel.admin_console.commands import admin_commands
from anamel.admin_console.errors import handle_exception
from anamel.admin_console.formatting import FILTERS
from anamel.admin_console.i18n import install_translations
from anamel.admin_console.navigation import (
    count_pending_rows,
    import_page_modules,
    list_navigation_entries,
)
from anamel.admin_console.refused_forms import find_refused_form
from anamel.admin_console.urls import build_page_url
from anamel.app import init_services
from anamel.core.config import Config
from anamel.features.admins.sessions import VERIFIED_SESSION_LIFETIME
from anamel.integrations.registry import Integrations

_SECURITY_HEADERS = {
    "Content-Security-Policy": (
        "default-src 'self'; img-src 'self' data:; object-src 'none'; base-uri 'none'; "
        "form-action 'self'; frame-ancestors 'none'"
    ),
    "Referrer-Policy": "same-origin",
    "Strict-Transport-Security": "max-age=31536000",
    "X-Content-Type-Options": "nosniff",
}


def create_console_app(config: Config, integrations: Integrations) -> Flask:
    app = Flask(__name__)
    init_services(app, config, integrations)
    # The console emits socket events through Redis, but must accept no connection of its own.
    without_sockets = DispatcherMiddleware(app.wsgi_app, {"/socket.io": NotFound()})
    app.wsgi_app = without_sockets  # type: ignore[method-assign]
    app.config.update(
        SESSION_COOKIE_NAME="__Host-anamel-console",
        SESSION_COOKIE_SECURE=True,
        SESSION_COOKIE_SAMESITE="Strict",
        WTF_CSRF_TIME_LIMIT=int(VERIFIED_SESSION_LIFETIME.total_seconds()),
    )

    app.before_request(require_admin)
    CSRFProtect(app)
    app.after_request(_add_security_headers)
    app.register_error_handler(Exception, handle_exception)

    app.jinja_env.add_extension("jinja2.ext.do")
    install_translations(app)
    app.jinja_env.filters.update(FILTERS)
    for function in (
        build_page_url,
        count_pending_rows,
        find_refused_form,
        list_navigation_entries,
    ):
        app.add_template_global(function)
    for page in import_page_modules():
        app.register_blueprint(page.blueprint)
    app.cli.add_command(admin_commands)
    return app


def _add_security_headers(response: Response) -> Response:
    response.headers.setdefault("Cache-Control", "no-store")
    response.headers.update(_SECURITY_HEADERS)
    return response
