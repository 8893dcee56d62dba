import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, type ColorName } from '@/theme';

interface ScreenProps {
  children: ReactNode;
  background?: ColorName;
  /** The content draws under the status bar and applies the top inset itself. */
  isFullBleed?: boolean;
}

/** The root of every screen: clears the status bar and limits the width on large displays. */
export function Screen({
  children,
  background = 'white',
  isFullBleed = false,
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View
      className="flex-1"
      style={{
        backgroundColor: colors[background],
        paddingTop: isFullBleed ? 0 : insets.top,
        paddingLeft: insets.left,
        paddingRight: insets.right,
      }}
    >
      <View className="w-full max-w-content flex-1 self-center">{children}</View>
    </View>
  );
}
