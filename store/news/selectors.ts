import { createSelector } from '@reduxjs/toolkit';

import { selectAlerts } from '../alerts/selectors';
import type { NewsItemResponse } from '../api/generated/publicApi';
import type { RootState } from '../types';

import { newsApi } from './newsApi';

export const selectNewsItems = createSelector(
  newsApi.endpoints.listNewsPages.select(),
  ({ data }) => data?.pages.flatMap((page) => page.items) ?? [],
);

/** The copy that the feed or the alerts list holds, which is readable offline. */
export function selectListedNewsItem(state: RootState, id: string): NewsItemResponse | undefined {
  return (
    selectNewsItems(state).find((item) => item.id === id) ??
    selectAlerts(state).find(({ newsItem }) => newsItem.id === id)?.newsItem
  );
}
