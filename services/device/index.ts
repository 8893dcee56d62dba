import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Services } from '..';
import { createApiConnection } from '../apiConnection';

import { createDeviceFileCache } from './fileCache';
import { createDeviceNetworkMonitor } from './networkMonitor';
import { deviceSharing } from './sharing';
import { deviceTokenStorage } from './tokenStorage';

export function createDeviceServices(apiOrigin: string): Services {
  return {
    api: createApiConnection(apiOrigin),
    fileCache: createDeviceFileCache(apiOrigin),
    network: createDeviceNetworkMonitor(apiOrigin),
    sharing: deviceSharing,
    storage: AsyncStorage,
    tokenStorage: deviceTokenStorage,
  };
}
