import { useWindowDimensions } from 'react-native';
import { clamp } from 'react-native-reanimated';

const MIN_COLUMN_WIDTH = 186;

/** The number of disorder cards in a row: two on a phone and up to four on a wide display. */
export function useGridColumnCount(): number {
  const { width, fontScale } = useWindowDimensions();
  return clamp(Math.floor(width / fontScale / MIN_COLUMN_WIDTH), 2, 4);
}
