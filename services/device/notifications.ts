import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import type { NotificationPermission, NotificationService } from '../notifications';

function toPermission(status: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (status.granted) return 'granted';
  return status.canAskAgain ? 'undetermined' : 'denied';
}

/** Switching accounts unregisters and registers at once; the second must follow the first. */
let pendingUnregistration: Promise<unknown> = Promise.resolve();

export const deviceNotifications: NotificationService = {
  async createChannels(names) {
    if (Platform.OS !== 'android') return;
    const { DEFAULT, HIGH } = Notifications.AndroidImportance;
    await Notifications.setNotificationChannelAsync('alerts', {
      name: names.alerts,
      importance: DEFAULT,
    });
    await Notifications.setNotificationChannelAsync('messages', {
      name: names.messages,
      importance: HIGH,
    });
  },

  getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),
  requestPermission: async () => toPermission(await Notifications.requestPermissionsAsync()),
  openSettings: () => Linking.openSettings(),

  async getToken() {
    await pendingUnregistration;
    // The project id defaults to `extra.eas.projectId` in the app configuration.
    return (await Notifications.getExpoPushTokenAsync()).data;
  },

  async unregister() {
    const unregistration = Notifications.unregisterForNotificationsAsync();
    pendingUnregistration = Promise.allSettled([
      Notifications.dismissAllNotificationsAsync(),
      unregistration,
    ]);
    await unregistration;
  },

  subscribe(listener) {
    Notifications.setNotificationHandler({
      async handleNotification({ request }) {
        const shouldShow = listener.onReceive(request.content.data);
        return {
          shouldShowBanner: shouldShow,
          shouldShowList: shouldShow,
          // Android shows no banner for a silent notification.
          shouldPlaySound: shouldShow,
          shouldSetBadge: false,
        };
      },
    });

    // The launching tap can arrive both as the last response and as an event.
    let handledId: string | undefined;
    function handleResponse(response: Notifications.NotificationResponse | null): void {
      const request = response?.notification.request;
      if (!request || request.identifier === handledId) return;
      handledId = request.identifier;
      Notifications.clearLastNotificationResponse();
      listener.onTap(request.content.data);
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    handleResponse(Notifications.getLastNotificationResponse());

    return () => {
      subscription.remove();
      Notifications.setNotificationHandler(null);
    };
  },
};
