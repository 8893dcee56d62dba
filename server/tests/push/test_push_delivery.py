import asyncio

import httpx
import pytest
from pydantic import SecretStr

from terrafolia.adapters.expo_push import ExpoPushClient
from terrafolia.core.locks import try_advisory_lock
from terrafolia.push import delivery
from terrafolia.push.jobs import deliver_pushes
from terrafolia.push.models import PushChannel
from terrafolia.push.queue import queue_push
from tests.support.factories import build_user
from tests.support.news_factories import build_push, build_push_token, get_time_ago


@pytest.fixture
async def user(insert_rows):
    return await insert_rows(build_user(push_token=build_push_token(), language="fr"))


def queue_message_push(session, runtime, user):
    queue_push(
        session,
        runtime.job_queue,
        user,
        channel=PushChannel.MESSAGES,
        title={"en": "New message", "fr": "Nouveau message"},
        body={"en": "Tap to read it."},
        data={"type": "message", "conversationId": "c"},
    )


async def test_a_queued_push_is_delivered_once(runtime, user, received_pushes):
    async with runtime.open_transaction() as session:
        queue_message_push(session, runtime, user)

    await deliver_pushes(runtime)
    await deliver_pushes(runtime)

    assert [(push["title"], push["channelId"]) for push in received_pushes] == [
        ("Nouveau message", "messages")
    ]


async def test_the_commit_enqueues_the_delivery_job(runtime, user):
    async with runtime.open_transaction() as session:
        queue_message_push(session, runtime, user)

    jobs = await runtime.job_queue.redis.queued_jobs(queue_name=runtime.job_queue.queue_name)

    assert [job.function for job in jobs] == [deliver_pushes.__name__]


async def test_a_push_does_not_reach_a_phone_that_changed_accounts(
    runtime, user, insert_rows, run_sql, received_pushes
):
    await insert_rows(build_push(user))
    await run_sql("UPDATE user_account SET push_token = NULL")
    await insert_rows(build_user(push_token=user.push_token))

    await deliver_pushes(runtime)

    assert received_pushes == []
    assert await run_sql("SELECT id FROM push_notification") == []


async def test_an_expired_push_is_discarded(runtime, user, insert_rows, received_pushes):
    await insert_rows(build_push(user, expires_at=get_time_ago(seconds=1)))

    await deliver_pushes(runtime)

    assert received_pushes == []


async def test_a_message_goes_before_older_bulk_pushes(runtime, user, insert_rows, received_pushes):
    await insert_rows(build_push(user, title="bulk", is_bulk=True), build_push(user, title="chat"))

    await deliver_pushes(runtime)

    assert [push["title"] for push in received_pushes] == ["chat", "bulk"]


@pytest.mark.parametrize("character", ["a", "é", "\U0001f33e", "\x01"])
async def test_long_text_is_truncated_to_fit_4096_bytes(
    runtime, user, insert_rows, received_pushes, character
):
    await insert_rows(build_push(user, title=character * 5000, body=character * 5000))

    await deliver_pushes(runtime)

    assert [push["body"] for push in received_pushes] == [f"{character * 239}…"]


async def test_batches_of_100_are_paced_under_600_a_second(
    runtime, user, insert_rows, received_pushes, monkeypatch
):
    pause_durations = []

    async def record_pause(duration_seconds):
        pause_durations.append(duration_seconds)

    monkeypatch.setattr(delivery, "sleep", record_pause)
    await insert_rows(*(build_push(user) for _ in range(250)))

    await deliver_pushes(runtime)

    assert len(received_pushes) == 250
    assert pause_durations == [0.2, 0.2, 0.1]


async def test_one_worker_sends_at_a_time(runtime, user, insert_rows, received_pushes):
    await insert_rows(build_push(user))

    async with runtime.open_transaction() as other_worker_session:
        await try_advisory_lock(other_worker_session, "push_delivery")
        await deliver_pushes(runtime)

    assert received_pushes == []


async def test_a_worker_stopped_during_a_request_loses_nothing(
    runtime, user, insert_rows, push_service, received_pushes, monkeypatch
):
    await insert_rows(build_push(user))
    request_started = asyncio.Event()

    async def block_request(_request):
        request_started.set()
        await asyncio.Event().wait()

    with monkeypatch.context() as patch:
        patch.setattr(push_service, "handle_async_request", block_request)
        job = asyncio.create_task(deliver_pushes(runtime))
        await request_started.wait()
        job.cancel()
        await asyncio.wait([job])
    await deliver_pushes(runtime)

    assert len(received_pushes) == 1


async def test_the_access_token_is_sent_as_a_bearer_header():
    requests = []

    def record_request(request):
        requests.append(request)
        return httpx.Response(200, json={"data": {}})

    await ExpoPushClient(SecretStr("abc"), httpx.MockTransport(record_request)).fetch_receipts([])

    assert requests[0].headers["Authorization"] == "Bearer abc"
