import { useColumnCount } from '../common/useColumnCount';

const MIN_COLUMN_WIDTH = 186;
const MAX_COLUMN_COUNT = 4;

/** The number of disorder cards in a row: two on a phone and up to four on a wide display. */
export function useGridColumnCount(): number {
  return Math.min(useColumnCount(MIN_COLUMN_WIDTH, 2), MAX_COLUMN_COUNT);
}
