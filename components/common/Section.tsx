import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  action?: { label: string; onPress: () => void };
}

export function SectionHeader({ title, action }: SectionHeaderProps): ReactElement {
  return (
    <View className="min-h-11 flex-row items-center justify-between gap-3">
      <Text role="heading" variant="heading" className="shrink">
        {title}
      </Text>
      {action && (
        <Pressable
          role="button"
          aria-label={`${action.label}, ${title}`}
          onPress={action.onPress}
          className="min-h-11 min-w-11 items-end justify-center active:opacity-60"
        >
          <Text variant="caption" weight="bold" color="primary">
            {action.label}
          </Text>
        </Pressable>
      )}
    </View>
  );
}

export function Section({
  children,
  ...headerProps
}: SectionHeaderProps & { children: ReactNode }): ReactElement {
  return (
    <View>
      <SectionHeader {...headerProps} />
      {children}
    </View>
  );
}
