"""URLs that depend on the current request."""

from urllib.parse import urlencode

from flask import request, url_for


def build_page_url(**changes: str | None) -> str:
    """Return the current URL with `changes` applied to its query string. None removes a key."""
    arguments = {name: value for name, value in (request.args.to_dict() | changes).items() if value}
    path = url_for(str(request.endpoint), **(request.view_args or {}))
    return f"{path}?{urlencode(arguments)}" if arguments else path


def get_previous_url() -> str:
    """Return the console page that sent the request, or the overview."""
    referrer = request.referrer or ""
    return referrer if referrer.startswith(request.host_url) else url_for("overview.show_overview")
