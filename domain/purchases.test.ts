import { buildRowsOfProduct } from '@/test/factories/plan';

import { listPurchases } from './purchases';

const BAG = { packSize: 25, packUnit: 'kg' } as const;

test('packs are rounded up once for each product, not for each row', () => {
  expect(
    listPurchases(buildRowsOfProduct(BAG, { rate: 10 }, { rate: 5, applicationCount: 2 }), 1),
  ).toMatchObject([{ quantities: [{ value: 20, measure: 'kg' }], packs: { count: 1 } }]);
});

test('kilograms and litres of one product are never added', () => {
  const rows = buildRowsOfProduct({}, { rate: 10 }, { rate: 3, unit: 'L/ha' });
  expect(listPurchases(rows, 2)[0]?.quantities).toEqual([
    { value: 20, measure: 'kg' },
    { value: 6, measure: 'L' },
  ]);
});

test('packs in the other measure use the density', () => {
  const rows = buildRowsOfProduct({ ...BAG, densityKgPerL: 1.32 }, { rate: 100, unit: 'L/ha' });
  expect(listPurchases(rows, 1)[0]?.packs?.count).toBe(6);
});

test('packs in the other measure have no count without a density', () => {
  const rows = buildRowsOfProduct(BAG, { rate: 100, unit: 'L/ha' });
  expect(listPurchases(rows, 1)).toMatchObject([{ packs: null, isDensityMissing: true }]);
});

test('a concentration without a spray volume makes the purchase partial', () => {
  const rows = buildRowsOfProduct(BAG, { rate: 100 }, { rate: 250, unit: 'g/hL' });
  expect(listPurchases(rows, 1)).toMatchObject([
    { quantities: [{ value: 100 }], isSprayVolumeMissing: true },
  ]);
});

test('a product without a pack size has no pack count', () => {
  expect(listPurchases(buildRowsOfProduct({}, { rate: 100 }), 1)).toMatchObject([
    { packs: null, isDensityMissing: false },
  ]);
});
