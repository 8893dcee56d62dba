import { getElementSymbol } from '@/domain/nutrients';
import { findMainNutrient } from '@/domain/productGrade';
import type { ProductResponse } from '@/store/api/generated/publicApi';
import type { Hue } from '@/theme';

import { getNutrientHue } from '../nutrients/getNutrientHue';

/** The hue of the product's main nutrient. */
export function getProductHue({ composition }: ProductResponse): Hue {
  const main = findMainNutrient(composition);
  return main ? getNutrientHue(getElementSymbol(main.nutrient)) : 'primary';
}
