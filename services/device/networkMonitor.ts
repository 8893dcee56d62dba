import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import type { NetworkMonitor } from '../networkMonitor';

export function createDeviceNetworkMonitor(apiOrigin: string): NetworkMonitor {
  // The default reachability probe goes to a third party.
  NetInfo.configure({
    reachabilityUrl: `${apiOrigin}/api/v1/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => response.ok,
    useNativeReachability: false,
  });
  return {
    subscribe(listener) {
      const unsubscribe = NetInfo.addEventListener((state) =>
        listener({
          isOnline: state.isConnected !== false && state.isInternetReachable !== false,
          isUnmetered: state.details?.isConnectionExpensive === false,
        }),
      );
      // iOS sends no network events in the background, and suspension fails a running probe.
      const appStateSubscription = AppState.addEventListener('change', (appState) => {
        if (appState === 'active') void NetInfo.refresh();
      });
      return () => {
        unsubscribe();
        appStateSubscription.remove();
      };
    },
  };
}
