import uuid

import pytest

from anamel.core.transactions import commit
from anamel.features.moderation.operations import block_user
from tests.academy.factories import EnrollmentFactory
from tests.academy.support import list_notification_types, send_message, suspend_teacher
from tests.support.factories import UserFactory


@pytest.fixture
def learner_socket(connect_socket, user):
    return connect_socket(user)


@pytest.fixture
def teacher_socket(connect_socket, course):
    return connect_socket(course.teacher)


def list_threads(client):
    return client.get("/teacher/chat-threads").json["items"]


def test_message_reaches_the_teacher_as_typed(learner_socket, teacher_socket, enrollment):
    message = send_message(learner_socket, enrollment, "<b>سؤال</b>")["data"]

    assert message["text"] == "<b>سؤال</b>"
    assert teacher_socket.get_payloads("chat:message") == [message]


def test_retry_stores_and_delivers_once(client, learner_socket, teacher_socket, enrollment):
    message_id = uuid.uuid4()
    first = send_message(learner_socket, enrollment, message_id=message_id)

    assert send_message(learner_socket, enrollment, message_id=message_id) == first
    assert len(teacher_socket.get_payloads("chat:message")) == 1
    assert client.get(f"/chat-threads/{enrollment.id}/messages").json["items"] == [first["data"]]


def test_history_is_paged_newest_first(client, learner_socket, enrollment):
    for text in "abc":
        send_message(learner_socket, enrollment, text)
    path = f"/chat-threads/{enrollment.id}/messages"

    first_page = client.get(f"{path}?limit=2").json
    last_page = client.get(path, query_string={"cursor": first_page["nextCursor"]}).json

    assert [item["text"] for item in first_page["items"] + last_page["items"]] == ["c", "b", "a"]


def test_each_side_counts_the_others_unread_messages(
    client, teacher_client, learner_socket, teacher_socket, course, enrollment
):
    for socket in (learner_socket, learner_socket, teacher_socket):
        send_message(socket, enrollment)

    assert list_threads(teacher_client)[0]["unreadCount"] == 2
    assert client.get(f"/courses/{course.id}").json["unreadMessageCount"] == 1


def test_reading_clears_only_the_readers_count(
    client, teacher_client, learner_socket, teacher_socket, enrollment
):
    send_message(learner_socket, enrollment)
    send_message(teacher_socket, enrollment)

    teacher_client.post(f"/chat-threads/{enrollment.id}/read")

    assert list_threads(teacher_client)[0]["unreadCount"] == 0
    assert client.get("/courses").json["items"][0]["unreadMessageCount"] == 1


def test_threads_are_ordered_by_their_last_message(
    teacher_client, teacher_socket, course, enrollment
):
    other_enrollment = EnrollmentFactory(course=course)
    for thread, text in [(enrollment, "a"), (other_enrollment, "b"), (enrollment, "c")]:
        send_message(teacher_socket, thread, text)

    assert [thread["lastMessageText"] for thread in list_threads(teacher_client)] == ["c", "b"]


def test_unread_messages_notify_once(teacher_client, learner_socket, enrollment):
    send_message(learner_socket, enrollment)
    send_message(learner_socket, enrollment)

    assert list_notification_types(teacher_client) == ["chat_message"]


def test_reading_a_thread_marks_only_its_notification_read(
    teacher_client, connect_socket, course, enrollment
):
    for thread in (enrollment, EnrollmentFactory(course=course)):
        send_message(connect_socket(thread.user), thread)

    teacher_client.post(f"/chat-threads/{enrollment.id}/read")

    notifications = teacher_client.get("/notifications").json["items"]
    assert [item["read"] for item in notifications] == [False, True]


def test_stranger_neither_reads_nor_writes(connect_socket, stranger_client, enrollment):
    assert stranger_client.get(f"/chat-threads/{enrollment.id}/messages").status_code == 404
    assert send_message(connect_socket(UserFactory()), enrollment)["error"]["code"] == "not_found"


def test_blank_message_is_refused(learner_socket, enrollment):
    assert send_message(learner_socket, enrollment, " \n")["error"]["code"] == "invalid_input"


def test_blocked_learner_cannot_write(learner_socket, user, course, enrollment):
    block_user(course.teacher, user.id)
    commit()

    assert send_message(learner_socket, enrollment)["error"]["code"] == "peer_blocked"


def test_suspended_teacher_cannot_write(teacher_socket, course, enrollment):
    suspend_teacher(course)

    assert send_message(teacher_socket, enrollment)["error"]["code"] == "provider_not_approved"
