"""The Redis channel that connects the Socket.IO servers of all API workers."""

import asyncio
import json
import logging
from collections.abc import AsyncIterator
from typing import Any

from redis.asyncio import Redis
from redis.exceptions import RedisError
from socketio import AsyncRedisManager

from terrafolia.core.job_queue import REDIS_TIMEOUT_SECONDS
from terrafolia.core.settings import Settings

logger = logging.getLogger(__name__)

DISCONNECT_ROOM_METHOD = "disconnect_room"
RESUBSCRIBE_DELAY_SECONDS = 0.5
NAMESPACE = "/"


class RecoveringRedisManager(AsyncRedisManager):
    """Adds disconnecting a room on every worker, and recovery from a Redis outage.

    Redis does not replay what was published during an outage. When the subscription is restored
    the local connections are closed, so that clients authenticate again and fetch what they missed.
    """

    def __init__(self, settings: Settings) -> None:
        super().__init__(
            str(settings.redis_url),
            channel=f"{settings.redis_key_prefix}:socketio",
            redis_options={
                "socket_timeout": REDIS_TIMEOUT_SECONDS,
                "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
            },
        )

    async def disconnect_room(self, room: str) -> None:
        await self.close_local_connections(room)
        await self._publish(
            {"method": DISCONNECT_ROOM_METHOD, "room": room, "host_id": self.host_id}
        )

    async def close_local_connections(self, room: str | None) -> None:
        """Close the transports in `room` (None: all). Clients reconnect after a transport close."""
        for _socket_id, transport_id in list(self.get_participants(NAMESPACE, room)):
            self.server.start_background_task(self.server.eio.disconnect, transport_id)

    async def close(self) -> None:
        if listener := getattr(self, "thread", None):
            listener.cancel()
        if self.redis is not None:
            await self.redis.aclose()

    async def _listen(self) -> AsyncIterator[dict[str, Any]]:
        has_missed_events = False
        while True:
            try:
                async with (
                    Redis.from_url(self.redis_url, socket_keepalive=True) as redis,
                    redis.pubsub(ignore_subscribe_messages=True) as subscription,
                ):
                    await subscription.subscribe(self.channel)
                    if has_missed_events:
                        has_missed_events = False
                        await self.close_local_connections(room=None)
                    async for item in subscription.listen():
                        event = json.loads(item["data"])
                        if event["method"] != DISCONNECT_ROOM_METHOD:
                            yield event
                        elif event["host_id"] != self.host_id:
                            await self.close_local_connections(event["room"])
            except (RedisError, OSError) as error:
                if not has_missed_events:
                    logger.warning("Redis subscription lost: %s", type(error).__name__)
                has_missed_events = True
                await asyncio.sleep(RESUBSCRIBE_DELAY_SECONDS)
