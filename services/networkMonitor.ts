export interface NetworkStatus {
  isOnline: boolean;
  isUnmetered: boolean;
}

export interface NetworkMonitor {
  /** Reports the current status and every change. Returns the unsubscribe function. */
  subscribe(listener: (status: NetworkStatus) => void): () => void;
}
