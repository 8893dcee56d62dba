import {
  calculateExtractionKgPerHa,
  calculateNutrientKgPerHa,
  calculatePackCount,
  calculateQuantityPerHa,
  calculateTankLoads,
  calculateTankQuantity,
  convertQuantity,
  convertToElement,
} from './quantities';

const INVALID_NUMBERS = [0, -1, NaN, Infinity];
const UAN = { rate: 150, unit: 'L/ha', nutrientPercent: 32, densityKgPerL: 1.32 } as const;
const SPRAY = {
  rate: 2,
  unit: 'L/ha',
  areaHa: 6,
  sprayVolumeLPerHa: 400,
  tankVolumeL: 1000,
} as const;

describe('calculateQuantityPerHa', () => {
  test.each([
    [800, 2],
    [200, 0.5],
  ])('250 g/hL at %d L/ha is %d kg/ha', (sprayVolumeLPerHa, expected) => {
    expect(calculateQuantityPerHa({ rate: 250, unit: 'g/hL', sprayVolumeLPerHa })).toBe(expected);
  });

  test('250 g/hL has no total without a spray volume', () => {
    expect(calculateQuantityPerHa({ rate: 250, unit: 'g/hL' })).toBeNull();
  });
});

describe('calculateNutrientKgPerHa', () => {
  test.each([
    [300, 8, 24],
    [300, 15, 45],
    [150, 46, 69],
    [300, 0, 0],
  ])('%d kg/ha at %d percent is %d kg/ha', (rate, nutrientPercent, expected) => {
    expect(calculateNutrientKgPerHa({ rate, unit: 'kg/ha', nutrientPercent })).toBe(expected);
  });

  test('150 L/ha at 1.32 kg/L and 32% is 63.4 kg N', () => {
    expect(calculateNutrientKgPerHa(UAN)).toBeCloseTo(63.36);
  });

  test('a liquid without a density has no figure', () => {
    expect(calculateNutrientKgPerHa({ ...UAN, densityKgPerL: undefined })).toBeNull();
  });

  test('a rate by mass ignores the density', () => {
    expect(calculateNutrientKgPerHa({ ...UAN, unit: 'kg/ha' })).toBe(48);
  });

  test('a concentration uses the spray volume', () => {
    expect(
      calculateNutrientKgPerHa({
        rate: 2000,
        unit: 'g/hL',
        nutrientPercent: 46,
        sprayVolumeLPerHa: 700,
      }),
    ).toBeCloseTo(6.44);
  });

  test('a concentration without a spray volume has no figure', () => {
    expect(calculateNutrientKgPerHa({ rate: 250, unit: 'g/hL', nutrientPercent: 46 })).toBeNull();
  });

  test.each([-1, 101, NaN])('rejects nutrientPercent %d', (nutrientPercent) => {
    expect(() => calculateNutrientKgPerHa({ ...UAN, nutrientPercent })).toThrow(
      new RangeError(`nutrientPercent must be from 0 to 100, got ${nutrientPercent}`),
    );
  });
});

describe('calculatePackCount', () => {
  test('350 kg/ha on 4.2 ha is 59 bags of 25 kg', () => {
    expect(calculatePackCount({ quantity: 350 * 4.2, packSize: 25 })).toBe(59);
  });

  test('375 kg/ha on 2.2 ha is 33 bags, despite floating-point error', () => {
    expect(calculatePackCount({ quantity: 375 * 2.2, packSize: 25 })).toBe(33);
  });

  test('one gram more than a multiple needs another pack', () => {
    expect(calculatePackCount({ quantity: 25_000.001, packSize: 25 })).toBe(1001);
  });

  test('the smallest quantity needs one pack', () => {
    expect(calculatePackCount({ quantity: 1e-15, packSize: 25 })).toBe(1);
  });
});

describe('tanks', () => {
  test('2 L/ha on 6 ha at 400 L/ha is two full 1,000 L tanks with 5 L, then 400 L with 2 L', () => {
    expect(calculateTankLoads(SPRAY)).toEqual({
      fullTankCount: 2,
      quantityPerFullTank: 5,
      lastTankVolumeL: 400,
      lastTankQuantity: 2,
    });
  });

  test('250 g/hL in 1,500 L is 3.75 kg, without a spray volume', () => {
    expect(calculateTankQuantity({ rate: 250, unit: 'g/hL', tankVolumeL: 1500 })).toBe(3.75);
  });

  test('a rate per hectare has no tank quantity without a spray volume', () => {
    expect(calculateTankQuantity({ rate: 2, unit: 'L/ha', tankVolumeL: 1500 })).toBeNull();
  });

  test('an area under one tank has only a part tank', () => {
    expect(calculateTankLoads({ ...SPRAY, areaHa: 0.5 })).toMatchObject({
      fullTankCount: 0,
      lastTankVolumeL: 200,
      lastTankQuantity: 1,
    });
  });
});

test('100 kg P2O5 is 43.6 kg P', () => {
  expect(convertToElement(100, 0.4364)).toBeCloseTo(43.6, 1);
});

test('13.8 kg/t at 14 t/ha is 193 kg/ha', () => {
  expect(calculateExtractionKgPerHa(13.8, 14)).toBeCloseTo(193.2);
});

test('kilograms convert to litres by the density', () => {
  expect(convertQuantity({ quantity: 132, from: 'kg', to: 'L', densityKgPerL: 1.32 })).toBe(100);
});

describe.each([
  ...['rate', 'densityKgPerL', 'sprayVolumeLPerHa'].map((name) => [
    'calculateNutrientKgPerHa',
    name,
    calculateNutrientKgPerHa,
    UAN,
  ]),
  ...['quantity', 'packSize'].map((name) => [
    'calculatePackCount',
    name,
    calculatePackCount,
    { quantity: 1, packSize: 1 },
  ]),
  ...['rate', 'areaHa', 'sprayVolumeLPerHa', 'tankVolumeL'].map((name) => [
    'calculateTankLoads',
    name,
    calculateTankLoads,
    SPRAY,
  ]),
] as [string, string, (input: object) => unknown, object][])(
  '%s',
  (_functionName, name, calculate, validInput) => {
    test.each(INVALID_NUMBERS)(`rejects ${name} %d with a RangeError that names it`, (value) => {
      const call = () => calculate({ ...validInput, [name]: value });
      expect(call).toThrow(RangeError);
      expect(call).toThrow(name);
    });
  },
);
