from collections import defaultdict
from collections.abc import Sequence
from http import HTTPStatus
from typing import Any, TypeVar

from pydantic import TypeAdapter
from sqlalchemy import func, tuple_
from sqlalchemy.orm import Mapped
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select, SelectOfScalar

from terrafolia.core.errors import ApiError
from terrafolia.core.pagination import CursorCodec, CursorTime
from terrafolia.core.schemas import Slug
from terrafolia.news.models import NewsItem, NewsItemCrop, NewsItemProduct
from terrafolia.news.schemas import NewsItemResponse, NewsPageResponse

DEFAULT_PAGE_SIZE = 20
NEWS_CURSORS = CursorCodec(TypeAdapter(tuple[CursorTime, Slug]))
IS_PUBLISHED = col(NewsItem.published_at) <= func.now()

NewsQuery = TypeVar("NewsQuery", SelectOfScalar[NewsItem], Select[NewsItem, Any])


def limit_to_page(statement: NewsQuery, cursor: str | None, limit: int) -> NewsQuery:
    if cursor is not None:
        sort_key = tuple_(col(NewsItem.published_at), col(NewsItem.id))
        statement = statement.where(sort_key < NEWS_CURSORS.decode(cursor))
    newest_first = col(NewsItem.published_at).desc(), col(NewsItem.id).desc()
    return statement.order_by(*newest_first).limit(limit + 1)


async def fetch_linked_ids(
    session: AsyncSession, item_column: Mapped[str], link_column: Mapped[str], item_ids: list[str]
) -> dict[str, list[str]]:
    """Return the values of `link_column` in a child table, by news item id."""
    statement = select(item_column, link_column).where(item_column.in_(item_ids))
    linked_ids = defaultdict(list)
    for item_id, linked_id in await session.exec(statement.order_by(link_column)):
        linked_ids[item_id].append(linked_id)
    return linked_ids


async def build_news_responses(
    session: AsyncSession, items: Sequence[NewsItem]
) -> list[NewsItemResponse]:
    item_ids = [item.id for item in items]
    crop_ids = await fetch_linked_ids(
        session, col(NewsItemCrop.news_item_id), col(NewsItemCrop.crop_id), item_ids
    )
    product_ids = await fetch_linked_ids(
        session, col(NewsItemProduct.news_item_id), col(NewsItemProduct.product_id), item_ids
    )
    return [
        NewsItemResponse(
            **item.model_dump(), crop_ids=crop_ids[item.id], product_ids=product_ids[item.id]
        )
        for item in items
    ]


async def fetch_news_page(
    session: AsyncSession, cursor: str | None, limit: int
) -> NewsPageResponse:
    statement = limit_to_page(select(NewsItem).where(IS_PUBLISHED), cursor, limit)
    rows = (await session.exec(statement)).all()
    page = NEWS_CURSORS.build_page(rows, limit, lambda item: (item.published_at, item.id))
    items = await build_news_responses(session, page.rows)
    return NewsPageResponse(items=items, next_cursor=page.next_cursor)


async def fetch_news_item(session: AsyncSession, news_item_id: str) -> NewsItemResponse:
    statement = select(NewsItem).where(IS_PUBLISHED, NewsItem.id == news_item_id)
    item = (await session.exec(statement)).first()
    if item is None:
        raise ApiError(
            HTTPStatus.NOT_FOUND,
            "news_item_not_found",
            f"No published news item has id {news_item_id}",
        )
    return (await build_news_responses(session, [item]))[0]
