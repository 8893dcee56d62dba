import {
  fetchBaseQuery,
  type BaseQueryFn,
  type FetchArgs,
  type FetchBaseQueryError,
  type FetchBaseQueryMeta,
} from '@reduxjs/toolkit/query';

import type { Services } from '@/services';

import { sessionExpired } from '../actions';

const REQUEST_TIMEOUT_MS = 15_000;

type BaseQuery = BaseQueryFn<FetchArgs, unknown, FetchBaseQueryError, object, FetchBaseQueryMeta>;

/** The part of the root state that is read here. RootState itself depends on these queries. */
interface QueryState {
  session: { token: string | null };
  entityTags: Record<string, string | undefined>;
  publicApi: { queries: Record<string, { data?: unknown } | undefined> };
}

function createRequestSender(services: Services, headers: Record<string, string>): BaseQuery {
  return fetchBaseQuery({
    baseUrl: services.api.origin,
    fetchFn: services.api.fetch,
    timeout: REQUEST_TIMEOUT_MS,
    headers,
  });
}

/** Sends no token. A cached list is revalidated by its ETag, and a 304 returns that list. */
export const publicBaseQuery: BaseQuery = async (args, api, options) => {
  const { entityTags, publicApi } = api.getState() as QueryState;
  const cacheKey = api.queryCacheKey ?? '';
  const cachedData = publicApi.queries[cacheKey]?.data;
  const entityTag = Array.isArray(cachedData) ? entityTags[cacheKey] : undefined;

  const headers: Record<string, string> = entityTag ? { 'If-None-Match': entityTag } : {};
  const result = await createRequestSender(api.extra as Services, headers)(args, api, options);
  return result.error?.status === 304 ? { data: cachedData, meta: result.meta } : result;
};

export const accountBaseQuery: BaseQuery = async (args, api, options) => {
  const getToken = (): string | null => (api.getState() as QueryState).session.token;
  const token = getToken();

  const headers: Record<string, string> = token ? { Authorization: `Bearer ${token}` } : {};
  const result = await createRequestSender(api.extra as Services, headers)(args, api, options);
  // A 401 for a token that was replaced meanwhile says nothing about the new one.
  if (result.error?.status === 401 && getToken() === token) api.dispatch(sessionExpired());
  return result;
};
