import { createTransform } from 'redux-persist';

import type { Thread } from './chatSlice';

const MAX_STORED_THREAD_COUNT = 20;
const MAX_STORED_MESSAGE_COUNT = 40;
/** At most 3 UTF-8 bytes each, so the slice stays under 1 MB. Android cannot read 2 MB. */
const MAX_STORED_LENGTH = 250_000;

type Threads = Record<string, Thread>;

function getLastMessageTime({ messages }: Thread): number {
  return Date.parse(messages.at(-1)?.createdAt ?? '') || 0;
}

function selectRecentHistory(threads: Threads): Threads {
  const latestEntries = Object.entries(threads)
    .sort(([, first], [, second]) => getLastMessageTime(second) - getLastMessageTime(first))
    .slice(0, MAX_STORED_THREAD_COUNT);

  const history: Threads = {};
  let storedLength = 0;
  for (const [id, thread] of latestEntries) {
    const recentThread = { ...thread, messages: thread.messages.slice(-MAX_STORED_MESSAGE_COUNT) };
    // redux-persist encodes each field twice.
    storedLength += JSON.stringify(JSON.stringify(recentThread)).length;
    if (storedLength > MAX_STORED_LENGTH) break;
    history[id] = recentThread;
  }
  return history;
}

/** Stores only recent history for offline reading. */
export const threadsTransform = createTransform(selectRecentHistory, null, {
  whitelist: ['threads'],
});
