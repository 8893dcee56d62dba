/** Catalogue images and documents, kept by URL. A replaced file has a new URL. */
export interface FileCache {
  /** Reads the index of stored files. Call it once before the other methods. */
  open(): Promise<void>;
  /** The URI of the stored copy of `url`, or null if there is none. */
  getLocalUri(url: string): string | null;
  /** Stores `url` unless it is stored already, and returns its local URI. */
  download(url: string): Promise<string>;
  readBase64(localUri: string): Promise<string>;
  /** Deletes every stored file whose URL is not in `urls`. */
  removeAllExcept(urls: readonly string[]): Promise<void>;
  getTotalBytes(): number;
}
