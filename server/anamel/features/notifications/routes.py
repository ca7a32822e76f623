import uuid

from flask_smorest import Blueprint

from anamel.core.pagination import Page, PageQuery, PageQuerySchema
from anamel.core.transactions import commit
from anamel.features.accounts.access import get_current_user, require_user
from anamel.features.notifications import operations
from anamel.features.notifications.schemas import NotificationPageSchema, UnreadNotificationsSchema

blueprint = Blueprint("notifications", __name__)


@blueprint.get("/notifications")
@require_user
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, NotificationPageSchema)
def list_notifications(query: PageQuery) -> Page:
    return operations.list_notifications(get_current_user(), query)


@blueprint.get("/notifications/unread")
@require_user
@blueprint.response(200, UnreadNotificationsSchema)
def count_unread_notifications() -> dict[str, int]:
    return {"unread_count": operations.count_unread_notifications(get_current_user())}


@blueprint.post("/notifications/read")
@require_user
@blueprint.response(204)
def mark_all_notifications_read() -> None:
    operations.mark_all_notifications_read(get_current_user())
    commit()


@blueprint.post("/notifications/<uuid:notification_id>/read")
@require_user
@blueprint.response(204)
def mark_notification_read(notification_id: uuid.UUID) -> None:
    operations.mark_notification_read(get_current_user(), notification_id)
    commit()
