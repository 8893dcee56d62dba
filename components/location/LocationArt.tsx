import { useId, type ReactElement } from 'react';
import Svg, { Circle, ClipPath, Defs, Ellipse, G, Path } from 'react-native-svg';

import { colors } from '@/theme';
import { logoPaths } from '@/theme/logo';

/** A map pin that stands in a field, on the indigo disc. */
export function LocationArt({ size }: { size: number }): ReactElement {
  const clipId = useId();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 160 160">
      <Defs>
        <ClipPath id={clipId}>
          <Circle cx={80} cy={80} r={74} />
        </ClipPath>
      </Defs>
      <Circle cx={80} cy={80} r={80} fill={colors['disc-rim']} />
      <G clipPath={`url(#${clipId})`}>
        <Circle cx={80} cy={80} r={74} fill={colors.disc} />
        <Circle cx={124} cy={84} r={17} fill={colors.sun} />
        <Path d="M0 96Q35 78 75 94T160 92V160H0Z" fill={colors['accent-soft']} />
        <Path d="M0 118Q80 92 160 114V160H0Z" fill={colors.accent} />
        <Path
          d="M52 113Q30 128 18 150M68 124Q58 140 54 160M94 124Q102 140 106 160M110 112Q132 126 144 150"
          fill="none"
          stroke={colors['accent-soft']}
          strokeWidth={3}
          strokeLinecap="round"
          strokeDasharray="1 8"
        />
        <Ellipse cx={80} cy={121} rx={14} ry={4.5} fill={colors['primary-bright']} />
      </G>
      <Path d="M80 121C66 102 50 84 50 62a30 30 0 0 1 60 0c0 22-16 40-30 59Z" fill={colors.white} />
      <G transform="translate(58 40) scale(0.44)">
        <Circle cx={50} cy={50} r={50} fill={colors.inverse} />
        <Path d={logoPaths.blade} fill={colors.accent} />
        <Path d={logoPaths.midrib} fill="none" stroke={colors.inverse} strokeWidth={3} />
      </G>
    </Svg>
  );
}
