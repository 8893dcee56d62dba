import { accountApi, type ConversationPageResponse } from '../api/generated/accountApi';

export const chatApi = accountApi
  .injectEndpoints({
    endpoints: (build) => ({
      listConversationPages: build.infiniteQuery<ConversationPageResponse, void, string | null>({
        infiniteQueryOptions: {
          initialPageParam: null,
          getNextPageParam: (page) => page.nextCursor,
        },
        query: ({ pageParam }) => ({
          url: '/api/v1/conversations',
          params: { cursor: pageParam ?? undefined },
        }),
      }),
    }),
  })
  // The chat slice keeps the messages of every page.
  .enhanceEndpoints({ endpoints: { listMessages: { keepUnusedDataFor: 0 } } });
