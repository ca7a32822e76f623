import uuid
from typing import Any

from flask_smorest import Blueprint

from anamel.core.pagination import Page, PageQuery, PageQuerySchema
from anamel.core.transactions import commit
from anamel.features.accounts.access import get_current_user, require_user
from anamel.features.course_builder import courses, items, schemas
from anamel.features.courses.models import Course

blueprint = Blueprint("course_builder", __name__, url_prefix="/teacher/courses")


@blueprint.get("")
@require_user
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, schemas.CoursePageSchema)
def list_courses(query: PageQuery) -> Page:
    return courses.list_courses(get_current_user(), query)


@blueprint.get("/<uuid:course_id>")
@require_user
@blueprint.response(200, schemas.TeacherCourseSchema)
def get_course(course_id: uuid.UUID) -> Course:
    return courses.get_course(get_current_user(), course_id)


@blueprint.delete("/<uuid:course_id>")
@require_user
@blueprint.response(204)
def delete_course(course_id: uuid.UUID) -> None:
    courses.delete_course(get_current_user(), course_id)
    commit()


@blueprint.put("/<uuid:course_id>")
@require_user
@blueprint.arguments(schemas.CourseInputSchema)
@blueprint.response(200, schemas.TeacherCourseSchema)
def save_course(body: dict[str, Any], course_id: uuid.UUID) -> Course:
    course = courses.save_course(get_current_user(), course_id, body)
    commit()
    return course


@blueprint.put("/<uuid:course_id>/publication")
@require_user
@blueprint.arguments(schemas.CoursePublicationSchema)
@blueprint.response(200, schemas.TeacherCourseSchema)
def set_published(body: dict[str, Any], course_id: uuid.UUID) -> Course:
    course = courses.set_published(get_current_user(), course_id, **body)
    commit()
    return course


@blueprint.put("/<uuid:course_id>/order")
@require_user
@blueprint.arguments(schemas.CourseOrderSchema)
@blueprint.response(200, schemas.TeacherCourseSchema)
def reorder_items(body: dict[str, Any], course_id: uuid.UUID) -> Course:
    course = items.reorder_items(get_current_user(), course_id, **body)
    commit()
    return course


@blueprint.put("/<uuid:course_id>/recorded-lessons/<uuid:lesson_id>")
@require_user
@blueprint.arguments(schemas.RecordedLessonInputSchema)
@blueprint.response(200, schemas.TeacherCourseSchema)
def save_recorded_lesson(
    body: dict[str, Any], course_id: uuid.UUID, lesson_id: uuid.UUID
) -> Course:
    course = items.save_recorded_lesson(get_current_user(), course_id, lesson_id, body)
    commit()
    return course


@blueprint.put("/<uuid:course_id>/live-lessons/<uuid:lesson_id>")
@require_user
@blueprint.arguments(schemas.LiveLessonInputSchema)
@blueprint.response(200, schemas.TeacherCourseSchema)
def save_live_lesson(body: dict[str, Any], course_id: uuid.UUID, lesson_id: uuid.UUID) -> Course:
    course = items.save_live_lesson(get_current_user(), course_id, lesson_id, body)
    commit()
    return course


@blueprint.put("/<uuid:course_id>/quizzes/<uuid:quiz_id>")
@require_user
@blueprint.arguments(schemas.QuizInputSchema)
@blueprint.response(200, schemas.TeacherCourseSchema)
def save_quiz(body: dict[str, Any], course_id: uuid.UUID, quiz_id: uuid.UUID) -> Course:
    course = items.save_quiz(get_current_user(), course_id, quiz_id, body)
    commit()
    return course


@blueprint.delete("/<uuid:course_id>/items/<uuid:item_id>")
@require_user
@blueprint.response(200, schemas.TeacherCourseSchema)
def delete_item(course_id: uuid.UUID, item_id: uuid.UUID) -> Course:
    course = items.delete_item(get_current_user(), course_id, item_id)
    commit()
    return course
