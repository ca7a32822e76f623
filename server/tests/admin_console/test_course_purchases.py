import pytest

from anamel.core.database import db
from anamel.features.admins.operations import list_access_log
from anamel.features.payments.models import Payment
from tests.academy.factories import CourseFactory, LessonFactory
from tests.academy.support import buy_course
from tests.payments.support import get_kept_amount
from tests.support.console import get_notices


@pytest.fixture
def payment(client):
    course = CourseFactory(price=4900, title="Family signs")
    LessonFactory(course=course)
    return db.session.get_one(Payment, buy_course(client, course)["id"])


@pytest.fixture
def refund_path(payment):
    return f"/course-purchases/payments/{payment.id}/refund"


def test_search_leads_to_the_buyer(console_client, user):
    page = console_client.get("/course-purchases", query_string={"search": user.email})

    assert f"/course-purchases/{user.id}" in page.text


def test_purchase_is_listed_with_its_refund_form(console_client, user, refund_path):
    text = console_client.get(f"/course-purchases/{user.id}").text

    assert "Family signs" in text
    assert refund_path in text


def test_refund_returns_the_price(console_client, payment, refund_path, run_tasks):
    console_client.submit_form(refund_path)
    run_tasks()

    assert get_kept_amount(payment.subject_id) == 0


def test_refund_is_logged_against_the_buyer(console_client, user, refund_path):
    console_client.submit_form(refund_path)

    (entry,) = list_access_log({}).items
    assert (entry.action, entry.user) == ("Refunded a course", user)


def test_second_refund_is_refused(console_client, refund_path):
    console_client.submit_form(refund_path)

    page = console_client.submit_form(refund_path)

    assert get_notices(page) == ["This payment is already refunded."]
