import { useMemo } from 'react';

import { formatFormula } from '@/domain/nutrients';
import { useLocalize } from '@/i18n/useLanguage';
import { useListNutrientsQuery, type NutrientResponse } from '@/store/api/generated/publicApi';

/** Each function takes a nutrient's code (`P2O5`) or its element (`P`). */
export interface NutrientLabels {
  findNutrient(codeOrElement: string): NutrientResponse | undefined;
  /** "Phosphorus", or the formula while the nutrient list is not available. */
  getName(codeOrElement: string): string;
  /** "Phosphorus (P₂O₅)". */
  getLabel(codeOrElement: string): string;
}

export function useNutrientLabels(): NutrientLabels {
  const { currentData: nutrients } = useListNutrientsQuery();
  const localize = useLocalize();

  return useMemo(() => {
    const findNutrient = (key: string): NutrientResponse | undefined =>
      nutrients?.find(({ code }) => code === key) ??
      nutrients?.find(({ element }) => element === key);
    const findName = (key: string): string => localize(findNutrient(key)?.name);
    return {
      findNutrient,
      getName: (key) => findName(key) || formatFormula(key),
      getLabel: (key) =>
        findName(key) ? `${findName(key)} (${formatFormula(key)})` : formatFormula(key),
    };
  }, [nutrients, localize]);
}
