import re

import pytest

from anamel.core.database import db
from anamel.features.admins.models import AccessLogEntry
from anamel.features.media.models import MediaKind
from anamel.features.media.urls import create_media_url
from anamel.features.providers.applications import list_documents
from tests.bookings.support import create_confirmed_booking
from tests.media.factories import upload_media
from tests.providers.factories import create_available_interpreter
from tests.support.factories import UserFactory


def build_application(client, **fields):
    return {
        "kinds": ["interpreter"],
        "bio": "<b>Medical</b> interpreter",
        "signLanguages": ["emirati"],
        "spokenLanguages": ["ar"],
        "gender": None,
        "idDocumentId": upload_media(client, MediaKind.ID_DOCUMENT).json["id"],
        "certificateIds": [upload_media(client, MediaKind.CERTIFICATE_PHOTO).json["id"]],
        **fields,
    }


def submit_application(client, body=None):
    return client.post("/me/provider/application", json=body or build_application(client))


def get_profile(client):
    return client.get("/me/provider").json["profile"]


@pytest.fixture
def applicant(client, user):
    assert submit_application(client).json["profile"]["status"] == "pending"
    return user


def test_retried_application_succeeds(client):
    body = build_application(client)
    submit_application(client, body)

    assert submit_application(client, body).status_code == 201


def test_second_application_is_refused_while_pending(client, applicant):
    assert submit_application(client).json["code"] == "application_exists"


def test_another_users_document_is_refused(client, create_client):
    body = build_application(create_client(UserFactory()))

    assert submit_application(client, body).json["code"] == "media_unavailable"


def test_approval_lists_the_provider_and_notifies_them(client, console_client, applicant):
    assert f"/providers/{applicant.id}" in console_client.get("/providers").text

    console_client.submit_form(f"/providers/{applicant.id}/approve")

    assert [item["id"] for item in client.get("/providers").json["items"]] == [str(applicant.id)]
    assert client.get("/me").json["role"] == "provider"
    assert client.get("/notifications").json["items"][0]["type"] == "provider_approved"


def test_rejection_needs_a_reason(client, console_client, applicant):
    console_client.submit_form(f"/providers/{applicant.id}/reject")

    assert get_profile(client)["status"] == "pending"


def test_rejected_applicant_applies_again_with_new_documents(client, console_client, applicant):
    console_client.submit_form(f"/providers/{applicant.id}/reject", {"reason": "Blurred photo"})
    assert get_profile(client)["statusReason"] == "Blurred photo"
    body = build_application(client, certificateIds=[])

    profile = submit_application(client, body).json["profile"]

    assert (profile["status"], profile["statusReason"]) == ("pending", None)
    assert [str(media.id) for media in list_documents(applicant.id)] == [body["idDocumentId"]]


def test_suspension_refunds_open_bookings(client, console_client):
    provider = create_available_interpreter()
    booking = create_confirmed_booking(client, provider, 30, "remote")

    console_client.submit_form(f"/providers/{provider.user_id}/suspend", {"reason": "Reports"})

    assert (booking.status, booking.refunded_amount) == ("refunded", 3000)
    assert client.get("/providers").json["items"] == []


def test_suspended_provider_cannot_apply_again(create_client, console_client):
    provider = create_available_interpreter()
    console_client.submit_form(f"/providers/{provider.user_id}/suspend", {"reason": "Reports"})

    assert submit_application(create_client(provider.user)).json["code"] == "application_exists"


def test_applicant_cannot_download_their_documents(client, applicant):
    urls = [create_media_url(document) for document in list_documents(applicant.id)]

    assert [client.get(url).status_code for url in urls] == [403, 403]


def test_each_viewed_document_is_logged(console_client, applicant):
    page = console_client.get(f"/providers/{applicant.id}/documents")

    urls = re.findall(r'<img class="photo" src="([^"]+)"', page.text)
    assert [console_client.get(url).status_code for url in urls] == [200, 200]
    assert {entry.action for entry in db.session.query(AccessLogEntry)} == {
        "Viewed an ID document",
        "Viewed a certificate",
    }


def test_console_shows_markup_in_a_biography_as_text(console_client, applicant):
    assert "&lt;b&gt;Medical" in console_client.get(f"/providers/{applicant.id}").text
