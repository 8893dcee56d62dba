import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { colors, type ColorName } from '@/theme';

/** A phone shows x from 0 to 390. The drawing continues to both sides for wider displays. */
const VIEW_BOX = '-1005 0 2400 280';

const FAR_HILLS =
  'M-1005 110Q-850 50-680 95T-380 90T-120 110Q-40 80 20 70T200 96T390 105T640 80T1000 100T1395 80V280H-1005Z';
const FIELD =
  'M-1005 150Q-750 115-520 150T-130 180Q-60 172 0 155Q170 100 390 143T860 150T1395 140V280H-1005Z';
const FOREGROUND =
  'M-1005 230Q-800 200-600 235T-220 250Q-90 248 0 227Q110 200 220 229T400 245T700 225T1395 240V281H-1005Z';
const FURROWS = [
  'M140 131Q60 160-50 240',
  'M176 129Q105 175 40 250',
  'M205 128Q165 175 130 250',
  'M238 132Q215 185 208 260',
  'M270 135Q290 190 300 265',
  'M305 139Q360 190 400 265',
  'M335 143Q430 185 520 260',
].join('');
const TREES = [
  { x: -470, y: 100, radius: 13 },
  { x: -432, y: 92, radius: 16 },
  { x: 2, y: 80, radius: 14 },
  { x: 39, y: 70, radius: 11.5 },
  { x: 74, y: 67, radius: 15 },
  { x: 560, y: 66, radius: 15 },
  { x: 598, y: 70, radius: 12 },
];

/** Fills its parent. The lowest wave takes the colour of the surface below it. */
export function Landscape({ foreground }: { foreground: ColorName }): ReactElement {
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox={VIEW_BOX}
      preserveAspectRatio="xMidYMax slice"
      style={StyleSheet.absoluteFill}
    >
      <Circle cx={318} cy={59} r={51} fill={colors.sun} />
      <Path d={FAR_HILLS} fill={colors['accent-soft']} />
      {TREES.map(({ x, y, radius }) => (
        <G key={x} fill={colors.inverse}>
          <Circle cx={x} cy={y} r={radius} />
          <Rect x={x - 2} y={y} width={4} height={radius + 11} />
        </G>
      ))}
      <Path d={FIELD} fill={colors.accent} />
      <Path
        d={FURROWS}
        fill="none"
        stroke={colors['accent-soft']}
        strokeOpacity={0.7}
        strokeWidth={4.5}
        strokeLinecap="round"
        strokeDasharray="2 13"
      />
      <Path d={FOREGROUND} fill={colors[foreground]} />
    </Svg>
  );
}
