/** The server's rules for account fields, checked first so that the form can name the cause. */
import { countCodePoints } from './codePoints';

export const MAX_NAME_LENGTH = 100;
export const MAX_PASSWORD_LENGTH = 128;

const MIN_PASSWORD_LENGTH = 8;
const RESET_CODE_LENGTH = 6;

export const PASSWORD_RULES = ['hasMinLength', 'hasLetter', 'hasDigit'] as const;

export function checkPassword(password: string): Record<(typeof PASSWORD_RULES)[number], boolean> {
  return {
    hasMinLength: countCodePoints(password) >= MIN_PASSWORD_LENGTH,
    hasLetter: /\p{L}/u.test(password),
    hasDigit: /[0-9]/.test(password),
  };
}

export function isStrongPassword(password: string): boolean {
  return Object.values(checkPassword(password)).every(Boolean);
}

/** Checks the shape only, ignoring surrounding spaces. The server has the last word. */
export function isEmailAddress(text: string): boolean {
  return /^[^\s@,]+@[^\s@.,]+(\.[^\s@.,]+)+$/.test(text.trim());
}

/** Spaces and hyphens between the digits are allowed. */
export function isResetCode(text: string): boolean {
  const digits = text.replace(/[\s-]/g, '');
  return digits.length === RESET_CODE_LENGTH && /^[0-9]+$/.test(digits);
}
