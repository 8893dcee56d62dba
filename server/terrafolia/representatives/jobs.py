from sqlalchemy import func
from sqlmodel import select

from terrafolia.core.jobs import Job
from terrafolia.core.runtime import Runtime


async def assign_pending_requests(runtime: Runtime) -> None:
    """Assign rows that were still uncommitted when an editor's change ran the trigger."""
    async with runtime.open_transaction() as session:
        await session.exec(select(func.assign_pending_requests()))


ASSIGN_PENDING_REQUESTS_JOB = Job(assign_pending_requests, interval_seconds=60)
