"""Availability: a provider is approved, switched on, not busy, and sent a recent heartbeat."""

import uuid
from collections.abc import Sequence
from contextlib import suppress
from datetime import datetime, timedelta
from typing import Any

from redis import RedisError
from sqlalchemy import ARRAY, ColumnElement, Row, Uuid, and_, any_, cast, literal, or_
from sqlalchemy.types import NullType

from anamel.core.clock import get_current_time
from anamel.core.extensions import get_redis
from anamel.core.realtime import ServerEvent
from anamel.features.notifications.operations import NotificationLink, send_notification
from anamel.features.providers import messages
from anamel.features.providers.models import ProviderProfile, ProviderStatus
from anamel.features.providers.schemas import PresenceUpdateSchema

HEARTBEAT_TIMEOUT = timedelta(seconds=30)
MAX_MISSED_RING_COUNT = 2
# The sockets that are showing a list of interpreters.
PRESENCE_ROOM = "presence"
# A sorted set of provider ids, scored by the Unix time of the last heartbeat.
HEARTBEATS_KEY = "provider-heartbeats"
# One string, because parsing and binding hundreds of ids one by one would dominate the request.
_JOIN_MEMBERS = "return table.concat(redis.call('ZRANGEBYSCORE', KEYS[1], ARGV[1], '+inf'), ',')"

presence_update_event = ServerEvent("presence:update", PresenceUpdateSchema)


def _get_oldest_valid_timestamp() -> float:
    return (get_current_time() - HEARTBEAT_TIMEOUT).timestamp()


def _is_recent(timestamp: float | None) -> bool:
    return timestamp is not None and timestamp >= _get_oldest_valid_timestamp()


def get_available_ids(providers: Sequence[ProviderProfile | Row[Any]]) -> set[uuid.UUID]:
    """Return the ids of the available ones among `providers`, with at most one Redis call."""
    now = get_current_time()
    candidate_ids = [
        provider.user_id
        for provider in providers
        if provider.status is ProviderStatus.APPROVED
        and provider.is_switched_on
        and (provider.busy_until or now) <= now
    ]
    if not candidate_ids:
        return set()
    timestamps = get_redis().zmscore(HEARTBEATS_KEY, [str(value) for value in candidate_ids])
    pairs = zip(candidate_ids, timestamps, strict=True)
    return {provider_id for provider_id, timestamp in pairs if _is_recent(timestamp)}


def is_provider_available(provider: ProviderProfile) -> bool:
    return provider.user_id in get_available_ids([provider])


def build_availability_condition() -> ColumnElement[bool]:
    """Return `is_provider_available` as an SQL condition."""
    members = get_redis().eval(_JOIN_MEMBERS, 1, HEARTBEATS_KEY, str(_get_oldest_valid_timestamp()))
    # Untyped, so that PostgreSQL parses the array once. A cast from text would run for every row.
    present_ids = cast(literal(f"{{{members}}}", NullType()), ARRAY(Uuid))
    return and_(
        ProviderProfile.status == ProviderStatus.APPROVED,
        ProviderProfile.is_switched_on,
        or_(ProviderProfile.busy_until.is_(None), ProviderProfile.busy_until <= get_current_time()),
        ProviderProfile.user_id == any_(present_ids),
    )


def _emit_presence(provider_id: uuid.UUID | str, is_available: bool) -> None:
    payload = {"provider_id": provider_id, "is_available": is_available}
    presence_update_event.emit_to_room(PRESENCE_ROOM, payload)


def publish_presence(provider: ProviderProfile) -> None:
    # A Redis outage must not roll back the caller's change, such as the settlement of a call.
    with suppress(RedisError):
        _emit_presence(provider.user_id, is_provider_available(provider))


def record_heartbeat(provider: ProviderProfile) -> None:
    had_recent_heartbeat = _is_recent(get_redis().zscore(HEARTBEATS_KEY, str(provider.user_id)))
    get_redis().zadd(HEARTBEATS_KEY, {str(provider.user_id): get_current_time().timestamp()})
    if not had_recent_heartbeat:
        publish_presence(provider)


def clear_heartbeat(provider: ProviderProfile) -> None:
    if get_redis().zrem(HEARTBEATS_KEY, str(provider.user_id)):
        publish_presence(provider)


def expire_heartbeats() -> None:
    """Publish the absence of each provider whose heartbeat has timed out."""
    max_score = f"({_get_oldest_valid_timestamp()}"
    pipeline = get_redis().pipeline()
    pipeline.zrangebyscore(HEARTBEATS_KEY, "-inf", max_score)
    pipeline.zremrangebyscore(HEARTBEATS_KEY, "-inf", max_score)
    expired_ids, _removed_count = pipeline.execute()
    for provider_id in expired_ids:
        _emit_presence(provider_id, is_available=False)


def set_switched_on(provider: ProviderProfile, is_switched_on: bool) -> None:
    provider.is_switched_on = is_switched_on
    if is_switched_on:
        reset_missed_rings(provider)
    publish_presence(provider)


def mark_provider_busy(provider: ProviderProfile, until: datetime) -> None:
    # A call moves `until` at each step, but only the first step changes the availability.
    was_available = is_provider_available(provider)
    provider.busy_until = until
    if was_available:
        publish_presence(provider)


def clear_provider_busy(provider: ProviderProfile) -> None:
    provider.busy_until = None
    publish_presence(provider)


def record_missed_ring(provider: ProviderProfile) -> None:
    provider.missed_ring_count += 1
    if provider.is_switched_on and provider.missed_ring_count >= MAX_MISSED_RING_COUNT:
        set_switched_on(provider, False)
        link = NotificationLink("ProviderDashboard")
        send_notification(provider.user_id, messages.SWITCHED_OFF, link)


def reset_missed_rings(provider: ProviderProfile) -> None:
    provider.missed_ring_count = 0
