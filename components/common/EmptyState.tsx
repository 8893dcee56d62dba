import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { ArtName } from '@/theme/art';

import { ArtDisc } from './Art';
import { Text } from './Text';

interface EmptyStateProps {
  art: ArtName;
  title: string;
  message?: string;
  /** Buttons for the next step. */
  children?: ReactNode;
}

export function EmptyState({ art, title, message, children }: EmptyStateProps): ReactElement {
  return (
    <View className="w-full max-w-form grow items-center justify-center gap-2 self-center px-gutter py-8">
      <ArtDisc name={art} size={124} />
      <Text role="heading" variant="heading" className="mt-3 text-center">
        {title}
      </Text>
      {message ? (
        <Text color="secondary" className="text-center">
          {message}
        </Text>
      ) : null}
      <View className="mt-3 gap-2.5 self-stretch">{children}</View>
    </View>
  );
}
