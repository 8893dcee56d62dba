import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';

import type { ConversationResponse } from '@/store/api/generated/accountApi';
import type { Query } from '@/store/api/queries';
import { chatApi } from '@/store/chat/chatApi';
import { useAppSelector } from '@/store/hooks';
import { selectUser } from '@/store/session/sessionSlice';

/** Socket events refresh the list at once. Polling covers editors' changes, which emit none. */
const POLLING_INTERVAL_MS = 60_000;

export interface ConversationsQuery extends Query<ConversationResponse[]> {
  totalUnreadCount: number;
  isFetchingNextPage: boolean;
  /** Does nothing on the last page. */
  fetchNextPage(): void;
}

/** A representative's inbox or a grower's threads, latest message first. Empty for a guest. */
export function useConversations(): ConversationsQuery {
  const isSignedIn = useAppSelector(selectUser) !== null;
  const query = chatApi.useListConversationPagesInfiniteQuery(isSignedIn ? undefined : skipToken, {
    pollingInterval: POLLING_INTERVAL_MS,
    skipPollingIfUnfocused: true,
  });
  const pages = query.currentData?.pages;
  const conversations = useMemo(
    () => (isSignedIn ? pages?.flatMap(({ items }) => items) : []),
    [isSignedIn, pages],
  );

  return {
    currentData: conversations,
    error: query.error,
    isFetching: query.isFetching,
    refetch: () => isSignedIn && query.refetch(),
    totalUnreadCount: pages?.[0]?.totalUnreadCount ?? 0,
    isFetchingNextPage: query.isFetchingNextPage,
    fetchNextPage: () => void (query.hasNextPage && query.fetchNextPage()),
  };
}
