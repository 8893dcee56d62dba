import asyncio

from terrafolia.alerts.jobs import record_alerts
from terrafolia.background import run_scheduler, run_worker
from terrafolia.push.jobs import deliver_pushes

TIMEOUT_SECONDS = 60


async def test_the_scheduler_and_worker_push_a_published_item(
    settings, adapters, create_subscriber, publish_news, run_sql, received_pushes
):
    user = await create_subscriber()
    await publish_news()

    tasks = [asyncio.create_task(run(settings, adapters)) for run in (run_worker, run_scheduler)]
    try:
        for _ in range(TIMEOUT_SECONDS * 10):
            if await run_sql("SELECT id FROM push_notification WHERE sent_at IS NOT NULL"):
                break
            await asyncio.sleep(0.1)
    finally:
        for task in tasks:
            task.cancel()
        await asyncio.wait(tasks)

    assert [push["to"] for push in received_pushes] == [user.push_token]


async def test_losing_the_redis_queue_loses_no_push(
    runtime, create_subscriber, publish_news, received_pushes
):
    await create_subscriber()
    await publish_news()
    await record_alerts(runtime)

    await runtime.job_queue.redis.delete(runtime.job_queue.queue_name)
    await deliver_pushes(runtime)

    assert len(received_pushes) == 1
