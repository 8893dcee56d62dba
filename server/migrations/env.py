"""Runs migrations against DATABASE_URL, or against the address that the caller passes."""

from alembic import context
from sqlalchemy import NullPool, create_engine

from terrafolia.core.database import build_driver_url
from terrafolia.core.settings import DatabaseSettings, load_settings
from terrafolia.tables import load_metadata

database_url = (
    context.config.attributes.get("database_url") or load_settings(DatabaseSettings).database_url
)

with create_engine(build_driver_url(database_url), poolclass=NullPool).connect() as connection:
    context.configure(connection=connection, target_metadata=load_metadata())
    with context.begin_transaction():
        context.run_migrations()
