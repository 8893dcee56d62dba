import { formatQuantity } from './quantityFormat';

test.each([
  [1470, 'kg', 'en', '1\u202f470\u00a0kg'],
  [3.75, 'kg', 'pt', '3,75\u00a0kg'],
  [63.36, 'L', 'en', '63.4\u00a0L'],
  [0.0375, 'kg', 'en', '37.5\u00a0g'],
  [0.25, 'L', 'fr', '250\u00a0mL'],
] as const)('%d %s in %s is %j', (value, measure, language, expected) => {
  expect(formatQuantity({ value, measure }, language)).toBe(expected);
});
