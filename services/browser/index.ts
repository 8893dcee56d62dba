import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Services } from '..';
import { createApiConnection } from '../apiConnection';
import { createSocketIoChatSocket } from '../socketIoChatSocket';

import { createBrowserAttachmentStore } from './attachmentStore';
import { createBrowserFileCache } from './fileCache';
import { browserGeolocation } from './geolocation';
import { createBrowserMediaUploader } from './mediaUploader';
import { browserMediaPicker } from './mediaPicker';
import { browserNetworkMonitor } from './networkMonitor';
import { browserNotifications } from './notifications';
import { browserSharing } from './sharing';
import { browserTokenStorage } from './tokenStorage';

export function createBrowserServices(apiOrigin: string): Services {
  return {
    api: createApiConnection(apiOrigin),
    attachments: createBrowserAttachmentStore(),
    fileCache: createBrowserFileCache(apiOrigin),
    geolocation: browserGeolocation,
    mediaPicker: browserMediaPicker,
    network: browserNetworkMonitor,
    notifications: browserNotifications,
    sharing: browserSharing,
    socket: createSocketIoChatSocket(apiOrigin),
    storage: AsyncStorage,
    tokenStorage: browserTokenStorage,
    uploader: createBrowserMediaUploader(apiOrigin),
  };
}
