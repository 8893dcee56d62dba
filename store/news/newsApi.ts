import { publicApi, type NewsPageResponse } from '../api/generated/publicApi';

export type Cursor = string | null;

export const cursorPageOptions = {
  initialPageParam: null as Cursor,
  getNextPageParam: (page: { nextCursor: Cursor }): Cursor => page.nextCursor,
};

export const newsApi = publicApi.injectEndpoints({
  endpoints: (build) => ({
    listNewsPages: build.infiniteQuery<NewsPageResponse, void, Cursor>({
      // Home revalidates the feed often, and must not fetch every page that was ever read.
      infiniteQueryOptions: { ...cursorPageOptions, refetchCachedPages: false },
      providesTags: ['News'],
      query: ({ pageParam }) => ({
        url: '/api/v1/news',
        params: { cursor: pageParam ?? undefined },
      }),
    }),
  }),
});

export const { useListNewsPagesInfiniteQuery } = newsApi;
