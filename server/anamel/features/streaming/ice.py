"""The ICE servers that a phone may use. There is no public default."""

import base64
import hmac
import uuid
from dataclasses import dataclass
from datetime import timedelta

from anamel.core.clock import get_current_time
from anamel.core.config import get_config

# coturn checks the expiry when an allocation is refreshed, so this outlasts the longest session.
TURN_CREDENTIAL_LIFETIME = timedelta(hours=6)


@dataclass(frozen=True)
class IceServer:
    urls: list[str]
    username: str | None = None
    credential: str | None = None


def create_ice_servers(user_id: uuid.UUID) -> list[IceServer]:
    """Return the configured servers, with credentials for coturn's `use-auth-secret` mode."""
    config = get_config()
    servers = [IceServer(config.stun_urls)] if config.stun_urls else []
    if config.turn_urls and config.turn_secret:
        expiry = get_current_time() + TURN_CREDENTIAL_LIFETIME
        username = f"{int(expiry.timestamp())}:{user_id}"
        digest = hmac.digest(config.turn_secret.encode(), username.encode(), "sha1")
        servers.append(IceServer(config.turn_urls, username, base64.b64encode(digest).decode()))
    return servers
