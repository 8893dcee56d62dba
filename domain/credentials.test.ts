import { isEmailAddress, isResetCode, isStrongPassword } from './credentials';

test.each([
  ['olives-7', true],
  ['ñçãõéàü1', true],
  ['olives7', false],
  ['onlyletters', false],
  ['12345678', false],
  ['a1\u{1D400}\u{1D400}\u{1D400}', false],
])('password %s is strong: %s', (password, expected) => {
  expect(isStrongPassword(password)).toBe(expected);
});

test.each([
  [' Ana.Moreira+farm@Example.co.uk ', true],
  ['inês@exemplo.pt', true],
  ['ana@example', false],
  ['ana@example,com', false],
  ['ana@example..com', false],
  ['ana moreira@example.com', false],
])('%s is an email address: %s', (text, expected) => {
  expect(isEmailAddress(text)).toBe(expected);
});

test.each([
  [' 402 913', true],
  ['40291', false],
  ['40291x', false],
])('%s is a reset code: %s', (text, expected) => {
  expect(isResetCode(text)).toBe(expected);
});
