"""Socket clients and generated media for conversation tests."""

import asyncio
from collections import defaultdict
from uuid import uuid4

from socketio import AsyncClient
from sqlalchemy import text

WAIT_TIMEOUT_SECONDS = 20


async def wait_until(predicate):
    async with asyncio.timeout(WAIT_TIMEOUT_SECONDS):
        while True:
            if predicate():
                return
            await asyncio.sleep(0.01)


async def execute_sql(runtime, statement, **parameters):
    """Run `statement` as an editor would in psql."""
    async with runtime.engine.begin() as connection:
        return await connection.execute(text(statement), parameters)


def build_send_payload(**fields):
    return {"id": str(uuid4()), "text": "Yellow leaves"} | fields


class RecordingSocket:
    """A Socket.IO client that records the events that it receives."""

    def __init__(self):
        self.client = AsyncClient(reconnection=False)
        self.events = defaultdict(list)
        self.client.on("*", lambda event, payload: self.events[event].append(payload))
        self.client.on("connect_error", self.events["connect_error"].append)

    async def connect(self, url, token):
        await self.client.connect(
            url, auth={"token": token}, transports=["websocket"], wait_timeout=WAIT_TIMEOUT_SECONDS
        )

    async def call(self, event, payload):
        return await self.client.call(event, payload, timeout=WAIT_TIMEOUT_SECONDS)

    async def try_send(self, **fields):
        return await self.call("message:send", build_send_payload(**fields))

    async def send_message(self, **fields):
        acknowledgement = await self.try_send(**fields)
        assert "error" not in acknowledgement, acknowledgement
        return acknowledgement["message"]

    async def wait_for_events(self, event, count=1):
        await wait_until(lambda: len(self.events[event]) >= count)
        return self.events[event]
