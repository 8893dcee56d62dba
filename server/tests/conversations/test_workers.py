"""Two uvicorn processes on the production entry point, sharing PostgreSQL and Redis."""

import asyncio

import pytest

from tests.support.conversation_factories import build_send_payload, wait_until
from tests.support.processes import ApiWorker, build_environment
from tests.support.tcp_proxy import TcpProxy


@pytest.fixture
async def redis_proxy(settings):
    proxy = TcpProxy(settings.redis_url.host, settings.redis_url.port)
    await proxy.start()
    yield proxy
    proxy.stop()


@pytest.fixture
async def workers(app, settings, redis_proxy):
    environment = build_environment(settings, REDIS_URL=redis_proxy.rewrite_url(settings.redis_url))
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
