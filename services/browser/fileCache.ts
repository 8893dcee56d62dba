import { resolveUrl } from '../apiConnection';
import type { FileCache } from '../fileCache';

const CACHE_NAME = 'catalogue';

async function readBase64(localUri: string): Promise<string> {
  const blob = await (await fetch(localUri)).blob();
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result).replace(/^data:.*;base64,/, ''));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

/** Keeps files in Cache Storage and hands them out as object URLs. */
export function createBrowserFileCache(apiOrigin: string): FileCache {
  const storedFiles = new Map<string, { uri: string; sizeBytes: number }>();

  function getCacheKey(url: string): string {
    return new URL(resolveUrl(apiOrigin, url)).href;
  }

  async function indexResponse(cacheKey: string, response: Response): Promise<string> {
    const blob = await response.blob();
    const uri = URL.createObjectURL(blob);
    storedFiles.set(cacheKey, { uri, sizeBytes: blob.size });
    return uri;
  }

  async function downloadFile(url: string): Promise<string> {
    const cacheKey = getCacheKey(url);
    const response = await fetch(cacheKey);
    if (!response.ok) throw new Error(`GET ${cacheKey} returned status ${response.status}`);
    const cache = await caches.open(CACHE_NAME);
    await cache.put(cacheKey, response.clone());
    return indexResponse(cacheKey, response);
  }

  function getLocalUri(url: string): string | null {
    return storedFiles.get(getCacheKey(url))?.uri ?? null;
  }

  return {
    async open() {
      const cache = await caches.open(CACHE_NAME);
      const responses = await cache.matchAll();
      await Promise.all(responses.map((response) => indexResponse(response.url, response)));
    },
    getLocalUri,
    download: async (url) => getLocalUri(url) ?? downloadFile(url),
    readBase64,
    async removeAllExcept(urls) {
      const retainedKeys = new Set(urls.map(getCacheKey));
      const cache = await caches.open(CACHE_NAME);
      for (const cacheKey of storedFiles.keys()) {
        if (retainedKeys.has(cacheKey)) continue;
        storedFiles.delete(cacheKey);
        await cache.delete(cacheKey);
      }
    },
    getTotalBytes: () => [...storedFiles.values()].reduce((sum, file) => sum + file.sizeBytes, 0),
  };
}
