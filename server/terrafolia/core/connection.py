"""A PostgreSQL connection that fails when the server stops responding."""

from typing import Self, TypeVar

from psycopg import AsyncConnection, OperationalError
from psycopg.abc import PQGen
from psycopg.pq import TransactionStatus
from psycopg.rows import TupleRow
from typing_extensions import override

CONNECT_TIMEOUT_SECONDS = 2
POLL_INTERVAL_SECONDS = 0.1

Result = TypeVar("Result")


class TimeoutConnection(AsyncConnection[TupleRow]):
    """libpq has no read timeout, and a frozen server cannot enforce `statement_timeout`."""

    response_timeout_seconds: float | None = None

    @classmethod
    async def open_connection(cls, database_url: str, response_timeout_seconds: float) -> Self:
        connection = await cls.connect(
            database_url, connect_timeout=CONNECT_TIMEOUT_SECONDS, options="-c timezone=UTC"
        )
        connection.response_timeout_seconds = response_timeout_seconds
        return connection

    @override
    async def wait(
        self,
        gen: PQGen[Result],
        interval: float = POLL_INTERVAL_SECONDS,
        timeout: float | None = None,
    ) -> Result:
        try:
            return await super().wait(gen, interval, timeout or self.response_timeout_seconds)
        except OperationalError:
            # The statement is still in flight, so the pool must discard this connection.
            if self.pgconn.transaction_status == TransactionStatus.ACTIVE:
                await self.close()
            raise
