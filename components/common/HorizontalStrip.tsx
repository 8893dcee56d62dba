import type { ReactElement } from 'react';
import { ScrollView, View, type ScrollViewProps } from 'react-native';

import { useIsWide } from './useIsWide';

type HorizontalStripProps = Pick<
  ScrollViewProps,
  'children' | 'contentContainerClassName' | 'snapToInterval' | 'decelerationRate'
>;

/** A row that scrolls sideways on a phone and wraps on a wide display. */
export function HorizontalStrip({
  children,
  contentContainerClassName = '',
  ...props
}: HorizontalStripProps): ReactElement {
  return useIsWide() ? (
    <View className={`flex-row flex-wrap ${contentContainerClassName}`}>{children}</View>
  ) : (
    <ScrollView
      {...props}
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerClassName={contentContainerClassName}
    >
      {children}
    </ScrollView>
  );
}
