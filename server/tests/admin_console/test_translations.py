import re
from pathlib import Path

import pytest
from babel.messages.extract import extract_from_dir

import anamel
from anamel.admin_console.formatting import LABEL_CONTEXT, build_label_message
from anamel.admin_console.i18n import read_catalog
from anamel.admin_console.navigation import list_navigation_entries
from anamel.features.accounts.models import Language, Role
from anamel.features.bookings.models import BookingMode, BookingStatus, Disagreement, EndReason
from anamel.features.contributions.models import RejectionReason
from anamel.features.moderation.models import ReportReason
from anamel.features.payments.models import PaymentStatus, PurchaseKind, RefundReason
from anamel.features.providers import models as providers
from anamel.features.signs.models import ClipRefusal
from anamel.features.signs.vocabulary import CATEGORIES
from anamel.integrations.payment_gateway import RefundStatus
from tests.support.console import get_notices

PACKAGE_DIRECTORY = Path(anamel.__file__).parent
TEMPLATE_DIRECTORY = PACKAGE_DIRECTORY / "admin_console/templates"

# Everything that a template passes to the `label` filter.
LABELLED_IDENTIFIERS = [
    *(*BookingMode, *BookingStatus, *Disagreement, *EndReason),
    *(*PaymentStatus, *PurchaseKind, *RefundReason, *RefundStatus),
    *(*providers.Gender, *providers.ProviderKind, *providers.ProviderStatus),
    *(*providers.ServiceType, *providers.SignLanguage),
    *(*CATEGORIES, *ClipRefusal, *RejectionReason, *ReportReason, *Role),
]


def list_source_messages():
    """Return the (context, message) pairs of the console's code, templates and labels."""
    extracted = extract_from_dir(
        PACKAGE_DIRECTORY,
        method_map=[
            ("admin_console/**.py", "python"),
            ("admin_console/**.html", "jinja2.ext:babel_extract"),
            ("features/admins/**.py", "python"),
        ],
        options_map={"admin_console/**.html": {"extensions": "jinja2.ext.do", "silent": "false"}},
        keywords={"_": None, "N_": None, "ngettext": (1, 2), "add_access_log_entry": (2,)},
    )
    labels = {(LABEL_CONTEXT, build_label_message(name)) for name in LABELLED_IDENTIFIERS}
    return labels | {(context, message) for _, _, message, _, context in extracted}


@pytest.fixture(scope="module")
def catalog():
    return read_catalog(Language.ARABIC)


@pytest.fixture
def arabic_client(console_client):
    console_client.get("/language/ar")
    return console_client


def test_catalog_has_exactly_the_messages_of_the_source(catalog):
    assert {(entry.context, entry.id) for entry in catalog if entry.id} == list_source_messages()


def test_every_message_has_a_translation(catalog):
    untranslated_ids = [
        entry.id
        for entry in catalog
        if entry.fuzzy or not all(entry.string if entry.pluralizable else [entry.string])
    ]

    assert untranslated_ids == []


def test_translations_keep_the_placeholders(catalog):
    def list_placeholders(text):
        return sorted(re.findall(r"%(?:\(\w+\)[sd]|%)?", text))

    mismatched_ids = [
        entry.id
        for entry in catalog
        if entry.id and not entry.pluralizable
        if list_placeholders(entry.id) != list_placeholders(entry.string)
    ]

    assert mismatched_ids == []


def test_templates_hold_no_text_outside_the_catalog():
    markup = re.compile(r"\{#.*?#\}|\{\{.*?\}\}|\{%.*?%\}", re.DOTALL)
    source = "".join(path.read_text() for path in TEMPLATE_DIRECTORY.rglob("*.html"))

    text = re.sub(r"<[^>]*>", "", markup.sub("", source))

    assert re.findall(r"\w+", text) == []


def test_arabic_page_is_right_to_left(arabic_client):
    assert '<html lang="ar" dir="rtl">' in arabic_client.get("/").text


def test_sidebar_pages_keep_no_english_after_a_switch(console_app, console_client):
    adapter = console_app.url_map.bind("localhost")
    paths = ["/", *(adapter.build(entry.endpoint) for entry in list_navigation_entries())]
    for path in paths:
        console_client.get(path)

    console_client.get("/language/ar")

    source = "".join(console_client.get(path).text for path in paths)
    text_without_data = re.sub(r"<bdi.*?</bdi>|<[^>]*>", " ", source)
    assert set(re.findall("[A-Za-z]+", text_without_data)) == {"English"}


@pytest.mark.parametrize(("header", "expected"), [("ar-AE,en;q=0.5", "ar"), ("fr", "en")])
def test_first_visit_follows_the_browser(anonymous_console_client, header, expected):
    page = anonymous_console_client.get("/sign-in", headers={"Accept-Language": header})

    assert f'<html lang="{expected}"' in page.text


def test_switch_returns_to_the_same_page(console_client):
    url = "http://localhost/users?search=sara"

    assert console_client.get("/language/ar", headers={"Referer": url}).location == url


def test_choice_outlives_sign_out(arabic_client):
    assert '<html lang="ar"' in arabic_client.submit_form("/sign-out").text


def test_refusal_is_shown_in_arabic(arabic_client, admin):
    page = arabic_client.submit_form("/admins", {"email": admin.email}, "/admins")

    assert get_notices(page) == ["صاحب هذا البريد مشرف بالفعل."]


def test_action_logged_in_arabic_reads_in_english(arabic_client, user):
    arabic_client.get(f"/users/{user.id}")

    arabic_client.get("/language/en")

    assert "Viewed a profile" in arabic_client.get("/access-log").text
