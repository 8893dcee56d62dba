"""A user's alerts: those recorded for them that their favourites and consent still cover."""

from uuid import UUID

from sqlalchemy import and_, bindparam, func
from sqlmodel import col, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from terrafolia.accounts.models import UserAccount
from terrafolia.alerts.audience import build_audience_condition
from terrafolia.alerts.models import Alert
from terrafolia.alerts.schemas import AlertPageResponse, AlertResponse
from terrafolia.news.schemas import NewsItemResponse
from terrafolia.news.service import PUBLISHED_ITEMS_QUERY, fetch_news_rows

IS_VISIBLE = and_(
    col(Alert.user_id) == bindparam("user_id"),
    col(UserAccount.id) == Alert.user_id,
    build_audience_condition(col(Alert.news_item_id)),
)
ALERTS_QUERY = PUBLISHED_ITEMS_QUERY.add_columns(col(Alert.read_at)).where(IS_VISIBLE)
UNREAD_COUNT_QUERY = select(func.count()).where(IS_VISIBLE, col(Alert.read_at).is_(None))


async def fetch_alert_page(
    session: AsyncSession, user_id: UUID, cursor: str | None, limit: int
) -> AlertPageResponse:
    page = await fetch_news_rows(session, ALERTS_QUERY, cursor, limit, user_id=user_id)
    return AlertPageResponse(
        items=[
            AlertResponse(news_item=NewsItemResponse(**row), is_read=row["read_at"] is not None)
            for row in page.rows
        ],
        next_cursor=page.next_cursor,
        unread_count=(await session.exec(UNREAD_COUNT_QUERY, params={"user_id": user_id})).one(),
    )


async def mark_alerts_read(
    session: AsyncSession, user_id: UUID, news_item_id: str | None = None
) -> None:
    """Mark the alert for `news_item_id`, or every alert when it is None."""
    statement = update(Alert).where(col(Alert.user_id) == user_id, col(Alert.read_at).is_(None))
    if news_item_id is not None:
        statement = statement.where(col(Alert.news_item_id) == news_item_id)
    await session.exec(statement.values(read_at=func.now()))
