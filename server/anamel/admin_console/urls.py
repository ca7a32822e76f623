"""URLs that depend on the current request."""

from typing import Any

from flask import request, url_for


def build_page_url(**changes: str | None) -> str:
    """Return the current URL with `changes` applied to its query string. None removes a key."""
    arguments: dict[str, Any] = {
        name: value for name, value in request.args.items() if not name.startswith("_")
    }
    return url_for(str(request.endpoint), **{**arguments, **changes, **(request.view_args or {})})


def get_previous_url() -> str:
    """Return the console page that sent the request, or the overview."""
    referrer = request.referrer or ""
    return referrer if referrer.startswith(request.host_url) else url_for("overview.show_overview")
