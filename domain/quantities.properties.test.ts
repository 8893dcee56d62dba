import { assert, configureGlobal, constantFrom, integer, property, record } from 'fast-check';

import {
  calculateNutrientKgPerHa,
  calculatePackCount,
  calculateQuantityPerHa,
  calculateTankLoads,
} from './quantities';

configureGlobal({ seed: 20270111, numRuns: 500 });

const hundredths = (max: number) => integer({ min: 1, max: max * 100 }).map((value) => value / 100);
const sprays = record({
  rate: hundredths(3000),
  unit: constantFrom('kg/ha', 'L/ha', 'g/hL'),
  areaHa: hundredths(2000),
  sprayVolumeLPerHa: integer({ min: 10, max: 3000 }),
  tankVolumeL: integer({ min: 1, max: 6000 }),
});

test('the pack count is the smallest that holds rate times area', () => {
  assert(
    property(
      integer({ min: 1, max: 10_000 }),
      integer({ min: 1, max: 10_000 }),
      constantFrom(1, 5, 20, 25, 600),
      (rateTenths, areaTenths, packSize) => {
        const quantity = (rateTenths / 10) * (areaTenths / 10);
        const expected = Math.ceil((rateTenths * areaTenths) / (packSize * 100));
        expect(calculatePackCount({ quantity, packSize })).toBe(expected);
      },
    ),
  );
});

test('an exact multiple of the pack size never rounds up', () => {
  assert(
    property(integer({ min: 1, max: 100_000 }), hundredths(1000), (count, packSize) => {
      expect(calculatePackCount({ quantity: count * packSize, packSize })).toBe(count);
    }),
  );
});

test('the tanks together hold the product for the whole area', () => {
  assert(
    property(sprays, (spray) => {
      const { fullTankCount, quantityPerFullTank, lastTankQuantity } = calculateTankLoads(spray);
      const expected = Number(calculateQuantityPerHa(spray)) * spray.areaHa;
      expect((fullTankCount * quantityPerFullTank + lastTankQuantity) / expected).toBeCloseTo(1, 9);
    }),
  );
});

test('the last tank is never negative and never full', () => {
  assert(
    property(sprays, (spray) => {
      const { lastTankVolumeL } = calculateTankLoads(spray);
      expect(lastTankVolumeL).toBeGreaterThanOrEqual(0);
      expect(lastTankVolumeL).toBeLessThan(spray.tankVolumeL - 0.001);
    }),
  );
});

test('an area that fills whole tanks leaves no part tank', () => {
  assert(
    property(sprays, integer({ min: 1, max: 500 }), (spray, count) => {
      const areaHa = (count * spray.tankVolumeL) / spray.sprayVolumeLPerHa;
      expect(calculateTankLoads({ ...spray, areaHa })).toMatchObject({
        fullTankCount: count,
        lastTankVolumeL: 0,
        lastTankQuantity: 0,
      });
    }),
  );
});

test('a liquid supplies what the same mass of solid does', () => {
  assert(
    property(
      hundredths(1000),
      hundredths(2),
      hundredths(100),
      (rate, densityKgPerL, nutrientPercent) => {
        expect(
          calculateNutrientKgPerHa({ rate, unit: 'L/ha', nutrientPercent, densityKgPerL }),
        ).toBe(
          calculateNutrientKgPerHa({ rate: rate * densityKgPerL, unit: 'kg/ha', nutrientPercent }),
        );
      },
    ),
  );
});
