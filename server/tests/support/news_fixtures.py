"""Fixtures that the news, alert and push tests share."""

import pytest
from sqlalchemy import text

from dev.server.fakes.push import FakeExpoPushService
from terrafolia.accounts.favourite_models import FavouriteCrop, FavouriteProduct
from terrafolia.alerts.jobs import record_alerts
from terrafolia.news.models import NewsItemCrop, NewsItemProduct
from terrafolia.push.jobs import deliver_pushes
from tests.support.catalogue_factories import build_crop, build_product
from tests.support.factories import build_user
from tests.support.news_factories import build_news_item, build_push_token


@pytest.fixture
def received_pushes():
    """The messages that reached a phone."""
    return []


@pytest.fixture
def push_service(received_pushes):
    async def record_message(message):
        received_pushes.append(message)

    return FakeExpoPushService(record_message)


@pytest.fixture
def run_sql(runtime):
    """Commit one statement, as psql does, and return the first column of its rows."""

    async def run(statement, **parameters):
        async with runtime.engine.begin() as connection:
            result = await connection.execute(text(statement), parameters)
            return result.scalars().all() if result.returns_rows else None

    return run


@pytest.fixture
async def news_subjects(insert_rows):
    await insert_rows(build_crop(id="olive"), build_crop(id="maize"), build_product(id="boron"))


@pytest.fixture
def create_subscriber(insert_rows, news_subjects):
    """A user with a push token and favourites."""

    async def create(crop_ids=("olive",), product_ids=(), **fields):
        user = build_user(**{"push_token": build_push_token()} | fields)
        await insert_rows(
            user,
            *(FavouriteCrop(user_id=user.id, crop_id=crop_id) for crop_id in crop_ids),
            *(FavouriteProduct(user_id=user.id, product_id=slug) for slug in product_ids),
        )
        return user

    return create


@pytest.fixture
def publish_news(insert_rows, news_subjects):
    async def publish(crop_ids=("olive",), product_ids=(), **fields):
        item = build_news_item(**fields)
        await insert_rows(
            item,
            *(NewsItemCrop(news_item_id=item.id, crop_id=crop_id) for crop_id in crop_ids),
            *(NewsItemProduct(news_item_id=item.id, product_id=slug) for slug in product_ids),
        )
        return item

    return publish


@pytest.fixture
def run_alert_jobs(runtime):
    async def run():
        await record_alerts(runtime)
        await deliver_pushes(runtime)

    return run
