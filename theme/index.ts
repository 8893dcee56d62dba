import colors from './colors.json';

export { colors };

export type ColorName = keyof typeof colors;

/** A text colour with a matching `-tint` fill, at a contrast of 4.5:1 or more. */
export type Hue =
  | 'primary'
  | 'green'
  | 'purple'
  | 'orange'
  | 'blue'
  | 'red'
  | 'olive'
  | 'slate'
  | 'yellow'
  | 'pink';

export function getTintColor(hue: Hue): string {
  return colors[`${hue}-tint`];
}

export const sizes = {
  gutter: 20,
  /** The height by which the tab bar's raised circle overlaps a screen, plus a margin. */
  tabBarOverlap: 32,
  sideNavigationWidth: 264,
  maxContentWidth: 760,
  maxGridWidth: 1120,
};

export const shadows = {
  card: { boxShadow: '0 2px 10px rgba(22, 24, 29, 0.06)' },
};
