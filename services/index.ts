import type { ApiConnection } from './apiConnection';
import type { AttachmentStore } from './attachmentStore';
import type { ChatSocket } from './chatSocket';
import type { CrashReporter } from './crashReporter';
import type { FileCache } from './fileCache';
import type { GeolocationService } from './geolocation';
import type { KeyValueStorage } from './keyValueStorage';
import type { MediaPicker } from './mediaPicker';
import type { MediaUploader } from './mediaUploader';
import type { NetworkMonitor } from './networkMonitor';
import type { NotificationService } from './notifications';
import type { Sharing } from './sharing';
import type { TokenStorage } from './tokenStorage';

/** Every source of I/O. An entry point constructs them and hands them to the app. */
export interface Services {
  api: ApiConnection;
  attachments: AttachmentStore;
  crashReporter: CrashReporter;
  fileCache: FileCache;
  geolocation: GeolocationService;
  mediaPicker: MediaPicker;
  network: NetworkMonitor;
  notifications: NotificationService;
  sharing: Sharing;
  socket: ChatSocket;
  storage: KeyValueStorage;
  tokenStorage: TokenStorage;
  uploader: MediaUploader;
}
