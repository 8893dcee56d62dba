/** Months are numbered from 1 (January) to 12. */
import type {
  RecommendationResponse,
  RecommendationRowResponse,
  Season,
} from '@/store/api/generated/publicApi';

const SEASONS: readonly Season[] = ['winter', 'spring', 'summer', 'autumn'];
const MONTH_COUNT = 12;

type RowPeriod = Pick<RecommendationRowResponse, 'season' | 'startMonth' | 'endMonth'>;

/** A month at a latitude, whose sign gives the hemisphere. */
export interface LocalMonth {
  month: number;
  lat: number;
}

export interface SeasonGroup<Row> {
  season: Season;
  rows: Row[];
}

/** The meteorological season. */
export function getSeason({ month, lat }: LocalMonth): Season {
  const northernMonth = (month + (lat < 0 ? 6 : 0)) % MONTH_COUNT;
  if (northernMonth < 3) return 'winter';
  if (northernMonth < 6) return 'spring';
  return northernMonth < 9 ? 'summer' : 'autumn';
}

/** The seasons that have rows, in calendar order from `firstSeason`, with rows sorted by `order`. */
export function groupRowsBySeason<Row extends Pick<RecommendationRowResponse, 'season' | 'order'>>(
  rows: readonly Row[],
  firstSeason: RecommendationResponse['firstSeason'],
): SeasonGroup<Row>[] {
  const firstIndex = SEASONS.indexOf(firstSeason);
  const sortedRows = [...rows].sort((first, second) => first.order - second.order);
  return [...SEASONS.slice(firstIndex), ...SEASONS.slice(0, firstIndex)]
    .map((season) => ({ season, rows: sortedRows.filter((row) => row.season === season) }))
    .filter((group) => group.rows.length > 0);
}

/** The row's inclusive range of months. A single bound is a range of one month. */
export function getMonthRange({ startMonth, endMonth }: RowPeriod): [number, number] | null {
  const firstMonth = startMonth ?? endMonth;
  return firstMonth === null ? null : [firstMonth, endMonth ?? firstMonth];
}

export function isRowDue(row: RowPeriod, localMonth: LocalMonth): boolean {
  const range = getMonthRange(row);
  if (!range) return row.season === getSeason(localMonth);
  const [startMonth, endMonth] = range;
  const { month } = localMonth;
  return startMonth <= endMonth
    ? month >= startMonth && month <= endMonth
    : month >= startMonth || month <= endMonth;
}

/** The first row that is due in the twelve months from `localMonth`, with that month. */
export function findNextDueRow<Row extends RowPeriod>(
  rows: readonly Row[],
  localMonth: LocalMonth,
): { row: Row; month: number } | undefined {
  for (let offset = 0; offset < MONTH_COUNT; offset += 1) {
    const month = ((localMonth.month - 1 + offset) % MONTH_COUNT) + 1;
    const row = rows.find((it) => isRowDue(it, { ...localMonth, month }));
    if (row) return { row, month };
  }
  return undefined;
}
