import { nanoid } from '@reduxjs/toolkit';

import type { Services } from '@/services';
import type {
  NotificationListener,
  NotificationPermission,
  NotificationService,
} from '@/services/notifications';

const TOKEN_KEY = 'dev.push-token';
const POLL_INTERVAL_MS = 3000;

export interface PushMessage {
  title: string;
  body: string;
  data: unknown;
}

/** Polls the development API for what its fake Expo service sent to this device's token. */
export class DevelopmentNotifications implements NotificationService {
  private messages: PushMessage[] = [];
  private listener?: NotificationListener;
  private onChange?: () => void;

  constructor(private readonly services: Pick<Services, 'api' | 'storage'>) {}

  createChannels = async (): Promise<void> => {};
  openSettings = async (): Promise<void> => {};
  unregister = async (): Promise<void> => this.setMessages([]);
  getToken = async (): Promise<string> => (await this.services.storage.getItem(TOKEN_KEY)) ?? '';

  async getPermission(): Promise<NotificationPermission> {
    return (await this.getToken()) ? 'granted' : 'undetermined';
  }

  async requestPermission(): Promise<NotificationPermission> {
    await this.services.storage.setItem(TOKEN_KEY, `ExponentPushToken[${nanoid()}]`);
    return 'granted';
  }

  subscribe(listener: NotificationListener): () => void {
    this.listener = listener;
    // A failed poll, such as while the API restarts, is repeated at the next interval.
    const timer = setInterval(() => this.pollMessages().catch(() => undefined), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }

  getBannerMessage = (): PushMessage | undefined => this.messages[0];

  subscribeToBanner = (onChange: () => void): (() => void) => {
    this.onChange = onChange;
    return () => (this.onChange = undefined);
  };

  dismissBanner = (): void => this.setMessages(this.messages.slice(1));

  tapBanner = (): void => {
    this.listener?.onTap(this.getBannerMessage()?.data);
    this.dismissBanner();
  };

  private async pollMessages(): Promise<void> {
    const { api } = this.services;
    const token = await this.getToken();
    if (!token) return;
    const url = `${api.origin}/dev/pushes?token=${encodeURIComponent(token)}`;
    const received: PushMessage[] = await (await api.fetch(url, { method: 'POST' })).json();
    const shown = received.filter((message) => this.listener?.onReceive(message.data));
    this.setMessages([...this.messages, ...shown]);
  }

  private setMessages(messages: PushMessage[]): void {
    this.messages = messages;
    this.onChange?.();
  }
}
