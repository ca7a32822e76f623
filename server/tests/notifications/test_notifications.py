import uuid

import pytest

from anamel.core.database import db
from anamel.core.transactions import commit, rollback
from anamel.features.accounts.models import Language
from anamel.features.notifications.operations import (
    LocalizedText,
    NotificationLink,
    NotificationTemplate,
    send_notification,
)
from tests.support.factories import UserFactory

TEMPLATE = NotificationTemplate(
    type="chat_message",
    title=LocalizedText(ar="رسالة جديدة", en="New message"),
    body=LocalizedText(ar="من {name}", en="From {name}"),
)


def notify_user(user, link=None, name="Sara", **options):
    send_notification(user.id, TEMPLATE, link, name=name, **options)
    commit()


def list_items(client):
    return client.get("/notifications").json["items"]


def get_unread_count(client):
    return client.get("/notifications/unread").json["unreadCount"]


@pytest.mark.parametrize(
    ("language", "expected"), [(Language.ARABIC, "من سارة"), (Language.ENGLISH, "From Sara")]
)
def test_text_is_in_the_language_of_the_recipient(create_client, language, expected):
    recipient = UserFactory(language=language)

    notify_user(recipient, name=LocalizedText(ar="سارة", en="Sara"))

    assert list_items(create_client(recipient))[0]["body"] == expected


def test_braces_in_a_value_stay_text(client, user):
    notify_user(user, name="{name.__class__}")

    assert list_items(client)[0]["body"] == "من {name.__class__}"


def test_link_parameters_are_strings(client, user):
    booking_id = uuid.uuid4()

    notify_user(user, NotificationLink("BookingDetail", {"bookingId": booking_id}))

    expected = {"screen": "BookingDetail", "params": {"bookingId": str(booking_id)}}
    assert list_items(client)[0]["link"] == expected


def test_notification_reaches_only_the_socket_of_its_recipient(client, user, connect_socket):
    socket, other_socket = connect_socket(user), connect_socket(UserFactory())

    notify_user(user)

    assert socket.get_payloads("notification:new") == list_items(client)
    assert other_socket.get_payloads("notification:new") == []


def test_rolled_back_notification_is_not_delivered(user, connect_socket, task_queue):
    socket = connect_socket(user)

    send_notification(user.id, TEMPLATE, name="Sara")
    rollback()
    commit()

    assert (socket.get_payloads("notification:new"), task_queue.entries) == ([], [])


def test_notification_is_pushed(user, run_tasks, outbox):
    notify_user(user)
    run_tasks()

    assert [message.text for message in outbox.list_messages(str(user.id))] == [
        "رسالة جديدة\nمن Sara"
    ]


def test_no_task_is_enqueued_without_a_push_sender(user, override_integrations, task_queue):
    override_integrations(push_sender=None)

    notify_user(user)

    assert task_queue.entries == []


def test_deleted_recipient_is_skipped(app, task_queue):
    send_notification(uuid.uuid4(), TEMPLATE, name="Sara")
    commit()

    assert task_queue.entries == []


def test_replace_unread_keeps_one_notification_per_link(client, user):
    for name, thread_id in [("first", 1), ("other", 2), ("second", 1)]:
        link = NotificationLink("Chat", {"threadId": thread_id})
        notify_user(user, link, name=name, replace_unread=True)

    assert [item["body"] for item in list_items(client)] == ["من second", "من other"]


def test_deleting_the_actor_deletes_the_notification(client, user):
    actor = UserFactory()
    notify_user(user, actor_id=actor.id)

    db.session.delete(actor)
    commit()

    assert list_items(client) == []


def test_marking_one_read_leaves_the_others_unread(client, user):
    notify_user(user)
    notify_user(user)

    client.post(f"/notifications/{list_items(client)[0]['id']}/read")

    assert [item["read"] for item in list_items(client)] == [True, False]
    assert get_unread_count(client) == 1


def test_marking_all_read_tells_the_other_phones(client, user, connect_socket):
    notify_user(user)
    socket = connect_socket(user)

    client.post("/notifications/read")

    assert socket.get_payloads("notification:read") == [{"unreadCount": 0}]


def test_another_user_cannot_mark_a_notification_read(client, user, create_client):
    notify_user(user)

    create_client(UserFactory()).post(f"/notifications/{list_items(client)[0]['id']}/read")

    assert get_unread_count(client) == 1
