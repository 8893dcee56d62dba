import type { AttachmentStore } from '@/services/attachmentStore';

export class FakeAttachmentStore implements AttachmentStore {
  /** The source URI of each file, by file name. */
  files = new Map<string, string>();
  isFull = false;
  isImageCacheCleared = false;
  private savedCount = 0;

  getUri = async (fileName: string) => this.files.get(fileName) ?? null;
  listFileNames = async () => [...this.files.keys()];
  remove = async (fileName: string) => void this.files.delete(fileName);
  clearImageCache = async () => void (this.isImageCacheCleared = true);

  async save(sourceUri: string) {
    if (this.isFull) throw new Error('No space left on device');
    const fileName = `attachment-${++this.savedCount}`;
    this.files.set(fileName, sourceUri);
    return fileName;
  }
}
