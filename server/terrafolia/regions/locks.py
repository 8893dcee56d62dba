from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from terrafolia.regions.models import Region


async def lock_region(session: AsyncSession, region_id: str | None) -> bool:
    """Prevent the region's deletion until the commit. Return False when it does not exist.

    A deletion locks the region and then the rows that refer to it, so lock those afterwards.
    """
    if region_id is None:
        return False
    statement = select(Region.id).where(Region.id == region_id)
    result = await session.exec(statement.with_for_update(read=True, key_share=True))
    return result.first() is not None
