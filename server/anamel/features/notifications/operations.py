"""Creates, lists and marks notifications."""

import uuid
from collections.abc import Mapping
from dataclasses import dataclass, field
from typing import Any

from sqlalchemy import ColumnElement, delete, func, select, update

from anamel.core.database import db
from anamel.core.pagination import Page, PageQuery, paginate
from anamel.core.tasks import enqueue_task
from anamel.features.accounts.models import Language, User
from anamel.features.notifications.events import notification_created, notifications_read
from anamel.features.notifications.models import Notification
from anamel.features.notifications.tasks import send_push
from anamel.integrations.registry import get_integrations


@dataclass(frozen=True, kw_only=True)
class LocalizedText:
    ar: str
    en: str

    def get_translation(self, language: Language) -> str:
        return self.ar if language == Language.ARABIC else self.en


@dataclass(frozen=True, kw_only=True)
class NotificationTemplate:
    """The texts of one type of notification, with `{name}` placeholders."""

    type: str
    title: LocalizedText
    body: LocalizedText


@dataclass(frozen=True)
class NotificationLink:
    """A route of the app. The values of `params` reach it as strings."""

    screen: str
    params: Mapping[str, object] = field(default_factory=dict)

    def to_dict(self) -> dict[str, Any]:
        params = {name: str(value) for name, value in self.params.items()}
        return {"screen": self.screen, "params": params}


def _format_text(text: LocalizedText, language: Language, values: Mapping[str, object]) -> str:
    translated_values = {
        name: value.get_translation(language) if isinstance(value, LocalizedText) else value
        for name, value in values.items()
    }
    return text.get_translation(language).format_map(translated_values)


def send_notification(
    user_id: uuid.UUID,
    template: NotificationTemplate,
    link: NotificationLink | None = None,
    *,
    actor_id: uuid.UUID | None = None,
    replace_unread: bool = False,
    **values: object,
) -> None:
    """Store a notification in the recipient's language, and deliver it after the commit.

    `values` fill the template's placeholders; one may itself be a LocalizedText. `actor_id` is
    the other user whom the text names or quotes. `replace_unread` first deletes the recipient's
    unread notifications of the same type and link. A deleted recipient is skipped.
    """
    language = db.session.scalar(select(User.language).where(User.id == user_id))
    if language is None:
        return
    identity = {"user_id": user_id, "type": template.type, "link": link.to_dict() if link else None}
    if replace_unread:
        db.session.execute(delete(Notification).filter_by(**identity).where(~Notification.read))

    notification = Notification(
        **identity,
        actor_id=actor_id,
        title=_format_text(template.title, language, values),
        body=_format_text(template.body, language, values),
    )
    db.session.add(notification)
    db.session.flush()
    notification_created.emit_to_user(user_id, notification)
    if get_integrations().push_sender:
        enqueue_task(send_push, str(notification.id))


def list_notifications(user: User, query: PageQuery) -> Page:
    statement = select(Notification).where(Notification.user_id == user.id)
    return paginate(statement, query, Notification.created_at, Notification.id)


def count_unread_notifications(user: User) -> int:
    statement = select(func.count()).where(Notification.user_id == user.id, ~Notification.read)
    return db.session.scalars(statement).one()


def _mark_read(user: User, *conditions: ColumnElement[bool]) -> None:
    statement = update(Notification).where(
        Notification.user_id == user.id, ~Notification.read, *conditions
    )
    db.session.execute(statement.values(read=True))
    notifications_read.emit_to_user(user.id, {"unread_count": count_unread_notifications(user)})


def mark_notification_read(user: User, notification_id: uuid.UUID) -> None:
    _mark_read(user, Notification.id == notification_id)


def mark_linked_notifications_read(user: User, link: NotificationLink) -> None:
    """Call once the user has seen the subject of `link`, by whatever way."""
    _mark_read(user, Notification.link == link.to_dict())


def mark_all_notifications_read(user: User) -> None:
    _mark_read(user)
