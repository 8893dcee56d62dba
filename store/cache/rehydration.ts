import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import { QueryStatus, type CombinedState } from '@reduxjs/toolkit/query';

import type { ApiName, CacheEntry } from './cacheEntry';

export const cacheRestored = createAction<CacheEntry[]>('cache/restored');

type ApiState<Name extends ApiName> = CombinedState<Record<never, never>, string, Name>;

/** Builds RTK Query's `extractRehydrationInfo` option for one of the two APIs. */
export function createRehydrationExtractor<Name extends ApiName>(apiName: Name) {
  return (action: UnknownAction): ApiState<Name> | undefined => {
    if (!cacheRestored.match(action)) return undefined;
    const queries = action.payload
      .filter((entry) => entry.apiName === apiName)
      .map(({ cacheKey, endpointName, originalArgs, fulfilledTimeStamp, data }) => [
        cacheKey,
        { status: QueryStatus.fulfilled, endpointName, originalArgs, fulfilledTimeStamp, data },
      ]);
    const state = { queries: Object.fromEntries(queries), mutations: {}, provided: {} };
    return state as ApiState<Name>;
  };
}
