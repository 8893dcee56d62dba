"""Reads plain rows, which cost a fraction of ORM instances."""

from collections.abc import Sequence
from typing import Any

from sqlalchemy import ColumnElement, RowMapping, Select, func, select
from sqlalchemy.orm import Mapped
from sqlmodel.ext.asyncio.session import AsyncSession


async def fetch_rows(
    session: AsyncSession, statement: Select[*tuple[Any, ...]], **parameters: object
) -> Sequence[RowMapping]:
    """`parameters` are the `bindparam` values. Pending ORM changes are not flushed."""
    connection = await session.connection()
    return (await connection.execute(statement, parameters)).mappings().all()


def build_id_array(
    id_column: Mapped[str], condition: ColumnElement[bool], sort_column: Mapped[Any] | None = None
) -> ColumnElement[list[str]]:
    """A subquery for a child table's ids, which saves a query. The default order is by id."""
    order = id_column if sort_column is None else sort_column
    return func.array(select(id_column).where(condition).order_by(order).scalar_subquery())
