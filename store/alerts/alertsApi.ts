import { buildPageRequest, cursorPageOptions, type Cursor } from '../api/cursorPages';
import { accountApi, type AlertPageResponse } from '../api/generated/accountApi';

const invalidateOnSuccess = (_result: unknown, error: unknown): 'Alerts'[] =>
  error ? [] : ['Alerts'];

export const alertsApi = accountApi
  .enhanceEndpoints({
    endpoints: {
      markAlertRead: { invalidatesTags: invalidateOnSuccess },
      markAllAlertsRead: { invalidatesTags: invalidateOnSuccess },
    },
  })
  .injectEndpoints({
    endpoints: (build) => ({
      listAlertPages: build.infiniteQuery<AlertPageResponse, void, Cursor>({
        infiniteQueryOptions: cursorPageOptions,
        query: ({ pageParam }) => buildPageRequest('/api/v1/alerts', pageParam),
        providesTags: ['Alerts'],
      }),
    }),
  });

export const { useListAlertPagesInfiniteQuery, useMarkAllAlertsReadMutation } = alertsApi;
