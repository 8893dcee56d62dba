"""Engine construction and the transaction boundary."""

from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager

from sqlalchemy import URL, make_url
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine
from sqlmodel.ext.asyncio.session import AsyncSession

AfterCommitCallback = Callable[[], Awaitable[None]]

AFTER_COMMIT_KEY = "after_commit_callbacks"
CONNECT_TIMEOUT_SECONDS = 2


def build_driver_url(database_url: object) -> URL:
    """Select the psycopg driver for a plain `postgresql://` address."""
    return make_url(str(database_url)).set(drivername="postgresql+psycopg")


def create_engine(database_url: object) -> AsyncEngine:
    return create_async_engine(
        build_driver_url(database_url),
        pool_size=10,
        max_overflow=5,
        pool_timeout=5,
        pool_pre_ping=True,
        hide_parameters=True,
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS, "options": "-c timezone=UTC"},
    )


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
