"""Reads child tables, grouped by their parent."""

from collections import defaultdict
from typing import Any

from sqlalchemy import Select
from sqlmodel.ext.asyncio.session import AsyncSession

from terrafolia.core.rows import fetch_rows


async def fetch_grouped_rows(
    session: AsyncSession, statement: Select[Any], key_column: str
) -> defaultdict[str, list[dict[str, Any]]]:
    """Group the rows of `statement` by `key_column`, keeping their order."""
    groups = defaultdict(list)
    for row in await fetch_rows(session, statement):
        groups[row[key_column]].append(dict(row))
    return groups


async def fetch_grouped_ids(
    session: AsyncSession, statement: Select[Any, Any]
) -> defaultdict[str, list[str]]:
    """Group the second column of `statement` by the first, sorted."""
    connection = await session.connection()
    groups = defaultdict(list)
    for owner_id, item_id in await connection.execute(
        statement.order_by(statement.selected_columns[1])
    ):
        groups[owner_id].append(item_id)
    return groups
