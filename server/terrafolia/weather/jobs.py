"""The scheduler's weather job."""

import logging
from collections import deque
from collections.abc import Sequence
from datetime import timedelta

from terrafolia.adapters.open_meteo import (
    OpenMeteoClient,
    WeatherSourceError,
    WeatherSourceThrottledError,
)
from terrafolia.core.jobs import Job
from terrafolia.core.runtime import Runtime
from terrafolia.weather.refresh import refresh_cells
from terrafolia.weather.storage import delete_unused_cells, list_outdated_cell_ids

logger = logging.getLogger(__name__)

# Together these refresh each cell hourly, and retry a failed one after ten minutes.
INTERVAL_SECONDS = 600
MAX_AGE = timedelta(minutes=55)
MAX_IDLE_TIME = timedelta(days=7)
BATCH_SIZE = 50
BATCH_TIMEOUT_SECONDS = 20
MAX_FAILED_REQUEST_COUNT = 20


async def refresh_weather(runtime: Runtime) -> None:
    async with runtime.open_transaction() as session:
        await delete_unused_cells(session, MAX_IDLE_TIME)
        cell_ids = await list_outdated_cell_ids(session, MAX_AGE)
    if runtime.adapters.weather is None:
        logger.warning("WEATHER_SOURCE_URL is not set, so weather is not refreshed")
        return
    await refresh_in_batches(runtime, runtime.adapters.weather, cell_ids)


async def refresh_in_batches(
    runtime: Runtime, source: OpenMeteoClient, cell_ids: Sequence[str]
) -> None:
    """One position can fail a whole request, so a failed batch is retried last, in halves."""
    batches = deque(
        cell_ids[start : start + BATCH_SIZE] for start in range(0, len(cell_ids), BATCH_SIZE)
    )
    failure_count = 0
    while batches and failure_count < MAX_FAILED_REQUEST_COUNT:
        batch = batches.popleft()
        try:
            await refresh_cells(runtime, source, batch, BATCH_TIMEOUT_SECONDS)
        except WeatherSourceError as error:
            logger.warning("Refreshing %d weather cells failed: %s", len(batch), error)
            if isinstance(error, WeatherSourceThrottledError):
                return
            failure_count += 1
            if middle := len(batch) // 2:
                batches.extend((batch[:middle], batch[middle:]))


REFRESH_WEATHER_JOB = Job(refresh_weather, INTERVAL_SECONDS)
