import type { ReactElement } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';

import type { Organ } from '@/store/api/generated/publicApi';
import { colors } from '@/theme';

interface OrganPictogramProps {
  /** The part of the plant that is highlighted. */
  organ?: Organ;
  size: number;
}

export function OrganPictogram({ organ, size }: OrganPictogramProps): ReactElement {
  const getColor = (part: Organ): string => (part === organ ? colors.primary : colors.pictogram);
  return (
    <Svg width={size} height={size} viewBox="0 0 48 48" aria-hidden>
      <G fill="none" strokeWidth={2} strokeLinecap="round">
        <Path d="M24 10v27M24 17q-4-1.5-6.5 1M24 16q4-1.5 6.5 1" stroke={colors.pictogram} />
        <Path
          d="M24 37v9M24 38q-5 0-9 5M24 38q5 0 9 5M19.5 39.3l-.5 5M28.5 39.3l.5 5"
          stroke={getColor('root')}
        />
      </G>
      <Path
        d="M24 12c-6 0-10-3-10.5-8 6-.5 10 2.5 10.5 8zM24 12c0-6 4-10 11-10 0 6-4 10-11 10z"
        fill={getColor('young_leaf')}
      />
      <Circle cx={16.5} cy={20} r={3.6} fill={getColor('fruit')} />
      <Circle cx={31.5} cy={19.5} r={4.2} fill={getColor('fruit')} />
      <Path
        d="M23.5 34C16 36.5 9 34 6 26.5c8-2.5 15 0 17.5 7.5zM24.5 34C32 36.5 39 34 42 26.5c-8-2.5-15 0-17.5 7.5z"
        fill={getColor('old_leaf')}
      />
    </Svg>
  );
}
