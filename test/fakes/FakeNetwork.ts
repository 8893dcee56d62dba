import type { NetworkMonitor, NetworkStatus } from '@/services/networkMonitor';

export class FakeNetwork implements NetworkMonitor {
  status: NetworkStatus = { isOnline: true, isUnmetered: false };
  private listeners = new Set<(status: NetworkStatus) => void>();

  subscribe(listener: (status: NetworkStatus) => void) {
    this.listeners.add(listener);
    listener(this.status);
    return () => void this.listeners.delete(listener);
  }

  setStatus(changes: Partial<NetworkStatus>) {
    this.status = { ...this.status, ...changes };
    this.listeners.forEach((listener) => listener(this.status));
  }
}
