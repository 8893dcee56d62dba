import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import { resolveUrl } from '../apiConnection';
import type { FileCache } from '../fileCache';

import { getCacheFileName } from './cacheFileName';

const DOWNLOAD_TIMEOUT_MS = 120_000;

/** Files live in the document directory, because the system may empty the cache directory. */
export function createDeviceFileCache(apiOrigin: string): FileCache {
  const directory = new Directory(Paths.document, 'catalogue');
  const storedFiles = new Map<string, { uri: string; sizeBytes: number }>();

  async function downloadFile(url: string): Promise<string> {
    // An interrupted download must never be mistaken for a stored file.
    const partialFile = new File(Paths.cache, `${randomUUID()}.partial`);
    const controller = new AbortController();
    const timeout = setTimeout(() => controller.abort(), DOWNLOAD_TIMEOUT_MS);
    try {
      await File.downloadFileAsync(resolveUrl(apiOrigin, url), partialFile, {
        signal: controller.signal,
      });
      const file = new File(directory, getCacheFileName(url));
      await partialFile.move(file, { overwrite: true });
      storedFiles.set(file.name, { uri: file.uri, sizeBytes: file.size });
      return file.uri;
    } catch (error) {
      if (partialFile.exists) partialFile.delete();
      throw error;
    } finally {
      clearTimeout(timeout);
    }
  }

  function getLocalUri(url: string): string | null {
    return storedFiles.get(getCacheFileName(url))?.uri ?? null;
  }

  return {
    async open() {
      directory.create({ idempotent: true });
      for (const file of directory.list()) {
        storedFiles.set(file.name, { uri: file.uri, sizeBytes: file.size ?? 0 });
      }
    },
    getLocalUri,
    download: async (url) => getLocalUri(url) ?? downloadFile(url),
    readBase64: (localUri) => new File(localUri).base64(),
    async removeAllExcept(urls) {
      const retainedNames = new Set(urls.map(getCacheFileName));
      for (const [name, { uri }] of storedFiles) {
        if (retainedNames.has(name)) continue;
        storedFiles.delete(name);
        new File(uri).delete();
      }
    },
    getTotalBytes: () => [...storedFiles.values()].reduce((sum, file) => sum + file.sizeBytes, 0),
  };
}
