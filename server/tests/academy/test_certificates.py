import re
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest
import time_machine

from anamel.core.clock import get_current_time
from anamel.features.enrollments.tasks import recover_certificate_checks
from tests.academy.factories import LessonFactory, LiveLessonFactory, QuizFactory
from tests.academy.support import attempt_quiz, complete_lesson, get_enrollment, list_certificates

pytestmark = pytest.mark.usefixtures("enrollment")


def test_all_lessons_and_quizzes_earn_a_certificate(client, user, course, lesson):
    quiz = QuizFactory(course=course)
    complete_lesson(client, lesson)

    certificate_id = attempt_quiz(client, quiz, 3).json["certificateId"]

    certificate = client.get(f"/certificates/{certificate_id}").json
    assert (certificate["learnerName"], certificate["courseTitle"]) == (user.name, course.title)
    assert re.fullmatch(r"AN(-[2-9A-Z]{4}){3}", certificate["serial"])


def test_one_failed_quiz_earns_none(client, course, lesson):
    passed_quiz, failed_quiz = QuizFactory.create_batch(2, course=course)
    complete_lesson(client, lesson)
    attempt_quiz(client, passed_quiz, 3)
    attempt_quiz(client, failed_quiz, 2)

    assert list_certificates(client) == []


def test_one_open_lesson_earns_none(client, course, lesson):
    LiveLessonFactory(course=course)

    assert complete_lesson(client, lesson).json["certificateId"] is None


def test_learner_cannot_complete_a_live_lesson(client, course):
    assert complete_lesson(client, LiveLessonFactory(course=course)).status_code == 404


def test_repeated_completion_issues_one_certificate(client, lesson):
    complete_lesson(client, lesson)
    complete_lesson(client, lesson)

    assert len(list_certificates(client)) == 1


def test_concurrent_last_completions_issue_one_certificate(
    app, client, create_client, user, course
):
    paths = [f"/lessons/{LessonFactory(course=course).id}/completion" for _ in range(4)]
    clients = [create_client(user) for _ in paths]

    def send_completion(index):
        with app.app_context():
            return clients[index].put(paths[index]).status_code

    with ThreadPoolExecutor(len(paths)) as executor:
        assert set(executor.map(send_completion, range(len(paths)))) == {200}

    assert len(list_certificates(client)) == 1


def test_certificate_survives_a_new_lesson(client, course, lesson):
    certificate_id = complete_lesson(client, lesson).json["certificateId"]

    LessonFactory(course=course)

    assert get_enrollment(client, course)["certificateId"] == certificate_id


def test_deleting_the_last_open_item_issues_the_certificate(
    client, teacher_client, course, lesson, run_tasks
):
    quiz = QuizFactory(course=course)
    complete_lesson(client, lesson)

    teacher_client.delete(f"/teacher/courses/{course.id}/items/{quiz.id}")
    run_tasks()

    assert len(list_certificates(client)) == 1


def test_lost_certificate_check_is_recovered(
    client, teacher_client, course, lesson, task_queue, run_tasks
):
    quiz = QuizFactory(course=course)
    complete_lesson(client, lesson)
    teacher_client.delete(f"/teacher/courses/{course.id}/items/{quiz.id}")
    task_queue.entries.clear()

    with time_machine.travel(get_current_time() + timedelta(minutes=2)):
        recover_certificate_checks()
        run_tasks()

    assert len(list_certificates(client)) == 1
    assert course.progress_outdated_at is None


def test_another_user_cannot_read_a_certificate(client, stranger_client, lesson):
    certificate_id = complete_lesson(client, lesson).json["certificateId"]

    assert stranger_client.get(f"/certificates/{certificate_id}").status_code == 404
