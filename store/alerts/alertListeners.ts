import { isAnyOf } from '@reduxjs/toolkit';

import { isSyncTrigger } from '../actions';
import type { AppThunk, StartListening } from '../types';

import { alertsApi } from './alertsApi';
import { alertRead, alertReadConfirmed, selectPendingReadIds } from './alertsSlice';

/** Moves the read state into the cached list, so that it does not flicker until the refetch. */
function confirmAlertRead(newsItemId: string): AppThunk {
  return (dispatch) => {
    dispatch(
      alertsApi.util.updateQueryData('listAlertPages', undefined, ({ pages }) => {
        const alert = pages
          .flatMap((page) => page.items)
          .find(({ newsItem, isRead }) => newsItem.id === newsItemId && !isRead);
        if (!alert || !pages[0]) return;
        alert.isRead = true;
        pages[0].unreadCount -= 1;
      }),
    );
    dispatch(alertReadConfirmed(newsItemId));
  };
}

export function addAlertListeners(startListening: StartListening): void {
  startListening({
    matcher: isAnyOf(alertRead, isSyncTrigger),
    async effect(_action, { dispatch, getState }) {
      for (const newsItemId of selectPendingReadIds(getState())) {
        const { error } = await dispatch(
          alertsApi.endpoints.markAlertRead.initiate({ newsItemId }),
        );
        if (error) return;
        dispatch(confirmAlertRead(newsItemId));
      }
    },
  });
}
