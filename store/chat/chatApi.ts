import { buildPageRequest, cursorPageOptions, type Cursor } from '../api/cursorPages';
import { accountApi, type ConversationPageResponse } from '../api/generated/accountApi';

export const chatApi = accountApi
  .injectEndpoints({
    endpoints: (build) => ({
      listConversationPages: build.infiniteQuery<ConversationPageResponse, void, Cursor>({
        infiniteQueryOptions: cursorPageOptions,
        query: ({ pageParam }) => buildPageRequest('/api/v1/conversations', pageParam),
      }),
    }),
  })
  // The chat slice keeps the messages of every page.
  .enhanceEndpoints({ endpoints: { listMessages: { keepUnusedDataFor: 0 } } });
