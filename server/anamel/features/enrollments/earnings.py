"""What each of a teacher's courses has earned."""

from sqlalchemy import func, select

from anamel.core.database import db
from anamel.core.pagination import Page, PageQuery, paginate
from anamel.features.accounts.models import User
from anamel.features.courses.models import Course
from anamel.features.enrollments.models import CoursePurchase, Enrollment
from anamel.features.payments.models import Earning


def list_course_earnings(teacher: User, query: PageQuery) -> Page:
    statement = select(Course).where(Course.teacher_id == teacher.id)
    page = paginate(statement, query, Course.created_at, Course.id)
    course_ids = [course.id for course in page.items]
    select_counts = (
        select(Enrollment.course_id, func.count(), func.count(Enrollment.certificate_id))
        .where(Enrollment.course_id.in_(course_ids))
        .group_by(Enrollment.course_id)
    )
    select_amounts = (
        select(CoursePurchase.course_id, func.sum(Earning.gross_amount), func.sum(Earning.amount))
        .join(Earning, Earning.subject_id == CoursePurchase.id)
        .where(CoursePurchase.course_id.in_(course_ids))
        .group_by(CoursePurchase.course_id)
    )
    counts = {row[0]: row[1:] for row in db.session.execute(select_counts)}
    amounts = {row[0]: row[1:] for row in db.session.execute(select_amounts)}

    items = []
    for course in page.items:
        learner_count, certificate_count = counts.get(course.id, (0, 0))
        gross_amount, amount = amounts.get(course.id, (0, 0))
        items.append(
            {
                "course": course,
                "learner_count": learner_count,
                "certificate_count": certificate_count,
                "gross_amount": gross_amount,
                "amount": amount,
            }
        )
    return Page(items, page.next_cursor)
