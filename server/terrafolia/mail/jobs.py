"""Delivers pending mail."""

import logging
from datetime import timedelta

from sqlmodel import col, delete, select

from terrafolia.accounts.models import UserAccount
from terrafolia.core.columns import get_current_time
from terrafolia.core.jobs import Job
from terrafolia.core.runtime import Runtime
from terrafolia.mail.models import PendingMail
from terrafolia.mail.rendering import render_mail
from terrafolia.mail.sender import MailRejectedError, MailUnavailableError

logger = logging.getLogger(__name__)

RETRY_DELAY = timedelta(minutes=1)


async def claim_next_mail(runtime: Runtime) -> tuple[PendingMail, UserAccount] | None:
    """Postpone the next due mail by RETRY_DELAY, which hides it from other workers meanwhile."""
    now = get_current_time()
    async with runtime.open_transaction() as session:
        result = await session.exec(
            select(PendingMail, UserAccount)
            .join(UserAccount)
            .where(PendingMail.next_attempt_at <= now, PendingMail.expires_at > now)
            .order_by(col(PendingMail.next_attempt_at))
            .limit(1)
            .with_for_update(of=PendingMail, skip_locked=True)
        )
        claim = result.first()
        if claim is None:
            return None
        pending_mail, user = claim
        pending_mail.next_attempt_at = now + RETRY_DELAY
        return pending_mail, user


async def deliver_pending_mail(runtime: Runtime) -> None:
    async with runtime.open_transaction() as session:
        await session.exec(
            delete(PendingMail).where(col(PendingMail.expires_at) <= get_current_time())
        )
    while claim := await claim_next_mail(runtime):
        pending_mail, user = claim
        mail = render_mail(pending_mail.kind, user, pending_mail.code)
        try:
            await runtime.adapters.mail.send_mail(mail)
        except MailUnavailableError as error:
            logger.warning("Mail %s is postponed: %s", pending_mail.id, error)
            return
        except MailRejectedError as error:
            logger.warning("Mail %s is dropped: %s", pending_mail.id, error)
        async with runtime.open_transaction() as session:
            await session.exec(delete(PendingMail).where(col(PendingMail.id) == pending_mail.id))


DELIVER_MAIL_JOB = Job(deliver_pending_mail, interval_seconds=30)
