import NetInfo from '@react-native-community/netinfo';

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
    subscribe: (listener) =>
      NetInfo.addEventListener((state) =>
        listener({
          isOnline: state.isConnected !== false && state.isInternetReachable !== false,
          isUnmetered: state.details?.isConnectionExpensive === false,
        }),
      ),
  };
}
