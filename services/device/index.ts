import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Services } from '..';
import { createApiConnection } from '../apiConnection';
import { createSentryCrashReporter } from '../sentryCrashReporter';
import { createSocketIoChatSocket } from '../socketIoChatSocket';

import { createDeviceAttachmentStore } from './attachmentStore';
import { createDeviceFileCache } from './fileCache';
import { deviceGeolocation } from './geolocation';
import { deviceMediaPicker } from './mediaPicker';
import { createDeviceMediaUploader } from './mediaUploader';
import { createDeviceNetworkMonitor } from './networkMonitor';
import { deviceNotifications } from './notifications';
import { deviceSharing } from './sharing';
import { deviceTokenStorage } from './tokenStorage';

export function createDeviceServices(apiOrigin: string, sentryDsn?: string): Services {
  return {
    api: createApiConnection(apiOrigin),
    attachments: createDeviceAttachmentStore(),
    crashReporter: createSentryCrashReporter(sentryDsn),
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
