import pytest
from sqlalchemy import text

from anamel.core.database import db
from tests.support.factories import UserFactory

PATH = "/me/medical-card"


def build_card(updated_at_ms=1_800_000_000_000, **details):
    return {
        "details": {
            "fullName": "مريم",
            "bloodType": "O+",
            "allergies": ["Penicillin"],
            "conditions": [],
            "medications": [],
            "contactName": "أمي",
            "contactPhone": "+971501234567",
            "smsTemplate": "",
            **details,
        },
        "updatedAtMs": updated_at_ms,
    }


def test_saved_card_is_returned(client):
    client.put(PATH, json=build_card())

    assert client.get(PATH).json == {"card": build_card()}


def test_card_is_not_stored_in_plain_text(client):
    client.put(PATH, json=build_card())

    row_text = db.session.scalar(text("SELECT medical_cards::text FROM medical_cards"))

    assert not any(value in row_text for value in ("Penicillin", "مريم", "971501234567"))


def test_later_edit_replaces_the_card(client):
    client.put(PATH, json=build_card(1))
    edit = build_card(2, bloodType=None, contactPhone=None)

    assert client.put(PATH, json=edit).json == {"card": edit}


def test_earlier_edit_returns_the_stored_card(client):
    client.put(PATH, json=build_card(2))

    assert client.put(PATH, json=build_card(1, bloodType="A-")).json == {"card": build_card(2)}


def test_contact_phone_is_normalized(client):
    response = client.put(PATH, json=build_card(contactPhone="٠٥٠١٢٣٤٥٦٧"))

    assert response.json == {"card": build_card()}


@pytest.mark.parametrize(
    ("name", "value"),
    [("bloodType", "C+"), ("contactPhone", "123"), ("allergies", ["a"] * 21)],
)
def test_invalid_field_is_refused(client, name, value):
    response = client.put(PATH, json=build_card(**{name: value}))

    assert list(response.json["fieldErrors"]) == [f"details.{name}"]


def test_another_user_has_no_card(client, create_client):
    client.put(PATH, json=build_card())

    assert create_client(UserFactory()).get(PATH).json == {"card": None}


def test_data_erasure_removes_the_card(client):
    client.put(PATH, json=build_card())

    client.delete("/me/data")

    assert client.get(PATH).json == {"card": None}


def test_edit_from_before_data_erasure_is_not_stored(client):
    client.delete("/me/data")

    response = client.put(f"{PATH}?editAgeMs=3600000", json=build_card(2**52))

    assert response.json == {"card": None}


def test_edit_after_data_erasure_is_stored_whatever_the_phone_clock(client):
    client.delete("/me/data")

    assert client.put(f"{PATH}?editAgeMs=0", json=build_card(1)).json == {"card": build_card(1)}
