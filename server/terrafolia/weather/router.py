from typing import Annotated

from fastapi import APIRouter, Query
from pydantic import AfterValidator

from terrafolia.core.dependencies import RuntimeDependency
from terrafolia.core.rate_limits import ClientAddress
from terrafolia.regions.cells import get_cell_centre
from terrafolia.weather.schemas import WeatherResponse
from terrafolia.weather.service import load_weather

router = APIRouter(tags=["weather"])


def validate_cell_id(cell_id: str) -> str:
    get_cell_centre(cell_id)
    return cell_id


@router.get("/weather")
async def get_weather(
    cell: Annotated[str, Query(description="A weatherCellId"), AfterValidator(validate_cell_id)],
    runtime: RuntimeDependency,
    client_address: ClientAddress,
) -> WeatherResponse:
    """Fails with 503 `weather_unavailable` or `weather_not_configured` if the cell has no data."""
    return await load_weather(runtime, cell, client_address)
