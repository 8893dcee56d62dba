import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { isAccountDataDiscarded } from '../actions';
import { accountApi } from '../api/generated/accountApi';
import { messageReceived } from '../chat/chatSlice';

import type { Attachment, Draft, OutboxMessage } from './types';

interface OutboxState {
  /** In the order of writing. A message leaves when the server confirms it. */
  messages: OutboxMessage[];
  /** By thread key. Held here, so that one write turns a draft into a message. */
  drafts: Record<string, Draft>;
  /** Not persisted: an upload that the app's exit interrupted is queued again. */
  activeUpload: { messageId: string; fraction: number } | null;
}

type DraftAction<Fields> = PayloadAction<{ threadKey: string } & Fields>;

/** Far over a message's limit. An unbounded paste could make the stored outbox unreadable. */
const MAX_DRAFT_LENGTH = 20_000;

const initialState: OutboxState = { messages: [], drafts: {}, activeUpload: null };

function getDraft(state: OutboxState, threadKey: string): Draft {
  state.drafts[threadKey] ??= { text: '', attachments: [] };
  return state.drafts[threadKey];
}

function findMessage(state: OutboxState, messageId: string): OutboxMessage | undefined {
  return state.messages.find(({ id }) => id === messageId);
}

function removeMessages(state: OutboxState, messageIds: string[]): void {
  if (!state.messages.some(({ id }) => messageIds.includes(id))) return;
  state.messages = state.messages.filter(({ id }) => !messageIds.includes(id));
}

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    draftTextChanged(state, { payload }: DraftAction<{ text: string }>) {
      getDraft(state, payload.threadKey).text = payload.text.slice(0, MAX_DRAFT_LENGTH);
    },
    attachmentAdded(state, { payload }: DraftAction<{ attachment: Attachment }>) {
      getDraft(state, payload.threadKey).attachments.push(payload.attachment);
    },
    attachmentRemoved(state, { payload }: DraftAction<{ fileName: string }>) {
      const draft = getDraft(state, payload.threadKey);
      draft.attachments = draft.attachments.filter(({ fileName }) => fileName !== payload.fileName);
    },
    messageQueued(state, { payload }: PayloadAction<OutboxMessage>) {
      state.messages.push(payload);
      delete state.drafts[payload.threadKey];
    },
    uploadProgressed(state, { payload }: PayloadAction<OutboxState['activeUpload']>) {
      state.activeUpload = payload;
    },
    attachmentUploaded(
      state,
      { payload }: PayloadAction<{ messageId: string; index: number; mediaId: string }>,
    ) {
      const attachment = findMessage(state, payload.messageId)?.attachments[payload.index];
      if (attachment) attachment.mediaId = payload.mediaId;
    },
    uploadsExpired(state, { payload }: PayloadAction<string>) {
      findMessage(state, payload)?.attachments.forEach((attachment) => delete attachment.mediaId);
    },
    messageFailed(state, { payload }: PayloadAction<{ messageId: string; code: string }>) {
      const message = findMessage(state, payload.messageId);
      if (message) message.failureCode = payload.code;
    },
    messageRetried(state, { payload }: PayloadAction<string>) {
      const message = findMessage(state, payload);
      if (message) message.failureCode = null;
    },
    messageDeleted: (state, { payload }: PayloadAction<string>) => removeMessages(state, [payload]),
    /** Returns a refused message to the composer, ahead of what has been typed since. */
    messageReturnedToDraft(state, { payload }: PayloadAction<OutboxMessage>) {
      const draft = getDraft(state, payload.threadKey);
      draft.text = [payload.text, draft.text].filter(Boolean).join('\n');
      draft.attachments.unshift(...payload.attachments);
      removeMessages(state, [payload.id]);
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(messageReceived, (state, { payload }) => removeMessages(state, [payload.message.id]))
      .addMatcher(isAccountDataDiscarded, () => initialState)
      .addMatcher(accountApi.endpoints.listMessages.matchFulfilled, (state, { payload }) =>
        removeMessages(
          state,
          payload.items.map(({ id }) => id),
        ),
      ),
});

export const {
  draftTextChanged,
  attachmentAdded,
  attachmentRemoved,
  messageQueued,
  uploadProgressed,
  attachmentUploaded,
  uploadsExpired,
  messageFailed,
  messageRetried,
  messageDeleted,
  messageReturnedToDraft,
} = outboxSlice.actions;
