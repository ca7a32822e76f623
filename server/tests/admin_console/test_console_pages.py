import html
import re
import uuid

import pytest
from marshmallow import ValidationError

from anamel.admin_console.forms import LocalDateTimeField, MoneyField
from anamel.admin_console.navigation import list_navigation_entries, list_user_links
from anamel.core.access import get_access_policy
from anamel.core.transactions import commit
from anamel.features.admins.operations import create_admin, find_admin, list_access_log
from anamel.features.media.models import MediaKind
from anamel.features.media.urls import create_media_url
from tests.media.factories import create_media
from tests.support.factories import UserFactory


def build_path(rule):
    return re.sub(r"<int[^>]*>", "1", re.sub(r"<(?!int)[^>]+>", str(uuid.uuid4()), rule.rule))


def test_every_page_but_the_public_ones_redirects_an_anonymous_browser(
    console_app, anonymous_console_client
):
    open_endpoints = {
        rule.endpoint.split(".")[0]
        for rule in console_app.url_map.iter_rules()
        for method in rule.methods & {"GET", "POST"}
        if get_access_policy(console_app.view_functions[rule.endpoint])
        or anonymous_console_client.open(build_path(rule), method=method).location != "/sign-in"
    }

    assert open_endpoints == {"health", "language", "sign_in", "static"}


def test_app_token_does_not_open_the_console(anonymous_console_client, admin, create_token):
    headers = {"Authorization": f"Bearer {create_token(UserFactory(email=admin.email))}"}

    assert anonymous_console_client.get("/users", headers=headers).location == "/sign-in"


def test_every_declared_link_opens(console_app, console_client, user):
    adapter = console_app.url_map.bind("localhost")
    paths = [adapter.build(entry.endpoint) for entry in list_navigation_entries()]
    paths += [adapter.build(link.endpoint, {"user_id": user.id}) for link in list_user_links()]

    statuses = {path: console_client.get(path, follow_redirects=True).status_code for path in paths}

    assert statuses == dict.fromkeys(paths, 200)


def test_post_without_a_csrf_token_changes_nothing(console_client):
    response = console_client.post("/admins", data={"email": "new@example.com"})

    assert (response.status_code, find_admin("new@example.com")) == (400, None)


def test_cookie_is_secure_and_scripts_are_restricted(anonymous_console_client):
    headers = anonymous_console_client.get("/sign-in").headers

    assert {"Secure", "HttpOnly", "SameSite=Strict"} <= set(headers["Set-Cookie"].split("; "))
    assert headers["Content-Security-Policy"].startswith("default-src 'self'")


def test_console_accepts_no_socket(anonymous_console_client):
    assert anonymous_console_client.get("/socket.io/?EIO=4&transport=websocket").status_code == 404


def test_unknown_page_is_not_found(console_client):
    assert console_client.get("/unknown").status_code == 404


def test_refused_form_keeps_its_values_and_marks_the_field(console_client):
    page = console_client.submit_form("/admins", {"email": "not an email"}, "/admins")

    assert '<small class="field-error">Enter a valid email address.' in page.text
    assert 'value="not an email"' in page.text


def test_markup_in_a_name_is_shown_as_text(console_client):
    user = UserFactory(name="<b>Sara</b>")

    for path in ("/users", f"/users/{user.id}", "/access-log"):
        text = console_client.get(path).text
        assert "<b>" not in text
        assert "&lt;b&gt;Sara" in text


@pytest.mark.parametrize("search", ["احمد", "٠٥٠ ١٢٣ ٤٥٦٧", "1234567", "AHMED@"])
def test_user_is_found_however_the_search_is_typed(console_client, user, search):
    match = UserFactory(name="أَحمد", phone="+971501234567", email="ahmed@example.com")

    text = console_client.get("/users", query_string={"search": search}).text

    assert str(match.id) in text
    assert str(user.id) not in text


def test_next_page_keeps_the_search(console_client):
    older_match, _, _ = (UserFactory(name=name) for name in ("Sara A", "Omar", "Sara B"))
    first_page = console_client.get("/users?search=sara&limit=1").text

    next_url = re.search(r'href="([^"]+)">Next page', first_page)[1]

    assert str(older_match.id) in console_client.get(html.unescape(next_url)).text


def test_page_links_survive_an_unknown_query_parameter(console_client):
    assert console_client.get("/bookings?endpoint=x&_method=y").status_code == 200


def test_identity_document_opens_only_for_a_signed_in_admin(
    console_client, anonymous_console_client, client, user
):
    url = create_media_url(create_media(user, MediaKind.ID_DOCUMENT))

    readers = (console_client, anonymous_console_client, client)

    assert [reader.get(url).status_code for reader in readers] == [200, 302, 403]


def test_viewing_a_profile_is_logged(console_client, admin, user):
    console_client.get(f"/users/{user.id}")

    (entry,) = list_access_log({}).items
    assert (entry.admin, entry.action, entry.user) == (admin, "Viewed a profile", user)


def test_admin_signs_a_user_out_everywhere(console_client, client, user):
    console_client.submit_form(f"/users/{user.id}/sign-out")

    assert client.get("/me").status_code == 401


def test_admin_disables_another_admin(console_client):
    other_admin = create_admin("other@example.com")
    commit()

    console_client.submit_form(f"/admins/{other_admin.id}/disable")

    assert not other_admin.is_active


def test_admin_cannot_disable_their_own_account(console_client, admin):
    console_client.submit_form(f"/admins/{admin.id}/disable")

    assert admin.is_active


@pytest.mark.parametrize("text", ["2.5", "٢٫٥٠", " 2.50 "])
def test_amount_is_loaded_as_fils(text):
    assert MoneyField().deserialize(text) == 250


@pytest.mark.parametrize("text", ["0", "-1", "2.505", "NaN", "1e30", "two"])
def test_invalid_amount_is_refused(text):
    with pytest.raises(ValidationError):
        MoneyField().deserialize(text)


def test_typed_time_is_in_dubai():
    loaded = LocalDateTimeField().deserialize("2027-01-31T20:00")

    assert loaded.isoformat() == "2027-01-31T20:00:00+04:00"
