"""Compares the error codes and route names in the server's source with the app's."""

import ast
import json
import re
from pathlib import Path

import pytest

from anamel.admin_console.errors import ERROR_MESSAGES

SERVER_DIRECTORY = Path(__file__).parents[2]
APP_DIRECTORY = SERVER_DIRECTORY.parent

CODE_ARGUMENT_INDEXES = {"ApiError": 0, "ConflictError": 0, "ForbiddenError": 1}
UNDISPLAYED_CODES = {
    # Sent to the payment gateway and to the video player.
    "invalid_signature",
    "media_url_expired",
    # The app opens the trim step, falls back to stills, or continues without a recording.
    "invite_too_long",
    "invalid_offer",
    "recording_not_allowed",
    # Protocol violations of a client other than the app.
    "frame_flood",
    "stream_not_started",
}


@pytest.fixture(scope="module")
def calls():
    return [
        node
        for path in (SERVER_DIRECTORY / "anamel").rglob("*.py")
        for node in ast.walk(ast.parse(path.read_text()))
        if isinstance(node, ast.Call) and isinstance(node.func, ast.Name)
    ]


def list_literal_arguments(calls, indexes_by_function):
    return {
        argument.value
        for call in calls
        for index, argument in enumerate(call.args)
        if index == indexes_by_function.get(call.func.id) and isinstance(argument, ast.Constant)
    }


def list_translated_codes():
    paths = (APP_DIRECTORY / "src/locale").rglob("*.json")
    keys = [key for path in paths for key in json.loads(path.read_text())]
    return {key.removeprefix("errors.") for key in keys if key.startswith("errors.")}


def test_every_error_code_that_a_user_can_see_has_a_text(calls):
    codes = list_literal_arguments(calls, CODE_ARGUMENT_INDEXES)

    assert codes - list_translated_codes() - ERROR_MESSAGES.keys() == UNDISPLAYED_CODES


def test_every_notification_link_names_a_screen_of_the_app(calls):
    link_names = list_literal_arguments(calls, {"NotificationLink": 0})
    source = "".join(path.read_text() for path in (APP_DIRECTORY / "app/routes").glob("*.ts"))

    assert "BookingDetail" in link_names
    assert link_names <= set(re.findall(r"(\w+): \{\s+component:", source))
