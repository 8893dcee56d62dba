import type { ProductNutrientResponse, ProductResponse } from '@/store/api/generated/publicApi';

import type { Language } from './language';
import { formatNumber } from './numberFormat';
import { formatFormula, getElementSymbol, PRIMARY_NUTRIENTS } from './nutrients';

type Composition = readonly ProductNutrientResponse[];

/** Counter-ions: often the largest share of a salt, and seldom the reason for applying it. */
const SECONDARY_RANK_ELEMENTS = ['S', 'Cl', 'Na'];

/** Without a physical form, the pack's unit decides. */
export function isLiquidProduct({ physicalForm, packUnit }: ProductResponse): boolean {
  return physicalForm ? physicalForm === 'liquid' : packUnit === 'L';
}

export function getNutrientPercent(composition: Composition, code: string): number {
  return composition.find(({ nutrient }) => nutrient === code)?.percent ?? 0;
}

/** The nutrient that a product is chosen for. */
export function findMainNutrient(composition: Composition): ProductNutrientResponse | undefined {
  const ranked = [...composition].sort((first, second) => second.percent - first.percent);
  return (
    ranked.find(({ nutrient }) => !SECONDARY_RANK_ELEMENTS.includes(getElementSymbol(nutrient))) ??
    ranked[0]
  );
}

/** `8-15-15` for a compound, `N 26` for a straight fertiliser, and otherwise a symbol: `Mg`. */
export function formatGrade(composition: Composition, language: Language): string {
  const percents = PRIMARY_NUTRIENTS.map((code) => getNutrientPercent(composition, code));
  if (percents.filter((percent) => percent > 0).length > 1) {
    return percents.map((percent) => formatNumber(percent, language)).join('-');
  }
  const main = findMainNutrient(composition);
  if (!main) return '';
  const symbol = getElementSymbol(main.nutrient);
  const isPrimary = PRIMARY_NUTRIENTS.some((code) => code === main.nutrient);
  return isPrimary ? `${symbol} ${formatNumber(main.percent, language)}` : symbol;
}

export function formatPercent(percent: number, language: Language, maxFractionDigits = 3): string {
  const hasSpace = language === 'fr' || language === 'es';
  return `${formatNumber(percent, language, maxFractionDigits)}${hasSpace ? '\u202f' : ''}%`;
}

/** One line, such as `16% MgO · 32% SO₃`. */
export function formatComposition(composition: Composition, language: Language): string {
  return composition
    .map(
      ({ nutrient, percent }) =>
        `${formatPercent(percent, language)}\u00a0${formatFormula(nutrient)}`,
    )
    .join(' · ');
}
