import type { Storage } from 'redux-persist';

import type { KeyValueStorage } from '@/services/keyValueStorage';

const RETRY_DELAY_MS = 5000;
const READ_RETRY_DELAY_MS = 200;
const MAX_READ_ATTEMPTS = 5;

/** redux-persist treats a failed read as an empty slice, and its next write erases the stored one. */
async function readValue(storage: KeyValueStorage, key: string): Promise<string | null> {
  for (let attempt = 1; attempt < MAX_READ_ATTEMPTS; attempt += 1) {
    try {
      return await storage.getItem(key);
    } catch {
      await new Promise((resolve) => setTimeout(resolve, READ_RETRY_DELAY_MS));
    }
  }
  return storage.getItem(key);
}

/**
 * redux-persist forgets a write that fails, as on a full disk. This repeats it until it succeeds
 * or a newer value replaces it, and reports whether any key is waiting for that.
 */
export function createRetryingStorage(
  storage: KeyValueStorage,
  onStatusChange: (hasFailedWrites: boolean) => void,
): Storage {
  const latestValues = new Map<string, string>();
  const failedKeys = new Set<string>();

  async function writeValue(key: string, value: string): Promise<void> {
    if (latestValues.get(key) !== value) return;
    try {
      await storage.setItem(key, value);
      if (failedKeys.delete(key)) onStatusChange(failedKeys.size > 0);
    } catch {
      failedKeys.add(key);
      onStatusChange(true);
      setTimeout(() => writeValue(key, value), RETRY_DELAY_MS);
    }
  }

  return {
    getItem: (key: string) => readValue(storage, key),
    removeItem: (key: string) => storage.removeItem(key),
    setItem(key: string, value: string) {
      latestValues.set(key, value);
      return writeValue(key, value);
    },
  };
}
