import { parseCharacteristics } from './characteristics';

test.each([
  ['Form: granules', 'Form', 'granules'],
  ['Présentation\u00a0: granulés', 'Présentation', 'granulés'],
  ['Dilution: 1:10', 'Dilution', '1:10'],
])('%j is a label and a value', (line, label, value) => {
  expect(parseCharacteristics(line)).toEqual([{ label, value }]);
});

test.each(['Dilute 1:10 before use', 'See https://example.com', 'Storage:'])(
  '%j is free text',
  (line) => {
    expect(parseCharacteristics(line)).toEqual([{ value: line }]);
  },
);

test('blank lines and carriage returns are dropped', () => {
  expect(parseCharacteristics('One\r\n\r\nTwo\n')).toEqual([{ value: 'One' }, { value: 'Two' }]);
});
