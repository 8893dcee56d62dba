"""Two uvicorn processes on the production entry point, sharing PostgreSQL and Redis."""

import asyncio
import os
import socket
import sys

import pytest
from httpx import AsyncClient
from sqlalchemy import make_url

from tests.support.conversation_factories import build_send_payload, wait_until
from tests.support.tcp_proxy import TcpProxy

STARTUP_TIMEOUT_SECONDS = 120


class ApiWorker:
    def __init__(self, environment):
        self.environment = environment
        self.listener = socket.create_server(("127.0.0.1", 0))
        self.url = f"http://127.0.0.1:{self.listener.getsockname()[1]}"

    async def start(self):
        descriptor = self.listener.fileno()
        self.process = await asyncio.create_subprocess_exec(
            *(sys.executable, "-m", "uvicorn", "terrafolia.main:app", "--fd", str(descriptor)),
            env=self.environment,
            pass_fds=[descriptor],
        )
        async with AsyncClient(timeout=STARTUP_TIMEOUT_SECONDS, trust_env=False) as client:
            await client.get(f"{self.url}/api/v1/health")

    async def kill(self):
        self.process.kill()
        await self.process.wait()


@pytest.fixture
async def redis_proxy(settings):
    proxy = TcpProxy(settings.redis_url.host, settings.redis_url.port)
    await proxy.start()
    yield proxy
    proxy.stop()


@pytest.fixture
async def workers(app, settings, redis_proxy):
    redis_url = make_url(str(settings.redis_url)).set(host="127.0.0.1", port=redis_proxy.port)
    environment = os.environ | {
        "DATABASE_URL": str(settings.database_url),
        "REDIS_URL": redis_url.render_as_string(hide_password=False),
        "REDIS_KEY_PREFIX": settings.redis_key_prefix,
        "SECRET_KEY": settings.secret_key.get_secret_value(),
        "MEDIA_DIRECTORY": str(settings.media_directory),
    }
    workers = [ApiWorker(environment), ApiWorker(environment)]
    try:
        await asyncio.gather(*(worker.start() for worker in workers))
        yield workers
    finally:
        for worker in workers:
            await worker.kill()
            worker.listener.close()


@pytest.fixture
async def sockets(workers, connect_socket, grower, representative, conversation_id):
    """The grower on the first worker and the representative on the second, both joined."""
    sockets = [
        await connect_socket(user, worker.url)
        for user, worker in zip((grower, representative), workers, strict=True)
    ]
    for recording_socket in sockets:
        await recording_socket.call("join", conversation_id)
    return sockets


async def test_messages_cross_between_workers_in_both_directions(sockets, conversation_id):
    messages = [await sender.send_message(conversationId=conversation_id) for sender in sockets]

    for recording_socket in sockets:
        events = await recording_socket.wait_for_events("message:new", 2)
        assert sorted(events, key=lambda message: message["sequence"]) == messages


async def test_disconnect_user_reaches_another_worker(runtime, sockets, grower):
    await runtime.realtime.disconnect_user(grower.id)

    await wait_until(lambda: not sockets[0].client.connected)
    assert sockets[1].client.connected


async def test_retry_after_a_restart_leaves_one_copy(
    workers, sockets, connect_socket, grower, conversation_id, fetch_texts
):
    payload = build_send_payload(text="Second")
    await sockets[0].client.emit("message:send", payload)
    await sockets[1].wait_for_events("message:new")
    await workers[0].kill()
    await workers[0].start()

    await (await connect_socket(grower, workers[0].url)).send_message(**payload)

    assert await fetch_texts(grower, conversation_id) == ["First", "Second"]


async def test_message_sent_while_redis_is_stopped_arrives_once(
    workers, sockets, redis_proxy, connect_socket, representative, conversation_id, fetch_texts
):
    redis_proxy.stop()
    await sockets[0].send_message(text="During the outage")

    await redis_proxy.start()
    # The worker closes its connections, which makes the app reconnect and fetch what it missed.
    await wait_until(lambda: not sockets[1].client.connected)
    reconnected_socket = await connect_socket(representative, workers[1].url)

    assert (await reconnected_socket.call("join", conversation_id))["unreadCount"] == 2
    assert await fetch_texts(representative, conversation_id) == ["First", "During the outage"]
