from datetime import timedelta

import pytest
import time_machine

from anamel.core.clock import get_current_time
from anamel.core.transactions import commit
from tests.academy.factories import CourseFactory
from tests.academy.support import buy_course, get_enrollment, start_purchase
from tests.payments.support import pay


@pytest.fixture
def course(app):
    return CourseFactory(price=4900)


def set_price(course, price):
    course.price = price
    commit()


def test_free_course_enrolls_at_once(client):
    course = CourseFactory(price=0)

    client.post(f"/courses/{course.id}/enrollment")

    assert get_enrollment(client, course)["completedLessonIds"] == []


def test_paid_course_is_not_joined_for_free(client, course):
    assert client.post(f"/courses/{course.id}/enrollment").json["code"] == "price_changed"


def test_pending_payment_gives_no_access(client, course):
    start_purchase(client, course)

    assert get_enrollment(client, course) is None


def test_payment_of_the_full_price_enrolls(client, course):
    payment = buy_course(client, course)

    assert (payment["status"], payment["amount"]) == ("succeeded", 4900)
    assert get_enrollment(client, course) is not None


def test_double_tap_creates_one_payment(client, course):
    assert start_purchase(client, course).json["id"] == start_purchase(client, course).json["id"]


def test_expired_payment_is_replaced(client, course):
    expired_id = start_purchase(client, course).json["id"]

    with time_machine.travel(get_current_time() + timedelta(minutes=6)):
        payment = buy_course(client, course)

    assert payment["id"] != expired_id
    assert payment["status"] == "succeeded"


def test_second_enrollment_is_refused(client, course):
    buy_course(client, course)

    assert start_purchase(client, course).json["code"] == "already_enrolled"


def test_price_other_than_the_one_shown_is_refused(client, course):
    assert start_purchase(client, course, price=3900).json["code"] == "price_changed"


def test_pending_payment_of_an_old_price_is_replaced(client, course):
    start_purchase(client, course)
    set_price(course, 2900)

    assert buy_course(client, course)["amount"] == 2900


def test_payment_after_a_free_enrollment_is_refunded(client, course):
    payment_id = start_purchase(client, course).json["id"]
    set_price(course, 0)
    client.post(f"/courses/{course.id}/enrollment")

    assert pay(client, payment_id)["refundedAmount"] == 4900


def test_payment_for_a_deleted_course_is_refunded(client, teacher_client, course):
    payment_id = start_purchase(client, course).json["id"]
    teacher_client.delete(f"/teacher/courses/{course.id}")

    assert pay(client, payment_id)["refundedAmount"] == 4900


def test_teacher_cannot_buy_their_own_course(teacher_client, course):
    assert start_purchase(teacher_client, course).json["code"] == "own_course"


def test_teacher_earns_the_price_less_commission(client, teacher_client, course):
    buy_course(client, course)

    (item,) = teacher_client.get("/teacher/course-earnings").json["items"]

    assert (item["learnerCount"], item["grossAmount"], item["amount"]) == (1, 4900, 3920)
