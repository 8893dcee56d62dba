import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AskRepresentativeButton } from '../representative/AskRepresentativeButton';

const MIN_BOTTOM_PADDING = 12;

/** Stays at the bottom of a screen, below its scrolling content. */
export function AskRepresentativeBar({ onPress }: { onPress: () => void }): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View
      className="border-t border-border bg-white px-gutter pt-2.5"
      style={{ paddingBottom: Math.max(insets.bottom, MIN_BOTTOM_PADDING) }}
    >
      <AskRepresentativeButton onPress={onPress} />
    </View>
  );
}
