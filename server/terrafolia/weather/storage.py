"""Reads and writes the weather tables."""

from collections.abc import Sequence
from datetime import timedelta
from zoneinfo import ZoneInfo

from sqlalchemy import bindparam
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from terrafolia.core.columns import get_current_time
from terrafolia.core.rows import fetch_rows
from terrafolia.weather.models import WeatherCell, WeatherDay
from terrafolia.weather.schemas import WeatherDayResponse, WeatherResponse

PAST_DAY_COUNT = 5
FORECAST_DAY_COUNT = 7
# `last_requested_at` is rewritten at most this often, so that nearly every request only reads.
USAGE_RESOLUTION = timedelta(hours=1)
CELL_DAYS_QUERY = (
    select(WeatherCell, WeatherDay)
    .join(WeatherDay)
    .where(WeatherCell.id == bindparam("cell_id"), col(WeatherCell.updated_at).is_not(None))
    .order_by(col(WeatherDay.date))
)


async def read_weather(session: AsyncSession, cell_id: str) -> WeatherResponse | None:
    """Return None until the cell has been fetched. A read counts as a use of the cell."""
    rows = await fetch_rows(session, CELL_DAYS_QUERY, cell_id=cell_id)
    if not rows:
        return None
    cell = rows[0]
    current_time = get_current_time()
    if current_time - cell["last_requested_at"] > USAGE_RESOLUTION:
        await session.exec(
            update(WeatherCell)
            .where(col(WeatherCell.id) == cell_id)
            .values(last_requested_at=current_time)
        )
    today = current_time.astimezone(ZoneInfo(cell["timezone"])).date()
    days = [
        WeatherDayResponse(**row)
        for row in rows
        if -PAST_DAY_COUNT <= (row["date"] - today).days < FORECAST_DAY_COUNT
    ]
    return WeatherResponse(updated_at=cell["updated_at"], timezone=cell["timezone"], days=days)


async def replace_weather(
    session: AsyncSession, weather_by_cell_id: dict[str, WeatherResponse]
) -> None:
    """Replace every stored day of the given cells, which also drops their old days."""
    # Sorted, so that concurrent writers lock the cells in the same order.
    cells = [
        {"id": cell_id, "timezone": weather.timezone, "updated_at": weather.updated_at}
        for cell_id, weather in sorted(weather_by_cell_id.items())
    ]
    statement = insert(WeatherCell).values(cells)
    changes = {name: statement.excluded[name] for name in ("timezone", "updated_at")}
    await session.exec(statement.on_conflict_do_update(index_elements=["id"], set_=changes))
    await session.exec(
        delete(WeatherDay).where(col(WeatherDay.region_cell_id).in_(weather_by_cell_id))
    )
    days = [day.model_dump() for weather in weather_by_cell_id.values() for day in weather.days]
    await session.exec(insert(WeatherDay), params=days)


async def list_outdated_cell_ids(session: AsyncSession, max_age: timedelta) -> Sequence[str]:
    statement = (
        select(WeatherCell.id)
        .where(col(WeatherCell.updated_at) < get_current_time() - max_age)
        .order_by(col(WeatherCell.updated_at), WeatherCell.id)
    )
    return (await session.exec(statement)).all()


async def delete_unused_cells(session: AsyncSession, max_idle_time: timedelta) -> None:
    is_unused = col(WeatherCell.last_requested_at) < get_current_time() - max_idle_time
    await session.exec(delete(WeatherCell).where(is_unused))
