"""The real scheduler and ARQ worker, on a Redis that the test can restart."""

import asyncio

import pytest

from terrafolia.alerts.jobs import record_alerts
from terrafolia.background import run_scheduler, run_worker
from terrafolia.core.settings import Settings

POLL_INTERVAL_SECONDS = 0.1
TIMEOUT_SECONDS = 60


@pytest.fixture
async def start_process(settings, adapters, redis_process):
    redis_url = f"redis://127.0.0.1:{redis_process.port}"
    process_settings = Settings(**settings.model_dump() | {"redis_url": redis_url})
    tasks = []
    yield lambda run: tasks.append(asyncio.create_task(run(process_settings, adapters)))
    for task in tasks:
        task.cancel()
    await asyncio.wait(tasks)


async def wait_until_sent(run_sql, expected_count):
    for _ in range(int(TIMEOUT_SECONDS / POLL_INTERVAL_SECONDS)):
        if await run_sql("SELECT count(sent_at) FROM push_notification") == [expected_count]:
            return
        await asyncio.sleep(POLL_INTERVAL_SECONDS)
    pytest.fail(f"{expected_count} pushes were not sent within {TIMEOUT_SECONDS} s")


async def test_two_workers_push_a_published_item_once(
    start_process, create_subscriber, publish_news, run_sql, received_pushes
):
    user = await create_subscriber()
    await publish_news()

    for run in (run_worker, run_worker, run_scheduler):
        start_process(run)
    await wait_until_sent(run_sql, 1)

    assert [push["to"] for push in received_pushes] == [user.push_token]


async def test_a_redis_restart_loses_no_push_and_repeats_none(
    runtime, redis_process, start_process, create_subscriber, publish_news, run_sql, received_pushes
):
    await create_subscriber()
    await publish_news(id="before")
    start_process(run_worker)
    start_process(run_scheduler)
    await wait_until_sent(run_sql, 1)

    redis_process.stop()
    await publish_news(id="during")
    await record_alerts(runtime)
    redis_process.start()
    await wait_until_sent(run_sql, 2)

    assert [push["data"]["newsItemId"] for push in received_pushes] == ["before", "during"]
