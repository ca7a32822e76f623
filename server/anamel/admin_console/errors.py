"""Shows a refused POST on the page that sent it, and any other error on a page of its own."""

from http import HTTPStatus

from flask import flash, g, redirect, render_template, request, url_for
from flask.typing import ResponseReturnValue
from flask_wtf.csrf import CSRFError

from anamel.admin_console.formatting import format_label
from anamel.admin_console.forms import store_refused_form
from anamel.core.errors import ApiError, convert_exception
from anamel.core.transactions import rollback


def get_previous_url() -> str:
    """Return the console page that sent the request, or the overview."""
    referrer = request.referrer or ""
    return referrer if referrer.startswith(request.host_url) else url_for("overview.show_overview")


def _describe_error(error: ApiError) -> str:
    descriptions = [
        " ".join(messages if name == "_schema" else [f"{format_label(name)}:", *messages])
        for name, messages in error.field_errors.items()
    ]
    return " ".join(descriptions) or f"{error.message.removesuffix('.')}."


def handle_exception(exception: Exception) -> ResponseReturnValue:
    rollback()
    error = convert_exception(exception)
    if isinstance(exception, CSRFError):
        error.message = "The form has expired. Go back, reload the page and try again"
    elif request.method == "POST" and isinstance(exception, ApiError):
        store_refused_form(error)
        flash(_describe_error(error), "danger")
        return redirect(get_previous_url(), HTTPStatus.SEE_OTHER)

    if error.status >= HTTPStatus.INTERNAL_SERVER_ERROR:
        # The sidebar queries the database, which may be what failed.
        g.pop("admin_session", None)
    title = HTTPStatus(error.status).phrase
    return render_template("error.html", title=title, message=_describe_error(error)), error.status
