"""Fixtures on a real PostgreSQL and Redis. Each pytest process gets its own database."""

import gc
import os
import secrets

import pytest
from httpx import ASGITransport, AsyncClient
from redis import Redis

from terrafolia.accounts.tokens import issue_session_token
from terrafolia.adapters.disk_storage import DiskStorage
from terrafolia.adapters.expo_push import ExpoPushClient
from terrafolia.adapters.interfaces import Adapters
from terrafolia.application import create_app
from terrafolia.core import provisioning
from terrafolia.core.settings import Settings
from terrafolia.tables import load_metadata
from tests.support.mail import RecordingMailSender

pytest_plugins = [
    "tests.support.conversation_fixtures",
    "tests.support.news_fixtures",
    "tests.support.process_fixtures",
    "tests.support.weather_fixtures",
]

DATABASE_URL = os.environ.get("DATABASE_URL", "postgresql://postgres@localhost:5432/terrafolia")
REDIS_URL = os.environ.get("REDIS_URL", "redis://localhost:6379")
TABLES_FILLED_BY_MIGRATIONS = {"nutrient", "catalogue_revision"}
DELETE_ALL_ROWS = ";".join(
    f'DELETE FROM "{table.name}"'
    for table in reversed(load_metadata().sorted_tables)
    if table.name not in TABLES_FILLED_BY_MIGRATIONS
)


def pytest_collection_finish():
    """Otherwise each full garbage collection rescans every imported module."""
    gc.freeze()


@pytest.fixture(scope="session")
def database_url():
    url = provisioning.replace_database_name(
        DATABASE_URL, f"terrafolia_test_{secrets.token_hex(4)}"
    )
    provisioning.create_database_if_missing(url)
    try:
        provisioning.migrate_database(url)
        yield url
    finally:
        provisioning.drop_database(url)


@pytest.fixture
def settings(database_url, tmp_path):
    key_prefix = f"terrafolia-test-{secrets.token_hex(4)}"
    yield Settings(
        database_url=database_url,
        redis_url=REDIS_URL,
        redis_key_prefix=key_prefix,
        secret_key=secrets.token_hex(32),
        media_directory=tmp_path / "media",
    )
    with Redis.from_url(REDIS_URL) as redis:
        for key in redis.scan_iter(f"*{key_prefix}*", count=1000):
            redis.delete(key)


@pytest.fixture
def adapters(settings, push_service, weather_client):
    return Adapters(
        storage=DiskStorage(settings.media_directory),
        push=ExpoPushClient(None, push_service),
        mail=RecordingMailSender(),
        weather=weather_client,
    )


@pytest.fixture
async def app(settings, adapters):
    """The application on empty tables."""
    app = create_app(settings, adapters)
    async with app.state.runtime.engine.begin() as connection:
        await connection.exec_driver_sql(DELETE_ALL_ROWS)
    yield app
    await app.state.runtime.close()


@pytest.fixture
def runtime(app):
    return app.state.runtime


@pytest.fixture
async def client(app):
    async with AsyncClient(transport=ASGITransport(app), base_url="http://test/api/v1") as client:
        yield client


@pytest.fixture
def insert_rows(runtime):
    """Commit rows in the order given and return the last."""

    async def insert(*rows):
        async with runtime.open_transaction() as session:
            for row in rows:
                session.add(row)
                await session.flush()
        return rows[-1]

    return insert


@pytest.fixture
def build_auth_headers(settings):
    return lambda user: {"Authorization": f"Bearer {issue_session_token(settings, user)}"}
