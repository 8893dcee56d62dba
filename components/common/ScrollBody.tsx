import type { ReactElement, ReactNode } from 'react';
import { RefreshControl, View, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { useBottomPadding } from './useBottomPadding';
import { usePullToRefresh } from './usePullToRefresh';

/** Room under a focused field for its error message. */
const KEYBOARD_OFFSET = 72;

interface ScrollBodyProps extends Pick<ScrollViewProps, 'onScroll'> {
  children: ReactNode;
  /** Classes of the content container. */
  className?: string;
  onRefresh?: () => unknown;
}

/** A screen's scrolling content. It keeps a focused field above the keyboard. */
export function ScrollBody({
  children,
  className = 'gap-4 px-gutter pt-2',
  onRefresh,
  onScroll,
}: ScrollBodyProps): ReactElement {
  const paddingBottom = useBottomPadding();
  const pullToRefresh = usePullToRefresh(() => onRefresh?.());
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_OFFSET}
      keyboardShouldPersistTaps="handled"
      onScroll={onScroll}
      style={{ flex: 1 }}
      contentContainerStyle={{ flexGrow: 1, paddingBottom }}
      refreshControl={onRefresh && <RefreshControl {...pullToRefresh} />}
    >
      <View className={`grow ${className}`}>{children}</View>
    </KeyboardAwareScrollView>
  );
}
