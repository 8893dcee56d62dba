import { nanoid } from '@reduxjs/toolkit';

import { CACHE_KEY_PREFIX, type KeyValueStorage } from '@/services/keyValueStorage';

import type { CacheEntry } from './cacheEntry';

const HEADER_PREFIX = `${CACHE_KEY_PREFIX}header.v1.`;
const CHUNK_PREFIX = `${CACHE_KEY_PREFIX}chunk.`;

/** At most 3 UTF-8 bytes each, so a value stays under 1 MB. Android cannot read 2 MB. */
const MAX_CHUNK_LENGTH = 300_000;

interface Header extends Omit<CacheEntry, 'data'> {
  chunkKeys: string[];
}

export function splitIntoChunks(text: string): string[] {
  const chunks: string[] = [];
  for (let start = 0; start < text.length;) {
    let end = start + MAX_CHUNK_LENGTH;
    const splitsSurrogatePair = (text.codePointAt(end - 1) ?? 0) > 0xffff;
    if (splitsSurrogatePair) end -= 1;
    chunks.push(text.slice(start, end));
    start = end;
  }
  return chunks;
}

/**
 * Stores each response as a header and its data chunks. New chunks are written before the header
 * that names them, so an interrupted or failed write leaves the previous copy readable.
 */
export class CacheStorage {
  private readonly storedEntries = new Map<string, { entry: CacheEntry; chunkKeys: string[] }>();

  constructor(private readonly storage: KeyValueStorage) {}

  /** Returns every readable entry, and deletes corrupt entries and unreferenced chunks. */
  async loadEntries(): Promise<CacheEntry[]> {
    const keys = (await this.storage.getAllKeys()).filter((key) =>
      key.startsWith(CACHE_KEY_PREFIX),
    );
    const headerKeys = keys.filter((key) => key.startsWith(HEADER_PREFIX));
    await Promise.allSettled(headerKeys.map((key) => this.loadEntry(key)));

    const usedKeys = new Set(
      [...this.storedEntries].flatMap(([key, { chunkKeys }]) => [key, ...chunkKeys]),
    );
    await this.removeKeys(keys.filter((key) => !usedKeys.has(key)));
    return [...this.storedEntries.values()].map(({ entry }) => entry);
  }

  /** Makes the stored entries equal to `entries`. A failed write is retried by the next call. */
  async saveEntries(entries: CacheEntry[]): Promise<void> {
    const entriesByKey = new Map(entries.map((entry) => [HEADER_PREFIX + entry.cacheKey, entry]));
    for (const [key, { chunkKeys }] of this.storedEntries) {
      if (entriesByKey.has(key)) continue;
      this.storedEntries.delete(key);
      await this.removeKeys([key, ...chunkKeys]);
    }
    for (const [key, entry] of entriesByKey) await this.saveEntry(key, entry);
  }

  private async loadEntry(key: string): Promise<void> {
    const { chunkKeys, ...fields } = JSON.parse((await this.storage.getItem(key)) ?? '') as Header;
    const chunks = await Promise.all(chunkKeys.map((chunkKey) => this.storage.getItem(chunkKey)));
    if (chunks.includes(null)) throw new Error(`Cache entry ${key} is missing a chunk`);
    const entry = { ...fields, data: JSON.parse(chunks.join('')) };
    this.storedEntries.set(key, { entry, chunkKeys });
  }

  private async saveEntry(key: string, entry: CacheEntry): Promise<void> {
    const { data, ...fields } = entry;
    const previous = this.storedEntries.get(key);
    const reusedKeys = previous && previous.entry.data === data ? previous.chunkKeys : null;
    if (reusedKeys && previous?.entry.fulfilledTimeStamp === entry.fulfilledTimeStamp) return;

    const newKeys: string[] = [];
    try {
      for (const chunk of reusedKeys ? [] : splitIntoChunks(JSON.stringify(data))) {
        const chunkKey = CHUNK_PREFIX + nanoid();
        newKeys.push(chunkKey);
        await this.storage.setItem(chunkKey, chunk);
      }
      const header: Header = { ...fields, chunkKeys: reusedKeys ?? newKeys };
      await this.storage.setItem(key, JSON.stringify(header));
      this.storedEntries.set(key, { entry, chunkKeys: header.chunkKeys });
    } catch (error) {
      await this.removeKeys(newKeys);
      throw error;
    }
    if (previous && !reusedKeys) await this.removeKeys(previous.chunkKeys);
  }

  private async removeKeys(keys: string[]): Promise<void> {
    await Promise.allSettled(keys.map((key) => this.storage.removeItem(key)));
  }
}
