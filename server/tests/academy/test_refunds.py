import uuid
from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import func, select

from anamel.core.database import db
from anamel.core.errors import ConflictError, NotFoundError
from anamel.core.transactions import commit
from anamel.features.academy.support import list_course_payments, refund_course_payment
from anamel.features.media.models import Media
from anamel.features.payments.models import Earning, Payment
from tests.academy.factories import CourseFactory, LiveLessonFactory
from tests.academy.support import (
    buy_course,
    complete_lesson,
    delete_account,
    get_enrollment,
    list_certificates,
    list_notification_types,
    start_purchase,
    submit_clip,
)
from tests.payments.support import get_kept_amount


@pytest.fixture
def course(app):
    return CourseFactory(price=4900)


@pytest.fixture
def payment_id(client, course, lesson):
    return uuid.UUID(buy_course(client, course)["id"])


def commit_refund(payment_id):
    refund_course_payment(payment_id)
    commit()


def get_total_earnings():
    return db.session.scalar(select(func.sum(Earning.amount)))


def test_gateway_returns_the_whole_price(payment_id, run_tasks):
    commit_refund(payment_id)
    run_tasks()

    assert get_kept_amount(db.session.get(Payment, payment_id).subject_id) == 0


def test_receipt_shows_the_refund(client, payment_id):
    commit_refund(payment_id)

    (receipt,) = client.get("/payments").json["items"]
    assert receipt["status"] == "refunded"
    assert [(item["amount"], item["reason"]) for item in receipt["refunds"]] == [(4900, "support")]


def test_earning_is_reversed(teacher_client, payment_id):
    commit_refund(payment_id)

    (item,) = teacher_client.get("/teacher/course-earnings").json["items"]
    assert (item["learnerCount"], item["grossAmount"], item["amount"]) == (0, 0, 0)


def test_access_ends(client, lesson, payment_id):
    commit_refund(payment_id)

    assert client.get(f"/lessons/{lesson.id}").json["code"] == "not_enrolled"


def test_certificate_stays(client, lesson, payment_id):
    certificate_id = complete_lesson(client, lesson).json["certificateId"]

    commit_refund(payment_id)

    assert [item["id"] for item in list_certificates(client)] == [certificate_id]


def test_both_sides_are_notified(client, teacher_client, payment_id):
    commit_refund(payment_id)

    assert list_notification_types(client) == ["course_refunded"]
    assert "course_sale_refunded" in list_notification_types(teacher_client)


def test_submitted_clip_is_deleted(client, user, lesson, payment_id):
    video_id = submit_clip(client, user, lesson).json["video"]["id"]

    commit_refund(payment_id)

    assert db.session.get(Media, video_id) is None


def test_seat_is_released(client, teacher_client, course, payment_id):
    path = f"/live-lessons/{LiveLessonFactory(course=course).id}"
    assert client.put(f"{path}/seat").json["freeSeatCount"] == 5

    commit_refund(payment_id)

    assert teacher_client.get(path).json["freeSeatCount"] == 6


def test_concurrent_refunds_refund_once(app, payment_id):
    def attempt_refund(_index):
        with app.app_context():
            try:
                commit_refund(payment_id)
            except ConflictError as error:
                return error.code
            return "refunded"

    with ThreadPoolExecutor(2) as executor:
        results = sorted(executor.map(attempt_refund, range(2)))

    assert results == ["payment_not_refundable", "refunded"]
    assert get_total_earnings() == 0


def test_repeated_refund_leaves_a_later_purchase_intact(client, course, payment_id):
    commit_refund(payment_id)
    buy_course(client, course)

    with pytest.raises(ConflictError):
        commit_refund(payment_id)

    assert get_enrollment(client, course) is not None
    assert get_total_earnings() == 3920


def test_graduate_of_a_deleted_teacher_is_refunded(
    client, teacher_client, lesson, payment_id, run_tasks
):
    complete_lesson(client, lesson)
    delete_account(teacher_client, run_tasks)

    assert refund_course_payment(payment_id).refunded_amount == 4900


def test_pending_payment_is_refused(client, course):
    with pytest.raises(ConflictError):
        refund_course_payment(uuid.UUID(start_purchase(client, course).json["id"]))


def test_unknown_payment_is_not_found(app):
    with pytest.raises(NotFoundError):
        refund_course_payment(uuid.uuid4())


def test_list_omits_payments_that_were_never_charged(client, user, payment_id):
    start_purchase(client, CourseFactory(price=200))

    assert [payment.id for payment in list_course_payments(user.id, {}).items] == [payment_id]
