import { useTranslation } from 'react-i18next';

import { SALINITY } from '@/domain/disorders';
import type { DisorderResponse } from '@/store/api/generated/publicApi';

import { useNutrientLabels } from '../nutrients/useNutrientLabels';

type GetName = (disorder: Pick<DisorderResponse, 'kind' | 'nutrient'>) => string;

/** Returns the function that gives a disorder's short name, such as "Magnesium". */
export function useDisorderNutrientName(): GetName {
  const { t } = useTranslation();
  const { getName } = useNutrientLabels();
  return ({ nutrient }) => (nutrient === SALINITY ? t('disorders.salinity') : getName(nutrient));
}

/** Returns the function that gives a disorder's full name, such as "Magnesium deficiency". */
export function useDisorderName(): GetName {
  const { t } = useTranslation();
  const { getName } = useNutrientLabels();
  return ({ kind, nutrient: element }) => {
    if (element === SALINITY) return t('disorders.names.salinity');
    return t(`disorders.names.${kind}`, { nutrient: getName(element) });
  };
}
