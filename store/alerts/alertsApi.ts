import { accountApi, type AlertPageResponse } from '../api/generated/accountApi';
import { cursorPageOptions, type Cursor } from '../news/newsApi';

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
        query: ({ pageParam }) => ({
          url: '/api/v1/alerts',
          params: { cursor: pageParam ?? undefined },
        }),
        providesTags: ['Alerts'],
      }),
    }),
  });

export const { useListAlertPagesInfiniteQuery, useMarkAllAlertsReadMutation } = alertsApi;
