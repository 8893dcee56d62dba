import { assert, constantFrom, property, record } from 'fast-check';

import { buildRowsOfProduct } from '@/test/factories/plan';

import { calculateSupply } from './fieldPlan';
import { NUMBER_INPUTS } from './numberInput';
import { listPurchases } from './purchases';

/** The database accepts any number above 0, up to each maximum. */
const TINY = 1e-30;

const extremes = record({
  rate: constantFrom(TINY, 100_000),
  unit: constantFrom('kg/ha', 'L/ha', 'g/hL'),
  applicationCount: constantFrom(1, 365),
  sprayVolumeLPerHa: constantFrom(null, TINY, 10_000),
  percent: constantFrom(TINY, 100),
  densityKgPerL: constantFrom(null, TINY, 3),
  packSize: constantFrom(TINY, 100_000),
  packUnit: constantFrom('kg', 'L'),
  areaHa: constantFrom(NUMBER_INPUTS.area.min, NUMBER_INPUTS.area.max),
});

test('the most extreme values that an editor can store give finite figures', () => {
  assert(
    property(extremes, ({ percent, densityKgPerL, packSize, packUnit, areaHa, ...row }) => {
      const composition = [{ nutrient: 'N', percent }];
      const rows = buildRowsOfProduct({ composition, densityKgPerL, packSize, packUnit }, row);

      const figures = [
        calculateSupply(rows, 'N').kgPerHa,
        listPurchases(rows, areaHa)[0]?.packs?.count,
      ];

      return figures.every((figure) => Number.isFinite(figure ?? 0));
    }),
    { seed: 20270111, numRuns: 2000 },
  );
});
