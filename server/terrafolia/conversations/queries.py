"""Reads conversations and messages. The number of queries does not depend on the row count."""

from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import ColumnElement, and_, func, tuple_
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from terrafolia.accounts.models import Role, UserAccount
from terrafolia.conversations.access import (
    IS_OPEN,
    build_participant_filter,
    get_accessible_conversation,
)
from terrafolia.conversations.models import Conversation, Message
from terrafolia.conversations.schemas import (
    ConversationPageResponse,
    ConversationResponse,
    MessagePageResponse,
    MessageResponse,
)
from terrafolia.core.pagination import CursorCodec, CursorTime
from terrafolia.core.rows import fetch_rows
from terrafolia.media.models import Media
from terrafolia.media.schemas import MediaResponse
from terrafolia.representatives.participants import load_participants

CURSOR_CODEC = CursorCodec(TypeAdapter(tuple[CursorTime, UUID]))


async def fetch_messages(
    session: AsyncSession, condition: ColumnElement[bool]
) -> list[MessageResponse]:
    """Return the messages that match `condition`, with their media, in ascending sequence."""
    rows = await fetch_rows(
        session, select(Message).where(condition).order_by(col(Message.sequence))
    )
    if not rows:
        return []
    media_by_message_id = defaultdict(list)
    statement = select(Media).join(Message).where(condition).order_by(col(Media.position))
    for media in await session.exec(statement):
        media_by_message_id[media.message_id].append(MediaResponse.from_row(media))
    return [MessageResponse(**row, media=media_by_message_id[row["id"]]) for row in rows]


async def describe_conversations(
    session: AsyncSession, user: UserAccount, rows: Sequence[tuple[Conversation, bool]]
) -> list[ConversationResponse]:
    conversations = [conversation for conversation, _is_open in rows]
    participants = await load_participants(session, conversations)
    is_last_message = tuple_(col(Message.conversation_id), col(Message.sequence)).in_(
        [(conversation.id, conversation.last_sequence) for conversation in conversations]
    )
    last_messages = {
        message.conversation_id: message
        for message in await fetch_messages(session, is_last_message)
    }
    return [
        ConversationResponse(
            id=conversation.id,
            grower=participants.growers[conversation.user_id],
            representative=participants.representatives.get(conversation.rep_id),
            is_awaiting_rep=conversation.is_awaiting_rep,
            is_open=is_open,
            region_id=conversation.region_id,
            region_name=participants.region_names.get(conversation.region_id),
            last_message=last_messages[conversation.id],
            last_message_at=conversation.last_message_at,
            unread_count=conversation.get_unread_count(user),
        )
        for conversation, is_open in rows
        # The grower's account can be deleted between the two queries.
        if conversation.user_id in participants.growers
    ]


async def get_conversation_page(
    session: AsyncSession, user: UserAccount, cursor: str | None, limit: int
) -> ConversationPageResponse:
    sort_columns = (col(Conversation.last_message_at), col(Conversation.id))
    statement = (
        select(Conversation, IS_OPEN)
        .where(build_participant_filter(user))
        .order_by(*(column.desc() for column in sort_columns))
        .limit(limit + 1)
    )
    if cursor is not None:
        statement = statement.where(tuple_(*sort_columns) < CURSOR_CODEC.decode(cursor))
    rows = (await session.exec(statement)).all()
    page = CURSOR_CODEC.build_page(rows, limit, lambda row: (row[0].last_message_at, row[0].id))
    unread_column = Conversation.unread_rep if user.role is Role.REP else Conversation.unread_user
    total = select(func.coalesce(func.sum(unread_column), 0)).where(build_participant_filter(user))
    return ConversationPageResponse(
        items=await describe_conversations(session, user, page.rows),
        next_cursor=page.next_cursor,
        total_unread_count=(await session.exec(total)).one(),
    )


async def get_message_page(
    session: AsyncSession, user: UserAccount, conversation_id: UUID, cursor: int | None, limit: int
) -> MessagePageResponse:
    """Return the `limit` messages before sequence `cursor`, or the latest ones without it."""
    conversation, _is_open = await get_accessible_conversation(session, user, conversation_id)
    last_sequence = conversation.last_sequence
    if cursor is not None:
        last_sequence = min(last_sequence, cursor - 1)
    first_sequence = max(1, last_sequence - limit + 1)
    is_on_page = and_(
        col(Message.conversation_id) == conversation_id,
        col(Message.sequence).between(first_sequence, last_sequence),
    )
    return MessagePageResponse(
        items=await fetch_messages(session, is_on_page),
        next_cursor=first_sequence if first_sequence > 1 else None,
    )
