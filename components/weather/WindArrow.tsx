import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/theme';

import { Icon } from '../common/Icon';

interface WindArrowProps {
  /** Where the wind comes from. The arrow points where it blows. */
  directionDeg: number;
  color: ColorName;
}

export function WindArrow({ directionDeg, color }: WindArrowProps): ReactElement {
  return (
    <View style={{ transform: [{ rotate: `${directionDeg}deg` }] }}>
      <Icon name="arrow-down" size={15} color={color} />
    </View>
  );
}
