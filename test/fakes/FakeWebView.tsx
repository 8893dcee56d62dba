import { useImperativeHandle } from 'react';
import { View } from 'react-native';

/** Messages that the app posted to any WebView. */
export const postedMessages: string[] = [];

/** A test plays the page's part with `fireEvent(webView, 'message', { nativeEvent })`. */
export function FakeWebView({ ref, ...props }) {
  useImperativeHandle(ref, () => ({
    postMessage: (message: string) => postedMessages.push(message),
  }));
  return <View testID="web-view" {...props} />;
}
