"""A user's alerts: those recorded for them that their favourites and consent still cover."""

from uuid import UUID

from sqlalchemy import ColumnElement, and_, func
from sqlmodel import col, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from terrafolia.accounts.models import UserAccount
from terrafolia.alerts.audience import build_audience_condition
from terrafolia.alerts.models import Alert
from terrafolia.alerts.schemas import AlertPageResponse, AlertResponse
from terrafolia.news.models import NewsItem
from terrafolia.news.service import NEWS_CURSORS, build_news_responses, limit_to_page

# Built once, because constructing the subqueries is slow.
IS_IN_AUDIENCE = build_audience_condition(col(Alert.news_item_id))


def build_visibility_condition(user_id: UUID) -> ColumnElement[bool]:
    return and_(
        col(Alert.user_id) == user_id,
        col(UserAccount.id) == Alert.user_id,
        IS_IN_AUDIENCE,
    )


async def count_unread_alerts(session: AsyncSession, user_id: UUID) -> int:
    statement = select(func.count()).where(
        build_visibility_condition(user_id), col(Alert.read_at).is_(None)
    )
    return (await session.exec(statement)).one()


async def fetch_alert_page(
    session: AsyncSession, user_id: UUID, cursor: str | None, limit: int
) -> AlertPageResponse:
    statement = select(NewsItem, Alert).where(build_visibility_condition(user_id))
    rows = (await session.exec(limit_to_page(statement, cursor, limit))).all()
    page = NEWS_CURSORS.build_page(rows, limit, lambda row: (row[0].published_at, row[0].id))
    news_items = await build_news_responses(session, [item for item, _alert in page.rows])
    return AlertPageResponse(
        items=[
            AlertResponse(news_item=news_item, is_read=alert.read_at is not None)
            for news_item, (_item, alert) in zip(news_items, page.rows, strict=True)
        ],
        next_cursor=page.next_cursor,
        unread_count=await count_unread_alerts(session, user_id),
    )


async def mark_alerts_read(
    session: AsyncSession, user_id: UUID, news_item_id: str | None = None
) -> None:
    """Mark the alert for `news_item_id`, or every alert when it is None."""
    statement = update(Alert).where(col(Alert.user_id) == user_id, col(Alert.read_at).is_(None))
    if news_item_id is not None:
        statement = statement.where(col(Alert.news_item_id) == news_item_id)
    await session.exec(statement.values(read_at=func.now()))
