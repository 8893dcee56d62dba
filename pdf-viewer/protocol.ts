/** Messages between the app and the viewer page, which runs in a WebView or an iframe. */
export type ViewerEvent = 'ready' | 'displayed' | 'failed';

/** The app sends the file as base64 chunks, and then this marker, which is not valid base64. */
export const END_OF_FILE = '.';

/** A multiple of 4, so that each chunk decodes on its own. */
const CHUNK_LENGTH = 512 * 1024;

export function splitIntoMessages(base64: string): string[] {
  const chunks = Array.from({ length: Math.ceil(base64.length / CHUNK_LENGTH) }, (_, index) =>
    base64.slice(index * CHUNK_LENGTH, (index + 1) * CHUNK_LENGTH),
  );
  return [...chunks, END_OF_FILE];
}
