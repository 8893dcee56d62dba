import { isPagedData } from '../api/cursorPages';

import type { CacheEntry } from './cacheEntry';

const MAX_WEATHER_AGE_MS = 30 * 24 * 60 * 60 * 1000;

function keepFirstPage(entry: CacheEntry): CacheEntry {
  const { data } = entry;
  if (!isPagedData(data) || data.pages.length === 1) return entry;
  const firstPage = { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) };
  return { ...entry, data: firstPage };
}

/** Drops what would otherwise accumulate: each visited cell's weather, and each page ever read. */
export function pruneEntries(entries: CacheEntry[], nowMs: number): CacheEntry[] {
  const isOldWeather = ({ endpointName, fulfilledTimeStamp }: CacheEntry): boolean =>
    endpointName === 'getWeather' && nowMs - fulfilledTimeStamp > MAX_WEATHER_AGE_MS;
  return entries.filter((entry) => !isOldWeather(entry)).map(keepFirstPage);
}
