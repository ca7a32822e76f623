import uuid
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest
import time_machine

from anamel.core.clock import get_current_time
from anamel.features.live_lessons.tasks import send_live_lesson_reminders
from tests.academy.factories import EnrollmentFactory, LiveLessonFactory
from tests.academy.support import list_certificates, list_notification_types, suspend_teacher

pytestmark = pytest.mark.usefixtures("enrollment")

SIGNAL = {"type": "ready", "sessionId": str(uuid.uuid4())}


@pytest.fixture
def lesson(course):
    return LiveLessonFactory(course=course, live_at=get_current_time() + timedelta(minutes=5))


@pytest.fixture
def path(lesson):
    return f"/live-lessons/{lesson.id}"


def reschedule_lesson(client, lesson, delay):
    live_at = (get_current_time() + delay).isoformat()
    body = {"title": lesson.title, "liveAt": live_at, "durationMinutes": 30}
    return client.put(f"/teacher/courses/{lesson.course_id}/live-lessons/{lesson.id}", json=body)


def send_signal(socket, lesson, recipient):
    payload = {"lessonId": lesson.id, "recipientId": recipient.id, "signal": SIGNAL}
    return socket.emit("live:signal", payload)


def test_reserving_twice_takes_one_seat(client, path):
    client.put(f"{path}/seat")

    assert client.put(f"{path}/seat").json["freeSeatCount"] == 5


def test_released_seat_is_free_again(client, path):
    client.put(f"{path}/seat")

    assert client.delete(f"{path}/seat").json["freeSeatCount"] == 6


def test_eight_concurrent_learners_get_six_seats(app, create_client, course, path):
    clients = [create_client(EnrollmentFactory(course=course).user) for _ in range(8)]

    def reserve_seat(client):
        with app.app_context():
            return client.put(f"{path}/seat").json.get("code", "reserved")

    with ThreadPoolExecutor(len(clients)) as executor:
        results = sorted(executor.map(reserve_seat, clients))

    assert results == ["live_lesson_full"] * 2 + ["reserved"] * 6


def test_seat_needs_an_enrollment(stranger_client, path):
    assert stranger_client.put(f"{path}/seat").json["code"] == "not_enrolled"


def test_room_needs_a_seat(client, path):
    assert client.get(f"{path}/room").json["code"] == "live_seat_required"


@pytest.mark.parametrize(("minutes", "expected"), [(-11, 409), (-10, 200), (44, 200), (45, 409)])
def test_room_is_open_around_the_lesson(teacher_client, course, minutes, expected):
    lesson = LiveLessonFactory(course=course)

    with time_machine.travel(lesson.live_at + timedelta(minutes=minutes), tick=False):
        response = teacher_client.get(f"/live-lessons/{lesson.id}/room")

    assert response.status_code == expected


def test_signal_reaches_the_teacher(client, connect_socket, user, course, lesson, path):
    client.put(f"{path}/seat")
    teacher_socket = connect_socket(course.teacher)

    send_signal(connect_socket(user), lesson, course.teacher)

    (event,) = teacher_socket.get_payloads("live:signal")
    assert (event["sender"]["id"], event["signal"]) == (str(user.id), SIGNAL)


def test_learners_cannot_signal_each_other(
    client, create_client, connect_socket, user, course, lesson, path
):
    classmate = EnrollmentFactory(course=course).user
    client.put(f"{path}/seat")
    create_client(classmate).put(f"{path}/seat")

    assert send_signal(connect_socket(user), lesson, classmate)["error"]["code"] == "forbidden"


def test_teachers_departure_reaches_the_learner(client, connect_socket, user, course, lesson, path):
    client.put(f"{path}/seat")
    learner_socket = connect_socket(user)

    connect_socket(course.teacher).emit("live:leave", {"lessonId": lesson.id})

    assert len(learner_socket.get_payloads("live:leave")) == 1


def test_attendance_completes_the_lesson(client, teacher_client, user, path):
    teacher_client.put(f"{path}/attendees/{user.id}")

    assert client.get(path).json["isCompleted"] is True
    assert len(list_certificates(client)) == 1


def test_learner_cannot_record_their_own_attendance(client, user, path):
    assert client.put(f"{path}/attendees/{user.id}").status_code == 403


def test_attendees_are_paged_with_seat_holders_first(client, teacher_client, course, path):
    EnrollmentFactory(course=course)
    client.put(f"{path}/seat")

    first_page = teacher_client.get(f"{path}/attendees?limit=1").json
    last_page = teacher_client.get(f"{path}/attendees?cursor={first_page['nextCursor']}").json

    assert [item["hasSeat"] for item in first_page["items"] + last_page["items"]] == [True, False]


def test_reminder_is_sent_once_to_both_sides(client, teacher_client, path):
    client.put(f"{path}/seat")
    send_live_lesson_reminders()
    client.post("/notifications/read")

    send_live_lesson_reminders()

    assert list_notification_types(client) == ["live_lesson_starting"]
    assert list_notification_types(teacher_client) == ["live_lesson_starting"]


def test_distant_lesson_sends_no_reminder(teacher_client, course):
    LiveLessonFactory(course=course)

    send_live_lesson_reminders()

    assert list_notification_types(teacher_client) == []


def test_moved_lesson_keeps_its_seats_and_notifies(client, teacher_client, lesson, path):
    client.put(f"{path}/seat")

    reschedule_lesson(teacher_client, lesson, timedelta(days=2))

    assert client.get(path).json["hasSeat"] is True
    assert list_notification_types(client) == ["live_lesson_rescheduled"]


def test_repeated_lesson_frees_its_seats(client, teacher_client, lesson, path):
    client.put(f"{path}/seat")

    with time_machine.travel(get_current_time() + timedelta(days=1)):
        reschedule_lesson(teacher_client, lesson, timedelta(days=2))

        assert client.get(path).json["freeSeatCount"] == 6


def test_time_in_the_past_is_refused(teacher_client, lesson):
    response = reschedule_lesson(teacher_client, lesson, timedelta(minutes=-1))

    assert response.json["code"] == "live_time_invalid"


def test_deleted_lesson_notifies_its_seat_holders(client, teacher_client, course, lesson, path):
    LiveLessonFactory(course=course)
    client.put(f"{path}/seat")

    teacher_client.delete(f"/teacher/courses/{course.id}/items/{lesson.id}")

    assert list_notification_types(client) == ["live_lesson_cancelled"]


def test_suspended_teacher_cannot_open_the_room(teacher_client, course, path):
    suspend_teacher(course)

    assert teacher_client.get(f"{path}/room").status_code == 403
