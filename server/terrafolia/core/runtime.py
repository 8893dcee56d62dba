"""The connections and adapters that one process shares between requests, events and jobs."""

from contextlib import AbstractAsyncContextManager

from sqlmodel.ext.asyncio.session import AsyncSession

from terrafolia.adapters.interfaces import Adapters
from terrafolia.catalogue.cache import CatalogueCache
from terrafolia.core.database import JOB_QUERY_TIMEOUT_SECONDS, create_engine, open_transaction
from terrafolia.core.job_queue import JobQueue
from terrafolia.core.rate_limits import RateLimiter
from terrafolia.core.settings import Settings
from terrafolia.realtime.server import Realtime


class Runtime:
    def __init__(
        self,
        settings: Settings,
        adapters: Adapters,
        query_timeout_seconds: float = JOB_QUERY_TIMEOUT_SECONDS,
    ) -> None:
        self.settings = settings
        self.adapters = adapters
        self.engine = create_engine(settings.database_url, query_timeout_seconds)
        self.autocommit_engine = self.engine.execution_options(isolation_level="AUTOCOMMIT")
        self.catalogue_cache = CatalogueCache(self.engine)
        self.job_queue = JobQueue(settings)
        self.rate_limiter = RateLimiter(settings, self.job_queue.redis)
        self.realtime = Realtime(settings)

    def open_transaction(self) -> AbstractAsyncContextManager[AsyncSession]:
        return open_transaction(self.engine)

    def open_autocommit_session(self) -> AbstractAsyncContextManager[AsyncSession]:
        """For reads, which gain nothing from BEGIN and COMMIT at the READ COMMITTED level."""
        return open_transaction(self.autocommit_engine)

    async def close(self) -> None:
        await self.realtime.close()
        await self.job_queue.redis.aclose()
        await self.engine.dispose()
