import uuid

from anamel.core.transactions import commit
from anamel.features.moderation import erasure
from anamel.features.moderation.operations import is_blocked, list_reports
from tests.support.factories import UserFactory


def test_blocking_twice_lists_the_user_once(client):
    other_user = UserFactory(name="Omar")

    client.put(f"/blocked-users/{other_user.id}")
    client.put(f"/blocked-users/{other_user.id}")

    assert client.get("/blocked-users").json["items"] == [
        {"id": str(other_user.id), "name": "Omar"}
    ]


def test_only_the_blocker_can_remove_a_block(client, create_client, user):
    other_user = UserFactory()
    client.put(f"/blocked-users/{other_user.id}")

    create_client(other_user).delete(f"/blocked-users/{user.id}")
    assert is_blocked(other_user.id, user.id)

    client.delete(f"/blocked-users/{other_user.id}")
    assert not is_blocked(other_user.id, user.id)


def test_user_cannot_block_themselves(client, user):
    assert client.put(f"/blocked-users/{user.id}").status_code == 422


def test_report_is_stored_as_unresolved(client, user):
    other_user = UserFactory()

    client.post("/reports", json={"userId": other_user.id, "reason": "abuse", "details": " نص "})

    (report,) = list_reports({}, is_resolved=False).items
    assert (report.reporter, report.reported_user, report.details) == (user, other_user, "نص")


def test_report_of_unknown_user_is_refused(client):
    response = client.post("/reports", json={"userId": uuid.uuid4(), "reason": "abuse"})

    assert response.status_code == 404


def submit_report(client):
    body = {"userId": UserFactory().id, "reason": "other", "details": "Was late"}
    client.post("/reports", json=body)
    return list_reports({}, is_resolved=False).items[0]


def test_resolved_report_leaves_the_open_list(client, console_client):
    report = submit_report(client)
    assert "Was late" in console_client.get("/reports").text

    console_client.submit_form(f"/reports/{report.id}/resolve")

    assert "Was late" not in console_client.get("/reports").text
    assert "Was late" in console_client.get("/reports?state=resolved").text


def test_deleting_the_reporter_erases_their_words(client, user):
    report = submit_report(client)

    erasure.delete_user_account(user.id)
    commit()

    assert report.details == ""
