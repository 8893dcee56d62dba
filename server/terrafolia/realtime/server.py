"""The Socket.IO server of one process. No method raises when Redis is unavailable."""

from collections.abc import Mapping
from urllib.parse import urlsplit
from uuid import UUID

from socketio import AsyncServer

from terrafolia.core.schemas import ResponseModel
from terrafolia.core.settings import Settings
from terrafolia.realtime.manager import RecoveringRedisManager

MAX_EVENT_SIZE_BYTES = 256 * 1024


def get_user_room(user_id: UUID) -> str:
    return f"user:{user_id}"


def get_conversation_room(conversation_id: UUID) -> str:
    return f"conversation:{conversation_id}"


class Realtime:
    def __init__(self, settings: Settings) -> None:
        self.cors_origins = settings.cors_origins
        self.manager = RecoveringRedisManager(settings)
        self.server = AsyncServer(
            async_mode="asgi",
            client_manager=self.manager,
            # HTTP long-polling needs sticky sessions, which several workers on one port lack.
            transports=["websocket"],
            # Handles the events of one client in order.
            async_handlers=False,
            cors_allowed_origins=self.is_origin_allowed,
            max_http_buffer_size=MAX_EVENT_SIZE_BYTES,
        )

    def is_origin_allowed(self, origin: str | None, environ: Mapping[str, str]) -> bool:
        """React Native on Android sends the API's own origin."""
        is_own_origin = urlsplit(origin or "").netloc == environ.get("HTTP_HOST")
        return is_own_origin or "*" in self.cors_origins or origin in self.cors_origins

    async def emit_event(self, event: str, payload: ResponseModel, *rooms: str) -> None:
        data = payload.model_dump(mode="json", by_alias=True)
        await self.server.emit(event, data, to=list(rooms))

    async def disconnect_user(self, user_id: UUID) -> None:
        """Close the connections of `user_id` on every worker."""
        await self.manager.disconnect_room(get_user_room(user_id))

    async def close(self) -> None:
        await self.server.shutdown()
        await self.manager.close()
