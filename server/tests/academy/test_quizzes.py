import uuid

import pytest

from tests.academy.factories import QuizFactory
from tests.academy.support import attempt_quiz, get_enrollment

pytestmark = pytest.mark.usefixtures("enrollment")


@pytest.fixture
def quiz(course, lesson):
    return QuizFactory(course=course)


def test_learner_never_receives_the_correct_index(client, course, quiz):
    responses = [
        client.get(f"/courses/{course.id}"),
        client.get(f"/quizzes/{quiz.id}"),
        attempt_quiz(client, quiz, 0),
        client.get(f"/teacher/courses/{course.id}"),
    ]

    assert [response.status_code for response in responses] == [200, 200, 200, 404]
    assert not any("correctIndex" in response.text for response in responses)


@pytest.mark.parametrize(("pass_mark", "expected"), [(66, True), (67, False)])
def test_score_is_compared_unrounded(client, course, lesson, pass_mark, expected):
    quiz = QuizFactory(course=course, pass_mark=pass_mark)

    assert attempt_quiz(client, quiz, 2).json["isPassed"] is expected


def test_result_names_the_questions_answered_correctly(client, quiz):
    result = attempt_quiz(client, quiz, 1).json

    assert result["correctQuestionIds"] == [str(quiz.questions[0].id)]


def test_best_score_counts(client, course, quiz):
    for correct_count in (1, 3, 0):
        attempt_quiz(client, quiz, correct_count)

    (score,) = get_enrollment(client, course)["quizScores"]

    assert (score["correctCount"], score["questionCount"], score["isPassed"]) == (3, 3, True)


def test_answers_to_other_questions_are_refused(client, quiz):
    answers = [{"questionId": str(uuid.uuid4()), "optionIndex": 0}]

    response = client.post(f"/quizzes/{quiz.id}/attempts", json={"answers": answers})

    assert response.json["code"] == "quiz_changed"


def test_quiz_is_refused_without_enrollment(stranger_client, quiz):
    assert stranger_client.get(f"/quizzes/{quiz.id}").json["code"] == "not_enrolled"
    assert attempt_quiz(stranger_client, quiz, 3).json["code"] == "not_enrolled"
