import { toFileName, type Sharing } from '../sharing';

function ignoreDismissal(error: unknown): void {
  if (!(error instanceof DOMException && error.name === 'AbortError')) throw error;
}

function downloadFile(localUri: string, title = 'document'): void {
  const link = document.createElement('a');
  link.href = localUri;
  link.download = toFileName(title);
  link.click();
}

export const browserSharing: Sharing = {
  async shareText(text) {
    if (typeof navigator.share !== 'function') {
      await navigator.clipboard.writeText(text);
      return 'copied';
    }
    await navigator.share({ text }).catch(ignoreDismissal);
    return 'shared';
  },
  shareFile: async (localUri, title) => downloadFile(localUri, title),
  // Opening the object URL would run a linked HTML file under the app's origin.
  previewFile: async (localUri) => downloadFile(localUri),
};
