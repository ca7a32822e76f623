"""Carries a refused form's values and errors to the page that shows it again."""

import json
from dataclasses import dataclass
from datetime import timedelta
from typing import cast
from urllib.parse import urlsplit

from flask import g, request, session

from anamel.core.crypto import compute_keyed_hash
from anamel.core.errors import ApiError
from anamel.core.extensions import get_redis

REFUSED_FORM_LIFETIME = timedelta(minutes=1)

_UNSTORED_FIELD_NAMES = {"csrf_token", "code"}


@dataclass(frozen=True)
class RefusedForm:
    path: str
    values: dict[str, str]
    errors: dict[str, list[str]]


def _get_refused_form_key() -> str:
    # The values go to Redis because a long text would overflow the session cookie.
    return "console-form:" + compute_keyed_hash("console-form", session.get("csrf_token", ""))


def store_refused_form(error: ApiError) -> None:
    values = {k: v for k, v in request.form.items() if k not in _UNSTORED_FIELD_NAMES}
    form = {"path": request.path, "values": values, "errors": error.field_errors}
    get_redis().set(_get_refused_form_key(), json.dumps(form), ex=REFUSED_FORM_LIFETIME)


def find_refused_form(action: str) -> RefusedForm | None:
    """Return the submission to `action` that the previous request refused."""
    if "refused_form" not in g:
        stored = cast(str | None, get_redis().getdel(_get_refused_form_key()))
        g.refused_form = RefusedForm(**json.loads(stored)) if stored else None
    form: RefusedForm | None = g.refused_form
    return form if form and form.path == urlsplit(action).path else None
