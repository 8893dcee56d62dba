import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { createDeviceNetworkMonitor } from './networkMonitor';

function getStatus(netInfoState) {
  const listener = jest.fn();
  jest.mocked(NetInfo.addEventListener).mockImplementationOnce((notify) => notify(netInfoState));
  createDeviceNetworkMonitor('https://api.test').subscribe(listener);
  return listener.mock.calls[0][0];
}

test('reachability is probed on our own server', () => {
  createDeviceNetworkMonitor('https://api.test');

  expect(NetInfo.configure).toHaveBeenCalledWith(
    expect.objectContaining({ reachabilityUrl: 'https://api.test/api/v1/health' }),
  );
});

test('a return from the background refreshes the status', () => {
  createDeviceNetworkMonitor('https://api.test').subscribe(jest.fn());
  const [, changeAppState] = jest.mocked(AppState.addEventListener).mock.lastCall;

  changeAppState('background');
  changeAppState('active');

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});

test.each([
  [{ isConnected: true, isInternetReachable: null }, true],
  [{ isConnected: true, isInternetReachable: false }, false],
  [{ isConnected: false, isInternetReachable: null }, false],
])('%j gives isOnline %s', (netInfoState, expected) => {
  expect(getStatus(netInfoState).isOnline).toBe(expected);
});

test.each([
  [{ isConnectionExpensive: false }, true],
  [{ isConnectionExpensive: true }, false],
  [null, false],
])('details %j give isUnmetered %s', (details, expected) => {
  expect(getStatus({ isConnected: true, details }).isUnmetered).toBe(expected);
});
