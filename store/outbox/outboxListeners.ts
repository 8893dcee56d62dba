import { isAnyOf } from '@reduxjs/toolkit';

import { appStarted, isSyncTrigger } from '../actions';
import { selectIsSocketConnected, socketConnected } from '../chat/chatSlice';
import { selectIsOnline } from '../network/networkSlice';
import type { RootState, StartListening } from '../types';

import { attemptDelivery } from './delivery';
import { messageDeleted, messageQueued, messageRetried } from './outboxSlice';
import { selectNextQueuedMessage, selectOutboxMessages, selectUsedFileNames } from './selectors';
import type { OutboxMessage } from './types';

const FIRST_RETRY_DELAY_MS = 1000;
export const MAX_RETRY_DELAY_MS = 60_000;

const isDeliveryTrigger = isAnyOf(
  isSyncTrigger,
  socketConnected,
  messageQueued,
  messageRetried,
  messageDeleted,
);

function selectDeliverableMessage(state: RootState): OutboxMessage | undefined {
  return selectIsSocketConnected(state) ? selectNextQueuedMessage(state) : undefined;
}

/** Delivers one message at a time, which keeps their order and makes a second trigger harmless. */
function addDeliveryListeners(startListening: StartListening): void {
  let attempt: { messageId: string; controller: AbortController } | undefined;

  startListening({
    matcher: isDeliveryTrigger,
    effect: async (_action, { dispatch, getState, subscribe, take, unsubscribe }) => {
      unsubscribe();
      let retryDelayMs = FIRST_RETRY_DELAY_MS;
      let message = selectDeliverableMessage(getState());
      while (message) {
        attempt = { messageId: message.id, controller: new AbortController() };
        const needsDelay = await dispatch(attemptDelivery(message, attempt.controller));
        attempt = undefined;
        if (needsDelay) await take(isDeliveryTrigger, retryDelayMs);
        retryDelayMs = needsDelay
          ? Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS)
          : FIRST_RETRY_DELAY_MS;
        message = selectDeliverableMessage(getState());
      }
      subscribe();
    },
  });

  startListening({
    predicate: (_action, state) =>
      attempt !== undefined &&
      !(
        selectIsOnline(state) &&
        selectOutboxMessages(state).some(({ id }) => id === attempt?.messageId)
      ),
    effect: () => attempt?.controller.abort(),
  });
}

/** Deletes a file when nothing refers to it any more, and at launch what a crash left behind. */
function addFileCleanupListeners(startListening: StartListening): void {
  startListening({
    predicate: (action, state, previousState) =>
      appStarted.match(action) ||
      state.outbox.messages !== previousState.outbox.messages ||
      state.outbox.drafts !== previousState.outbox.drafts,
    effect: async (action, { extra: { attachments }, getOriginalState, getState }) => {
      const candidateNames = appStarted.match(action)
        ? await attachments.listFileNames().catch(() => [])
        : selectUsedFileNames(getOriginalState());
      const usedNames = selectUsedFileNames(getState());
      const unusedNames = candidateNames.filter((fileName) => !usedNames.includes(fileName));
      await Promise.allSettled(unusedNames.map((fileName) => attachments.remove(fileName)));
    },
  });
}

export function addOutboxListeners(startListening: StartListening): void {
  addDeliveryListeners(startListening);
  addFileCleanupListeners(startListening);
}
