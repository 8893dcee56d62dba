import { assert, constantFrom, integer, property, string } from 'fast-check';

import { LANGUAGES } from './language';
import { formatNumberInput, NUMBER_INPUTS, parseNumberInput } from './numberInput';

const SEED = 20270111;
const parseArea = (text: string) => parseNumberInput(text, NUMBER_INPUTS.area);

test.each([
  ['2,5', 2.5],
  ['2.5', 2.5],
  [' 2,5 ', 2.5],
  ['2, 5', 2.5],
  ['2,', 2],
  [',5', 0.5],
  ['007', 7],
  ['0.250', 0.25],
  ['1.2500', 1.25],
  ['1250.500', 1250.5],
  ['1 250', 1250],
  ['1\u202f250,5', 1250.5],
  ['1.250,5', 1250.5],
  ['1,250.5', 1250.5],
])('%j is %d', (text, value) => {
  expect(parseArea(text)).toEqual({ status: 'valid', value });
});

test.each(['1.250', '1,250', ' 1,250 '])('%j has two readings', (text) => {
  expect(parseArea(text)).toEqual({ status: 'ambiguous', readings: [1.25, 1250] });
});

test.each([
  ['', 'empty'],
  ['  ', 'empty'],
  ['0', 'notPositive'],
  ['0,0', 'notPositive'],
  ['-3', 'notPositive'],
  ['-1.250', 'notPositive'],
  ['four', 'notNumber'],
  [',', 'notNumber'],
  ['1e3', 'notNumber'],
  ['Infinity', 'notNumber'],
  ['2 5', 'notNumber'],
  ['1.2.3', 'notNumber'],
  ['1.250.5', 'notNumber'],
  ['0.0001', 'tooSmall'],
  ['999999', 'tooLarge'],
  ['1.250.000', 'tooLarge'],
])('%j is %s', (text, status) => {
  expect(parseArea(text)).toEqual({ status });
});

test('a formatted value reads back as itself, never as ambiguous', () => {
  assert(
    property(
      integer({ min: 1, max: 2_000_000 }),
      constantFrom(...LANGUAGES),
      (thousandths, language) => {
        const value = thousandths / 1000;
        expect(parseArea(formatNumberInput(value, language))).toEqual({ status: 'valid', value });
      },
    ),
    { seed: SEED, numRuns: 500 },
  );
});

test('no text is accepted with a value outside the range', () => {
  const { min, max } = NUMBER_INPUTS.area;
  assert(
    property(string({ unit: constantFrom(...'0159.,- e') }), (text) => {
      const input = parseArea(text);
      expect(input.status !== 'valid' || (input.value >= min && input.value <= max)).toBe(true);
    }),
    { seed: SEED, numRuns: 1000 },
  );
});
