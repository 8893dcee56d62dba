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


async def get_session(runtime: RuntimeDependency) -> AsyncIterator[AsyncSession]:
    async with runtime.open_transaction() as session:
        yield session


# scope="function" commits before the response is sent, so a success status means stored data.
SessionDependency = Annotated[AsyncSession, Depends(get_session, scope="function")]
