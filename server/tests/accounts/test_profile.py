import pytest

from tests.support.factories import UserFactory

NEW_CONTACT = {"email": "new@example.com", "language": "ar"}


def test_update_is_trimmed_and_stored(client):
    client.patch("/me", json={"name": " مريم ", "countryCode": "EG"})

    profile = client.get("/me").json

    assert (profile["name"], profile["countryCode"]) == ("مريم", "EG")


@pytest.mark.parametrize(
    "changes", [{"name": "  "}, {"countryCode": "XX"}, {"role": "admin"}, {"email": "a@b.co"}]
)
def test_invalid_update_names_its_field(client, changes):
    assert client.patch("/me", json=changes).json["fieldErrors"].keys() == changes.keys()


def test_contact_changes_with_its_code(client, read_code):
    client.post("/me/contact/request-code", json=NEW_CONTACT)
    code = read_code(NEW_CONTACT["email"])

    response = client.post("/me/contact/verify", json={**NEW_CONTACT, "code": code})

    assert response.json["email"] == NEW_CONTACT["email"]


def test_contact_of_another_account_is_refused(client, read_code):
    UserFactory(email=NEW_CONTACT["email"])
    client.post("/me/contact/request-code", json=NEW_CONTACT)
    code = read_code(NEW_CONTACT["email"])

    response = client.post("/me/contact/verify", json={**NEW_CONTACT, "code": code})

    assert response.json["code"] == "contact_in_use"


def test_contact_change_code_does_not_sign_in(client, anonymous_client, read_code):
    client.post("/me/contact/request-code", json=NEW_CONTACT)
    code = read_code(NEW_CONTACT["email"])

    response = anonymous_client.post("/auth/verify", json={**NEW_CONTACT, "code": code})

    assert response.json["code"] == "code_incorrect"
