import { useColumnCount } from '../common/useColumnCount';

const MIN_COLUMN_WIDTH = 190;

/** The number of crop tiles in a row of a full-width grid: three on a phone. */
export function useCropColumnCount(): number {
  return useColumnCount(MIN_COLUMN_WIDTH, 3);
}
