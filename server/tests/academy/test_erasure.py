import pytest
from sqlalchemy import func, select

from anamel.core.database import db
from anamel.features.chat.models import ChatMessage
from anamel.features.media.models import Media, MediaKind
from anamel.features.payments.models import Earning
from tests.academy.factories import CourseFactory, VideoRowFactory
from tests.academy.support import (
    buy_course,
    complete_lesson,
    delete_account,
    list_certificates,
    list_notification_types,
    send_message,
    submit_clip,
)


@pytest.fixture
def course(app):
    return CourseFactory(price=4900)


def list_media_kinds():
    return db.session.scalars(select(Media.kind)).all()


def get_refunded_amount(client):
    return client.get("/payments").json["items"][0]["refundedAmount"]


def test_graduate_keeps_the_certificate_of_a_deleted_teacher(
    client, teacher_client, course, lesson, run_tasks
):
    buy_course(client, course)
    complete_lesson(client, lesson)
    expected = list_certificates(client)

    delete_account(teacher_client, run_tasks)

    assert len(expected) == 1
    assert list_certificates(client) == expected
    assert get_refunded_amount(client) == 0


def test_unfinished_learner_of_a_deleted_teacher_is_refunded(
    client, teacher_client, course, lesson, run_tasks
):
    buy_course(client, course)

    delete_account(teacher_client, run_tasks)

    assert get_refunded_amount(client) == 4900
    assert db.session.scalar(select(func.sum(Earning.amount))) == 0
    assert "course_closed" in list_notification_types(client)


def test_deleted_teachers_course_leaves_no_media(
    client, teacher_client, user, lesson, enrollment, run_tasks
):
    submit_clip(client, user, lesson)

    delete_account(teacher_client, run_tasks)

    assert list_media_kinds() == []


def test_deleted_learner_leaves_no_clip_feedback_or_message(
    client, teacher_client, connect_socket, user, course, lesson, enrollment, run_tasks
):
    submission = submit_clip(client, user, lesson).json
    video = VideoRowFactory(owner_id=course.teacher_id, kind=MediaKind.FEEDBACK)
    teacher_client.put(f"/submissions/{submission['id']}/feedback", json={"videoId": str(video.id)})
    send_message(connect_socket(course.teacher), enrollment)

    delete_account(client, run_tasks)

    assert list_media_kinds() == [MediaKind.LESSON_VIDEO]
    assert db.session.scalars(select(ChatMessage)).all() == []
