import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { colors } from '@/theme';
import { logoPaths } from '@/theme/logo';

export function Logo({ size }: { size: number }): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      <Circle cx={50} cy={50} r={50} fill={colors.inverse} />
      <Path d={logoPaths.blade} fill={colors.accent} />
      <Path
        d={logoPaths.midrib}
        fill="none"
        stroke={colors.inverse}
        strokeWidth={3}
        strokeLinecap="round"
      />
    </Svg>
  );
}
