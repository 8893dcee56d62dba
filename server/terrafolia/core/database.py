"""Engine construction and the transaction boundary."""

from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager
from functools import partial

from sqlalchemy import URL, event, make_url
from sqlalchemy.exc import DisconnectionError
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine
from sqlalchemy.pool import ConnectionPoolEntry
from sqlmodel.ext.asyncio.session import AsyncSession

from terrafolia.core.connection import TimeoutConnection

AfterCommitCallback = Callable[[], Awaitable[None]]

AFTER_COMMIT_KEY = "after_commit_callbacks"
REQUEST_QUERY_TIMEOUT_SECONDS = 4
JOB_QUERY_TIMEOUT_SECONDS = 120


def build_driver_url(database_url: object) -> URL:
    """Select the psycopg driver for a plain `postgresql://` address."""
    return make_url(str(database_url)).set(drivername="postgresql+psycopg")


def reject_closed_connection(_adapter: object, entry: ConnectionPoolEntry, _proxy: object) -> None:
    """Make the pool reconnect after a server restart, without the round trip of `pool_pre_ping`."""
    connection = entry.driver_connection
    if connection is not None and connection.is_closed_by_server():
        raise DisconnectionError


def create_engine(
    database_url: object, query_timeout_seconds: float = JOB_QUERY_TIMEOUT_SECONDS
) -> AsyncEngine:
    url = build_driver_url(database_url)
    libpq_url = url.set(drivername="postgresql").render_as_string(hide_password=False)
    engine = create_async_engine(
        url,
        async_creator=partial(TimeoutConnection.open_connection, libpq_url, query_timeout_seconds),
        pool_size=10,
        max_overflow=5,
        pool_timeout=5,
        hide_parameters=True,
    )
    event.listen(engine.sync_engine, "checkout", reject_closed_connection)
    return engine


def run_after_commit(session: AsyncSession, callback: AfterCommitCallback) -> None:
    """Defer an emit or an enqueue until `session` commits. A rollback discards it."""
    session.info.setdefault(AFTER_COMMIT_KEY, []).append(callback)


@asynccontextmanager
async def open_transaction(engine: AsyncEngine) -> AsyncIterator[AsyncSession]:
    """Yield a session that commits on exit, or rolls back on an exception."""
    async with AsyncSession(engine, expire_on_commit=False) as session:
        yield session
        await session.commit()
    for callback in session.info.get(AFTER_COMMIT_KEY, []):
        await callback()
