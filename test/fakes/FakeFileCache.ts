import type { FileCache } from '@/services/fileCache';

import type { FakeNetwork } from './FakeNetwork';

const FILE_SIZE_BYTES = 50_000;

export class FakeFileCache implements FileCache {
  /** In download order. */
  storedUrls = new Set<string>();
  /** URLs whose download fails. */
  failingUrls = new Set<string>();

  constructor(private network: FakeNetwork) {}

  open = async () => {};
  getLocalUri = (url: string) => (this.storedUrls.has(url) ? `file:///catalogue${url}` : null);
  readBase64 = async (localUri: string) => btoa(localUri);
  getTotalBytes = () => this.storedUrls.size * FILE_SIZE_BYTES;

  async download(url: string) {
    const canDownload = this.network.status.isOnline && !this.failingUrls.has(url);
    if (canDownload) this.storedUrls.add(url);
    const uri = this.getLocalUri(url);
    if (!uri) throw new Error(`Could not download ${url}`);
    return uri;
  }

  async removeAllExcept(urls: readonly string[]) {
    this.storedUrls = new Set([...this.storedUrls].filter((url) => urls.includes(url)));
  }
}
