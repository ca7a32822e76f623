"""Creates approved providers for end-to-end tests: `python -m dev.create_providers JSON...`.

Each argument holds fields of ProviderSeed, and `is_present`. The output is a JSON list of sessions.
"""

import json
import sys
from datetime import timedelta
from typing import Any

from anamel.core.clock import get_current_time
from anamel.core.extensions import get_redis
from anamel.core.transactions import commit
from anamel.features.accounts.schemas import SessionSchema
from anamel.features.accounts.sessions import create_session_token
from anamel.features.providers.presence import HEARTBEATS_KEY, publish_presence
from dev.api import app
from dev.seeds.providers import ProviderSeed, get_or_create_provider

PRESENCE_DURATION = timedelta(minutes=5)


def create_provider_session(is_present: bool = False, **seed_fields: Any) -> dict[str, Any]:
    provider = get_or_create_provider(ProviderSeed(**seed_fields))
    if is_present:
        # A heartbeat in the future replaces an open app.
        timestamp = (get_current_time() + PRESENCE_DURATION).timestamp()
        get_redis().zadd(HEARTBEATS_KEY, {str(provider.user_id): timestamp})
        publish_presence(provider)
    token = create_session_token(provider.user)
    return SessionSchema().dump({"token": token, "user": provider.user})


if __name__ == "__main__":
    with app.app_context():
        sessions = [create_provider_session(**json.loads(argument)) for argument in sys.argv[1:]]
        commit()
    print(json.dumps(sessions))
