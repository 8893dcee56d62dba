"""Marks messages as read."""

from functools import partial

from sqlalchemy import func
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from terrafolia.accounts.models import Role, UserAccount
from terrafolia.conversations.access import get_accessible_conversation
from terrafolia.conversations.models import Message
from terrafolia.conversations.schemas import ReadRequest, UnreadUpdateEvent
from terrafolia.core.database import run_after_commit
from terrafolia.realtime.server import Realtime, get_user_room


async def mark_as_read(
    session: AsyncSession, realtime: Realtime, reader: UserAccount, request: ReadRequest
) -> UnreadUpdateEvent:
    """Messages after `request.sequence` stay unread. A late, lower sequence changes nothing."""
    conversation, _is_open = await get_accessible_conversation(
        session, reader, request.conversation_id, lock=True
    )
    statement = select(func.count()).where(
        Message.conversation_id == conversation.id,
        Message.sequence > request.sequence,
        col(Message.sender_id).is_distinct_from(reader.id),
    )
    later_count = (await session.exec(statement)).one()
    if reader.role is Role.REP:
        unread_count = conversation.unread_rep = min(conversation.unread_rep, later_count)
    else:
        unread_count = conversation.unread_user = min(conversation.unread_user, later_count)
    event = UnreadUpdateEvent(
        conversation_id=conversation.id,
        unread_count=unread_count,
        last_sequence=conversation.last_sequence,
    )
    run_after_commit(
        session, partial(realtime.emit_event, "unread:update", event, get_user_room(reader.id))
    )
    return event
