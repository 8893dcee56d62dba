import {
  fetchBaseQuery,
  type BaseQueryApi,
  type BaseQueryFn,
  type FetchArgs,
  type FetchBaseQueryError,
  type FetchBaseQueryMeta,
} from '@reduxjs/toolkit/query';

import type { Services } from '@/services';

import { sessionExpired } from '../actions';

import { isPagedData } from './cursorPages';

const REQUEST_TIMEOUT_MS = 15_000;
/** The timeout includes the transfer, and these lists grow with the catalogue. */
const LARGE_LIST_TIMEOUT_MS = 60_000;
const LARGE_LIST_ENDPOINTS = [
  'listDisorders',
  'listDocuments',
  'listProducts',
  'listRecommendations',
];

type BaseQuery = BaseQueryFn<FetchArgs, unknown, FetchBaseQueryError, object, FetchBaseQueryMeta>;

/** The part of the root state that is read here. RootState itself depends on these queries. */
interface QueryState {
  session: { token: string | null };
  entityTags: Record<string, string | undefined>;
  publicApi: { queries: Record<string, { data?: unknown } | undefined> };
}

function createRequestSender(api: BaseQueryApi, headers: Record<string, string>): BaseQuery {
  const connection = (api.extra as Services).api;
  const isLargeList = LARGE_LIST_ENDPOINTS.includes(api.endpoint);
  return fetchBaseQuery({
    baseUrl: connection.origin,
    fetchFn: connection.fetch,
    timeout: isLargeList ? LARGE_LIST_TIMEOUT_MS : REQUEST_TIMEOUT_MS,
    headers,
  });
}

/** The cached response that has the ETag. Of a paged list, that is only the first page. */
function findCachedBody(cachedData: unknown, { params }: FetchArgs): unknown {
  if (!isPagedData(cachedData)) return cachedData;
  return params?.cursor ? undefined : cachedData.pages[0];
}

/** Sends no token. A cached response is revalidated by its ETag, and a 304 returns it. */
export const publicBaseQuery: BaseQuery = async (args, api, options) => {
  const { entityTags, publicApi } = api.getState() as QueryState;
  const cacheKey = api.queryCacheKey ?? '';
  const cachedBody = findCachedBody(publicApi.queries[cacheKey]?.data, args);
  const entityTag = cachedBody === undefined ? undefined : entityTags[cacheKey];

  const headers: Record<string, string> = entityTag ? { 'If-None-Match': entityTag } : {};
  const result = await createRequestSender(api, headers)(args, api, options);
  return result.error?.status === 304 ? { data: cachedBody, meta: result.meta } : result;
};

export const accountBaseQuery: BaseQuery = async (args, api, options) => {
  const getToken = (): string | null => (api.getState() as QueryState).session.token;
  const token = getToken();

  const headers: Record<string, string> = token ? { Authorization: `Bearer ${token}` } : {};
  const result = await createRequestSender(api, headers)(args, api, options);
  // A 401 for a token that was replaced meanwhile says nothing about the new one.
  if (result.error?.status === 401 && getToken() === token) api.dispatch(sessionExpired());
  return result;
};
