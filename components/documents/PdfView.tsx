import { useEffect, useRef, useState, type ReactElement } from 'react';
import { WebView, type WebViewMessageEvent } from 'react-native-webview';

import { splitIntoMessages, type ViewerEvent } from '@/pdf-viewer/protocol';
import { colors } from '@/theme';

import { getViewerAsset, type PdfViewProps } from './viewerAsset';

export function PdfView({ title, base64, onEvent }: PdfViewProps): ReactElement | null {
  const webView = useRef<WebView>(null);
  const [viewerUri, setViewerUri] = useState<string | null>(null);

  useEffect(() => {
    getViewerAsset()
      .downloadAsync()
      .then((asset) => setViewerUri(asset.localUri ?? asset.uri))
      .catch(() => onEvent('failed'));
  }, [onEvent]);

  function handleMessage({ nativeEvent }: WebViewMessageEvent): void {
    const event = nativeEvent.data as ViewerEvent;
    if (event === 'ready') {
      splitIntoMessages(base64).forEach((message) => webView.current?.postMessage(message));
    }
    onEvent(event);
  }

  if (!viewerUri) return null;
  const reportFailure = (): void => onEvent('failed');
  return (
    <WebView
      ref={webView}
      aria-label={title}
      source={{ uri: viewerUri }}
      originWhitelist={['file://*']}
      allowFileAccess
      allowingReadAccessToURL={viewerUri}
      onMessage={handleMessage}
      onError={reportFailure}
      onRenderProcessGone={reportFailure}
      onContentProcessDidTerminate={reportFailure}
      style={{ backgroundColor: colors.input }}
    />
  );
}
