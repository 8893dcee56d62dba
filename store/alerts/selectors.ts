import { createSelector } from '@reduxjs/toolkit';

import type { AlertResponse } from '../api/generated/accountApi';

import { alertsApi } from './alertsApi';
import { selectPendingReadIds } from './alertsSlice';

const selectAlertsQuery = alertsApi.endpoints.listAlertPages.select();

const selectServerAlerts = createSelector(
  selectAlertsQuery,
  ({ data }) => data?.pages.flatMap((page) => page.items) ?? [],
);

export const selectAlerts = createSelector(
  selectServerAlerts,
  selectPendingReadIds,
  (alerts, pendingReadIds): AlertResponse[] =>
    alerts.map(({ newsItem, isRead }) => ({
      newsItem,
      isRead: isRead || pendingReadIds.includes(newsItem.id),
    })),
);

/** The server's count, which covers pages that are not loaded, less the pending reads. */
export const selectUnreadAlertCount = createSelector(
  selectAlertsQuery,
  selectServerAlerts,
  selectPendingReadIds,
  ({ data }, alerts, pendingReadIds) =>
    (data?.pages[0]?.unreadCount ?? 0) -
    alerts.filter((alert) => !alert.isRead && pendingReadIds.includes(alert.newsItem.id)).length,
);
