"""The time of a live lesson: its phases, rescheduling and reminders."""

import uuid
from collections.abc import Sequence
from datetime import datetime, timedelta
from enum import StrEnum

from sqlalchemy import delete, select

from anamel.core.clock import get_current_time
from anamel.core.database import db
from anamel.core.errors import ApiError
from anamel.features.courses.access import has_approved_teacher
from anamel.features.courses.models import Lesson
from anamel.features.live_lessons.models import LiveSeat
from anamel.features.notifications.operations import (
    LocalizedText,
    NotificationLink,
    NotificationTemplate,
    send_notification,
)

# The room opens, and the reminder goes out, this long before the start.
EARLY_OPENING = timedelta(minutes=10)
ALLOWED_OVERRUN = timedelta(minutes=15)
MAX_SCHEDULING_HORIZON = timedelta(days=365)

LESSON_STARTING = NotificationTemplate(
    type="live_lesson_starting",
    title=LocalizedText(ar="الدرس المباشر يبدأ قريباً", en="Your live lesson starts soon"),
    body=LocalizedText(ar="يمكنك دخول «{lesson}» الآن.", en="You can join “{lesson}” now."),
)
LESSON_RESCHEDULED = NotificationTemplate(
    type="live_lesson_rescheduled",
    title=LocalizedText(ar="تغيّر موعد الدرس المباشر", en="A live lesson has a new time"),
    body=LocalizedText(ar="مقعدك في «{lesson}» محفوظ.", en="You keep your seat in “{lesson}”."),
)
LESSON_CANCELLED = NotificationTemplate(
    type="live_lesson_cancelled",
    title=LocalizedText(ar="أُلغي الدرس المباشر", en="A live lesson was cancelled"),
    body=LocalizedText(ar="لم يعد «{lesson}» ضمن الدورة.", en="“{lesson}” left the course."),
)
TEACHER_UNAVAILABLE = NotificationTemplate(
    type="live_lesson_teacher_unavailable",
    title=LocalizedText(ar="لن يُقام الدرس المباشر", en="A live lesson won't take place"),
    body=LocalizedText(
        ar="معلم «{lesson}» غير متاح.", en="The teacher of “{lesson}” is unavailable."
    ),
)


class LivePhase(StrEnum):
    UPCOMING = "upcoming"
    OPEN = "open"
    ENDED = "ended"


def get_phase(lesson: Lesson) -> LivePhase:
    """Return the phase at the server's time. A lesson without a date counts as ended."""
    if lesson.live_at is None:
        return LivePhase.ENDED
    elapsed_time = get_current_time() - lesson.live_at
    if elapsed_time < -EARLY_OPENING:
        return LivePhase.UPCOMING
    if elapsed_time < timedelta(minutes=lesson.duration_minutes) + ALLOWED_OVERRUN:
        return LivePhase.OPEN
    return LivePhase.ENDED


def list_seat_holder_ids(lesson: Lesson) -> Sequence[uuid.UUID]:
    return db.session.scalars(select(LiveSeat.user_id).filter_by(lesson_id=lesson.id)).all()


def _notify_users(
    user_ids: Sequence[uuid.UUID], template: NotificationTemplate, lesson: Lesson
) -> None:
    if template is LESSON_CANCELLED:
        link = NotificationLink("Course", {"courseId": lesson.course_id})
    else:
        link = NotificationLink("LiveLesson", {"lessonId": lesson.id})
    for user_id in user_ids:
        send_notification(user_id, template, link, replace_unread=True, lesson=lesson.title)


def schedule_lesson(lesson: Lesson, live_at: datetime, duration_minutes: int) -> None:
    """Set the time. Moving a lesson keeps its seats; repeating an ended one frees them."""
    if live_at != lesson.live_at:
        now = get_current_time()
        if not now < live_at < now + MAX_SCHEDULING_HORIZON:
            raise ApiError("live_time_invalid", f"liveAt {live_at} is not within the next year")
        if get_phase(lesson) is LivePhase.ENDED:
            db.session.execute(delete(LiveSeat).filter_by(lesson_id=lesson.id))
        _notify_users(list_seat_holder_ids(lesson), LESSON_RESCHEDULED, lesson)
        lesson.live_at = live_at
        lesson.is_reminder_sent = False
    lesson.duration_minutes = duration_minutes


def notify_cancellation(lesson: Lesson) -> None:
    if get_phase(lesson) is not LivePhase.ENDED:
        _notify_users(list_seat_holder_ids(lesson), LESSON_CANCELLED, lesson)


def send_due_reminders() -> None:
    statement = select(Lesson).where(
        Lesson.live_at <= get_current_time() + EARLY_OPENING, ~Lesson.is_reminder_sent
    )
    for lesson in db.session.scalars(statement.with_for_update(skip_locked=True)).all():
        lesson.is_reminder_sent = True
        if get_phase(lesson) is not LivePhase.OPEN:
            continue
        seat_holder_ids = list_seat_holder_ids(lesson)
        if has_approved_teacher(lesson.course):
            _notify_users([lesson.course.teacher_id, *seat_holder_ids], LESSON_STARTING, lesson)
        else:
            _notify_users(seat_holder_ids, TEACHER_UNAVAILABLE, lesson)
