"""Serves a cell's weather. Each step has its own transaction, so none spans a source request."""

import asyncio
import logging
from http import HTTPStatus

from limits import RateLimitItemPerHour

from terrafolia.adapters.open_meteo import WeatherSourceError
from terrafolia.core.errors import ApiError
from terrafolia.core.runtime import Runtime
from terrafolia.weather.claims import claim_cell, is_cell_claimed, release_claim
from terrafolia.weather.refresh import refresh_cells
from terrafolia.weather.schemas import WeatherResponse
from terrafolia.weather.storage import read_weather

logger = logging.getLogger(__name__)

NEW_CELL_LIMIT = RateLimitItemPerHour(60, namespace="new-weather-cell")
# Under CLAIM_LIFETIME and under the app's 15 s request timeout.
FIRST_FETCH_TIMEOUT_SECONDS = 8
CLAIM_POLL_INTERVAL_SECONDS = 0.1


async def load_weather(runtime: Runtime, cell_id: str, client_address: str) -> WeatherResponse:
    async with runtime.open_autocommit_session() as session:
        weather = await read_weather(session, cell_id)
    if weather is None:
        await fetch_new_cell(runtime, cell_id, client_address)
        async with runtime.open_autocommit_session() as session:
            weather = await read_weather(session, cell_id)
    if weather is None:
        raise ApiError(
            HTTPStatus.SERVICE_UNAVAILABLE,
            "weather_unavailable",
            "The weather source returned no data for this cell",
            {"Retry-After": "60"},
        )
    return weather


async def fetch_new_cell(runtime: Runtime, cell_id: str, client_address: str) -> None:
    """Fetch `cell_id`, or wait for the request that is already fetching it."""
    source = runtime.adapters.weather
    if source is None:
        raise ApiError(
            HTTPStatus.SERVICE_UNAVAILABLE,
            "weather_not_configured",
            "WEATHER_SOURCE_URL is not set on this server",
        )
    async with runtime.open_transaction() as session:
        has_claim = await claim_cell(session, cell_id)
    if not has_claim:
        await wait_until_unclaimed(runtime, cell_id)
        return
    try:
        await runtime.rate_limiter.enforce_limit(NEW_CELL_LIMIT, client_address)
        await refresh_cells(runtime, source, [cell_id], FIRST_FETCH_TIMEOUT_SECONDS)
    except WeatherSourceError as error:
        logger.warning("Fetching a new weather cell failed: %s", error)
    finally:
        async with runtime.open_transaction() as session:
            await release_claim(session, cell_id)


async def wait_until_unclaimed(runtime: Runtime, cell_id: str) -> None:
    while True:
        async with runtime.open_transaction() as session:
            if not await is_cell_claimed(session, cell_id):
                return
        await asyncio.sleep(CLAIM_POLL_INTERVAL_SECONDS)
