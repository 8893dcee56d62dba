import type { Services } from '..';
import { createApiConnection } from '../apiConnection';
import { createSentryCrashReporter } from '../sentryCrashReporter';
import { createSocketIoChatSocket } from '../socketIoChatSocket';

import { createBrowserAttachmentStore } from './attachmentStore';
import { createBrowserFileCache } from './fileCache';
import { browserGeolocation } from './geolocation';
import { browserMediaPicker } from './mediaPicker';
import { createBrowserMediaUploader } from './mediaUploader';
import { browserNetworkMonitor } from './networkMonitor';
import { browserNotifications } from './notifications';
import { browserSharing } from './sharing';
import { browserStorage } from './storage';
import { browserTokenStorage } from './tokenStorage';

export function createBrowserServices(apiOrigin: string, sentryDsn?: string): Services {
  return {
    api: createApiConnection(apiOrigin),
    attachments: createBrowserAttachmentStore(),
    crashReporter: createSentryCrashReporter(sentryDsn),
    fileCache: createBrowserFileCache(apiOrigin),
    geolocation: browserGeolocation,
    mediaPicker: browserMediaPicker,
    network: browserNetworkMonitor,
    notifications: browserNotifications,
    sharing: browserSharing,
    socket: createSocketIoChatSocket(apiOrigin),
    storage: browserStorage,
    tokenStorage: browserTokenStorage,
    uploader: createBrowserMediaUploader(apiOrigin),
  };
}
