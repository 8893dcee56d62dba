"""Creates, migrates and fills the development database: `python -m dev.server.prepare`."""

import asyncio
import sys

import psycopg
import typer
from redis import Redis
from redis.exceptions import RedisError
from sqlmodel import select

from dev.server.environment import create_development_adapters, load_development_settings
from dev.server.sample_accounts import load_sample_accounts
from dev.server.sample_catalogue import load_sample_catalogue
from dev.server.sample_conversations import load_sample_conversations
from terrafolia.core import provisioning
from terrafolia.core.runtime import Runtime
from terrafolia.core.settings import Settings
from terrafolia.regions.models import Region


def verify_services(settings: Settings) -> None:
    try:
        provisioning.connect_to_maintenance_database(str(settings.database_url)).close()
    except psycopg.OperationalError:
        sys.exit(
            "Cannot connect to PostgreSQL: start it, or set DATABASE_URL="
            "postgresql://USER:PASSWORD@HOST:5432/terrafolia"
        )
    try:
        Redis.from_url(str(settings.redis_url), socket_connect_timeout=2).ping()
    except RedisError:
        sys.exit("Cannot connect to Redis: start it, or set REDIS_URL=redis://HOST:6379")


async def load_samples_if_empty(settings: Settings) -> None:
    runtime = Runtime(settings, create_development_adapters(settings))
    async with runtime.open_transaction() as session:
        is_empty = (await session.exec(select(Region.id))).first() is None
        if is_empty:
            print("Loading the sample catalogue")
            await load_sample_catalogue(session, runtime.adapters.storage)
            await load_sample_accounts(session)
    if is_empty:
        await load_sample_conversations(runtime)
    await runtime.close()


def prepare_database(reset: bool = False) -> None:
    settings = load_development_settings()
    database_url = str(settings.database_url)
    verify_services(settings)
    if reset:
        provisioning.drop_database(database_url)
    provisioning.create_database_if_missing(database_url)
    provisioning.migrate_database(database_url)
    asyncio.run(load_samples_if_empty(settings))


if __name__ == "__main__":
    typer.run(prepare_database)
