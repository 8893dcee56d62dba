import type { RecommendationRowResponse } from '@/store/api/generated/publicApi';

import type { Quantity } from './fieldPlan';
import type { Language } from './language';
import { formatNumber } from './numberFormat';

const ENTERED_FRACTION_DIGITS = 4;
const SUBUNITS = { kg: 'g', L: 'mL' };

function getFractionDigits(value: number): number {
  if (value < 0.1) return 3;
  if (value < 10) return 2;
  return value < 1000 ? 1 : 0;
}

/** A calculated figure, with fewer decimals as it grows: 3.75, 63.4, 1 470. */
export function formatAmount(value: number, language: Language): string {
  return formatNumber(value, language, getFractionDigits(value));
}

/** A number that an editor or the user entered, which keeps its decimals. */
export function formatEnteredNumber(value: number, language: Language): string {
  return formatNumber(value, language, ENTERED_FRACTION_DIGITS);
}

export function appendUnit(figure: string, unit: string): string {
  return `${figure}\u00a0${unit}`;
}

/** In kg or L, and in g or mL below 1, as they are measured out. */
export function formatQuantity({ value, measure }: Quantity, language: Language): string {
  return value < 1
    ? appendUnit(formatAmount(value * 1000, language), SUBUNITS[measure])
    : appendUnit(formatAmount(value, language), measure);
}

export function formatRate(
  { rate, unit }: Pick<RecommendationRowResponse, 'rate' | 'unit'>,
  language: Language,
): string {
  return appendUnit(formatEnteredNumber(rate, language), unit);
}
