import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Hue } from '@/theme';

import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { useIsNarrow } from './useIsNarrow';

interface InfoRowProps {
  icon: IconName;
  hue: Hue;
  title: string;
  text: string;
}

/** A short explanation beside an icon. Unlike ListRow it is not pressable. */
export function InfoRow({ icon, hue, title, text }: InfoRowProps): ReactElement {
  const isNarrow = useIsNarrow();
  return (
    <View className="flex-row gap-3">
      {!isNarrow && <IconTile icon={icon} hue={hue} />}
      <View className="flex-1">
        <Text weight="bold">{title}</Text>
        <Text variant="caption" color="secondary">
          {text}
        </Text>
      </View>
    </View>
  );
}
