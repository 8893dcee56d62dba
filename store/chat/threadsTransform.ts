import { createTransform } from 'redux-persist';

import type { Thread } from './chatSlice';

const MAX_STORED_THREAD_COUNT = 20;
const MAX_STORED_MESSAGE_COUNT = 40;

type Threads = Record<string, Thread>;

function getLastMessageTime({ messages }: Thread): number {
  return Date.parse(messages.at(-1)?.createdAt ?? '') || 0;
}

function selectRecentHistory(threads: Threads): Threads {
  const entries = Object.entries(threads)
    .sort(([, first], [, second]) => getLastMessageTime(second) - getLastMessageTime(first))
    .slice(0, MAX_STORED_THREAD_COUNT)
    .map(([id, thread]) => [
      id,
      { ...thread, messages: thread.messages.slice(-MAX_STORED_MESSAGE_COUNT) },
    ]);
  return Object.fromEntries(entries);
}

/** Stores only recent history for offline reading, because Android cannot read a 2 MB value. */
export const threadsTransform = createTransform(selectRecentHistory, null, {
  whitelist: ['threads'],
});
