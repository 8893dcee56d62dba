import type { ApiConnection } from './apiConnection';
import type { FileCache } from './fileCache';
import type { KeyValueStorage } from './keyValueStorage';
import type { NetworkMonitor } from './networkMonitor';
import type { Sharing } from './sharing';
import type { TokenStorage } from './tokenStorage';

/** Every source of I/O. An entry point constructs them and hands them to the app. */
export interface Services {
  api: ApiConnection;
  fileCache: FileCache;
  network: NetworkMonitor;
  sharing: Sharing;
  storage: KeyValueStorage;
  tokenStorage: TokenStorage;
}
