"""The worker and scheduler processes."""

import asyncio
import logging
from typing import Any

from apscheduler.schedulers.asyncio import AsyncIOScheduler
from arq.connections import RedisSettings
from arq.worker import Function, Worker, func
from redis.exceptions import RedisError

from terrafolia.adapters.interfaces import Adapters
from terrafolia.alerts.jobs import ALERT_JOBS
from terrafolia.core.columns import get_current_time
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

# The ARQ worker runs these when a request enqueues them, and when the scheduler does.
WORKER_JOBS: list[Job] = [
    ASSIGN_PENDING_REQUESTS_JOB,
    PURGE_DELETED_CONVERSATIONS_JOB,
    PURGE_UNUSED_UPLOADS_JOB,
    *ALERT_JOBS,
    *PUSH_JOBS,
    DELIVER_MAIL_JOB,
]

# The scheduler process runs these itself.
SCHEDULER_JOBS: list[Job] = [REFRESH_WEATHER_JOB]


def create_worker_function(job: Job, runtime: Runtime) -> Function:
    async def run_job(ctx: dict[Any, Any], *args: object, **kwargs: object) -> None:
        await job.run(runtime)

    return func(run_job, name=job.name, keep_result=0)


async def run_worker(settings: Settings, adapters: Adapters) -> None:
    """Process jobs until cancelled. ARQ stops when Redis does, so it is restarted in a loop."""
    runtime = Runtime(settings, adapters)
    while True:
        worker = Worker(
            functions=[create_worker_function(job, runtime) for job in WORKER_JOBS],
            redis_settings=RedisSettings.from_dsn(str(settings.redis_url)),
            queue_name=get_queue_name(settings),
            handle_signals=False,
        )
        try:
            await worker.async_run()
        except (RedisError, OSError) as error:
            logger.warning("Redis unavailable, restarting the worker: %s", type(error).__name__)
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)


async def run_scheduler(settings: Settings, adapters: Adapters) -> None:
    """Start every job now and then at its interval, until cancelled."""
    runtime = Runtime(settings, adapters)
    scheduler = AsyncIOScheduler(job_defaults={"misfire_grace_time": None}, timezone="UTC")
    schedule = [
        *((job, runtime.job_queue.enqueue_job, job.name) for job in WORKER_JOBS),
        *((job, job.run, runtime) for job in SCHEDULER_JOBS),
    ]
    for job, function, argument in schedule:
        scheduler.add_job(
            function,
            "interval",
            args=[argument],
            name=job.name,
            seconds=job.interval_seconds,
            next_run_time=get_current_time(),
        )
    scheduler.start()
    try:
        await asyncio.Event().wait()
    finally:
        scheduler.shutdown(wait=False)
        await runtime.close()
