"""Chooses the conversation that stores a message."""

from http import HTTPStatus

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from terrafolia.accounts.models import Role, UserAccount
from terrafolia.conversations.access import IS_OPEN, get_accessible_conversation
from terrafolia.conversations.models import Conversation
from terrafolia.conversations.schemas import SendMessageRequest
from terrafolia.core.errors import ApiError
from terrafolia.representatives.service import resolve_assignment


async def lock_target_conversation(
    session: AsyncSession, sender: UserAccount, request: SendMessageRequest
) -> Conversation:
    """A grower's message to a closed conversation goes to the region's new representative."""
    if request.conversation_id is None:
        return await lock_region_conversation(session, sender, request.region_id)
    conversation, is_open = await get_accessible_conversation(
        session, sender, request.conversation_id, lock=True
    )
    if is_open:
        return conversation
    if sender.role is Role.REP:
        raise ApiError(
            HTTPStatus.CONFLICT,
            "conversation_closed",
            f"Conversation {conversation.id} is read-only: its region has another representative",
        )
    return await lock_region_conversation(session, sender, conversation.region_id)


async def lock_region_conversation(
    session: AsyncSession, grower: UserAccount, region_id: str | None
) -> Conversation:
    """Return the grower's open conversation for the region, creating it if there is none."""
    assignment = await resolve_assignment(session, grower, region_id)
    statement = (
        select(Conversation)
        .where(Conversation.user_id == grower.id, Conversation.region_id == assignment.region_id)
        .where(IS_OPEN)
        .order_by(col(Conversation.last_message_at).desc())
        .with_for_update()
    )
    if conversation := (await session.exec(statement)).first():
        return conversation
    conversation = Conversation(
        user_id=grower.id,
        rep_id=assignment.rep_id,
        is_awaiting_rep=assignment.rep_id is None,
        region_id=assignment.region_id,
    )
    session.add(conversation)
    await session.flush()
    return conversation
