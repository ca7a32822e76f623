import uuid
from typing import Any, cast

from flask_smorest import Blueprint

from anamel.core.pagination import Page, PageQuery
from anamel.core.transactions import commit
from anamel.features.academy import operations, schemas
from anamel.features.accounts.access import get_current_user, require_user
from anamel.features.enrollments.models import Enrollment

blueprint = Blueprint("academy", __name__)


@blueprint.get("/courses")
@require_user
@blueprint.arguments(schemas.CourseListQuerySchema, location="query")
@blueprint.response(200, schemas.CourseSummaryPageSchema)
def list_courses(query: dict[str, Any]) -> Page:
    level, enrolled = query.pop("level", None), query.pop("enrolled")
    return operations.list_courses(get_current_user(), level, enrolled, cast(PageQuery, query))


@blueprint.get("/courses/<uuid:course_id>")
@require_user
@blueprint.response(200, schemas.CourseDetailSchema)
def get_course_detail(course_id: uuid.UUID) -> dict[str, Any]:
    return operations.get_course_detail(get_current_user(), course_id)


@blueprint.get("/lessons/<uuid:lesson_id>")
@require_user
@blueprint.response(200, schemas.LessonDetailSchema)
def get_lesson_detail(lesson_id: uuid.UUID) -> dict[str, Any]:
    return operations.get_lesson_detail(get_current_user(), lesson_id)


@blueprint.put("/lessons/<uuid:lesson_id>/completion")
@require_user
@blueprint.response(200, schemas.EnrollmentSchema)
def complete_recorded_lesson(lesson_id: uuid.UUID) -> Enrollment:
    enrollment = operations.complete_recorded_lesson(get_current_user(), lesson_id)
    commit()
    return enrollment
