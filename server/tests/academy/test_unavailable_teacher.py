"""What a learner meets once the teacher is suspended, or a block exists between them."""

from datetime import timedelta

import pytest

from anamel.core.clock import get_current_time
from anamel.core.transactions import commit
from anamel.features.live_lessons.tasks import send_live_lesson_reminders
from anamel.features.moderation.operations import block_user
from tests.academy.factories import CourseFactory, LiveLessonFactory
from tests.academy.support import (
    complete_lesson,
    get_enrollment,
    list_notification_types,
    send_message,
    start_purchase,
    submit_clip,
    suspend_teacher,
)
from tests.payments.support import pay


@pytest.fixture
def live_path(client, course, enrollment):
    """An open live lesson, in which `user` has a seat."""
    lesson = LiveLessonFactory(course=course, live_at=get_current_time() + timedelta(minutes=5))
    path = f"/live-lessons/{lesson.id}"
    client.put(f"{path}/seat")
    return path


@pytest.fixture
def get_flags(client, user, course, lesson, enrollment, live_path):
    """Return a function that reads `isTeacherUnavailable` from every response that has it."""
    paths = [
        f"/lessons/{lesson.id}",
        f"/submissions/{submit_clip(client, user, lesson).json['id']}",
        f"/chat-threads/{enrollment.id}",
        live_path,
    ]

    def get_flags():
        bodies = [get_enrollment(client, course), *(client.get(path).json for path in paths)]
        return {body["isTeacherUnavailable"] for body in bodies}

    return get_flags


def test_approved_teacher_is_not_flagged(get_flags):
    assert get_flags() == {False}


def test_suspended_teacher_is_flagged(get_flags, course):
    suspend_teacher(course)

    assert get_flags() == {True}


def test_blocked_teacher_is_flagged(get_flags, user, course):
    block_user(user, course.teacher_id)
    commit()

    assert get_flags() == {True}


def test_submission_is_refused(client, user, course, lesson, enrollment):
    suspend_teacher(course)

    assert submit_clip(client, user, lesson).json["code"] == "teacher_unavailable"


def test_message_is_refused(connect_socket, user, course, enrollment):
    suspend_teacher(course)

    assert send_message(connect_socket(user), enrollment)["error"]["code"] == "teacher_unavailable"


def test_seat_is_refused(client, course, enrollment):
    lesson = LiveLessonFactory(course=course)
    suspend_teacher(course)

    assert client.put(f"/live-lessons/{lesson.id}/seat").json["code"] == "teacher_unavailable"


def test_room_is_closed_to_a_seat_holder(client, course, live_path):
    suspend_teacher(course)

    assert client.get(f"{live_path}/room").json["code"] == "teacher_unavailable"


def test_reminder_says_that_the_lesson_is_off(client, teacher_client, course, live_path):
    suspend_teacher(course)

    send_live_lesson_reminders()

    assert list_notification_types(client) == ["live_lesson_teacher_unavailable"]
    assert list_notification_types(teacher_client) == []


def test_suspended_teacher_cannot_record_attendance(teacher_client, user, course, live_path):
    suspend_teacher(course)

    assert teacher_client.put(f"{live_path}/attendees/{user.id}").status_code == 403


def test_recorded_lessons_still_earn_the_certificate(client, course, lesson, enrollment):
    suspend_teacher(course)

    assert complete_lesson(client, lesson).json["certificateId"] is not None


def test_payment_that_succeeds_after_the_suspension_is_refunded(client):
    course = CourseFactory(price=4900)
    payment_id = start_purchase(client, course).json["id"]
    suspend_teacher(course)

    assert pay(client, payment_id)["refundedAmount"] == 4900
