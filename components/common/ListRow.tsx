import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';

interface ListRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** Replaces the chevron. */
  trailing?: ReactNode;
  onPress: () => void;
}

export function ListRow({
  title,
  subtitle,
  leading,
  trailing = <Icon name="chevron-forward" size={18} color="secondary" />,
  onPress,
}: ListRowProps): ReactElement {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className="min-h-14 flex-row items-center gap-3 py-2.5 active:opacity-60"
    >
      {leading}
      <View className="flex-1">
        <Text weight="bold">{title}</Text>
        {subtitle ? (
          <Text variant="caption" color="secondary">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing}
    </Pressable>
  );
}
