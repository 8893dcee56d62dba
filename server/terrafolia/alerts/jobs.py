from terrafolia.alerts.recording import list_alerting_items, record_item_alerts
from terrafolia.core.jobs import Job
from terrafolia.core.locks import try_advisory_lock
from terrafolia.core.runtime import Runtime
from terrafolia.push.queue import request_delivery


async def record_alerts(runtime: Runtime) -> None:
    async with runtime.open_transaction() as session:
        if not await try_advisory_lock(session, "alert_recording"):
            return
        for item in await list_alerting_items(session):
            await record_item_alerts(session, item)
        request_delivery(session, runtime.job_queue)


RECORD_ALERTS_JOB = Job(record_alerts, interval_seconds=15)
