import { createSlice, isFulfilled, type UnknownAction } from '@reduxjs/toolkit';
import type { FetchBaseQueryMeta } from '@reduxjs/toolkit/query';

import { cacheRestored } from './rehydration';

interface QueryFulfilledAction extends UnknownAction {
  meta: {
    /** `direction` is set when a further page of a list was fetched. */
    arg: { queryCacheKey: string; direction?: string };
    baseQueryMeta?: FetchBaseQueryMeta;
  };
}

function isPublicQueryFulfilled(action: UnknownAction): action is QueryFulfilledAction {
  return action.type.startsWith('publicApi/executeQuery/') && isFulfilled(action);
}

/** ETags by cache key. Each changes in the same action as the data that it describes. */
export const entityTagsSlice = createSlice({
  name: 'entityTags',
  initialState: {} as Record<string, string | undefined>,
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addCase(cacheRestored, (_state, { payload }) =>
        Object.fromEntries(payload.map((entry) => [entry.cacheKey, entry.entityTag])),
      )
      .addMatcher(isPublicQueryFulfilled, (state, { meta }) => {
        if (meta.arg.direction) return;
        state[meta.arg.queryCacheKey] =
          meta.baseQueryMeta?.response?.headers.get('ETag') ?? undefined;
      }),
});
