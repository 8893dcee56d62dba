"""Records a push in the caller's transaction. The worker delivers it after the commit."""

from datetime import timedelta
from functools import partial

from sqlmodel.ext.asyncio.session import AsyncSession

from terrafolia.accounts.models import UserAccount
from terrafolia.core.columns import get_current_time
from terrafolia.core.database import run_after_commit
from terrafolia.core.job_queue import JobQueue
from terrafolia.core.languages import LanguageMap, select_translation
from terrafolia.push.models import PushChannel, PushNotification

DELIVERY_JOB_NAME = "deliver_pushes"
PUSH_LIFETIME = timedelta(hours=24)


def request_delivery(session: AsyncSession, job_queue: JobQueue) -> None:
    run_after_commit(session, partial(job_queue.enqueue_job, DELIVERY_JOB_NAME))


def queue_push(
    session: AsyncSession,
    job_queue: JobQueue,
    recipient: UserAccount,
    *,
    channel: PushChannel,
    title: LanguageMap,
    body: LanguageMap,
    data: dict[str, str],
) -> None:
    """Queue a push in the language of `recipient`. Without a push token it does nothing."""
    if recipient.push_token is None:
        return
    session.add(
        PushNotification(
            user_id=recipient.id,
            channel=channel,
            title=select_translation(title, recipient.language),
            body=select_translation(body, recipient.language),
            data=data,
            expires_at=get_current_time() + PUSH_LIFETIME,
        )
    )
    request_delivery(session, job_queue)
