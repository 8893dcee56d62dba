import type { Language } from './language';
import { formatNumber } from './numberFormat';

export interface NumberRange {
  min: number;
  max: number;
}

/** The unit and accepted range of each number that a grower enters. */
export const NUMBER_INPUTS = {
  area: { unit: 'ha', min: 0.001, max: 20_000 },
  yield: { unit: 't/ha', min: 0.01, max: 1000 },
  sprayVolume: { unit: 'L/ha', min: 10, max: 10_000 },
  tankVolume: { unit: 'L', min: 0.5, max: 20_000 },
} satisfies Record<string, NumberRange & { unit: string }>;

export type NumberInput =
  | { status: 'valid'; value: number }
  | { status: 'ambiguous'; readings: [decimal: number, thousands: number] }
  | { status: 'empty' | 'notNumber' | 'notPositive' | 'tooSmall' | 'tooLarge' };

/** One separator before exactly three digits, which could be a decimal sign or group thousands. */
const AMBIGUOUS_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;
const UNGROUPED_PATTERN = /^(\d*)[.,]?(\d*)$/;
/** Thousands grouped by one separator, and then optionally a different one as the decimal sign. */
const GROUPED_PATTERN = /^([1-9]\d{0,2}([ .,])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;
const MINUS_PATTERN = /^[-−] ?/;

/** Returns NaN if `text` is not a number. */
function parseUnsignedNumber(text: string): number {
  const ungrouped = UNGROUPED_PATTERN.exec(text);
  if (ungrouped) return Number(`${ungrouped[1]}.${ungrouped[2]}`);
  const [, integerPart, , fractionDigits = ''] = GROUPED_PATTERN.exec(text) ?? [];
  return integerPart ? Number(`${integerPart.replace(/\D/g, '')}.${fractionDigits}`) : NaN;
}

/** Reads a number with either decimal sign, whatever the user's language. */
export function parseNumberInput(input: string, { min, max }: NumberRange): NumberInput {
  const text = input
    .trim()
    .replace(/\s+/g, ' ')
    .replace(/ ?([.,]) ?/g, '$1');
  if (text === '') return { status: 'empty' };

  const value = parseUnsignedNumber(text.replace(MINUS_PATTERN, ''));
  if (Number.isNaN(value)) return { status: 'notNumber' };
  if (value === 0 || MINUS_PATTERN.test(text)) return { status: 'notPositive' };
  if (AMBIGUOUS_PATTERN.test(text)) {
    return { status: 'ambiguous', readings: [value, Number(text.replace(/\D/, ''))] };
  }
  if (value < min) return { status: 'tooSmall' };
  return value > max ? { status: 'tooLarge' } : { status: 'valid', value };
}

/** Text that `parseNumberInput` reads back as `value`: ungrouped, and never ambiguous. */
export function formatNumberInput(value: number, language: Language): string {
  const text = formatNumber(value, language, 10).replace(/\s/g, '');
  return AMBIGUOUS_PATTERN.test(text) ? `${text}0` : text;
}
