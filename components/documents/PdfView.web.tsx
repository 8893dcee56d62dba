import { useEffect, useRef, type ReactElement } from 'react';

import { splitIntoMessages, type ViewerEvent } from '@/pdf-viewer/protocol';

import { getViewerAsset, type PdfViewProps } from './viewerAsset';

export function PdfView({ title, base64, onEvent }: PdfViewProps): ReactElement {
  const frame = useRef<HTMLIFrameElement>(null);

  useEffect(() => {
    function handleMessage({ source, data }: MessageEvent<ViewerEvent>): void {
      const viewerWindow = frame.current?.contentWindow;
      if (!viewerWindow || source !== viewerWindow) return;
      if (data === 'ready') {
        // A sandboxed frame has no origin to name.
        splitIntoMessages(base64).forEach((message) => viewerWindow.postMessage(message, '*'));
      }
      onEvent(data);
    }
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, [base64, onEvent]);

  return (
    <iframe
      ref={frame}
      title={title}
      src={getViewerAsset().uri}
      sandbox="allow-scripts"
      style={{ flex: 1, border: 0 }}
    />
  );
}
