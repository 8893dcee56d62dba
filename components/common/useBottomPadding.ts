import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes } from '@/theme';

/** The padding that keeps the end of scrolling content clear of the tab bar or home indicator. */
export function useBottomPadding(): number {
  const insets = useSafeAreaInsets();
  const isInsideTab = use(BottomTabBarHeightContext) !== undefined;
  return isInsideTab ? sizes.tabBarOverlap : insets.bottom + sizes.gutter;
}
