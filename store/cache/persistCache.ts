import type { KeyValueStorage } from '@/services/keyValueStorage';

import type { AppStore, RootState } from '../types';

import { API_NAMES, type CacheEntry } from './cacheEntry';
import { cacheWriteFinished } from './cacheStatusSlice';
import { CacheStorage } from './CacheStorage';
import { PERSISTED_ENDPOINTS } from './persistedEndpoints';
import { pruneEntries } from './pruneEntries';
import { cacheRestored } from './rehydration';

function selectCacheEntries(state: RootState): CacheEntry[] {
  return API_NAMES.flatMap((apiName) =>
    Object.entries(state[apiName].queries).flatMap(([cacheKey, query]) => {
      const { endpointName = '', originalArgs, fulfilledTimeStamp = 0, data } = query ?? {};
      if (data === undefined || !PERSISTED_ENDPOINTS.has(endpointName)) return [];
      const entityTag = state.entityTags[cacheKey];
      return { apiName, cacheKey, endpointName, originalArgs, fulfilledTimeStamp, entityTag, data };
    }),
  );
}

/** Restores stored responses into `store`, then mirrors every change back to `storage`. */
export async function persistCache(store: AppStore, storage: KeyValueStorage): Promise<void> {
  const cacheStorage = new CacheStorage(storage);
  const storedEntries = await cacheStorage.loadEntries().catch(() => []);
  store.dispatch(cacheRestored(pruneEntries(storedEntries, Date.now())));

  let savedState = store.getState();
  let isSaving = false;
  const hasUnsavedChanges = (): boolean =>
    API_NAMES.some((apiName) => store.getState()[apiName].queries !== savedState[apiName].queries);

  store.subscribe(async () => {
    if (isSaving) return;
    isSaving = true;
    while (hasUnsavedChanges()) {
      savedState = store.getState();
      const [result] = await Promise.allSettled([
        cacheStorage.saveEntries(selectCacheEntries(savedState)),
      ]);
      store.dispatch(cacheWriteFinished({ hasFailed: result.status === 'rejected' }));
    }
    isSaving = false;
  });
}
