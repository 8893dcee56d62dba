import { createSelector } from '@reduxjs/toolkit';

import type { RootState } from '../types';

import type { Draft, OutboxMessage } from './types';

const EMPTY_DRAFT: Draft = { text: '', attachments: [] };

export function selectOutboxMessages(state: RootState): OutboxMessage[] {
  return state.outbox.messages;
}

export const selectUsedFileNames = createSelector(
  [selectOutboxMessages, (state: RootState) => state.outbox.drafts],
  (messages, drafts) =>
    [...messages, ...Object.values(drafts)].flatMap(({ attachments }) =>
      attachments.map(({ fileName }) => fileName),
    ),
);

export function selectUnsentMessageCount(state: RootState): number {
  return selectOutboxMessages(state).length;
}

export function selectNextQueuedMessage(state: RootState): OutboxMessage | undefined {
  return selectOutboxMessages(state).find(({ failureCode }) => failureCode === null);
}

export function selectDraft(state: RootState, threadKey: string): Draft {
  return state.outbox.drafts[threadKey] ?? EMPTY_DRAFT;
}

/** From 0 to 1 over all of the message's files, or null while it is not uploading. */
export function selectUploadFraction(state: RootState, messageId: string): number | null {
  const { activeUpload } = state.outbox;
  return activeUpload?.messageId === messageId ? activeUpload.fraction : null;
}
