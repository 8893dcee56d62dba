import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

interface PaneFrameProps {
  header: ReactNode;
  /** The image area's content. */
  children: ReactNode;
  toolbar: ReactNode;
}

/** One side of a comparison. Both sides use it so that their images line up. */
export function PaneFrame({ header, children, toolbar }: PaneFrameProps): ReactElement {
  return (
    <View className="flex-1 gap-2">
      <View className="min-h-14 grow">{header}</View>
      <View className="aspect-[0.86] w-full overflow-hidden rounded-card bg-specimen">
        {children}
      </View>
      <View className="h-11 flex-row justify-between">{toolbar}</View>
    </View>
  );
}
