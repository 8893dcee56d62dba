import type { Storage } from 'redux-persist';

import type { KeyValueStorage } from '@/services/keyValueStorage';

const RETRY_DELAY_MS = 5000;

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
    getItem: (key: string) => storage.getItem(key),
    removeItem: (key: string) => storage.removeItem(key),
    setItem(key: string, value: string) {
      latestValues.set(key, value);
      return writeValue(key, value);
    },
  };
}
