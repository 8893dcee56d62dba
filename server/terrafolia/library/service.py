from sqlalchemy import func
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from terrafolia.library.models import LibraryItem
from terrafolia.library.schemas import LibraryItemResponse


async def fetch_library_items(session: AsyncSession) -> list[LibraryItemResponse]:
    statement = (
        select(LibraryItem)
        .where(col(LibraryItem.published_at) <= func.now())
        .order_by(col(LibraryItem.published_at).desc(), col(LibraryItem.id))
    )
    return [LibraryItemResponse.model_validate(item) for item in await session.exec(statement)]
