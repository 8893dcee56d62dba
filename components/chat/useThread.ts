import { useIsFocused } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useRef } from 'react';

import { countMissingMessages } from '@/domain/messageHistory';
import type { MessageResponse } from '@/store/api/generated/accountApi';
import type { Query } from '@/store/api/queries';
import { chatApi } from '@/store/chat/chatApi';
import { selectIsSocketConnected, selectThread } from '@/store/chat/chatSlice';
import { joinConversation, markAsRead } from '@/store/chat/socketThunks';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

export interface EarlierMessages {
  isLoading: boolean;
  hasFailed: boolean;
  load(): void;
}

export interface ThreadQuery extends Query<MessageResponse[]> {
  /** Null once the first message is loaded. */
  earlierMessages: EarlierMessages | null;
}

/** Joins on every connection, and marks what is shown as read while the user can see it. */
function useLiveUpdates(
  conversationId: string | null,
  isConnected: boolean,
  shownSequence: number | undefined,
): void {
  const dispatch = useAppDispatch();
  const isAppActive = useAppSelector((state) => state.accountApi.config.focused);
  const isVisible = useIsFocused() && isAppActive;

  useEffect(() => {
    if (conversationId && isConnected) void dispatch(joinConversation(conversationId));
  }, [conversationId, dispatch, isConnected]);

  useEffect(() => {
    if (!conversationId || !shownSequence || !isConnected || !isVisible) return;
    void dispatch(markAsRead(conversationId, shownSequence));
  }, [conversationId, dispatch, isConnected, isVisible, shownSequence]);
}

/** The stored messages of a conversation. `listedSequence` is its last in the conversation list. */
export function useThread(conversationId: string | null, listedSequence = 0): ThreadQuery {
  const thread = useAppSelector((state) => selectThread(state, conversationId));
  const { error, isFetching, refetch } = chatApi.useListMessagesQuery(
    conversationId ? { conversationId } : skipToken,
  );
  const [fetchPage, page] = chatApi.useLazyListMessagesQuery();
  const messages = thread?.messages ?? [];
  const lastSequence = Math.max(thread?.lastSequence ?? 0, listedSequence);
  const isComplete = countMissingMessages(messages, lastSequence) === 0;
  const isConnected = useAppSelector(selectIsSocketConnected);
  useLiveUpdates(conversationId, isConnected, isComplete ? messages.at(-1)?.sequence : undefined);

  // Events are lost while disconnected. Each new sequence or connection prompts one request.
  const requestedPosition = useRef('');
  useEffect(() => {
    const position = `${conversationId}/${lastSequence}/${isConnected}`;
    if (!conversationId || isComplete || isFetching || requestedPosition.current === position)
      return;
    requestedPosition.current = position;
    void refetch();
  }, [conversationId, isComplete, isConnected, isFetching, lastSequence, refetch]);

  const cursor = messages[0]?.sequence ?? 1;
  return {
    currentData: messages.length > 0 ? messages : undefined,
    error,
    isFetching,
    refetch,
    earlierMessages:
      conversationId && cursor > 1
        ? {
            isLoading: page.isFetching,
            hasFailed: page.isError,
            load: () => void fetchPage({ conversationId, cursor }),
          }
        : null,
  };
}
