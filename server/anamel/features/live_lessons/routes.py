import uuid
from typing import Any

from flask_smorest import Blueprint

from anamel.core.pagination import Page, PageQuery, PageQuerySchema
from anamel.core.transactions import commit
from anamel.features.accounts.access import get_current_user, require_user
from anamel.features.live_lessons import room, seats
from anamel.features.live_lessons.schemas import (
    LiveAttendeePageSchema,
    LiveLessonSchema,
    LiveRoomSchema,
)

blueprint = Blueprint("live_lessons", __name__, url_prefix="/live-lessons")


@blueprint.get("/<uuid:lesson_id>")
@require_user
@blueprint.response(200, LiveLessonSchema)
def get_live_lesson(lesson_id: uuid.UUID) -> dict[str, Any]:
    return seats.get_live_lesson(get_current_user(), lesson_id)


@blueprint.put("/<uuid:lesson_id>/seat")
@require_user
@blueprint.response(200, LiveLessonSchema)
def reserve_seat(lesson_id: uuid.UUID) -> dict[str, Any]:
    live_lesson = seats.reserve_seat(get_current_user(), lesson_id)
    commit()
    return live_lesson


@blueprint.delete("/<uuid:lesson_id>/seat")
@require_user
@blueprint.response(200, LiveLessonSchema)
def release_seat(lesson_id: uuid.UUID) -> dict[str, Any]:
    live_lesson = seats.release_seat(get_current_user(), lesson_id)
    commit()
    return live_lesson


@blueprint.get("/<uuid:lesson_id>/attendees")
@require_user
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, LiveAttendeePageSchema)
def list_attendees(query: PageQuery, lesson_id: uuid.UUID) -> Page:
    return seats.list_attendees(get_current_user(), lesson_id, query)


@blueprint.put("/<uuid:lesson_id>/attendees/<uuid:learner_id>")
@require_user
@blueprint.response(204)
def record_attendance(lesson_id: uuid.UUID, learner_id: uuid.UUID) -> None:
    seats.record_attendance(get_current_user(), lesson_id, learner_id)
    commit()


@blueprint.get("/<uuid:lesson_id>/room")
@require_user
@blueprint.response(200, LiveRoomSchema)
def get_room(lesson_id: uuid.UUID) -> dict[str, Any]:
    """Return whom the user connects to, while the lesson is open."""
    return room.get_room(get_current_user(), lesson_id)
