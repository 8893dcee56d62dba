import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { deviceNotifications } from './notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5, HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getExpoPushTokenAsync: jest.fn(async () => ({ data: 'ExponentPushToken[a]' })),
  getLastNotificationResponse: jest.fn(() => null),
  getPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
  unregisterForNotificationsAsync: jest.fn(),
}));

const mocks = jest.mocked(Notifications);
const data = { type: 'news', newsItemId: 'spring' };
const notification = { request: { identifier: 'n1', content: { data } } };

beforeEach(() => jest.clearAllMocks());

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('the status %j is %s', async (status, expected) => {
  mocks.getPermissionsAsync.mockResolvedValue(status as never);

  expect(await deviceNotifications.getPermission()).toBe(expected);
});

test('creates both channels, on Android only', async () => {
  await deviceNotifications.createChannels({ alerts: 'Avisos', messages: 'Mensajes' });

  const channels = mocks.setNotificationChannelAsync.mock.calls.map(([id, { name }]) => [id, name]);
  const expected = [
    ['alerts', 'Avisos'],
    ['messages', 'Mensajes'],
  ];
  expect(channels).toEqual(Platform.OS === 'android' ? expected : []);
});

test('reports the launching tap once, and clears it', () => {
  const onTap = jest.fn();
  mocks.getLastNotificationResponse.mockReturnValueOnce({ notification } as never);

  deviceNotifications.subscribe({ onTap, onReceive: () => true });
  mocks.addNotificationResponseReceivedListener.mock.calls[0]?.[0]({ notification } as never);

  expect(onTap.mock.calls).toEqual([[data]]);
  expect(mocks.clearLastNotificationResponse).toHaveBeenCalled();
});

test.each([true, false])('a foreground banner follows the listener: %s', async (shouldShow) => {
  deviceNotifications.subscribe({ onTap: jest.fn(), onReceive: () => shouldShow });
  const handler = mocks.setNotificationHandler.mock.calls[0]?.[0];

  const behaviour = await handler?.handleNotification(notification as never);

  expect(behaviour).toMatchObject({ shouldShowBanner: shouldShow, shouldShowList: shouldShow });
});

test('a token is requested only after a pending unregistration', async () => {
  mocks.unregisterForNotificationsAsync.mockReturnValueOnce(
    new Promise((resolve) => setTimeout(resolve, 1000)),
  );

  void deviceNotifications.unregister();
  const token = deviceNotifications.getToken();
  await jest.advanceTimersByTimeAsync(999);
  expect(mocks.getExpoPushTokenAsync).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);

  expect(await token).toBe('ExponentPushToken[a]');
});

test('a failed unregistration rejects, so that it can be repeated', async () => {
  mocks.unregisterForNotificationsAsync.mockRejectedValueOnce(new Error('SERVICE_NOT_AVAILABLE'));

  await expect(deviceNotifications.unregister()).rejects.toThrow('SERVICE_NOT_AVAILABLE');
});
