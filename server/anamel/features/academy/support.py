"""The admin's operations on course purchases."""

import uuid

from sqlalchemy import delete, select
from sqlalchemy.orm import joinedload

from anamel.core.database import db
from anamel.core.errors import ConflictError, NotFoundError
from anamel.core.pagination import Page, PageQuery, paginate
from anamel.features.courses.models import Lesson
from anamel.features.enrollments.access import find_enrollment
from anamel.features.enrollments.models import CoursePurchase, Enrollment
from anamel.features.enrollments.progress import lock_enrollment
from anamel.features.live_lessons.models import LiveSeat
from anamel.features.notifications.operations import (
    LocalizedText,
    NotificationLink,
    NotificationTemplate,
    send_notification,
)
from anamel.features.payments.earnings import reverse_earning
from anamel.features.payments.models import Payment, PaymentStatus, PurchaseKind, RefundReason
from anamel.features.payments.operations import lock_payment
from anamel.features.payments.refunds import refund_payment
from anamel.features.submissions.models import Submission
from anamel.features.submissions.operations import delete_submissions_where

COURSE_REFUNDED = NotificationTemplate(
    type="course_refunded",
    title=LocalizedText(ar="نعيد لك ثمن الدورة", en="We are refunding your course"),
    body=LocalizedText(
        ar="انتهى اشتراكك في «{course}».", en="Your access to “{course}” has ended."
    ),
)
SALE_REFUNDED = NotificationTemplate(
    type="course_sale_refunded",
    title=LocalizedText(ar="استُرد ثمن اشتراك", en="A sale was refunded"),
    body=LocalizedText(
        ar="خصمنا ربحه من أرباح «{course}».", en="We took it off your earnings from “{course}”."
    ),
)


def list_course_payments(user_id: uuid.UUID, query: PageQuery) -> Page:
    """List the user's charged payments for courses, newest first."""
    statement = (
        select(Payment)
        .filter_by(user_id=user_id, kind=PurchaseKind.COURSE)
        .where(Payment.status.in_([PaymentStatus.SUCCEEDED, PaymentStatus.REFUNDED]))
        .options(joinedload(Payment.payee))
    )
    return paginate(statement, query, Payment.created_at, Payment.id)


def _delete_enrollment(enrollment: Enrollment) -> None:
    """Delete the enrolment with its progress, submissions, thread and seats."""
    lock_enrollment(enrollment)
    delete_submissions_where(Submission.enrollment_id == enrollment.id)
    lesson_ids = select(Lesson.id).filter_by(course_id=enrollment.course_id)
    db.session.execute(
        delete(LiveSeat).where(
            LiveSeat.user_id == enrollment.user_id, LiveSeat.lesson_id.in_(lesson_ids)
        )
    )
    db.session.delete(enrollment)


def refund_course_payment(payment_id: uuid.UUID) -> Payment:
    """Refund in full, reverse the earning and end the enrolment. A certificate stays."""
    payment = db.session.get(Payment, payment_id)
    if payment is None or payment.kind != PurchaseKind.COURSE:
        raise NotFoundError("Course payment", payment_id)
    lock_payment(payment)
    if not payment.refundable_amount:
        raise ConflictError("payment_not_refundable", f"Payment {payment_id} is {payment.status}")
    refund_payment(payment, RefundReason.SUPPORT)
    reverse_earning(payment.subject_id)

    # The payment outlives the purchase, the learner and the teacher.
    purchase = db.session.get(CoursePurchase, payment.subject_id)
    if payment.user_id:
        if purchase and (enrollment := find_enrollment(payment.user_id, purchase.course_id)):
            _delete_enrollment(enrollment)
        link = NotificationLink("Payments")
        send_notification(payment.user_id, COURSE_REFUNDED, link, course=payment.title)
    if payment.payee_id:
        link = NotificationLink("ProviderEarnings")
        send_notification(payment.payee_id, SALE_REFUNDED, link, course=payment.title)
    return payment
