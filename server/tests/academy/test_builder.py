import uuid

import pytest

from anamel.core.database import db
from anamel.features.media.models import Media, MediaKind
from tests.academy.factories import CourseFactory, LessonFactory, QuizFactory, VideoRowFactory
from tests.academy.support import attempt_quiz, complete_lesson, list_certificates
from tests.media.factories import build_video, upload_media
from tests.providers.factories import ProviderFactory

COURSE_BODY = {"title": " الإشارة للعائلة ", "level": "beginner", "topic": "family", "price": 200}
QUESTION = {"prompt": "ما معنى الإشارة؟", "options": ["أب", "أم"], "correctIndex": 1}


@pytest.fixture
def path(course):
    return f"/teacher/courses/{course.id}"


def save_lesson(client, path, video_id, lesson_id=None, **fields):
    body = {"title": "Greetings", "videoId": str(video_id), **fields}
    return client.put(f"{path}/recorded-lessons/{lesson_id or uuid.uuid4()}", json=body)


def save_quiz(client, path, questions, quiz_id=None, pass_mark=70):
    body = {"title": "Quiz", "passMark": pass_mark, "questions": questions}
    return client.put(f"{path}/quizzes/{quiz_id or uuid.uuid4()}", json=body)


def test_retried_creation_makes_one_draft(teacher_client):
    path = f"/teacher/courses/{uuid.uuid4()}"
    teacher_client.put(path, json=COURSE_BODY)

    course = teacher_client.put(path, json=COURSE_BODY).json

    assert (course["title"], course["published"]) == ("الإشارة للعائلة", False)
    assert len(teacher_client.get("/teacher/courses").json["items"]) == 2


def test_editing_keeps_content_and_publication(teacher_client, path, lesson):
    course = teacher_client.put(path, json=COURSE_BODY).json

    assert (course["price"], course["published"], len(course["lessons"])) == (200, True, 1)


def test_interpreter_who_is_no_teacher_cannot_create_a_course(create_client):
    client = create_client(ProviderFactory().user)

    assert client.put(f"/teacher/courses/{uuid.uuid4()}", json=COURSE_BODY).status_code == 403


def test_another_teachers_course_cannot_be_overwritten(teacher_client):
    response = teacher_client.put(f"/teacher/courses/{CourseFactory().id}", json=COURSE_BODY)

    assert response.status_code == 404


def test_another_teachers_lesson_cannot_be_overwritten(teacher_client, path, lesson):
    response = save_lesson(teacher_client, path, lesson.video_id, LessonFactory().id)

    assert response.status_code == 404


def test_price_below_the_minimum_charge_is_refused(teacher_client, path):
    response = teacher_client.put(path, json={**COURSE_BODY, "price": 199})

    assert response.json["code"] == "course_price_too_low"


def test_publishing_needs_a_lesson(teacher_client, course, path):
    QuizFactory(course=course)

    response = teacher_client.put(f"{path}/publication", json={"published": True})

    assert response.json["code"] == "course_needs_lesson"


def test_uploaded_lesson_is_served_as_mp4_with_a_poster(teacher_client, path, run_tasks):
    content = build_video(codec="libvpx", container_format="webm")
    upload = upload_media(teacher_client, MediaKind.LESSON_VIDEO, content).json
    save_lesson(teacher_client, path, upload["id"], signIds=["karsl-293"])
    run_tasks()

    (lesson,) = teacher_client.get(path).json["lessons"]

    assert lesson["signIds"] == ["karsl-293"]
    assert teacher_client.get(lesson["video"]["url"]).content_type == "video/mp4"
    assert teacher_client.get(lesson["video"]["posterUrl"]).content_type == "image/jpeg"


def test_another_users_video_is_refused(teacher_client, path):
    response = save_lesson(teacher_client, path, LessonFactory().video_id)

    assert response.json["code"] == "media_unavailable"


def test_unknown_practice_sign_is_refused(teacher_client, path, lesson):
    assert save_lesson(teacher_client, path, lesson.video_id, signIds=["x"]).status_code == 404


def test_replaced_video_is_deleted(teacher_client, course, path, lesson):
    previous_id = lesson.video_id
    video = VideoRowFactory(owner_id=course.teacher_id)

    (saved_lesson,) = save_lesson(teacher_client, path, video.id, lesson.id).json["lessons"]

    assert saved_lesson["video"]["id"] == str(video.id)
    assert db.session.get(Media, previous_id) is None


def test_video_that_another_lesson_uses_is_kept(teacher_client, path, lesson):
    save_lesson(teacher_client, path, lesson.video_id)

    assert len(teacher_client.delete(f"{path}/items/{lesson.id}").json["lessons"]) == 1


@pytest.mark.parametrize("correct_index", [None, -1, 2])
def test_question_without_a_right_answer_is_refused(teacher_client, path, correct_index):
    response = save_quiz(
        teacher_client, path, [QUESTION, {**QUESTION, "correctIndex": correct_index}]
    )

    assert (response.json["code"], response.json["details"]) == (
        "quiz_without_answer",
        {"number": 2},
    )


def test_question_keeps_its_media_when_the_quiz_is_saved_again(teacher_client, course, path):
    media = VideoRowFactory(owner_id=course.teacher_id, kind=MediaKind.QUIZ_VIDEO)
    questions, quiz_id = [{**QUESTION, "mediaId": str(media.id)}], uuid.uuid4()
    save_quiz(teacher_client, path, questions, quiz_id)

    (quiz,) = save_quiz(teacher_client, path, questions, quiz_id).json["quizzes"]

    assert [question["media"]["id"] for question in quiz["questions"]] == [str(media.id)]


def test_lowered_pass_mark_issues_earned_certificates(
    client, teacher_client, course, path, lesson, enrollment, run_tasks
):
    quiz = QuizFactory(course=course)
    complete_lesson(client, lesson)
    attempt_quiz(client, quiz, 2)

    save_quiz(teacher_client, path, [QUESTION], quiz.id, pass_mark=60)
    run_tasks()

    assert len(list_certificates(client)) == 1


def test_lessons_and_quizzes_are_reordered_together(teacher_client, course, path, lesson):
    item_ids = [str(QuizFactory(course=course).id), str(lesson.id)]

    course = teacher_client.put(f"{path}/order", json={"itemIds": item_ids}).json

    assert (course["quizzes"][0]["position"], course["lessons"][0]["position"]) == (0, 1)


def test_incomplete_order_is_refused(teacher_client, path, lesson):
    response = teacher_client.put(f"{path}/order", json={"itemIds": []})

    assert response.json["code"] == "course_changed"


def test_only_lesson_of_a_published_course_is_kept(teacher_client, path, lesson):
    assert teacher_client.delete(f"{path}/items/{lesson.id}").json["code"] == "course_needs_lesson"


def test_course_with_learners_is_not_deleted(teacher_client, path, enrollment):
    assert teacher_client.delete(path).json["code"] == "course_has_learners"
