"""Calls every route, socket event and kind of media as someone who has no right to it."""

import re

import pytest

from anamel.core.extensions import socketio
from anamel.features.media.limits import ADMIN_ONLY_KINDS, UPLOAD_LIMITS
from anamel.features.media.models import MediaKind
from anamel.features.media.urls import create_media_url
from tests.contract.examples import ExampleBuilder, load_all_rows
from tests.media.factories import create_media, upload_media
from tests.providers.factories import create_available_interpreter
from tests.support.clients import SocketClient
from tests.support.factories import UserFactory

ANONYMOUS_OPERATIONS = {
    "get /auth/methods",
    "post /auth/request-code",
    "post /auth/verify",
    "get /emergency/settings",
    "get /health",
    "get /media/files/{token}",
    "post /payments/webhook",
}

# These succeed with another user's id: the row is public, or the call changes only the caller's.
SHARED_OPERATIONS = {
    "put /blocked-users/{user_id}",
    "delete /blocked-users/{user_id}",
    "post /bookings/quote",
    "get /courses/{course_id}",
    "get /providers/{provider_id}",
    "post /reports",
}

# These are idempotent: another user's id is treated like one that no longer exists.
IGNORED_ID_OPERATIONS = {
    "delete /contributions/{contribution_id}",
    "post /notifications/{notification_id}/read",
    "delete /personal-signs/{sign_id}",
    "delete /saved-items/{item_id}",
}

# These would end the session, or give the caller a right to the rows under test.
SKIPPED_OPERATIONS = {"post /auth/sign-out", "delete /me", "post /courses/{course_id}/purchase"}


@pytest.fixture
def examples(user, openapi_document):
    return ExampleBuilder(openapi_document)


@pytest.fixture
def existing_rows(examples):
    return load_all_rows()


@pytest.fixture(params=["user", "provider"])
def outsider(request, existing_rows):
    outsider = UserFactory()
    if request.param == "provider":
        create_available_interpreter(user=outsider, kinds=["interpreter", "teacher"])
    return outsider


def refers_to_existing_row(examples, value):
    return any(row_id in str(value) for ids in examples.row_ids.values() for row_id in ids)


def send_requests(client, examples):
    """Return each request of `examples` with its response."""
    return [
        (request, client.open(request.path, method=request.method, json=request.body))
        for request in examples.list_requests()
        if request.operation not in SKIPPED_OPERATIONS
    ]


def emit_events(socket, examples):
    """Return the name of each event that refers to an existing row, with its acknowledgement."""
    events = examples.document["components"]["schemas"]["ClientEvents"]["properties"]
    return [
        (name, socket.emit(name, payload))
        for name in socketio.server.handlers["/"].keys() & events.keys()
        for payload in examples.list_values(events[name]["properties"]["payload"])
        if refers_to_existing_row(examples, payload)
    ]


def test_every_kind_of_id_has_a_row(examples):
    assert [name for name, row_ids in examples.row_ids.items() if not row_ids] == []


@pytest.mark.parametrize("client_name", ["anonymous_client", "admin_client"])
def test_only_public_routes_answer_without_a_user(request, examples, client_name):
    responses = send_requests(request.getfixturevalue(client_name), examples)

    answered = {call.operation for call, response in responses if response.status_code != 401}
    assert answered == ANONYMOUS_OPERATIONS


@pytest.fixture
def admin_client(app, console_client):
    """An API client that presents an admin's console session as its cookie and as its token."""
    client = app.test_client()
    cookie = console_client.get_cookie(console_client.application.config["SESSION_COOKIE_NAME"])
    client.set_cookie(cookie.key, cookie.value)
    client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {cookie.value}"
    return client


def test_outsider_reaches_only_shared_rows(create_client, examples, outsider):
    responses = send_requests(create_client(outsider), examples)

    accepted = {
        request.operation
        for request, response in responses
        if response.status_code not in range(400, 500)
        and refers_to_existing_row(examples, (request.path, request.body))
    }
    assert accepted - SHARED_OPERATIONS - IGNORED_ID_OPERATIONS == set()


def test_outsider_changes_no_row(create_client, connect_socket, examples, existing_rows, outsider):
    send_requests(create_client(outsider), examples)
    emit_events(connect_socket(outsider), examples)

    assert existing_rows - load_all_rows() == set()


def test_outsider_events_are_refused(connect_socket, examples, outsider):
    acknowledgements = emit_events(connect_socket(outsider), examples)

    codes = {(name, ack.get("error", {}).get("code")) for name, ack in acknowledgements}
    assert {entry for entry in codes if entry[1] in (None, "internal_error")} == set()


def test_socket_refuses_an_admin_session(app, admin_client):
    token = admin_client.environ_base["HTTP_AUTHORIZATION"].removeprefix("Bearer ")

    assert not SocketClient(app, token).is_connected()


def test_console_refuses_an_app_token_on_every_page(console_app, create_token, user):
    client = console_app.test_client()
    client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {create_token(user)}"
    paths = [
        re.sub("<[^>]+>", str(user.id), rule.rule)
        for rule in console_app.url_map.iter_rules()
        if "GET" in rule.methods and not rule.rule.startswith(("/sign-in", "/static", "/health"))
    ]

    assert {client.get(path).location for path in paths} == {"/sign-in"}


@pytest.mark.parametrize("kind", MediaKind)
def test_media_is_served_by_signature_and_kind(
    app, anonymous_client, anonymous_console_client, console_client, kind
):
    media = create_media(UserFactory(), kind)
    url = create_media_url(media)

    statuses = {
        "unsigned": anonymous_client.get(f"/media/files/{media.id}").status_code,
        "signed": anonymous_client.get(url).status_code,
        "console_anonymous": anonymous_console_client.get(url).status_code,
        "console_admin": console_client.get(url).status_code,
    }

    assert statuses == {
        "unsigned": 403,
        "signed": 403 if kind in ADMIN_ONLY_KINDS else 200,
        "console_anonymous": 302,
        "console_admin": 200,
    }


@pytest.mark.parametrize("kind", UPLOAD_LIMITS)
def test_anonymous_upload_is_refused(anonymous_client, kind):
    assert upload_media(anonymous_client, kind, b"").status_code == 401
