import uuid
from typing import Any

from flask_smorest import Blueprint

from anamel.core.pagination import Page, PageQuery, PageQuerySchema
from anamel.core.transactions import commit
from anamel.features.accounts.access import get_current_user, require_user
from anamel.features.enrollments import earnings, purchases
from anamel.features.enrollments.schemas import CourseEarningPageSchema, CoursePurchaseInputSchema
from anamel.features.payments.models import Payment
from anamel.features.payments.schemas import PaymentSchema

blueprint = Blueprint("enrollments", __name__)


@blueprint.post("/courses/<uuid:course_id>/enrollment")
@require_user
@blueprint.response(204)
def enroll_in_free_course(course_id: uuid.UUID) -> None:
    purchases.enroll_in_free_course(get_current_user(), course_id)
    commit()


@blueprint.post("/courses/<uuid:course_id>/purchase")
@require_user
@blueprint.arguments(CoursePurchaseInputSchema)
@blueprint.response(201, PaymentSchema)
def start_purchase(body: dict[str, Any], course_id: uuid.UUID) -> Payment:
    """Create the payment whose success enrols the user. `price` is the price that was shown."""
    payment = purchases.start_purchase(get_current_user(), course_id, **body)
    commit()
    return payment


@blueprint.get("/teacher/course-earnings")
@require_user
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, CourseEarningPageSchema)
def list_course_earnings(query: PageQuery) -> Page:
    return earnings.list_course_earnings(get_current_user(), query)
