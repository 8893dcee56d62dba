"""Reads. Messages are sent and marked as read through Socket.IO."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query

from terrafolia.accounts.dependencies import CurrentUser
from terrafolia.conversations import queries
from terrafolia.conversations.access import ConversationNotFoundError, get_accessible_conversation
from terrafolia.conversations.schemas import (
    ConversationPageResponse,
    ConversationResponse,
    MessagePageResponse,
)
from terrafolia.core.dependencies import RuntimeDependency, SessionDependency
from terrafolia.core.pagination import CursorQuery, LimitQuery
from terrafolia.media.schemas import MediaSignatureResponse
from terrafolia.media.signatures import issue_signature

router = APIRouter(prefix="/conversations", tags=["conversations"])

ConversationId = Annotated[UUID, Path(alias="conversationId")]


@router.get("")
async def list_conversations(
    session: SessionDependency,
    user: CurrentUser,
    cursor: CursorQuery = None,
    limit: LimitQuery = 30,
) -> ConversationPageResponse:
    """A representative's inbox, or a grower's threads, latest message first."""
    return await queries.get_conversation_page(session, user, cursor, limit)


@router.get("/{conversationId}")
async def get_conversation(
    session: SessionDependency, user: CurrentUser, conversation_id: ConversationId
) -> ConversationResponse:
    row = await get_accessible_conversation(session, user, conversation_id)
    if responses := await queries.describe_conversations(session, user, [row]):
        return responses[0]
    raise ConversationNotFoundError(conversation_id)


@router.get("/{conversationId}/messages")
async def list_messages(
    session: SessionDependency,
    user: CurrentUser,
    conversation_id: ConversationId,
    cursor: Annotated[int | None, Query(ge=1)] = None,
    limit: LimitQuery = 40,
) -> MessagePageResponse:
    """The latest messages, or those whose sequence is below `cursor`."""
    return await queries.get_message_page(session, user, conversation_id, cursor, limit)


@router.get("/{conversationId}/media-signature")
async def get_media_signature(
    runtime: RuntimeDependency,
    session: SessionDependency,
    user: CurrentUser,
    conversation_id: ConversationId,
) -> MediaSignatureResponse:
    await get_accessible_conversation(session, user, conversation_id)
    return issue_signature(runtime.settings, user, conversation_id)
