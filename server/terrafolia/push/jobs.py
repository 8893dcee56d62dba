import logging
from time import monotonic

from terrafolia.adapters.expo_push import PushServiceError
from terrafolia.core.jobs import Job
from terrafolia.core.runtime import Runtime
from terrafolia.push.delivery import deliver_next_batch
from terrafolia.push.receipts import check_receipt_batch, purge_sent_pushes

logger = logging.getLogger(__name__)

# ARQ cancels a job after 300 s, which would repeat the batch in flight. The next run continues.
MAX_DELIVERY_SECONDS = 240


async def deliver_pushes(runtime: Runtime) -> None:
    deadline = monotonic() + MAX_DELIVERY_SECONDS
    should_continue = True
    while should_continue and monotonic() < deadline:
        async with runtime.open_transaction() as session:
            should_continue = await deliver_next_batch(session, runtime.adapters.push)


async def check_push_receipts(runtime: Runtime) -> None:
    async with runtime.open_transaction() as session:
        await purge_sent_pushes(session)
    last_id: int | None = 0
    try:
        while last_id is not None:
            async with runtime.open_transaction() as session:
                last_id = await check_receipt_batch(session, runtime.adapters.push, last_id)
    except PushServiceError as error:
        logger.warning("Reading push receipts later: %s", error)


PUSH_JOBS = [
    Job(deliver_pushes, interval_seconds=10),
    Job(check_push_receipts, interval_seconds=300),
]
