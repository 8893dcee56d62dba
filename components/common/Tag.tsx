import type { ReactElement } from 'react';
import { View } from 'react-native';

import { colors, getTintColor, type Hue } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface TagProps {
  label: string;
  /** `grey` suits a white surface and `white` a tinted one. */
  hue?: Hue | 'grey' | 'white';
  icon?: IconName;
}

const NEUTRAL_FILLS = { grey: colors.input, white: colors.white };

export function Tag({ label, hue = 'grey', icon }: TagProps): ReactElement {
  const isNeutral = hue === 'grey' || hue === 'white';
  const color = isNeutral ? 'secondary' : hue;
  return (
    <View
      className="max-w-full flex-row items-center gap-1 self-start rounded-full px-2.5 py-1"
      style={{ backgroundColor: isNeutral ? NEUTRAL_FILLS[hue] : getTintColor(hue) }}
    >
      {icon && <Icon name={icon} size={13} color={color} />}
      <Text variant="small" weight="bold" color={color} className="shrink">
        {label}
      </Text>
    </View>
  );
}
