from anamel.features.accounts.access import handle_user_event
from anamel.features.accounts.models import User
from anamel.features.providers.presence import clear_heartbeat, record_heartbeat
from anamel.features.providers.profiles import require_approved_provider
from anamel.features.providers.schemas import PresenceHeartbeatSchema


# The heartbeat travels on the socket, so that it proves that a ring can be delivered.
@handle_user_event("presence:heartbeat", PresenceHeartbeatSchema)
def handle_heartbeat(user: User, payload: dict[str, bool]) -> None:
    provider = require_approved_provider(user)
    if payload["is_present"]:
        record_heartbeat(provider)
    else:
        clear_heartbeat(provider)
