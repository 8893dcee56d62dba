import { buildDisorder } from '@/test/factories/catalogue';

import { canLinkProduct, listSimilarDisorders, selectComparisonPair } from './disorders';

describe('canLinkProduct', () => {
  const nutrients = Object.entries({ K2O: 'K', CaO: 'Ca', B: 'B', Cl: 'Cl' }).map(
    ([code, element]) => ({
      code,
      element,
      name: { en: element },
      elementFactor: 1,
    }),
  );

  test.each([
    ['deficiency', 'K', 'K2O', true],
    ['toxicity', 'B', 'B', false],
    ['toxicity', 'K', 'K2O', false],
    ['toxicity', 'B', 'CaO', true],
    ['toxicity', 'salinity', 'Cl', false],
    ['toxicity', 'salinity', 'CaO', true],
    ['toxicity', 'Mn', 'an unknown code', false],
  ] as const)('a %s of %s with a product of %s gives %s', (kind, nutrient, code, expected) => {
    const product = { composition: [{ nutrient: code, percent: 10 }] };
    expect(canLinkProduct({ kind, nutrient }, product, nutrients)).toBe(expected);
  });
});

const magnesium = buildDisorder({ id: 'mg', similarDisorderIds: ['withdrawn', 'k', 'mg', 'fe'] });
const iron = buildDisorder({ id: 'fe' });
const potassium = buildDisorder({ id: 'k' });
const disorders = [iron, magnesium, potassium];

test('listSimilarDisorders keeps the order and omits withdrawn disorders and the disorder itself', () => {
  expect(listSimilarDisorders(magnesium, disorders)).toEqual([potassium, iron]);
});

describe('selectComparisonPair', () => {
  test('returns the requested disorders', () => {
    expect(selectComparisonPair(disorders, 'mg', 'fe')).toEqual({ first: magnesium, second: iron });
  });

  test.each([undefined, 'withdrawn', 'mg'])(
    'secondId %s falls back to a similar disorder',
    (id) => {
      expect(selectComparisonPair(disorders, 'mg', id).second).toBe(potassium);
    },
  );

  test('an unknown firstId falls back to the first disorder', () => {
    expect(selectComparisonPair(disorders, 'withdrawn').first).toBe(iron);
  });

  test('a single disorder has no second side', () => {
    expect(selectComparisonPair([iron])).toEqual({ first: iron, second: undefined });
  });
});
