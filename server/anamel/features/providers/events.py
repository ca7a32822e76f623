from flask_socketio import join_room, leave_room

from anamel.features.accounts.access import handle_user_event
from anamel.features.accounts.models import User
from anamel.features.providers.presence import PRESENCE_ROOM, clear_heartbeat, record_heartbeat
from anamel.features.providers.profiles import require_approved_provider
from anamel.features.providers.schemas import PresenceHeartbeatSchema, PresenceSubscriptionSchema


# The heartbeat travels on the socket, so that it proves that a ring can be delivered.
@handle_user_event("presence:heartbeat", PresenceHeartbeatSchema)
def handle_heartbeat(user: User, payload: dict[str, bool]) -> None:
    provider = require_approved_provider(user)
    if payload["is_present"]:
        record_heartbeat(provider)
    else:
        clear_heartbeat(provider)


@handle_user_event("presence:subscribe", PresenceSubscriptionSchema)
def handle_subscription(_user: User, payload: dict[str, bool]) -> None:
    """Start or stop `presence:update` for this socket. A new socket is not subscribed."""
    if payload["is_subscribed"]:
        join_room(PRESENCE_ROOM)
    else:
        leave_room(PRESENCE_ROOM)
