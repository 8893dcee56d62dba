"""FastAPI dependencies that every router uses."""

from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends, Request
from sqlmodel.ext.asyncio.session import AsyncSession

from terrafolia.core.runtime import Runtime


async def get_runtime(request: Request) -> Runtime:
    runtime: Runtime = request.app.state.runtime
    return runtime


RuntimeDependency = Annotated[Runtime, Depends(get_runtime)]


async def get_session(request: Request, runtime: RuntimeDependency) -> AsyncIterator[AsyncSession]:
    """A GET route only reads, so it runs without a transaction."""
    is_read = request.method == "GET"
    open_session = runtime.open_autocommit_session if is_read else runtime.open_transaction
    async with open_session() as session:
        yield session


# scope="function" commits before the response is sent, so a success status means stored data.
SessionDependency = Annotated[AsyncSession, Depends(get_session, scope="function")]
