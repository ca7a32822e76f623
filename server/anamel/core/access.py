"""Denies every route that does not declare an access policy."""

from collections.abc import Callable
from typing import Any, TypeVar

from flask import current_app, request

from anamel.core.errors import ForbiddenError

View = TypeVar("View", bound=Callable[..., Any])


def set_access_policy(view: View, policy: str) -> View:
    view.access_policy = policy  # type: ignore[attr-defined]
    return view


def get_access_policy(view: Callable[..., Any]) -> str | None:
    return getattr(view, "access_policy", None)


def allow_anonymous(view: View) -> View:
    return set_access_policy(view, "anonymous")


def deny_undeclared_route() -> None:
    if request.endpoint and not get_access_policy(current_app.view_functions[request.endpoint]):
        raise ForbiddenError(f"Endpoint {request.endpoint} declares no access policy")
