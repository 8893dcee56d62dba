import { useWindowDimensions } from 'react-native';

const WIDE_WIDTH = 960;

/** True on a desktop or a large tablet, where the side navigation replaces the tab bar. */
export function useIsWide(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale >= WIDE_WIDTH;
}
