import type { AttachmentStore } from '../attachmentStore';

const CACHE_NAME = 'outbox';

/** Keeps files in Cache Storage and hands them out as object URLs. */
export function createBrowserAttachmentStore(): AttachmentStore {
  const objectUrls = new Map<string, string>();
  const openCache = (): Promise<Cache> => caches.open(CACHE_NAME);

  return {
    async save(sourceUri) {
      // `sourceUri` can come from a link, which must not make the page request another host.
      if (!/^(blob|data):/.test(sourceUri)) throw new Error('sourceUri must be a blob or data URL');
      const fileName = crypto.randomUUID();
      await (await openCache()).put(`/${fileName}`, await fetch(sourceUri));
      return fileName;
    },
    async getUri(fileName) {
      const blob = await (await (await openCache()).match(`/${fileName}`))?.blob();
      if (blob && !objectUrls.has(fileName)) objectUrls.set(fileName, URL.createObjectURL(blob));
      return objectUrls.get(fileName) ?? null;
    },
    async listFileNames() {
      const requests = await (await openCache()).keys();
      return requests.map(({ url }) => new URL(url).pathname.slice(1));
    },
    async remove(fileName) {
      URL.revokeObjectURL(objectUrls.get(fileName) ?? '');
      objectUrls.delete(fileName);
      await (await openCache()).delete(`/${fileName}`);
    },
    // A page cannot clear the HTTP cache. Its copies expire and are keyed by the session token.
    clearImageCache: async () => undefined,
  };
}
