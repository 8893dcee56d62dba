import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { mergeMessages, mergePage } from '@/domain/messageHistory';

import { isAccountDataDiscarded } from '../actions';
import { accountApi, type MessageResponse } from '../api/generated/accountApi';
import type { UnreadUpdateEvent } from '../api/generated/socketEvents';

export interface Thread {
  /** In ascending sequence. */
  messages: MessageResponse[];
  /** The highest sequence that the server is known to have, whether or not it was received. */
  lastSequence: number;
}

interface ChatState {
  /** By conversation id. */
  threads: Record<string, Thread>;
  /** By thread key: where the last message went. It is known before the list is fetched again. */
  conversationIds: Record<string, string>;
  isSocketConnected: boolean;
}

const initialState: ChatState = {
  threads: {},
  conversationIds: {},
  isSocketConnected: false,
};

function advanceThread(state: ChatState, conversationId: string, sequence: number): Thread {
  state.threads[conversationId] ??= { messages: [], lastSequence: 0 };
  const thread = state.threads[conversationId];
  thread.lastSequence = Math.max(thread.lastSequence, sequence);
  return thread;
}

export const chatSlice = createSlice({
  name: 'chat',
  initialState,
  reducers: {
    socketConnected(state) {
      state.isSocketConnected = true;
    },
    socketDisconnected(state) {
      state.isSocketConnected = false;
    },
    /** `threadKey` is given when the message came from this phone's outbox. */
    messageReceived(
      state,
      { payload }: PayloadAction<{ message: MessageResponse; threadKey?: string }>,
    ) {
      const { message, threadKey } = payload;
      const thread = advanceThread(state, message.conversationId, message.sequence);
      thread.messages = mergeMessages(thread.messages, [message]);
      if (threadKey) state.conversationIds[threadKey] = message.conversationId;
    },
    unreadCountReceived(state, { payload }: PayloadAction<UnreadUpdateEvent>) {
      advanceThread(state, payload.conversationId, payload.lastSequence);
    },
  },
  extraReducers: (builder) =>
    builder
      .addMatcher(isAccountDataDiscarded, () => initialState)
      .addMatcher(accountApi.endpoints.listMessages.matchFulfilled, (state, { meta, payload }) => {
        const { conversationId } = meta.arg.originalArgs;
        const thread = advanceThread(state, conversationId, payload.items.at(-1)?.sequence ?? 0);
        thread.messages = mergePage(thread.messages, payload.items);
      }),
  selectors: {
    selectIsSocketConnected: (state) => state.isSocketConnected,
    selectThread: (state, conversationId: string | null) => state.threads[conversationId ?? ''],
    selectLastConversationId: (state, threadKey: string) => state.conversationIds[threadKey],
  },
});

export const { socketConnected, socketDisconnected, messageReceived, unreadCountReceived } =
  chatSlice.actions;
export const { selectIsSocketConnected, selectThread, selectLastConversationId } =
  chatSlice.selectors;
