"""The Redis channel that carries socket events between processes."""

import json
import logging
from collections.abc import Iterator

from redis import Redis, RedisError
from socketio import PubSubManager

logger = logging.getLogger(__name__)

RESUBSCRIBE_DELAY_SECONDS = 1


class SocketQueue(PubSubManager):
    """Replaces RedisManager, which backs off for up to 60 s and hides an outage from clients."""

    name = "redis"

    def __init__(self, redis: Redis, channel: str) -> None:
        super().__init__(channel=channel)
        self._redis = redis

    def _publish(self, data: object) -> None:
        self._redis.publish(self.channel, json.dumps(data))

    def _listen(self) -> Iterator[str]:
        is_interrupted = False
        while True:
            try:
                with self._redis.pubsub() as subscription:
                    subscription.subscribe(self.channel)
                    for message in subscription.listen():
                        if message["type"] == "message":
                            yield message["data"]
                        elif is_interrupted:
                            is_interrupted = False
                            self._disconnect_local_sockets()
            except RedisError:
                if not is_interrupted:
                    logger.exception("The subscription to %s was lost", self.channel)
                is_interrupted = True
                self.server.sleep(RESUBSCRIBE_DELAY_SECONDS)

    def _disconnect_local_sockets(self) -> None:
        """Each phone then reconnects, refetches what it missed and registers its socket again."""
        logger.info("The subscription to %s is restored", self.channel)
        for socket_id, _engine_id in list(self.get_participants("/", None)):
            self.server.start_background_task(self.server.disconnect, socket_id, ignore_queue=True)
