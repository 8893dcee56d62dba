"""A PostgreSQL connection that fails when the server stops responding."""

import select
from typing import Self, TypeVar

from psycopg import AsyncConnection, OperationalError
from psycopg.abc import PQGen
from psycopg.pq import TransactionStatus
from psycopg.rows import TupleRow
from typing_extensions import override

CONNECT_TIMEOUT_SECONDS = 2
# Keeps a firewall from silently dropping an idle pool connection.
KEEPALIVE_IDLE_SECONDS = 60
POLL_INTERVAL_SECONDS = 0.1

Result = TypeVar("Result")


class TimeoutConnection(AsyncConnection[TupleRow]):
    """libpq has no read timeout, and a frozen server cannot enforce `statement_timeout`."""

    response_timeout_seconds: float | None = None

    @classmethod
    async def open_connection(cls, database_url: str, response_timeout_seconds: float) -> Self:
        connection = await cls.connect(
            database_url,
            connect_timeout=CONNECT_TIMEOUT_SECONDS,
            keepalives_idle=KEEPALIVE_IDLE_SECONDS,
            options="-c timezone=UTC",
        )
        connection.response_timeout_seconds = response_timeout_seconds
        return connection

    def is_closed_by_server(self) -> bool:
        """For an idle connection, whose socket is readable only once the server has closed it."""
        poller = select.poll()
        poller.register(self.fileno(), select.POLLIN)
        return bool(poller.poll(0))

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
