"""Carries pushes from the worker's fake Expo service to the development app, which polls."""

import json

from fastapi import APIRouter
from redis.asyncio import Redis

from dev.server.fakes.push import Message
from terrafolia.core.settings import Settings

RETENTION_SECONDS = 3600
MAX_MESSAGES_PER_POLL = 10


class PushInbox:
    """One Redis list per push token, because the worker and the API are separate processes."""

    def __init__(self, settings: Settings) -> None:
        self.redis = Redis.from_url(str(settings.redis_url))
        self.key_prefix = f"{settings.redis_key_prefix}:dev-pushes"

    async def store_message(self, message: Message) -> None:
        key = f"{self.key_prefix}:{message['to']}"
        pipeline = self.redis.pipeline()
        await pipeline.rpush(key, json.dumps(message)).expire(key, RETENTION_SECONDS).execute()

    async def pop_messages(self, token: str) -> list[Message]:
        pipeline = self.redis.pipeline()
        [values] = await pipeline.lpop(
            f"{self.key_prefix}:{token}", MAX_MESSAGES_PER_POLL
        ).execute()
        return [json.loads(value) for value in values or []]


def create_push_inbox_router(inbox: PushInbox) -> APIRouter:
    """`POST /dev/pushes?token=` returns the messages for that token and removes them."""
    router = APIRouter(include_in_schema=False)
    router.add_api_route("/dev/pushes", inbox.pop_messages, methods=["POST"])
    return router
