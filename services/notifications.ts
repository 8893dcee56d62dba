/** `undetermined`: the system can still ask. `denied`: only the system settings can change it. */
export type NotificationPermission = 'unsupported' | 'undetermined' | 'denied' | 'granted';

/** Translated names of the Android channels, by the channel ids that the server sends. */
export type ChannelNames = Record<'alerts' | 'messages', string>;

export interface NotificationListener {
  /** A push arrived while the app was open. Returns whether to show it. */
  onReceive(data: unknown): boolean;
  /** Also called, once, for the tap that launched the app. */
  onTap(data: unknown): void;
}

export interface NotificationService {
  createChannels(names: ChannelNames): Promise<void>;
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  openSettings(): Promise<void>;
  /** Rejects without a connection, and in a build that has no push credentials. */
  getToken(): Promise<string>;
  /**
   * Removes the notifications on display and stops delivery until the next `getToken`. On Android
   * it rejects without a connection.
   */
  unregister(): Promise<void>;
  /** Returns the unsubscribe function. */
  subscribe(listener: NotificationListener): () => void;
}
