import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Services } from '..';
import { createApiConnection } from '../apiConnection';

import { createBrowserFileCache } from './fileCache';
import { browserNetworkMonitor } from './networkMonitor';
import { browserSharing } from './sharing';
import { browserTokenStorage } from './tokenStorage';

export function createBrowserServices(apiOrigin: string): Services {
  return {
    api: createApiConnection(apiOrigin),
    fileCache: createBrowserFileCache(apiOrigin),
    network: browserNetworkMonitor,
    sharing: browserSharing,
    storage: AsyncStorage,
    tokenStorage: browserTokenStorage,
  };
}
