import type { Language } from './language';

/** The non-breaking thin space, so that a number never wraps. */
const GROUP_SEPARATOR = '\u202f';

/** Rounds to `maxFractionDigits`, drops trailing zeros and uses the language's decimal sign. */
export function formatNumber(value: number, language: Language, maxFractionDigits = 1): string {
  const rounded = Number(value.toFixed(maxFractionDigits));
  const [integerDigits = '', fractionDigits] = String(rounded).split('.');
  const groupedDigits = integerDigits.replace(/\B(?=(\d{3})+$)/g, GROUP_SEPARATOR);
  const decimalSign = language === 'en' ? '.' : ',';
  return fractionDigits ? groupedDigits + decimalSign + fractionDigits : groupedDigits;
}
