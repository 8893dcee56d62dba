"""Reads Expo's receipts, which report what Apple and Google did with each push."""

import logging
from datetime import timedelta

from sqlalchemy import func
from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from terrafolia.adapters.expo_push import MAX_RECEIPTS_PER_REQUEST, ExpoPushClient
from terrafolia.push.delivery import schedule_retry
from terrafolia.push.models import PushNotification
from terrafolia.push.tokens import clear_push_tokens

logger = logging.getLogger(__name__)

RECEIPT_DELAY = timedelta(minutes=15)
# Expo keeps a receipt for 24 hours, and the alert limit counts over the same period.
SENT_PUSH_RETENTION = timedelta(hours=24)


async def check_receipt_batch(
    session: AsyncSession, client: ExpoPushClient, after_id: int
) -> int | None:
    """Process the next pushes whose id exceeds `after_id`. Return the last id, or None if done."""
    statement = (
        select(PushNotification)
        .where(
            col(PushNotification.id) > after_id,
            col(PushNotification.ticket_id).is_not(None),
            col(PushNotification.sent_at) <= func.now() - RECEIPT_DELAY,
        )
        .order_by(col(PushNotification.id))
        .limit(MAX_RECEIPTS_PER_REQUEST)
        .with_for_update(skip_locked=True)
    )
    pushes = (await session.exec(statement)).all()
    if not pushes:
        return None
    receipts = await client.fetch_receipts([str(push.ticket_id) for push in pushes])
    unregistered_tokens = []
    for push in pushes:
        receipt = receipts.get(str(push.ticket_id))
        if receipt is None:
            continue
        if receipt.is_device_unregistered:
            unregistered_tokens.append(str(push.push_token))
        elif receipt.is_rate_exceeded:
            push.sent_at = None
            schedule_retry(push)
        elif receipt.status == "error":
            logger.warning("Push %s was not delivered: %s", push.id, receipt.error_code)
        push.ticket_id = push.push_token = None
    await clear_push_tokens(session, unregistered_tokens)
    return pushes[-1].id


async def purge_sent_pushes(session: AsyncSession) -> None:
    cutoff = func.now() - SENT_PUSH_RETENTION
    await session.exec(delete(PushNotification).where(col(PushNotification.sent_at) < cutoff))
