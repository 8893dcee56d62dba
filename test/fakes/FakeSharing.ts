import type { Sharing } from '@/services/sharing';

export class FakeSharing implements Sharing {
  sharedTexts: string[] = [];
  sharedFiles: { localUri: string; title: string }[] = [];
  previewedUris: string[] = [];

  shareFile = async (localUri: string, title: string) =>
    void this.sharedFiles.push({ localUri, title });
  previewFile = async (localUri: string) => void this.previewedUris.push(localUri);

  async shareText(text: string) {
    this.sharedTexts.push(text);
    return 'shared' as const;
  }
}
