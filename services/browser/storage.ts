import { CACHE_KEY_PREFIX, type KeyValueStorage } from '../keyValueStorage';

const CACHE_NAME = 'responses';

const openCache = (): Promise<Cache> => caches.open(CACHE_NAME);
const toPath = (key: string): string => `/${encodeURIComponent(key)}`;
const isCacheKey = (key: string): boolean => key.startsWith(CACHE_KEY_PREFIX);

/**
 * Cached responses go to Cache Storage. A large catalogue would fill the 5 MB of localStorage and
 * leave no room for the session and the outbox.
 */
export const browserStorage: KeyValueStorage = {
  async getItem(key) {
    if (!isCacheKey(key)) return localStorage.getItem(key);
    return (await (await openCache()).match(toPath(key)))?.text() ?? null;
  },
  async setItem(key, value) {
    if (isCacheKey(key)) await (await openCache()).put(toPath(key), new Response(value));
    else localStorage.setItem(key, value);
  },
  async removeItem(key) {
    if (isCacheKey(key)) await (await openCache()).delete(toPath(key));
    else localStorage.removeItem(key);
  },
  async getAllKeys() {
    const requests = await (await openCache()).keys();
    const cacheKeys = requests.map(({ url }) => decodeURIComponent(new URL(url).pathname.slice(1)));
    return [...Object.keys(localStorage), ...cacheKeys];
  },
};
