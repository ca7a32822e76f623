from anamel.features.courses.models import CourseLevel
from tests.academy.factories import CourseFactory, EnrollmentFactory, LessonFactory
from tests.academy.support import suspend_teacher


def list_titles(client, query=""):
    return [item["course"]["title"] for item in client.get(f"/courses?{query}").json["items"]]


def test_list_is_filtered_by_level(client):
    CourseFactory()
    advanced = CourseFactory(level=CourseLevel.ADVANCED)

    assert list_titles(client, "level=advanced") == [advanced.title]


def test_draft_is_hidden(client):
    draft = CourseFactory(published=False)

    assert list_titles(client) == []
    assert client.get(f"/courses/{draft.id}").status_code == 404


def test_suspended_teachers_course_is_not_listed(client, course):
    suspend_teacher(course)

    assert list_titles(client) == []


def test_learner_keeps_an_unpublished_course(client, teacher_client, course, lesson, enrollment):
    teacher_client.put(f"/teacher/courses/{course.id}/publication", json={"published": False})

    assert list_titles(client, "enrolled=true") == [course.title]
    assert client.get(f"/courses/{course.id}").status_code == 200
    assert client.get(f"/lessons/{lesson.id}").json["lesson"]["video"]["url"]


def test_course_outline_holds_no_media(client, course, lesson):
    response = client.get(f"/courses/{course.id}")

    assert response.json["lessons"][0]["title"] == lesson.title
    assert "/media/" not in response.text


def test_lesson_is_refused_without_enrollment(client, lesson):
    assert client.get(f"/lessons/{lesson.id}").json["code"] == "not_enrolled"


def test_lesson_names_its_saved_item(client, lesson, enrollment):
    body = {"kind": "lesson", "refId": str(lesson.id), "text": lesson.title}
    item = client.post("/saved-items", json=body).json

    assert client.get(f"/lessons/{lesson.id}").json["savedItemId"] == item["id"]


def test_list_has_a_constant_query_count(client, user, lesson, enrollment, count_queries):
    expected_count = count_queries(lambda: client.get("/courses"))
    for _ in range(3):
        EnrollmentFactory(user=user, course=LessonFactory().course)

    assert count_queries(lambda: client.get("/courses")) == expected_count
