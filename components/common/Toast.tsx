import type { ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { Text } from './Text';

const TOAST_CONFIG: ToastConfig = {
  success: ({ text1 }) =>
    text1 ? (
      <View role="status" className="mx-gutter max-w-form rounded-card bg-inverse px-5 py-3">
        <Text weight="semibold" color="white">
          {text1}
        </Text>
      </View>
    ) : null,
};

export function showToast(message: string): void {
  Toast.show({ text1: message, visibilityTime: 3000 });
  AccessibilityInfo.announceForAccessibility(message);
}

export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_CONFIG} topOffset={insets.top + 12} />;
}
