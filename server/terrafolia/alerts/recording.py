"""Records alerts and queues their pushes, entirely inside PostgreSQL.

Editors insert an item and its crops in separate statements, and no handler sees either. So every
item inside the alert window is evaluated on every run, and only the missing alerts are added.
"""

from collections.abc import Sequence
from datetime import timedelta

import sqlmodel
from sqlalchemy import CTE, ColumnElement, case, except_, func, literal, or_, select, true
from sqlalchemy.dialects.postgresql import JSONB, insert
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from terrafolia.accounts.models import UserAccount
from terrafolia.alerts.audience import build_audience_condition
from terrafolia.alerts.models import Alert
from terrafolia.core.languages import Language, LanguageMap, select_translation
from terrafolia.news.models import NewsItem
from terrafolia.news.service import IS_PUBLISHED
from terrafolia.push.delivery import MAX_BODY_LENGTH, MAX_TITLE_LENGTH, truncate_text
from terrafolia.push.models import PushChannel, PushNotification

ALERT_WINDOW = timedelta(hours=24)
LIMIT_PERIOD = timedelta(hours=24)
MAX_PUSHES_PER_PERIOD = 3


async def list_alerting_items(session: AsyncSession) -> Sequence[NewsItem]:
    """Recommendations come first, so that they win when the limit leaves room for only some."""
    statement = (
        sqlmodel.select(NewsItem)
        .where(IS_PUBLISHED, col(NewsItem.published_at) > func.now() - ALERT_WINDOW)
        .order_by(
            col(NewsItem.is_recommendation_alert).desc(),
            col(NewsItem.published_at),
            col(NewsItem.id),
        )
    )
    return (await session.exec(statement)).all()


def build_alert_insert(news_item_id: str) -> CTE:
    """Insert the missing alerts of one item and return their `user_id`."""
    audience = select(col(UserAccount.id), col(NewsItem.id)).join_from(
        UserAccount, NewsItem, build_audience_condition(news_item_id)
    )
    recorded = select(col(Alert.user_id), col(Alert.news_item_id)).where(
        col(Alert.news_item_id) == news_item_id
    )
    return (
        insert(Alert)
        .from_select(["user_id", "news_item_id"], except_(audience, recorded))
        .returning(col(Alert.user_id))
        .cte("new_alert")
    )


def build_translation_case(language_map: LanguageMap, max_length: int) -> ColumnElement[str]:
    translations = {
        language: truncate_text(select_translation(language_map, language), max_length)
        for language in Language
    }
    return case(translations, value=col(UserAccount.language))


async def record_item_alerts(session: AsyncSession, item: NewsItem) -> None:
    """The caller holds the alert lock, so the count below cannot change under this statement."""
    users_at_limit = (
        select(col(PushNotification.user_id))
        .where(
            col(PushNotification.channel) == PushChannel.ALERTS,
            or_(
                col(PushNotification.sent_at).is_(None),
                col(PushNotification.sent_at) > func.now() - LIMIT_PERIOD,
            ),
        )
        .group_by(col(PushNotification.user_id))
        .having(func.count() >= MAX_PUSHES_PER_PERIOD)
    )
    # EXCEPT reads each table once, whatever the statistics say about a table that is growing.
    recipient_ids = except_(select(build_alert_insert(item.id).c.user_id), users_at_limit)
    values = {
        "user_id": col(UserAccount.id),
        "news_item_id": literal(item.id),
        "channel": literal(PushChannel.ALERTS.value),
        "title": build_translation_case(item.title, MAX_TITLE_LENGTH),
        "body": build_translation_case(item.body, MAX_BODY_LENGTH),
        "data": literal({"type": "news", "newsItemId": item.id}, JSONB),
        "is_bulk": true(),
        "expires_at": literal(item.published_at + ALERT_WINDOW),
    }
    pushes = select(*values.values()).where(
        col(UserAccount.id).in_(recipient_ids), col(UserAccount.push_token).is_not(None)
    )
    await session.exec(
        insert(PushNotification).from_select(list(values), pushes, include_defaults=False)
    )
