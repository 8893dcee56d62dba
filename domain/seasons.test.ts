import { buildRecommendationRow } from '@/test/factories/catalogue';

import { findNextDueRow, getSeason, groupRowsBySeason, isRowDue } from './seasons';

const NORTH = 38;
const SOUTH = -33;
const MONTHS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12];

function listDueMonths(fields: Parameters<typeof buildRecommendationRow>[0], lat = NORTH) {
  return MONTHS.filter((month) => isRowDue(buildRecommendationRow(fields), { month, lat }));
}

test('October is spring in a southern region', () => {
  expect(getSeason({ month: 10, lat: SOUTH })).toBe('spring');
});

test.each([
  ['winter', NORTH, [1, 2, 12]],
  ['spring', NORTH, [3, 4, 5]],
  ['summer', NORTH, [6, 7, 8]],
  ['autumn', NORTH, [9, 10, 11]],
  ['summer', SOUTH, [1, 2, 12]],
] as const)(
  'without months, a %s row at latitude %d is due in months %j',
  (season, lat, expected) => {
    expect(listDueMonths({ season }, lat)).toEqual(expected);
  },
);

test('months take precedence over the season', () => {
  expect(listDueMonths({ season: 'winter', startMonth: 2, endMonth: 3 })).toEqual([2, 3]);
});

test('a range of months may cross New Year', () => {
  expect(listDueMonths({ startMonth: 11, endMonth: 2 })).toEqual([1, 2, 11, 12]);
});

test('a start month alone is a range of one month', () => {
  expect(listDueMonths({ startMonth: 4 })).toEqual([4]);
});

test('seasons run in calendar order from the first season', () => {
  const rows = (['winter', 'spring', 'autumn'] as const).map((season) => ({ season, order: 1 }));
  expect(groupRowsBySeason(rows, 'spring').map(({ season }) => season)).toEqual([
    'spring',
    'autumn',
    'winter',
  ]);
});

test('rows within a season are sorted by order', () => {
  const rows = [10, 2].map((order) => ({ season: 'spring' as const, order }));
  expect(groupRowsBySeason(rows, 'autumn')[0]?.rows.map(({ order }) => order)).toEqual([2, 10]);
});

test('the next due row may be in the following year', () => {
  const rows = [5, 2].map((month) =>
    buildRecommendationRow({ startMonth: month, endMonth: month }),
  );
  expect(findNextDueRow(rows, { month: 11, lat: NORTH })).toEqual({ row: rows[1], month: 2 });
});
