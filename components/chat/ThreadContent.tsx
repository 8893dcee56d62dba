import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import type { ConversationResponse } from '@/store/api/generated/accountApi';
import { useAppSelector } from '@/store/hooks';
import { selectIsOnline } from '@/store/network/networkSlice';
import { selectOutboxMessages } from '@/store/outbox/selectors';
import type { Destination } from '@/store/outbox/types';
import { selectIsSessionExpired } from '@/store/session/sessionSlice';

import { EmptyState } from '../common/EmptyState';
import { RetryBanner } from '../common/RetryBanner';

import { MessageList } from './MessageList';
import { ThreadSkeleton } from './ThreadSkeleton';
import { buildTimeline } from './timeline';
import type { OtherParty } from './useOtherParty';
import { useThread } from './useThread';

interface ThreadContentProps {
  destination: Destination;
  conversation: ConversationResponse | undefined;
  party: OtherParty;
  /** The conversation list is still loading, so whether a thread exists is unknown. */
  isResolving: boolean;
}

export function ThreadContent({
  destination,
  conversation,
  party,
  isResolving,
}: ThreadContentProps): ReactElement {
  const { t } = useTranslation();
  const { conversationId, threadKey } = destination;
  const lastMessage = conversation?.lastMessage;
  const thread = useThread(conversationId, lastMessage?.sequence);
  const outboxMessages = useAppSelector(selectOutboxMessages);
  const canRetry = useAppSelector(
    (state) => selectIsOnline(state) && !selectIsSessionExpired(state),
  );
  const isOpen = conversation?.isOpen ?? true;

  // Offline, a thread that was never opened still shows the last message from the list.
  const fallbackMessage = thread.error ? lastMessage : undefined;
  const items = useMemo(
    () =>
      buildTimeline(
        thread.currentData ?? (fallbackMessage ? [fallbackMessage] : []),
        outboxMessages.filter((it) =>
          isOpen ? it.threadKey === threadKey : it.conversationId === conversationId,
        ),
      ),
    [conversationId, fallbackMessage, isOpen, outboxMessages, thread.currentData, threadKey],
  );

  function renderItems(): ReactElement {
    if (items.length > 0) {
      return (
        <MessageList
          items={items}
          otherPartyName={party.title}
          isOpen={isOpen}
          earlierMessages={thread.earlierMessages}
        />
      );
    }
    if (isResolving || (conversationId && !thread.error)) return <ThreadSkeleton />;
    const isTeam = party.kind === 'team';
    return (
      <ScrollView contentContainerClassName="grow" tabIndex={0}>
        <EmptyState
          art="messages"
          title={t(isTeam ? 'chat.empty.teamTitle' : 'chat.empty.title')}
          message={t(isTeam ? 'chat.empty.teamMessage' : 'chat.empty.message')}
        />
      </ScrollView>
    );
  }

  return (
    <>
      {thread.error !== undefined && canRetry && (
        <RetryBanner error={thread.error} onRetry={thread.refetch} />
      )}
      {renderItems()}
    </>
  );
}
