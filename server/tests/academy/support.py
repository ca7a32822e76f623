"""Steps that the academy's tests share."""

import uuid

from anamel.core.transactions import commit
from anamel.features.media.models import MediaKind
from anamel.features.providers.models import ProviderStatus
from anamel.features.providers.profiles import get_provider
from tests.academy.factories import VideoRowFactory
from tests.payments.support import pay


def attempt_quiz(client, quiz, correct_count):
    answers = [
        {"questionId": str(question.id), "optionIndex": int(index >= correct_count)}
        for index, question in enumerate(quiz.questions)
    ]
    return client.post(f"/quizzes/{quiz.id}/attempts", json={"answers": answers})


def complete_lesson(client, lesson):
    return client.put(f"/lessons/{lesson.id}/completion")


def delete_account(client, run_tasks):
    assert client.delete("/me").status_code == 200
    run_tasks()


def get_enrollment(client, course):
    return client.get(f"/courses/{course.id}").json["enrollment"]


def list_certificates(client):
    return client.get("/certificates").json["items"]


def list_notification_types(client):
    return [item["type"] for item in client.get("/notifications").json["items"]]


def send_message(socket, enrollment, text="مرحباً", message_id=None):
    payload = {"id": message_id or uuid.uuid4(), "threadId": enrollment.id, "text": text}
    return socket.emit("chat:message", payload)


def start_purchase(client, course, price=None):
    return client.post(f"/courses/{course.id}/purchase", json={"price": price or course.price})


def buy_course(client, course):
    return pay(client, start_purchase(client, course).json["id"])


def submit_clip(client, user, lesson, video=None):
    video = video or VideoRowFactory(owner_id=user.id, kind=MediaKind.SUBMISSION)
    return client.post("/submissions", json={"lessonId": str(lesson.id), "videoId": str(video.id)})


def suspend_teacher(course):
    get_provider(course.teacher_id).status = ProviderStatus.SUSPENDED
    commit()
