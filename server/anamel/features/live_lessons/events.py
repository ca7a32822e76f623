from typing import Any

from anamel.features.accounts.access import handle_user_event
from anamel.features.accounts.models import User
from anamel.features.live_lessons import room
from anamel.features.live_lessons.schemas import LiveLeaveSchema, LiveSignalInputSchema


@handle_user_event("live:signal", LiveSignalInputSchema)
def relay_signal(user: User, payload: dict[str, Any]) -> None:
    room.relay_signal(user, **payload)


@handle_user_event("live:leave", LiveLeaveSchema)
def leave_room(user: User, payload: dict[str, Any]) -> None:
    room.leave_room(user, **payload)
