import pytest

from anamel.core.database import db
from anamel.features.media.models import Media, MediaKind
from tests.academy.factories import EnrollmentFactory, VideoRowFactory
from tests.academy.support import list_notification_types, submit_clip, suspend_teacher


@pytest.fixture
def submission(client, user, lesson, enrollment):
    return submit_clip(client, user, lesson).json


def give_feedback(client, submission, **body):
    return client.put(f"/submissions/{submission['id']}/feedback", json=body)


def list_queue_ids(client, status="submitted"):
    items = client.get(f"/teacher/submissions?status={status}").json["items"]
    return [item["id"] for item in items]


def test_queue_lists_the_oldest_first(client, teacher_client, user, lesson, submission):
    newer_submission = submit_clip(client, user, lesson).json

    assert list_queue_ids(teacher_client) == [submission["id"], newer_submission["id"]]


def test_retry_with_the_same_clip_submits_once(client, teacher_client, user, lesson, enrollment):
    video = VideoRowFactory(owner_id=user.id, kind=MediaKind.SUBMISSION)
    submit_clip(client, user, lesson, video)
    submit_clip(client, user, lesson, video)

    assert len(list_queue_ids(teacher_client)) == 1


def test_submission_needs_an_enrollment(client, user, lesson):
    assert submit_clip(client, user, lesson).json["code"] == "not_enrolled"


def test_another_learner_cannot_read_a_submission(create_client, course, submission):
    classmate_client = create_client(EnrollmentFactory(course=course).user)

    assert classmate_client.get(f"/submissions/{submission['id']}").status_code == 404


def test_feedback_reaches_the_learner(client, teacher_client, course, lesson, submission):
    give_feedback(teacher_client, submission, text="ارفعي يدك")

    assert client.get(f"/submissions/{submission['id']}").json["feedback"] == "ارفعي يدك"
    assert client.get(f"/courses/{course.id}").json["reviewedLessonIds"] == [str(lesson.id)]
    assert list_notification_types(client) == ["feedback_received"]


def test_reviewed_submission_leaves_the_queue(teacher_client, submission):
    give_feedback(teacher_client, submission, text="Good")

    assert list_queue_ids(teacher_client) == []
    assert list_queue_ids(teacher_client, "reviewed") == [submission["id"]]


def test_feedback_marks_the_teachers_notification_read(teacher_client, submission):
    give_feedback(teacher_client, submission, text="Good")

    assert [item["read"] for item in teacher_client.get("/notifications").json["items"]] == [True]


def test_replaced_feedback_video_is_deleted(teacher_client, course, submission):
    first_id, second_id = (
        VideoRowFactory(owner_id=course.teacher_id, kind=MediaKind.FEEDBACK).id for _ in range(2)
    )
    give_feedback(teacher_client, submission, videoId=str(first_id))

    response = give_feedback(teacher_client, submission, videoId=str(second_id))

    assert response.json["feedbackVideo"]["id"] == str(second_id)
    assert db.session.get(Media, first_id) is None


def test_blank_feedback_is_refused(teacher_client, submission):
    assert give_feedback(teacher_client, submission, text=" ").json["code"] == "feedback_empty"


def test_learner_cannot_review_their_own_submission(client, submission):
    assert give_feedback(client, submission, text="Perfect").status_code == 403


def test_deleted_submission_loses_its_clip(client, lesson, submission):
    client.delete(f"/submissions/{submission['id']}")

    assert client.get(f"/lessons/{lesson.id}/submissions").json["items"] == []
    assert db.session.get(Media, submission["video"]["id"]) is None


def test_queue_has_a_constant_query_count(
    create_client, teacher_client, course, lesson, submission, count_queries
):
    expected_count = count_queries(lambda: list_queue_ids(teacher_client))
    for enrollment in EnrollmentFactory.create_batch(2, course=course):
        submit_clip(create_client(enrollment.user), enrollment.user, lesson)

    assert count_queries(lambda: list_queue_ids(teacher_client)) == expected_count


def test_suspended_teacher_cannot_open_a_submission(teacher_client, course, submission):
    suspend_teacher(course)

    assert teacher_client.get(f"/submissions/{submission['id']}").status_code == 403
