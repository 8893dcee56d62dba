import { buildPageRequest, cursorPageOptions, type Cursor } from '../api/cursorPages';
import { publicApi, type NewsPageResponse } from '../api/generated/publicApi';

export const newsApi = publicApi.injectEndpoints({
  endpoints: (build) => ({
    listNewsPages: build.infiniteQuery<NewsPageResponse, void, Cursor>({
      // Home revalidates the feed often, and must not fetch every page that was ever read.
      infiniteQueryOptions: { ...cursorPageOptions, refetchCachedPages: false },
      providesTags: ['News'],
      query: ({ pageParam }) => buildPageRequest('/api/v1/news', pageParam),
    }),
  }),
});

export const { useListNewsPagesInfiniteQuery } = newsApi;
