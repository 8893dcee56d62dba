"""Who a news item alerts. Recording, listing and delivery all apply this one rule."""

from sqlalchemy import ColumnElement, SQLColumnExpression, and_, exists, or_
from sqlmodel import col

from terrafolia.accounts.favourite_models import FavouriteCrop, FavouriteProduct
from terrafolia.accounts.models import UserAccount
from terrafolia.news.models import NewsItem, NewsItemCrop, NewsItemProduct
from terrafolia.news.service import IS_PUBLISHED
from terrafolia.push.models import PushChannel, PushNotification


def build_audience_condition(
    news_item_id: SQLColumnExpression[str | None] | str,
) -> ColumnElement[bool]:
    """For a query over `user_account` and `news_item`: whether that item alerts that user.

    A constant `news_item_id` lets PostgreSQL hash the item's audience once for all users.
    """
    has_favourite_crop = exists().where(
        col(NewsItemCrop.news_item_id) == news_item_id,
        col(FavouriteCrop.crop_id) == NewsItemCrop.crop_id,
        col(FavouriteCrop.user_id) == UserAccount.id,
    )
    has_favourite_product = exists().where(
        col(NewsItemProduct.news_item_id) == news_item_id,
        col(FavouriteProduct.product_id) == NewsItemProduct.product_id,
        col(FavouriteProduct.user_id) == UserAccount.id,
    )
    return and_(
        col(NewsItem.id) == news_item_id,
        IS_PUBLISHED,
        or_(~col(NewsItem.is_marketing), col(UserAccount.marketing_consent)),
        or_(
            has_favourite_crop.correlate_except(NewsItemCrop, FavouriteCrop),
            has_favourite_product.correlate_except(NewsItemProduct, FavouriteProduct),
        ),
    )


# False for a queued alert whose item was withdrawn, or whose user has since opted out.
IS_ALERT_PUSH_CURRENT = or_(
    col(PushNotification.channel) != PushChannel.ALERTS,
    exists()
    .where(build_audience_condition(col(PushNotification.news_item_id)))
    .correlate_except(NewsItem),
)
