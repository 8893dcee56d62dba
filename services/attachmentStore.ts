/**
 * The photos and videos of drafts and unsent messages. They are addressed by file name, because
 * a file's URI changes when iOS updates the app or a browser reloads the page.
 */
export interface AttachmentStore {
  /** Copies the file at `sourceUri` to storage that the system does not evict. Returns its name. */
  save(sourceUri: string): Promise<string>;
  /** Null if the file no longer exists. */
  getUri(fileName: string): Promise<string | null>;
  listFileNames(): Promise<string[]>;
  remove(fileName: string): Promise<void>;
  /** Discards the cached thumbnails and photos of sent messages. */
  clearImageCache(): Promise<void>;
}
