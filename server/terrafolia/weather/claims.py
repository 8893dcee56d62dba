"""The claim on a cell's first fetch: a `weather_cell` row whose `updated_at` is still NULL.

A committed row, unlike a lock, excludes other processes without holding a connection.
"""

from datetime import timedelta

from sqlalchemy import func
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from terrafolia.weather.models import WeatherCell

# The claim of a process that died can be taken over after this time.
CLAIM_LIFETIME = timedelta(seconds=12)

IS_CLAIM = col(WeatherCell.updated_at).is_(None)
IS_EXPIRED = col(WeatherCell.last_requested_at) < func.now() - CLAIM_LIFETIME


async def claim_cell(session: AsyncSession, cell_id: str) -> bool:
    """Return False when another request is fetching `cell_id` or has stored it."""
    statement = (
        insert(WeatherCell)
        .values(id=cell_id)
        .on_conflict_do_update(
            index_elements=["id"],
            set_={"last_requested_at": func.now()},
            where=IS_CLAIM & IS_EXPIRED,
        )
        .returning(col(WeatherCell.id))
    )
    return (await session.exec(statement)).first() is not None


async def is_cell_claimed(session: AsyncSession, cell_id: str) -> bool:
    statement = select(WeatherCell.id).where(WeatherCell.id == cell_id, IS_CLAIM, ~IS_EXPIRED)
    return (await session.exec(statement)).first() is not None


async def release_claim(session: AsyncSession, cell_id: str) -> None:
    """Does nothing when the fetch succeeded."""
    await session.exec(delete(WeatherCell).where(col(WeatherCell.id) == cell_id, IS_CLAIM))
