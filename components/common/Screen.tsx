import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, sizes, type ColorName } from '@/theme';

import { useIsWide } from './useIsWide';
import { useMarginScrolling } from './useMarginScrolling';

interface ScreenProps {
  children: ReactNode;
  background?: ColorName;
  /** The content draws under the status bar and applies the top inset itself. */
  isFullBleed?: boolean;
  /** A grid takes more of a large display than a column of text does. */
  hasGrid?: boolean;
}

/** The root of every screen: clears the status bar and limits the width on large displays. */
export function Screen({
  children,
  background = 'white',
  isFullBleed = false,
  hasGrid = false,
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  const screenRef = useMarginScrolling();
  return (
    <View
      ref={screenRef}
      className="flex-1"
      style={{
        backgroundColor: colors[background],
        paddingTop: isFullBleed ? 0 : insets.top,
        paddingLeft: insets.left,
        paddingRight: insets.right,
      }}
    >
      <View
        className={`w-full flex-1 self-center ${isWide && !isFullBleed ? 'pt-4' : ''}`}
        style={{ maxWidth: hasGrid ? sizes.maxGridWidth : sizes.maxContentWidth }}
      >
        {children}
      </View>
    </View>
  );
}
