/** The script of the viewer page. Android's WebView cannot display a PDF, so pdf.js draws it. */
import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';
// Importing the worker registers it to run on this thread, which keeps the page to one file.
import 'pdfjs-dist/legacy/build/pdf.worker.mjs';

import { displayPages } from './pages';
import { END_OF_FILE, type ViewerEvent } from './protocol';

declare global {
  interface Window {
    ReactNativeWebView?: { postMessage(message: string): void };
  }
}

const chunks: Uint8Array<ArrayBuffer>[] = [];

function notifyApp(event: ViewerEvent): void {
  if (window.ReactNativeWebView) window.ReactNativeWebView.postMessage(event);
  else window.parent.postMessage(event, '*');
}

async function receiveMessage({ data }: MessageEvent<string>): Promise<void> {
  if (data !== END_OF_FILE) {
    chunks.push(Uint8Array.from(atob(data), (character) => character.charCodeAt(0)));
    return;
  }
  const file = await new Blob(chunks.splice(0)).arrayBuffer();
  await displayPages(await getDocument({ data: file }).promise);
  notifyApp('displayed');
}

// Android dispatches on `document` and iOS on `window`; capturing on `window` receives both.
window.addEventListener(
  'message',
  (event) => void receiveMessage(event).catch(() => notifyApp('failed')),
  { capture: true },
);
window.addEventListener('load', () => notifyApp('ready'));
