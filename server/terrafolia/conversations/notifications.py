"""The push for a new message. It passes through third parties, so it holds no text or name."""

from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from terrafolia.accounts.models import UserAccount
from terrafolia.core.languages import LanguageMap
from terrafolia.core.runtime import Runtime
from terrafolia.push.models import PushChannel
from terrafolia.push.queue import queue_push

PUSH_TITLE = LanguageMap(
    en="New message", es="Nuevo mensaje", pt="Nova mensagem", fr="Nouveau message"
)
PUSH_BODY = LanguageMap(
    en="Tap to open the conversation.",
    es="Toca para abrir la conversación.",
    pt="Toque para abrir a conversa.",
    fr="Touchez pour ouvrir la conversation.",
)


async def queue_message_push(
    session: AsyncSession, runtime: Runtime, recipient_id: UUID, conversation_id: UUID
) -> None:
    queue_push(
        session,
        runtime.job_queue,
        await session.get_one(UserAccount, recipient_id),
        channel=PushChannel.MESSAGES,
        title=PUSH_TITLE,
        body=PUSH_BODY,
        data={"type": "message", "conversationId": str(conversation_id)},
    )
