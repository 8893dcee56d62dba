export interface Sharing {
  /** Resolves to `copied` where there is no share sheet and the clipboard was used instead. */
  shareText(text: string): Promise<'shared' | 'copied'>;
  shareFile(localUri: string, title: string): Promise<void>;
  /** Opens a stored file in the system's own viewer. */
  previewFile(localUri: string): Promise<void>;
}

const MAX_FILE_NAME_LENGTH = 80;

export function toFileName(title: string): string {
  return title
    .replace(/[^\p{L}\p{N}-]+/gu, ' ')
    .slice(0, MAX_FILE_NAME_LENGTH)
    .trim();
}
