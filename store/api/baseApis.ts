/** Two caches, so that signing out clears the account's responses and keeps the catalogue. */
import { createApi } from '@reduxjs/toolkit/query/react';

import { createRehydrationExtractor } from '../cache/rehydration';

import { accountBaseQuery, publicBaseQuery } from './baseQuery';

const PUBLIC_REVALIDATION_AGE_SECONDS = 60;

const sharedOptions = {
  keepUnusedDataFor: Infinity,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  endpoints: () => ({}),
};

export const publicApiBase = createApi({
  ...sharedOptions,
  reducerPath: 'publicApi',
  tagTypes: ['News'],
  baseQuery: publicBaseQuery,
  refetchOnMountOrArgChange: PUBLIC_REVALIDATION_AGE_SECONDS,
  extractRehydrationInfo: createRehydrationExtractor('publicApi'),
});

export const accountApiBase = createApi({
  ...sharedOptions,
  reducerPath: 'accountApi',
  tagTypes: ['Alerts'],
  baseQuery: accountBaseQuery,
  refetchOnMountOrArgChange: true,
  extractRehydrationInfo: createRehydrationExtractor('accountApi'),
});
