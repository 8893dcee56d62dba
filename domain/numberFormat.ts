import type { Language } from './language';

/** In the app's typeface U+00A0 is a thin space (0.18 em), and U+202F is too narrow to see. */
const GROUP_SEPARATOR = '\u00a0';

/** Rounds to `maxFractionDigits`, drops trailing zeros and uses the language's decimal sign. */
export function formatNumber(value: number, language: Language, maxFractionDigits = 1): string {
  const rounded = Number(value.toFixed(maxFractionDigits));
  const [integerDigits = '', fractionDigits] = String(rounded).split('.');
  const groupedDigits = integerDigits.replace(/\B(?=(\d{3})+$)/g, GROUP_SEPARATOR);
  const decimalSign = language === 'en' ? '.' : ',';
  return fractionDigits ? groupedDigits + decimalSign + fractionDigits : groupedDigits;
}
