"""The access policy of routes and socket events that need a signed-in user."""

import uuid
from collections.abc import Callable
from functools import wraps
from typing import Any, cast

from flask import g, session
from marshmallow import Schema

from anamel.core.access import View, set_access_policy
from anamel.core.errors import convert_exception
from anamel.core.extensions import get_bearer_token, socketio
from anamel.core.rate_limits import RateLimiter
from anamel.core.realtime import declare_client_event, get_socket_id
from anamel.core.transactions import commit, rollback
from anamel.features.accounts.models import User
from anamel.features.accounts.sessions import authenticate_token, get_session_user

SocketHandler = Callable[[User, Any], object]

# Per socket. It allows for the ICE candidates that a teacher sends to a full live lesson at once.
MAX_EVENT_COUNT = 300

_event_limiter = RateLimiter(f"{MAX_EVENT_COUNT}/10 seconds")


def require_user(view: View) -> View:
    """Declare a route for signed-in users. It goes directly under the route decorator."""

    @wraps(view)
    def call_view(*arguments: object, **keywords: object) -> object:
        g.session_id, g.user = authenticate_token(get_bearer_token())
        return view(*arguments, **keywords)

    # flask-smorest reads this attribute when it builds the OpenAPI document.
    documentation = vars(call_view).get("_apidoc", {})
    manual_documentation = {**documentation.get("manual_doc", {}), "security": [{"bearerAuth": []}]}
    vars(call_view)["_apidoc"] = {**documentation, "manual_doc": manual_documentation}
    return cast(View, set_access_policy(call_view, "user"))


def get_current_user() -> User:
    return cast(User, g.user)


def get_current_session_id() -> uuid.UUID:
    return cast(uuid.UUID, g.session_id)


def handle_user_event(
    name: str, payload_schema: type[Schema], result_schema: type[Schema] | None = None
) -> Callable[[SocketHandler], SocketHandler]:
    """Register `handler(user, payload)` for a client event, and commit after it returns.

    The acknowledgement is `{"data": result}` or `{"error": Error}`.
    """
    load_payload = declare_client_event(name, payload_schema, result_schema)

    def register_handler(handler: SocketHandler) -> SocketHandler:
        @socketio.on(name)
        def call_handler(payload: object = None, *_extra_arguments: object) -> dict[str, Any]:
            try:
                _event_limiter.count(get_socket_id())
                result = handler(get_session_user(session["session_id"]), load_payload(payload))
                commit()
                return {"data": result_schema().dump(result) if result_schema else None}
            except Exception as error:
                rollback()
                return {"error": convert_exception(error).to_dict()}

        return handler

    return register_handler
