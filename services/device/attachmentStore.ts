import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

import type { AttachmentStore } from '../attachmentStore';

export function createDeviceAttachmentStore(): AttachmentStore {
  const directory = new Directory(Paths.document, 'outbox');

  return {
    async save(sourceUri) {
      const source = new File(sourceUri);
      // Video players infer the format from the extension.
      const file = new File(directory, randomUUID() + source.extension);
      directory.create({ idempotent: true });
      await source.copy(file);
      return file.name;
    },
    async getUri(fileName) {
      const file = new File(directory, fileName);
      return file.exists ? file.uri : null;
    },
    listFileNames: async () => (directory.exists ? directory.list().map(({ name }) => name) : []),
    async remove(fileName) {
      const file = new File(directory, fileName);
      if (file.exists) file.delete();
    },
    async clearImageCache() {
      await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
    },
  };
}
