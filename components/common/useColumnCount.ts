import { useWindowDimensions } from 'react-native';

import { sizes } from '@/theme';

import { useIsWide } from './useIsWide';

/** The number of columns that fit in a `Screen` with `hasGrid`, and at least `minCount`. */
export function useColumnCount(minColumnWidth: number, minCount: number): number {
  const { width, fontScale } = useWindowDimensions();
  const availableWidth = useIsWide() ? width - sizes.sideNavigationWidth : width;
  const gridWidth = Math.min(availableWidth, sizes.maxGridWidth);
  return Math.max(minCount, Math.floor(gridWidth / fontScale / minColumnWidth));
}

/** Rounded down, so that a full row of a wrapping container never overflows. */
export function getColumnWidth(columnCount: number): `${number}%` {
  return `${Math.floor(10_000 / columnCount) / 100}%`;
}
