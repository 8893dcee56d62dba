import { createTextSearch, sortByText } from './textSearch';

const searchNames = createTextSearch(['Maïs', 'Pomme de terre', 'Viña', 'Œillet'], (name) => name);

test.each([
  ['MAIS', ['Maïs']],
  ['viña', ['Viña']],
  ['  terre   pomme ', ['Pomme de terre']],
  ['oeillet', ['Œillet']],
  ['rice', []],
])('"%s" finds %j', (query, expected) => {
  expect(searchNames(query)).toEqual(expected);
});

test('an empty query finds everything', () => {
  expect(searchNames('')).toHaveLength(4);
});

test('sorting ignores case and accents', () => {
  expect(sortByText(['Olive', 'épeautre', 'Blé'], (name) => name)).toEqual([
    'Blé',
    'épeautre',
    'Olive',
  ]);
});
