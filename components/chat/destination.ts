import type { ConversationResponse, UserResponse } from '@/store/api/generated/accountApi';
import type { Destination } from '@/store/outbox/types';

/** A grower has one current thread per region, whoever serves it. A representative's never move. */
export function buildDestination(
  user: UserResponse,
  regionId: string | null,
  conversationId: string | null,
): Destination {
  const threadKey = user.role === 'rep' ? `conversation/${conversationId}` : `region/${regionId}`;
  return { threadKey, conversationId, regionId };
}

/**
 * The grower's open conversation for `regionId`. `lastUsedId` is where their last message for that
 * region went, which `conversations` does not hold yet just after a first or redirected message.
 */
export function findCurrentConversationId(
  conversations: readonly ConversationResponse[],
  regionId: string | null,
  lastUsedId: string | undefined,
): string | null {
  const lastUsed = conversations.find(({ id }) => id === lastUsedId);
  if (lastUsedId && !lastUsed) return lastUsedId;
  const current = conversations.find((it) => it.isOpen && it.regionId === regionId) ?? lastUsed;
  return current?.isOpen ? current.id : null;
}
