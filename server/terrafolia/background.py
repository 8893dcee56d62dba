"""The worker and scheduler processes."""

import asyncio
import logging
from collections.abc import Awaitable, Callable, Iterable
from functools import partial
from typing import Any

from apscheduler.schedulers.asyncio import AsyncIOScheduler
from arq import ArqRedis
from arq.worker import Function, Worker, func
from redis.exceptions import RedisError

from terrafolia.adapters.interfaces import Adapters
from terrafolia.alerts.jobs import RECORD_ALERTS_JOB
from terrafolia.core.columns import get_current_time
from terrafolia.core.errors import DATABASE_UNAVAILABLE_ERRORS
from terrafolia.core.job_queue import get_queue_name
from terrafolia.core.jobs import Job
from terrafolia.core.runtime import Runtime
from terrafolia.core.settings import Settings
from terrafolia.mail.jobs import DELIVER_MAIL_JOB
from terrafolia.media.jobs import PURGE_DELETED_CONVERSATIONS_JOB, PURGE_UNUSED_UPLOADS_JOB
from terrafolia.push.jobs import PUSH_JOBS
from terrafolia.representatives.jobs import ASSIGN_PENDING_REQUESTS_JOB
from terrafolia.weather.jobs import REFRESH_WEATHER_JOB

logger = logging.getLogger(__name__)

RECONNECT_DELAY_SECONDS = 2
WORKER_REDIS_TIMEOUT_SECONDS = 5
DRAIN_TIMEOUT_SECONDS = 15
CANCEL_INTERVAL_SECONDS = 0.1

# The ARQ worker runs these when a request enqueues them, and when the scheduler does.
WORKER_JOBS: list[Job] = [
    ASSIGN_PENDING_REQUESTS_JOB,
    PURGE_DELETED_CONVERSATIONS_JOB,
    PURGE_UNUSED_UPLOADS_JOB,
    RECORD_ALERTS_JOB,
    *PUSH_JOBS,
    DELIVER_MAIL_JOB,
]

# The scheduler process runs these itself.
SCHEDULER_JOBS: list[Job] = [REFRESH_WEATHER_JOB]


async def run_job(job: Job, runtime: Runtime) -> None:
    """Every job runs again at its interval, so a failure is only logged."""
    try:
        await job.run(runtime)
    except DATABASE_UNAVAILABLE_ERRORS as error:
        logger.error("Database unavailable in job %s: %s", job.name, type(error).__name__)
    except Exception:
        logger.exception("Job %s failed", job.name)


def create_worker_function(job: Job, runtime: Runtime) -> Function:
    async def handle_job(ctx: dict[Any, Any], *args: object, **kwargs: object) -> None:
        await run_job(job, runtime)

    return func(handle_job, name=job.name, keep_result=0)


async def drain_jobs(running_tasks: Iterable[asyncio.Task[Any]]) -> None:
    """Let running jobs finish, because one interrupted after a send would repeat that send."""
    if tasks := list(running_tasks):
        await asyncio.wait(tasks, timeout=DRAIN_TIMEOUT_SECONDS)
        for task in tasks:
            task.cancel()
        await asyncio.gather(*tasks, return_exceptions=True)


async def cancel_task(task: asyncio.Task[None]) -> None:
    """Repeat the request: redis-py uses `asyncio.wait_for`, which in Python 3.11 can drop one."""
    while task.cancel():
        await asyncio.wait([task], timeout=CANCEL_INTERVAL_SECONDS)


async def run_worker(settings: Settings, adapters: Adapters) -> None:
    """Process jobs until cancelled. ARQ stops when Redis does, so it is restarted in a loop."""
    runtime = Runtime(settings, adapters)
    redis = ArqRedis.from_url(str(settings.redis_url), socket_timeout=WORKER_REDIS_TIMEOUT_SECONDS)
    try:
        while True:
            worker = Worker(
                functions=[create_worker_function(job, runtime) for job in WORKER_JOBS],
                redis_pool=redis,
                queue_name=get_queue_name(settings),
                handle_signals=False,
            )
            polling_task = asyncio.create_task(worker.async_run())
            try:
                await asyncio.shield(polling_task)
            except (RedisError, OSError) as error:
                logger.warning("Redis unavailable, restarting the worker: %s", type(error).__name__)
            finally:
                await cancel_task(polling_task)
                await drain_jobs(worker.tasks.values())
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)
    finally:
        await redis.aclose()
        await runtime.close()


async def run_scheduler(settings: Settings, adapters: Adapters) -> None:
    """Start every job now and then at its interval, until cancelled."""
    runtime = Runtime(settings, adapters)
    scheduler = AsyncIOScheduler(job_defaults={"misfire_grace_time": None}, timezone="UTC")
    running_tasks: set[asyncio.Task[Any]] = set()

    async def run_tracked(function: Callable[[], Awaitable[None]]) -> None:
        if task := asyncio.current_task():
            running_tasks.add(task)
            task.add_done_callback(running_tasks.discard)
        await function()

    schedule = [
        *((job, partial(runtime.job_queue.enqueue_job, job.name)) for job in WORKER_JOBS),
        *((job, partial(run_job, job, runtime)) for job in SCHEDULER_JOBS),
    ]
    for job, function in schedule:
        scheduler.add_job(
            run_tracked,
            "interval",
            args=[function],
            name=job.name,
            seconds=job.interval_seconds,
            next_run_time=get_current_time(),
        )
    scheduler.start()
    try:
        await asyncio.Event().wait()
    finally:
        scheduler.pause()
        await drain_jobs(running_tasks)
        scheduler.shutdown(wait=False)
        await runtime.close()
