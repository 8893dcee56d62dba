import { setupListeners } from '@reduxjs/toolkit/query';
import { AppState } from 'react-native';

import type { NetworkMonitor } from '@/services/networkMonitor';

import { appForegrounded, appStarted, connectionRestored } from './actions';
import { networkChanged, selectIsOnline } from './network/networkSlice';
import type { AppStore } from './types';

/** Turns launch, foreground and network events into actions. Returns the disconnect function. */
export function connectLifecycle(store: AppStore, network: NetworkMonitor): () => void {
  return setupListeners(
    store.dispatch,
    (dispatch, { onFocus, onFocusLost, onOnline, onOffline }) => {
      const unsubscribeFromNetwork = network.subscribe((status) => {
        const wasOnline = selectIsOnline(store.getState());
        dispatch(networkChanged(status));
        if (status.isOnline === wasOnline) return;
        dispatch(status.isOnline ? onOnline() : onOffline());
        if (status.isOnline) dispatch(connectionRestored());
      });
      const appStateSubscription = AppState.addEventListener('change', (appState) => {
        dispatch(appState === 'active' ? onFocus() : onFocusLost());
        if (appState === 'active') dispatch(appForegrounded());
      });
      dispatch(appStarted());

      return () => {
        unsubscribeFromNetwork();
        appStateSubscription.remove();
      };
    },
  );
}
