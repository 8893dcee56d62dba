import type { NetworkMonitor } from '../networkMonitor';

export const browserNetworkMonitor: NetworkMonitor = {
  subscribe(listener) {
    // Browsers do not reliably say whether a connection is metered, so it counts as metered.
    const reportStatus = (): void => listener({ isOnline: navigator.onLine, isUnmetered: false });
    window.addEventListener('online', reportStatus);
    window.addEventListener('offline', reportStatus);
    reportStatus();
    return () => {
      window.removeEventListener('online', reportStatus);
      window.removeEventListener('offline', reportStatus);
    };
  },
};
