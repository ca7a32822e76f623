import uuid

from sqlalchemy import select

from anamel.core.database import db
from anamel.features.course_builder.courses import delete_course_content
from anamel.features.courses.access import lock_course
from anamel.features.courses.models import Course
from anamel.features.enrollments.models import Enrollment
from anamel.features.enrollments.purchases import refund_enrollment
from anamel.features.notifications.operations import (
    LocalizedText,
    NotificationTemplate,
    send_notification,
)

COURSE_CLOSED = NotificationTemplate(
    type="course_closed",
    title=LocalizedText(ar="أُغلقت دورة «{course}»", en="“{course}” has closed"),
    body=LocalizedText(
        ar="غادر معلمها أنامل. إن دفعت ثمنها فسنعيده إليك.",
        en="Its teacher left Anamel. If you paid for it, we refund you.",
    ),
)


def delete_user_account(user_id: uuid.UUID) -> None:
    """Delete a teacher's courses. Graduates keep their certificates; the others are refunded."""
    for course in db.session.scalars(select(Course).filter_by(teacher_id=user_id)).all():
        lock_course(course.id)
        select_unfinished = select(Enrollment).filter_by(course_id=course.id, certificate_id=None)
        for enrollment in db.session.scalars(select_unfinished).all():
            refund_enrollment(enrollment)
            send_notification(enrollment.user_id, COURSE_CLOSED, course=course.title)
        delete_course_content(course)
