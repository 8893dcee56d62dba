"""Records mail for the worker to send."""

from functools import partial

from sqlmodel import col, delete
from sqlmodel.ext.asyncio.session import AsyncSession

from terrafolia.core.database import run_after_commit
from terrafolia.core.runtime import Runtime
from terrafolia.mail.jobs import DELIVER_MAIL_JOB
from terrafolia.mail.models import PendingMail


async def queue_mail(runtime: Runtime, session: AsyncSession, mail: PendingMail) -> None:
    """Store `mail` in the caller's transaction, replacing the user's unsent mail of that kind."""
    await session.exec(
        delete(PendingMail).where(
            col(PendingMail.user_id) == mail.user_id, col(PendingMail.kind) == mail.kind
        )
    )
    session.add(mail)
    run_after_commit(session, partial(runtime.job_queue.enqueue_job, DELIVER_MAIL_JOB.name))
