"""Copies weather from the source to the database."""

import asyncio
import logging
from collections.abc import Sequence

from terrafolia.adapters.open_meteo import HourlyForecast, OpenMeteoClient
from terrafolia.core.columns import get_current_time
from terrafolia.core.runtime import Runtime
from terrafolia.regions.cells import get_cell_centre
from terrafolia.weather.aggregation import aggregate_days
from terrafolia.weather.schemas import WeatherResponse
from terrafolia.weather.storage import replace_weather

logger = logging.getLogger(__name__)


def build_weather_by_cell_id(
    cell_ids: Sequence[str], forecasts: Sequence[HourlyForecast | None]
) -> dict[str, WeatherResponse]:
    """Omit each cell whose forecast is malformed or has no complete day."""
    current_time = get_current_time()
    return {
        cell_id: WeatherResponse(updated_at=current_time, timezone=forecast.timezone.key, days=days)
        for cell_id, forecast in zip(cell_ids, forecasts, strict=True)
        if forecast and (days := aggregate_days(cell_id, forecast, current_time))
    }


async def refresh_cells(
    runtime: Runtime, source: OpenMeteoClient, cell_ids: Sequence[str], timeout_seconds: float
) -> None:
    """Fetch `cell_ids` in one request. A cell without usable data keeps its stored rows.

    Raises WeatherSourceError when the request fails as a whole.
    """
    centres = [get_cell_centre(cell_id) for cell_id in cell_ids]
    forecasts = await source.fetch_forecasts(centres, timeout_seconds)
    weather_by_cell_id = await asyncio.to_thread(build_weather_by_cell_id, cell_ids, forecasts)
    if unusable_count := len(cell_ids) - len(weather_by_cell_id):
        logger.warning("Unusable weather data for %d of %d cells", unusable_count, len(cell_ids))
    if weather_by_cell_id:
        async with runtime.open_transaction() as session:
            await replace_weather(session, weather_by_cell_id)
