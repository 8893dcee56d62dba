import type { ApplicationMethod } from '@/store/api/generated/publicApi';
import { buildProduct } from '@/test/factories/catalogue';

import { createProductSearch } from './productSearch';

const NUTRIENT_NAMES: Record<string, string> = {
  N: 'Azote',
  P2O5: 'Phosphore',
  K2O: 'Potassium',
  MgO: 'Magnésium',
};

function buildEntry(
  name: string,
  line: string,
  applicationMethod: ApplicationMethod,
  percents: Record<string, number>,
) {
  const composition = Object.entries(percents).map(([nutrient, percent]) => ({
    nutrient,
    percent,
  }));
  return buildProduct({ id: name, name, line, applicationMethod, composition });
}

const searchProducts = createProductSearch(
  [
    buildEntry('Epsom', 'Folia', 'foliar', { MgO: 16 }),
    buildEntry('Triple', 'Terra', 'soil', { N: 15, P2O5: 15, K2O: 15 }),
    buildEntry('Starter', 'Terra', 'soil', { N: 8, P2O5: 15, K2O: 15 }),
    buildEntry('Kali', 'Terra', 'soil', { K2O: 60 }),
    buildEntry('Urée', 'Aqua', 'fertigation', { N: 46 }),
  ],
  (code) => NUTRIENT_NAMES[code] ?? code,
);

test('an empty query gives the methods that have products, in a fixed order', () => {
  expect(searchProducts('').map(({ method }) => method)).toEqual(['soil', 'foliar', 'fertigation']);
});

test.each([
  [' UREE ', ['Urée']],
  ['terra', ['Kali', 'Starter', 'Triple']],
  ['8-15-15', ['Starter']],
  ['15.15.15', ['Triple']],
  ['15 15 15', ['Triple']],
  ['n46', ['Urée']],
  ['N 46', ['Urée']],
  ['npk', ['Starter', 'Triple']],
  ['magnesium', ['Epsom']],
  ['Mg', ['Epsom']],
  ['P', ['Starter', 'Triple']],
  ['P₂O₅', ['Starter', 'Triple']],
  ['terra azote', ['Starter', 'Triple']],
  ['(.*', ['Kali', 'Starter', 'Triple', 'Epsom', 'Urée']],
  ['cactus', []],
])('%j finds %j', (query, expected) => {
  expect(searchProducts(query).flatMap(({ products }) => products.map(({ name }) => name))).toEqual(
    expected,
  );
});
