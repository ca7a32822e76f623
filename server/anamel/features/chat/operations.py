"""The thread between a learner and the teacher. A thread's id is the enrolment's id."""

import uuid
from collections import Counter
from collections.abc import Collection
from http import HTTPStatus
from typing import Any

from limits import RateLimitItemPerMinute
from sqlalchemy import ColumnElement, func, select, update
from sqlalchemy.orm import Bundle

from anamel.core.clock import get_current_time
from anamel.core.database import db
from anamel.core.errors import ApiError, ConflictError, NotFoundError
from anamel.core.extensions import limiter
from anamel.core.pagination import Page, PageQuery, paginate
from anamel.core.realtime import ServerEvent
from anamel.core.transactions import acquire_transaction_lock
from anamel.features.accounts.models import User
from anamel.features.chat.models import ChatMessage, ChatThread
from anamel.features.chat.schemas import ChatMessageSchema
from anamel.features.courses.access import require_contact, require_teacher
from anamel.features.courses.models import Course
from anamel.features.enrollments.models import Enrollment
from anamel.features.notifications.operations import (
    LocalizedText,
    NotificationLink,
    NotificationTemplate,
    mark_linked_notifications_read,
    send_notification,
)

MESSAGE_RATE_LIMIT = RateLimitItemPerMinute(60)

MESSAGE_RECEIVED = NotificationTemplate(
    type="chat_message",
    title=LocalizedText(ar="رسالة من {sender}", en="Message from {sender}"),
    body=LocalizedText(ar="في دورة «{course}».", en="In “{course}”."),
)

message_sent = ServerEvent("chat:message", ChatMessageSchema)


def _get_enrollment(user: User, thread_id: uuid.UUID) -> Enrollment:
    enrollment = db.session.get(Enrollment, thread_id)
    if enrollment is None or user.id not in (enrollment.user_id, enrollment.course.teacher_id):
        raise NotFoundError("Chat thread", thread_id)
    return enrollment


def _get_peer(user: User, enrollment: Enrollment) -> User:
    return enrollment.course.teacher if user.id == enrollment.user_id else enrollment.user


def _create_link(thread_id: uuid.UUID) -> NotificationLink:
    return NotificationLink("TeacherChat", {"threadId": thread_id})


def _build_unread_condition(reader: User) -> ColumnElement[bool]:
    return (ChatMessage.sender_id != reader.id) & ~ChatMessage.is_read


def count_unread_messages(user: User, thread_ids: Collection[uuid.UUID]) -> Counter[uuid.UUID]:
    statement = (
        select(ChatMessage.thread_id, func.count())
        .where(ChatMessage.thread_id.in_(thread_ids), _build_unread_condition(user))
        .group_by(ChatMessage.thread_id)
    )
    return Counter(dict(db.session.execute(statement).all()))


def get_thread(user: User, thread_id: uuid.UUID) -> dict[str, Any]:
    enrollment = _get_enrollment(user, thread_id)
    return {
        "id": enrollment.id,
        "peer": _get_peer(user, enrollment),
        "course_title": enrollment.course.title,
        "is_teacher_unavailable": enrollment.is_teacher_unavailable,
    }


def list_teacher_threads(teacher: User, query: PageQuery) -> Page:
    """Select columns only: loading the enrolment, course and users of each thread is slower."""
    select_unread_count = select(func.count()).where(
        ChatMessage.thread_id == ChatThread.id, _build_unread_condition(teacher)
    )
    summary: Bundle[Any] = Bundle(
        "summary",
        ChatThread.id,
        ChatThread.last_message_text,
        ChatThread.last_message_at,
        Bundle("peer", User.id, User.name),
        Course.title.label("course_title"),
        select_unread_count.scalar_subquery().label("unread_count"),
    )
    statement = (
        select(summary)
        .join_from(ChatThread, Enrollment)
        .join(Enrollment.user)
        .join(Enrollment.course)
        .where(ChatThread.teacher_id == teacher.id)
    )
    return paginate(statement, query, ChatThread.last_message_at, ChatThread.id)


def list_messages(user: User, thread_id: uuid.UUID, query: PageQuery) -> Page:
    statement = select(ChatMessage).filter_by(thread_id=_get_enrollment(user, thread_id).id)
    return paginate(statement, query, ChatMessage.created_at, ChatMessage.id)


def mark_thread_read(user: User, thread_id: uuid.UUID) -> None:
    statement = update(ChatMessage).where(
        ChatMessage.thread_id == _get_enrollment(user, thread_id).id,
        _build_unread_condition(user),
    )
    db.session.execute(statement.values(is_read=True))
    mark_linked_notifications_read(user, _create_link(thread_id))


def send_message(
    sender: User, message_id: uuid.UUID, thread_id: uuid.UUID, text: str
) -> ChatMessage:
    """Store and deliver a message. A repeated `message_id` returns the stored message."""
    enrollment = _get_enrollment(sender, thread_id)
    recipient = _get_peer(sender, enrollment)
    acquire_transaction_lock(f"chat-thread:{thread_id}")
    if message := db.session.get(ChatMessage, message_id):
        if (message.sender_id, message.thread_id) != (sender.id, thread_id):
            raise ConflictError("invalid_input", f"id {message_id} belongs to another message")
        return message
    if sender.id != enrollment.user_id:
        require_teacher(sender)
    require_contact(enrollment.user_id, enrollment.course)
    if not limiter.limiter.hit(MESSAGE_RATE_LIMIT, "chat", str(sender.id)):
        raise ApiError("rate_limited", str(MESSAGE_RATE_LIMIT), HTTPStatus.TOO_MANY_REQUESTS)

    now = get_current_time()
    teacher_id = enrollment.course.teacher_id
    db.session.merge(
        ChatThread(id=thread_id, teacher_id=teacher_id, last_message_at=now, last_message_text=text)
    )
    is_first_unread = not count_unread_messages(recipient, [thread_id])
    message = ChatMessage(
        id=message_id, created_at=now, thread_id=thread_id, sender_id=sender.id, text=text
    )
    db.session.add(message)
    for user in (recipient, sender):
        message_sent.emit_to_user(user.id, message)
    if is_first_unread:
        send_notification(
            recipient.id,
            MESSAGE_RECEIVED,
            _create_link(thread_id),
            actor_id=sender.id,
            replace_unread=True,
            sender=sender.name,
            course=enrollment.course.title,
        )
    return message
