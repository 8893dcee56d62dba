import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getTintColor, type Hue } from '@/theme';

import { Icon, type IconName } from './Icon';

export function IconTile({ icon, hue }: { icon: IconName; hue: Hue }): ReactElement {
  return (
    <View
      className="h-11 w-11 items-center justify-center rounded-tile"
      style={{ backgroundColor: getTintColor(hue) }}
    >
      <Icon name={icon} size={22} color={hue} />
    </View>
  );
}
