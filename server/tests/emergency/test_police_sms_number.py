import pytest


def get_public_number(anonymous_client):
    return anonymous_client.get("/emergency/settings").json["policeSmsNumber"]


def submit_number(console_client, number):
    return console_client.submit_form("/police-sms", {"number": number}, "/police-sms")


def test_number_is_null_until_an_admin_sets_it(anonymous_client):
    assert get_public_number(anonymous_client) is None


@pytest.mark.parametrize(
    ("text", "expected"), [(" ٠٠ ٠١ ", "0001"), ("050 123 4567", "+971501234567")]
)
def test_number_is_normalized_and_public(console_client, anonymous_client, text, expected):
    response = submit_number(console_client, text)

    assert expected in response.text
    assert get_public_number(anonymous_client) == expected


@pytest.mark.parametrize("text", ["", "12", "police", "1234567"])
def test_invalid_number_keeps_the_previous_one(console_client, anonymous_client, text):
    submit_number(console_client, "0001")

    response = submit_number(console_client, text)

    assert "field-error" in response.text
    assert get_public_number(anonymous_client) == "0001"


def test_removed_number_is_null(console_client, anonymous_client):
    submit_number(console_client, "0001")

    console_client.submit_form("/police-sms/remove")

    assert get_public_number(anonymous_client) is None


def test_signed_out_visitor_cannot_set_the_number(anonymous_console_client, anonymous_client):
    submit_number(anonymous_console_client, "0001")

    assert get_public_number(anonymous_client) is None
