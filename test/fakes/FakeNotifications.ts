import type {
  ChannelNames,
  NotificationListener,
  NotificationPermission,
  NotificationService,
} from '@/services/notifications';

import type { FakeNetwork } from './FakeNetwork';

export class FakeNotifications implements NotificationService {
  readonly token = 'ExponentPushToken[test]';
  permission: NotificationPermission = 'unsupported';
  /** The user's answer to the system's question. */
  requestResult: NotificationPermission = 'granted';
  channelNames?: ChannelNames;
  hasOpenedSettings = false;
  isRegistered = false;
  /** The data of each notification on display. */
  displayed: unknown[] = [];
  private listener?: NotificationListener;
  private launchData?: unknown;

  constructor(private network: FakeNetwork) {}

  createChannels = async (names: ChannelNames) => void (this.channelNames = names);
  getPermission = async () => this.permission;
  requestPermission = async () => (this.permission = this.requestResult);
  openSettings = async () => void (this.hasOpenedSettings = true);

  async getToken() {
    if (!this.network.status.isOnline) throw new Error('Network request failed');
    this.isRegistered = true;
    return this.token;
  }

  async unregister() {
    this.displayed = [];
    if (!this.network.status.isOnline) throw new Error('Network request failed');
    this.isRegistered = false;
  }

  subscribe(listener: NotificationListener) {
    this.listener = listener;
    if (this.launchData) listener.onTap(this.launchData);
    this.launchData = undefined;
    return () => void (this.listener = undefined);
  }

  receivePush(data: unknown) {
    if (this.listener?.onReceive(data) ?? true) this.displayed.push(data);
  }

  /** While the app is closed, the tap is reported at the next launch. */
  tapLatest() {
    const data = this.displayed.pop();
    if (this.listener) this.listener.onTap(data);
    else this.launchData = data;
  }
}
