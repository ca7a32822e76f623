"""Enrolment: at once in a free course, and when the payment succeeds in a paid one."""

import uuid

from sqlalchemy import select

from anamel.core.database import db
from anamel.core.errors import ConflictError, NotFoundError
from anamel.features.accounts.models import User
from anamel.features.courses.access import (
    find_listed_course,
    has_approved_teacher,
    lock_course,
    require_contact,
)
from anamel.features.courses.models import Course
from anamel.features.enrollments.access import find_enrollment
from anamel.features.enrollments.models import CoursePurchase, Enrollment
from anamel.features.notifications.operations import (
    LocalizedText,
    NotificationLink,
    NotificationTemplate,
    send_notification,
)
from anamel.features.payments.earnings import record_earning, reverse_earning
from anamel.features.payments.models import FailureReason, Payment, PurchaseKind, RefundReason
from anamel.features.payments.operations import (
    create_payment,
    expire_overdue_payment,
    fail_payment,
    find_pending_payment,
    list_subject_payments,
)
from anamel.features.payments.price import Price
from anamel.features.payments.refunds import refund_payment

LEARNER_ENROLLED = NotificationTemplate(
    type="learner_enrolled",
    title=LocalizedText(ar="اشتراك جديد", en="A new learner"),
    body=LocalizedText(ar="{name} في دورة «{course}».", en="{name} joined “{course}”."),
)


def _lock_course_on_sale(learner: User, course_id: uuid.UUID, expected_price: int) -> Course:
    lock_course(course_id)
    if find_enrollment(learner.id, course_id):
        raise ConflictError("already_enrolled", f"The user is enrolled in course {course_id}")
    course = find_listed_course(course_id)
    if course is None:
        raise NotFoundError("Course", course_id)
    if course.teacher_id == learner.id:
        raise ConflictError("own_course", f"The user teaches course {course_id}")
    require_contact(learner.id, course)
    if course.price != expected_price:
        message = f"The price is {course.price}, not {expected_price}"
        raise ConflictError("price_changed", message)
    return course


def _create_enrollment(learner: User, course: Course) -> None:
    db.session.add(Enrollment(user_id=learner.id, course_id=course.id))
    send_notification(
        course.teacher_id,
        LEARNER_ENROLLED,
        NotificationLink("CourseEarnings"),
        actor_id=learner.id,
        name=learner.name,
        course=course.title,
    )


def enroll_in_free_course(learner: User, course_id: uuid.UUID) -> None:
    _create_enrollment(learner, _lock_course_on_sale(learner, course_id, expected_price=0))


def start_purchase(learner: User, course_id: uuid.UUID, price: int) -> Payment:
    """Return the pending payment of `price`, which is the price that the learner was shown."""
    course = _lock_course_on_sale(learner, course_id, price)
    identity = {"user_id": learner.id, "course_id": course_id}
    purchase = db.session.scalar(select(CoursePurchase).filter_by(**identity))
    if purchase is None:
        purchase = CoursePurchase(id=uuid.uuid4(), **identity)
        db.session.add(purchase)
    elif payment := find_pending_payment(purchase.id):
        expire_overdue_payment(payment)
        if payment.failure_reason is None and payment.price_full == price:
            return payment
        fail_payment(payment, FailureReason.CANCELLED)
        db.session.flush()
    return create_payment(
        learner,
        kind=PurchaseKind.COURSE,
        subject_id=purchase.id,
        payee_id=course.teacher_id,
        title=course.title,
        price=Price(price_full=price),
    )


def lock_purchase(purchase_id: uuid.UUID) -> None:
    if course_id := db.session.scalar(select(CoursePurchase.course_id).filter_by(id=purchase_id)):
        lock_course(course_id)


def fulfil_purchase(payment: Payment) -> None:
    """Enrol the payer, or refund if the course or its teacher is gone, or the payer is enrolled."""
    purchase = db.session.get(CoursePurchase, payment.subject_id)
    if (
        not purchase
        or not purchase.user_id
        or not has_approved_teacher(purchase.course)
        or find_enrollment(purchase.user_id, purchase.course_id)
    ):
        refund_payment(payment, RefundReason.CANCELLED)
        return
    course = purchase.course
    _create_enrollment(db.session.get_one(User, purchase.user_id), course)
    record_earning(
        course.teacher_id,
        PurchaseKind.COURSE,
        purchase.id,
        payment.price_full,
        payment.amount,
        title=course.title,
    )


def refund_enrollment(enrollment: Enrollment) -> None:
    identity = {"user_id": enrollment.user_id, "course_id": enrollment.course_id}
    if purchase_id := db.session.scalar(select(CoursePurchase.id).filter_by(**identity)):
        for payment in list_subject_payments(purchase_id):
            refund_payment(payment, RefundReason.CANCELLED)
        reverse_earning(purchase_id)
