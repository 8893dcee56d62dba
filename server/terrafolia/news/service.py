from http import HTTPStatus
from typing import Any

from pydantic import TypeAdapter
from sqlalchemy import RowMapping, Select, func, select, tuple_
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from terrafolia.core.errors import ApiError
from terrafolia.core.pagination import CursorCodec, CursorTime, Page
from terrafolia.core.rows import build_id_array, fetch_rows
from terrafolia.core.schemas import Slug
from terrafolia.news.models import NewsItem, NewsItemCrop, NewsItemProduct
from terrafolia.news.schemas import NewsItemResponse, NewsPageResponse

DEFAULT_PAGE_SIZE = 20
CURSOR_CODEC = CursorCodec(TypeAdapter(tuple[CursorTime, Slug]))
IS_PUBLISHED = col(NewsItem.published_at) <= func.now()
CROP_IDS = build_id_array(col(NewsItemCrop.crop_id), col(NewsItemCrop.news_item_id) == NewsItem.id)
PRODUCT_IDS = build_id_array(
    col(NewsItemProduct.product_id), col(NewsItemProduct.news_item_id) == NewsItem.id
)
PUBLISHED_ITEMS_QUERY = (
    select(NewsItem, CROP_IDS.label("crop_ids"), PRODUCT_IDS.label("product_ids"))
    .where(IS_PUBLISHED)
    .order_by(col(NewsItem.published_at).desc(), col(NewsItem.id).desc())
)


async def fetch_news_rows(
    session: AsyncSession,
    statement: Select[*tuple[Any, ...]],
    cursor: str | None,
    limit: int,
    **parameters: object,
) -> Page[RowMapping]:
    """Return one page of `statement`, which is PUBLISHED_ITEMS_QUERY or extends it."""
    if cursor is not None:
        sort_key = tuple_(col(NewsItem.published_at), col(NewsItem.id))
        statement = statement.where(sort_key < CURSOR_CODEC.decode(cursor))
    rows = await fetch_rows(session, statement.limit(limit + 1), **parameters)
    return CURSOR_CODEC.build_page(rows, limit, lambda row: (row["published_at"], row["id"]))


async def fetch_news_page(
    session: AsyncSession, cursor: str | None, limit: int
) -> NewsPageResponse:
    page = await fetch_news_rows(session, PUBLISHED_ITEMS_QUERY, cursor, limit)
    items = [NewsItemResponse(**row) for row in page.rows]
    return NewsPageResponse(items=items, next_cursor=page.next_cursor)


async def fetch_news_item(session: AsyncSession, news_item_id: str) -> NewsItemResponse:
    rows = await fetch_rows(session, PUBLISHED_ITEMS_QUERY.where(col(NewsItem.id) == news_item_id))
    if not rows:
        raise ApiError(
            HTTPStatus.NOT_FOUND,
            "news_item_not_found",
            f"No published news item has id {news_item_id}",
        )
    return NewsItemResponse(**rows[0])
