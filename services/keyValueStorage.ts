/** Starts the key of every value that can be fetched again. */
export const CACHE_KEY_PREFIX = 'cache.';

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}
