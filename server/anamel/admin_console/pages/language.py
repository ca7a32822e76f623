from datetime import timedelta

from flask import Blueprint, redirect
from flask.typing import ResponseReturnValue

from anamel.admin_console.i18n import LANGUAGE_COOKIE_NAME
from anamel.admin_console.urls import get_previous_url
from anamel.core.access import allow_anonymous

COOKIE_LIFETIME = timedelta(days=365)

blueprint = Blueprint("language", __name__)


@blueprint.get("/language/<any(ar, en):code>")
@allow_anonymous
def set_language(code: str) -> ResponseReturnValue:
    """The choice has its own cookie, because signing in or out clears the session."""
    response = redirect(get_previous_url())
    response.set_cookie(LANGUAGE_COOKIE_NAME, code, COOKIE_LIFETIME, httponly=True, samesite="Lax")
    return response
