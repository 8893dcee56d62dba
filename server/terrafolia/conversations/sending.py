"""Stores a message exactly once, and announces it after the commit."""

import asyncio
from functools import partial
from http import HTTPStatus
from uuid import UUID

from limits import RateLimitItemPerMinute
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from terrafolia.accounts.models import Role, UserAccount
from terrafolia.conversations.content import lock_unused_uploads, validate_content
from terrafolia.conversations.models import Conversation, Message
from terrafolia.conversations.notifications import queue_message_push
from terrafolia.conversations.queries import fetch_messages
from terrafolia.conversations.routing import lock_target_conversation
from terrafolia.conversations.schemas import (
    MessageResponse,
    MessageStatusEvent,
    SendMessageRequest,
    UnreadUpdateEvent,
)
from terrafolia.core.database import run_after_commit
from terrafolia.core.errors import ApiError
from terrafolia.core.locks import acquire_advisory_lock
from terrafolia.core.runtime import Runtime
from terrafolia.media.schemas import MediaResponse
from terrafolia.realtime.server import Realtime, get_conversation_room, get_user_room

MESSAGE_RATE_LIMIT = RateLimitItemPerMinute(120, namespace="message")


async def send_message(
    session: AsyncSession, runtime: Runtime, sender: UserAccount, request: SendMessageRequest
) -> MessageResponse:
    """Return the stored message. A repeated `request.id` returns the first result unchanged."""
    await runtime.rate_limiter.enforce_limit(MESSAGE_RATE_LIMIT, sender.id)
    # Serialises the sender's connections: no id is stored twice and no thread is created twice.
    await acquire_advisory_lock(session, f"message_sender:{sender.id}")
    if stored_message := await find_stored_message(session, sender, request.id):
        return stored_message

    text = (request.text or "").strip()
    validate_content(text, request.media_ids)
    conversation = await lock_target_conversation(session, sender, request)
    uploads = await lock_unused_uploads(session, sender, request.media_ids)
    message = Message(
        id=request.id,
        conversation_id=conversation.id,
        sequence=conversation.last_sequence + 1,
        sender_id=sender.id,
        text=text or None,
    )
    conversation.last_sequence = message.sequence
    conversation.last_message_at = message.created_at
    if sender.role is Role.REP:
        conversation.unread_user += 1
    else:
        conversation.unread_rep += 1
    session.add(message)
    await session.flush()
    for position, upload in enumerate(uploads):
        upload.message_id, upload.position = message.id, position

    response = MessageResponse(
        **message.model_dump(), media=[MediaResponse.from_row(upload) for upload in uploads]
    )
    run_after_commit(session, partial(emit_new_message, runtime.realtime, conversation, response))
    recipient_id = conversation.user_id if sender.role is Role.REP else conversation.rep_id
    if recipient_id is not None:
        await queue_message_push(session, runtime, recipient_id, conversation.id)
    return response


async def find_stored_message(
    session: AsyncSession, sender: UserAccount, message_id: UUID
) -> MessageResponse | None:
    messages = await fetch_messages(session, col(Message.id) == message_id)
    if not messages:
        return None
    if messages[0].sender_id != sender.id:
        raise ApiError(
            HTTPStatus.CONFLICT, "message_id_conflict", f"Another sender used id {message_id}"
        )
    return messages[0]


async def emit_new_message(
    realtime: Realtime, conversation: Conversation, message: MessageResponse
) -> None:
    emissions = [
        realtime.emit_event("message:new", message, get_conversation_room(conversation.id))
    ]
    for user_id, unread_count in (
        (conversation.user_id, conversation.unread_user),
        (conversation.rep_id, conversation.unread_rep),
    ):
        if user_id is None:
            continue
        if user_id == message.sender_id:
            status = MessageStatusEvent(status="sent", message=message)
            emissions.append(realtime.emit_event("message:status", status, get_user_room(user_id)))
        else:
            unread = UnreadUpdateEvent(
                conversation_id=conversation.id,
                unread_count=unread_count,
                last_sequence=message.sequence,
            )
            emissions.append(realtime.emit_event("unread:update", unread, get_user_room(user_id)))
    await asyncio.gather(*emissions)
