import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Services } from '..';
import { createApiConnection } from '../apiConnection';
import { createSocketIoChatSocket } from '../socketIoChatSocket';

import { createDeviceAttachmentStore } from './attachmentStore';
import { createDeviceFileCache } from './fileCache';
import { deviceGeolocation } from './geolocation';
import { createDeviceMediaUploader } from './mediaUploader';
import { deviceMediaPicker } from './mediaPicker';
import { createDeviceNetworkMonitor } from './networkMonitor';
import { deviceNotifications } from './notifications';
import { deviceSharing } from './sharing';
import { deviceTokenStorage } from './tokenStorage';

export function createDeviceServices(apiOrigin: string): Services {
  return {
    api: createApiConnection(apiOrigin),
    attachments: createDeviceAttachmentStore(),
    fileCache: createDeviceFileCache(apiOrigin),
    geolocation: deviceGeolocation,
    mediaPicker: deviceMediaPicker,
    network: createDeviceNetworkMonitor(apiOrigin),
    notifications: deviceNotifications,
    sharing: deviceSharing,
    socket: createSocketIoChatSocket(apiOrigin),
    storage: AsyncStorage,
    tokenStorage: deviceTokenStorage,
    uploader: createDeviceMediaUploader(apiOrigin),
  };
}
