"""Mutual exclusion between processes."""

from sqlalchemy import func
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession


async def try_advisory_lock(session: AsyncSession, lock_name: str) -> bool:
    """Hold `lock_name` until the transaction ends. Return False when another holds it."""
    statement = select(func.pg_try_advisory_xact_lock(func.hashtextextended(lock_name, 0)))
    return bool((await session.exec(statement)).one())
