"""Keeps what is derived from the catalogue until its revision changes."""

import asyncio
from collections.abc import Awaitable, Callable, Hashable, Sequence
from typing import Any, TypeVar

from fastapi import Request, Response
from pydantic import BaseModel
from sqlalchemy.ext.asyncio import AsyncEngine
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from terrafolia.catalogue.models import CatalogueRevision
from terrafolia.core.database import open_transaction
from terrafolia.core.responses import CachedBody

Value = TypeVar("Value")
Loader = Callable[[AsyncSession], Awaitable[Value]]

REVISION_QUERY = select(CatalogueRevision.revision)
EMPTY_BODY = CachedBody.from_items([])


class CatalogueCache:
    """Every read checks the revision, so a committed edit shows on the next request.

    The cache takes its own pool connections: call it before the caller's session runs a query.
    """

    def __init__(self, engine: AsyncEngine) -> None:
        self._autocommit_engine = engine.execution_options(isolation_level="AUTOCOMMIT")
        # A loader runs several queries, which must not see half of an edit.
        self._snapshot_engine = engine.execution_options(isolation_level="REPEATABLE READ")
        self._revision: int | None = None
        self._entries: dict[Hashable, asyncio.Task[Any]] = {}
        self._revision_lock = asyncio.Lock()
        self._queued_revision_query: asyncio.Task[int] | None = None

    async def get_revision(self) -> int:
        """Concurrent callers share one query, which always starts after their calls."""
        if self._queued_revision_query is None:
            self._queued_revision_query = asyncio.create_task(self._query_revision())
        return await asyncio.shield(self._queued_revision_query)

    async def get_value(self, key: Hashable, load: Loader[Value]) -> Value:
        """Return the result of `load`, which runs once per `key` and revision."""
        await self.get_revision()
        if key not in self._entries:
            self._entries[key] = asyncio.create_task(self._load_entry(self._entries, key, load))
        value: Value = await asyncio.shield(self._entries[key])
        return value

    async def build_response(
        self, request: Request, key: Hashable, load: Loader[Sequence[BaseModel]]
    ) -> Response:
        """Answer `request` with the JSON array that `load` returns, or with 304."""

        async def load_body(session: AsyncSession) -> CachedBody:
            items = await load(session)
            return await asyncio.to_thread(CachedBody.from_items, items) if items else EMPTY_BODY

        return (await self.get_value(key, load_body)).build_response(request)

    async def _query_revision(self) -> int:
        async with self._revision_lock:
            self._queued_revision_query = None
            async with self._autocommit_engine.connect() as connection:
                revision = (await connection.execute(REVISION_QUERY)).scalar_one()
            if revision != self._revision:
                self._revision, self._entries = revision, {}
            return revision

    async def _load_entry(
        self, entries: dict[Hashable, asyncio.Task[Any]], key: Hashable, load: Loader[Value]
    ) -> Value:
        """Failures and empty bodies are not kept, so unknown ids in queries cannot fill memory."""
        try:
            async with open_transaction(self._snapshot_engine) as session:
                value = await load(session)
        except BaseException:
            del entries[key]
            raise
        if value is EMPTY_BODY:
            del entries[key]
        return value
