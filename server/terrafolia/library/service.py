from sqlalchemy import func
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from terrafolia.core.rows import fetch_rows
from terrafolia.library.models import LibraryItem
from terrafolia.library.schemas import LibraryItemResponse

PUBLISHED_ITEMS_QUERY = (
    select(LibraryItem)
    .where(col(LibraryItem.published_at) <= func.now())
    .order_by(col(LibraryItem.published_at).desc(), col(LibraryItem.id))
)


async def fetch_library_items(session: AsyncSession) -> list[LibraryItemResponse]:
    return [LibraryItemResponse(**row) for row in await fetch_rows(session, PUBLISHED_ITEMS_QUERY)]
