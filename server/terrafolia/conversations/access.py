"""Who may read and write a conversation."""

from http import HTTPStatus
from uuid import UUID

from sqlalchemy import ColumnElement, case
from sqlmodel import and_, col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from terrafolia.accounts.models import Role, UserAccount
from terrafolia.conversations.models import Conversation
from terrafolia.core.errors import ApiError
from terrafolia.representatives.service import build_assigned_rep_id

IS_OPEN: ColumnElement[bool] = case(
    (col(Conversation.is_awaiting_rep), True),
    (col(Conversation.rep_id) == build_assigned_rep_id(col(Conversation.region_id)), True),
    else_=False,
)


class ConversationNotFoundError(ApiError):
    """Also raised for other people's conversations, so that their existence stays private."""

    def __init__(self, conversation_id: UUID) -> None:
        super().__init__(
            HTTPStatus.NOT_FOUND,
            "conversation_not_found",
            f"Conversation {conversation_id} does not exist",
        )


def build_participant_filter(user: UserAccount) -> ColumnElement[bool]:
    if user.role is Role.REP:
        return and_(Conversation.rep_id == user.id, col(Conversation.user_id).is_not(None))
    return col(Conversation.user_id) == user.id


async def get_accessible_conversation(
    session: AsyncSession, user: UserAccount, conversation_id: UUID, *, lock: bool = False
) -> tuple[Conversation, bool]:
    """Return the conversation and whether it is open. `lock` holds its row until the commit."""
    statement = select(Conversation, IS_OPEN).where(
        Conversation.id == conversation_id, build_participant_filter(user)
    )
    row = (await session.exec(statement.with_for_update() if lock else statement)).first()
    if row is None:
        raise ConversationNotFoundError(conversation_id)
    return row
