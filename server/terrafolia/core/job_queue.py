"""Wakes the ARQ worker.

Pending work is recorded in PostgreSQL and every job also runs on a schedule, so an enqueue that
Redis drops only delays the work.
"""

import logging

from arq import ArqRedis
from redis.exceptions import RedisError

from terrafolia.core.settings import Settings

logger = logging.getLogger(__name__)

REDIS_TIMEOUT_SECONDS = 0.5


def get_queue_name(settings: Settings) -> str:
    return f"{settings.redis_key_prefix}:jobs"


class JobQueue:
    def __init__(self, settings: Settings) -> None:
        self.queue_name = get_queue_name(settings)
        self.redis: ArqRedis = ArqRedis.from_url(
            str(settings.redis_url),
            socket_timeout=REDIS_TIMEOUT_SECONDS,
            socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
        )

    async def enqueue_job(self, job_name: str) -> None:
        try:
            await self.redis.enqueue_job(job_name, _queue_name=self.queue_name)
        except RedisError as error:
            logger.warning("Could not enqueue job %s: %s", job_name, type(error).__name__)
