from anamel.core.realtime import ServerEvent
from anamel.features.notifications.schemas import NotificationSchema, UnreadNotificationsSchema

notification_created = ServerEvent("notification:new", NotificationSchema)
notifications_read = ServerEvent("notification:read", UnreadNotificationsSchema)
