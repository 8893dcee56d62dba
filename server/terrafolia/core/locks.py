"""Mutual exclusion between processes. Each lock is held until the transaction ends."""

from sqlalchemy import ColumnElement, func
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession


def build_lock_key(lock_name: str) -> ColumnElement[int]:
    return func.hashtextextended(lock_name, 0)


async def acquire_advisory_lock(session: AsyncSession, lock_name: str) -> None:
    await session.exec(select(func.pg_advisory_xact_lock(build_lock_key(lock_name))))


async def try_advisory_lock(session: AsyncSession, lock_name: str) -> bool:
    """Return False, without waiting, when another transaction holds `lock_name`."""
    statement = select(func.pg_try_advisory_xact_lock(build_lock_key(lock_name)))
    return bool((await session.exec(statement)).one())
