import secrets
import uuid

from sqlalchemy import select

from anamel.core.database import db
from anamel.core.errors import NotFoundError
from anamel.core.pagination import Page, PageQuery, paginate
from anamel.features.accounts.models import User
from anamel.features.certificates.models import Certificate
from anamel.features.courses.models import Course
from anamel.features.notifications.operations import (
    LocalizedText,
    NotificationLink,
    NotificationTemplate,
    send_notification,
)

# Omits 0, 1, I and O, which are misread on paper.
SERIAL_ALPHABET = "23456789ABCDEFGHJKLMNPQRSTUVWXYZ"

CERTIFICATE_ISSUED = NotificationTemplate(
    type="certificate_issued",
    title=LocalizedText(ar="شهادتك جاهزة", en="Your certificate is ready"),
    body=LocalizedText(ar="أتممت دورة «{course}».", en="You completed “{course}”."),
)


def _generate_serial() -> str:
    groups = ["".join(secrets.choice(SERIAL_ALPHABET) for _ in range(4)) for _ in range(3)]
    return "-".join(["AN", *groups])


def issue_certificate(learner: User, course: Course) -> Certificate:
    certificate = Certificate(
        user_id=learner.id,
        serial=_generate_serial(),
        learner_name=learner.name,
        teacher_name=course.teacher.name,
        course_title=course.title,
        level=course.level,
    )
    db.session.add(certificate)
    db.session.flush()
    link = NotificationLink("Certificate", {"certificateId": certificate.id})
    send_notification(learner.id, CERTIFICATE_ISSUED, link, course=course.title)
    return certificate


def list_certificates(user: User, query: PageQuery) -> Page:
    statement = select(Certificate).where(Certificate.user_id == user.id)
    return paginate(statement, query, Certificate.created_at, Certificate.id)


def get_certificate(user: User, certificate_id: uuid.UUID) -> Certificate:
    certificate = db.session.get(Certificate, certificate_id)
    if certificate is None or certificate.user_id != user.id:
        raise NotFoundError("Certificate", certificate_id)
    return certificate
