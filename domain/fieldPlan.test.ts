import { buildRecommendationRow } from '@/test/factories/catalogue';
import { buildRowsOfProduct } from '@/test/factories/plan';

import {
  buildPlanRows,
  calculateRowTotal,
  calculateSupply,
  splitConditionalRows,
} from './fieldPlan';
import { PRIMARY_NUTRIENTS } from './nutrients';

const UAN = { name: 'UAN 32', composition: [{ nutrient: 'N', percent: 32 }] };
const MAP = {
  composition: [
    { nutrient: 'N', percent: 12 },
    { nutrient: 'P2O5', percent: 61 },
  ],
};
const POTASSIUM_NITRATE = {
  composition: [
    { nutrient: 'N', percent: 13 },
    { nutrient: 'K2O', percent: 46 },
  ],
};
const WEEKLY_LIQUID = { rate: 17, unit: 'L/ha', applicationCount: 12 } as const;

test('17 L/ha applied 12 times on 2 ha is 408 L', () => {
  const totals = buildRowsOfProduct(UAN, WEEKLY_LIQUID).map((row) => calculateRowTotal(row, 2));
  expect(totals).toEqual([{ value: 408, measure: 'L' }]);
});

test('250 g/hL has no total without a spray volume', () => {
  const totals = buildRowsOfProduct(MAP, { rate: 250, unit: 'g/hL' }).map((row) =>
    calculateRowTotal(row, 2),
  );
  expect(totals).toEqual([null]);
});

test('the grower’s spray volume replaces the recommended one', () => {
  const row = buildRecommendationRow({ id: 7, rate: 250, unit: 'g/hL', sprayVolumeLPerHa: 800 });
  const totals = buildPlanRows([row], [], { 7: 200 }).map((it) => calculateRowTotal(it, 1));
  expect(totals).toEqual([{ value: 0.5, measure: 'kg' }]);
});

test('a drip olive recommendation supplies 139 N, 37 P2O5 and 161 K2O', () => {
  const rows = [
    ...buildRowsOfProduct({ ...UAN, densityKgPerL: 1.32 }, WEEKLY_LIQUID),
    ...buildRowsOfProduct(MAP, { rate: 10, applicationCount: 6 }),
    ...buildRowsOfProduct(POTASSIUM_NITRATE, { rate: 25, applicationCount: 14 }),
  ];
  expect(PRIMARY_NUTRIENTS.map((code) => calculateSupply(rows, code).kgPerHa?.toFixed(0))).toEqual([
    '139',
    '37',
    '161',
  ]);
});

describe('with a liquid that has no density', () => {
  const liquidRows = buildRowsOfProduct(UAN, WEEKLY_LIQUID);
  const rows = [...liquidRows, ...buildRowsOfProduct(MAP, { rate: 100 })];

  test('the total leaves it out and names the reason', () => {
    expect(calculateSupply(rows, 'N')).toEqual({
      kgPerHa: 12,
      omissions: [{ productName: 'UAN 32', missingInput: 'density' }],
    });
  });

  test('the total of a nutrient that it lacks is complete', () => {
    expect(calculateSupply(rows, 'P2O5')).toEqual({ kgPerHa: 61, omissions: [] });
  });

  test('alone, its supply is unknown and not zero', () => {
    expect(calculateSupply(liquidRows, 'N').kgPerHa).toBeNull();
  });
});

test('a row whose product is not in the cached list has an unknown supply', () => {
  const rows = buildPlanRows([buildRecommendationRow({ productId: 'nitro-46' })], []);
  expect(calculateSupply(rows, 'N').omissions).toEqual([
    { productName: 'nitro-46', missingInput: 'composition' },
  ]);
});

test('a conditional row is totalled apart from the regular rows', () => {
  const rows = buildRowsOfProduct(UAN, { id: 1 }, { id: 2, isConditional: true });

  expect(splitConditionalRows(rows)).toEqual({
    regularRows: [rows[0]],
    conditionalRows: [rows[1]],
  });
});
