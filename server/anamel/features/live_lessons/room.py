"""Signalling between the teacher and each seat holder. The server keeps no room state."""

import uuid
from collections.abc import Sequence
from typing import Any

from sqlalchemy import select

from anamel.core.database import db
from anamel.core.errors import ConflictError, ForbiddenError
from anamel.core.realtime import ServerEvent
from anamel.features.accounts.models import User
from anamel.features.courses.access import require_contact, require_teacher
from anamel.features.courses.models import Lesson
from anamel.features.enrollments.access import get_lesson
from anamel.features.live_lessons.models import LiveSeat
from anamel.features.live_lessons.scheduling import LivePhase, get_phase
from anamel.features.live_lessons.schemas import LiveEventSchema, LiveSignalSchema
from anamel.features.moderation.operations import select_blocked_user_ids
from anamel.features.streaming.ice import create_ice_servers

signal_sent = ServerEvent("live:signal", LiveSignalSchema)
peer_left = ServerEvent("live:leave", LiveEventSchema)


def _list_peers(user: User, lesson: Lesson) -> Sequence[User]:
    """Return the seat holders to the teacher, and the teacher to a seat holder."""
    teacher = lesson.course.teacher
    seat_holders = db.session.scalars(
        select(User)
        .join(LiveSeat, LiveSeat.user_id == User.id)
        .where(LiveSeat.lesson_id == lesson.id, User.id.not_in(select_blocked_user_ids(teacher.id)))
        .order_by(User.name, User.id)
    ).all()
    if user.id == teacher.id:
        require_teacher(user)
        return seat_holders
    require_contact(user.id, lesson.course)
    if user not in seat_holders:
        raise ForbiddenError(f"The user has no seat in lesson {lesson.id}", "live_seat_required")
    return [teacher]


def _get_open_lesson(lesson_id: uuid.UUID) -> Lesson:
    lesson = get_lesson(lesson_id, is_live=True)
    if (phase := get_phase(lesson)) is not LivePhase.OPEN:
        raise ConflictError("live_lesson_closed", f"Live lesson {lesson_id} is {phase}")
    return lesson


def get_room(user: User, lesson_id: uuid.UUID) -> dict[str, Any]:
    lesson = _get_open_lesson(lesson_id)
    return {
        "title": lesson.title,
        "is_teacher": lesson.course.teacher_id == user.id,
        "peers": _list_peers(user, lesson),
        "ice_servers": create_ice_servers(user.id),
    }


def relay_signal(
    sender: User, lesson_id: uuid.UUID, recipient_id: uuid.UUID, signal: dict[str, Any]
) -> None:
    if recipient_id not in [peer.id for peer in _list_peers(sender, _get_open_lesson(lesson_id))]:
        raise ForbiddenError(f"User {recipient_id} is not a peer in lesson {lesson_id}")
    payload = {"lesson_id": lesson_id, "sender": sender, "signal": signal}
    signal_sent.emit_to_user(recipient_id, payload)


def leave_room(user: User, lesson_id: uuid.UUID) -> None:
    for peer in _list_peers(user, get_lesson(lesson_id, is_live=True)):
        peer_left.emit_to_user(peer.id, {"lesson_id": lesson_id, "sender": user})
