"""The Socket.IO events that clients send."""

from uuid import UUID

from terrafolia.conversations.access import get_accessible_conversation
from terrafolia.conversations.reading import mark_as_read
from terrafolia.conversations.schemas import (
    MessageStatusEvent,
    ReadRequest,
    SendMessageRequest,
    UnreadUpdateEvent,
)
from terrafolia.conversations.sending import send_message
from terrafolia.core.runtime import Runtime
from terrafolia.realtime.handlers import EventContext, register_event
from terrafolia.realtime.server import get_conversation_room


async def handle_join(context: EventContext, conversation_id: UUID) -> UnreadUpdateEvent:
    """Subscribe to `message:new`. Messages stored earlier are fetched over HTTP."""
    conversation, _is_open = await get_accessible_conversation(
        context.session, context.user, conversation_id
    )
    room = get_conversation_room(conversation.id)
    await context.runtime.realtime.server.enter_room(context.socket_id, room)
    return UnreadUpdateEvent(
        conversation_id=conversation.id,
        unread_count=conversation.get_unread_count(context.user),
        last_sequence=conversation.last_sequence,
    )


async def handle_send(context: EventContext, request: SendMessageRequest) -> MessageStatusEvent:
    message = await send_message(context.session, context.runtime, context.user, request)
    return MessageStatusEvent(status="sent", message=message)


async def handle_read(context: EventContext, request: ReadRequest) -> UnreadUpdateEvent:
    return await mark_as_read(context.session, context.runtime.realtime, context.user, request)


def register_conversation_events(runtime: Runtime) -> None:
    register_event(runtime, "join", UUID, handle_join)
    register_event(runtime, "message:send", SendMessageRequest, handle_send)
    register_event(runtime, "read", ReadRequest, handle_read)
