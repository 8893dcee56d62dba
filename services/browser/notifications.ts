import type { NotificationService } from '../notifications';

/** Expo's push service does not deliver to browsers. */
export const browserNotifications: NotificationService = {
  createChannels: async () => {},
  getPermission: async () => 'unsupported',
  requestPermission: async () => 'unsupported',
  openSettings: async () => {},
  getToken: () => Promise.reject(new Error('A browser has no push token')),
  unregister: async () => {},
  subscribe: () => () => {},
};
