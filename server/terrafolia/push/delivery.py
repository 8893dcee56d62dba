"""Sends pending pushes to Expo, one batch per transaction.

A worker that dies between Expo's reply and the commit sends that batch again; it loses nothing.
"""

import logging
from asyncio import gather, sleep
from collections.abc import Sequence
from datetime import timedelta

from sqlalchemy import func, or_
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from terrafolia.accounts.models import UserAccount
from terrafolia.adapters.expo_push import (
    MAX_MESSAGES_PER_REQUEST,
    ExpoPushClient,
    PushMessage,
    PushRejectedError,
    PushResult,
    PushServiceError,
)
from terrafolia.alerts.audience import IS_ALERT_PUSH_CURRENT
from terrafolia.core.columns import get_current_time
from terrafolia.core.locks import try_advisory_lock
from terrafolia.push.models import PushNotification
from terrafolia.push.tokens import clear_push_tokens

logger = logging.getLogger(__name__)

# Expo allows 600 in any second: 500 at an even pace, plus one full batch at the window's edge.
MESSAGES_PER_SECOND = 500
# JSON needs at most 6 bytes a character, so these keep a message under Expo's 4,096 bytes.
MAX_TITLE_LENGTH = 120
MAX_BODY_LENGTH = 240
FIRST_RETRY_DELAY = timedelta(seconds=5)
MAX_RETRY_DELAY = timedelta(minutes=15)


def truncate_text(text: str, max_length: int) -> str:
    line = " ".join(text.split())
    return line if len(line) <= max_length else f"{line[: max_length - 1].rstrip()}…"


def build_message(push: PushNotification, token: str) -> PushMessage:
    return PushMessage(
        to=token,
        title=truncate_text(push.title, MAX_TITLE_LENGTH),
        body=truncate_text(push.body, MAX_BODY_LENGTH),
        data=push.data,
        channel_id=push.channel,
    )


def schedule_retry(push: PushNotification) -> None:
    multiplier = min(2**push.attempt_count, MAX_RETRY_DELAY / FIRST_RETRY_DELAY)
    push.retry_at = get_current_time() + FIRST_RETRY_DELAY * multiplier
    push.attempt_count += 1


async def claim_batch(session: AsyncSession) -> Sequence[tuple[PushNotification, str | None, bool]]:
    """Return due pushes, each with its user's present token and whether it is still valid."""
    statement = (
        select(
            PushNotification,
            col(UserAccount.push_token),
            (col(PushNotification.expires_at) > func.now()) & IS_ALERT_PUSH_CURRENT,
        )
        .join(UserAccount)
        .where(
            col(PushNotification.sent_at).is_(None),
            or_(
                col(PushNotification.retry_at).is_(None),
                col(PushNotification.retry_at) <= func.now(),
            ),
        )
        .order_by(col(PushNotification.is_bulk), col(PushNotification.id))
        .limit(MAX_MESSAGES_PER_REQUEST)
        .with_for_update(of=PushNotification, skip_locked=True)
    )
    return (await session.exec(statement)).all()


async def record_tickets(
    session: AsyncSession,
    batch: Sequence[tuple[PushNotification, str]],
    tickets: Sequence[PushResult],
) -> None:
    unregistered_tokens = []
    for (push, token), ticket in zip(batch, tickets, strict=True):
        if ticket.status == "ok":
            push.sent_at, push.ticket_id, push.push_token = get_current_time(), ticket.id, token
        elif ticket.is_rate_exceeded:
            schedule_retry(push)
        else:
            logger.warning("Expo refused push %s: %s", push.id, ticket.error_code)
            await session.delete(push)
            if ticket.is_device_unregistered:
                unregistered_tokens.append(token)
    await clear_push_tokens(session, unregistered_tokens)


async def send_batch(
    session: AsyncSession, client: ExpoPushClient, batch: Sequence[tuple[PushNotification, str]]
) -> bool:
    """Return False when the service is unavailable."""
    try:
        tickets = await client.send_messages([build_message(push, token) for push, token in batch])
    except PushRejectedError as error:
        logger.error("Discarding %d pushes: %s", len(batch), error)
        for push, _token in batch:
            await session.delete(push)
    except PushServiceError as error:
        logger.warning("Retrying %d pushes later: %s", len(batch), error)
        for push, _token in batch:
            schedule_retry(push)
        return False
    else:
        await record_tickets(session, batch, tickets)
    return True


async def deliver_next_batch(session: AsyncSession, client: ExpoPushClient) -> bool:
    """Return whether the caller should continue with another batch.

    The lock is held through the pause, so the rate holds with any number of workers.
    """
    if not await try_advisory_lock(session, "push_delivery"):
        return False
    claimed_rows = await claim_batch(session)
    batch = []
    for push, token, is_valid in claimed_rows:
        if token is not None and is_valid:
            batch.append((push, token))
        else:
            await session.delete(push)
    if not batch:
        return bool(claimed_rows)
    is_service_available, _ = await gather(
        send_batch(session, client, batch), sleep(len(batch) / MESSAGES_PER_SECOND)
    )
    return is_service_available
