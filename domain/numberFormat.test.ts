import { formatNumber } from './numberFormat';

test.each([
  [1470.25, 'en', 2, '1\u202f470.25'],
  [1470.25, 'fr', 2, '1\u202f470,25'],
  [63.36, 'pt', 1, '63,4'],
  [408, 'es', 2, '408'],
  [-0.2, 'en', 0, '0'],
])('%d in %s with %d digits is %s', (value, language, maxFractionDigits, expected) => {
  expect(formatNumber(value, language, maxFractionDigits)).toBe(expected);
});
