import type {
  DisorderResponse,
  NutrientResponse,
  ProductResponse,
} from '@/store/api/generated/publicApi';

export const SALINITY = 'salinity';

const SALINITY_ELEMENTS = [SALINITY, 'Na', 'Cl'];

/**
 * Whether `product` may be linked from `disorder`. For a toxicity, every nutrient of the product
 * must be in `nutrients` and be another element than the one in excess.
 */
export function canLinkProduct(
  disorder: Pick<DisorderResponse, 'kind' | 'nutrient'>,
  product: Pick<ProductResponse, 'composition'>,
  nutrients: readonly NutrientResponse[],
): boolean {
  if (disorder.kind === 'deficiency') return true;
  const excessElements = disorder.nutrient === SALINITY ? SALINITY_ELEMENTS : [disorder.nutrient];
  return product.composition.every(({ nutrient }) => {
    const element = nutrients.find(({ code }) => code === nutrient)?.element;
    return element !== undefined && !excessElements.includes(element);
  });
}

/** The disorders of `disorder.similarDisorderIds`, in that order, without withdrawn ones. */
export function listSimilarDisorders(
  disorder: DisorderResponse,
  disorders: readonly DisorderResponse[],
): DisorderResponse[] {
  return disorder.similarDisorderIds.flatMap((similarId) =>
    disorders.filter(({ id }) => id === similarId && id !== disorder.id),
  );
}

/**
 * Resolves the two sides of a comparison. An unknown `firstId` falls back to the first disorder,
 * and an unknown `secondId` to a similar disorder or else any other.
 */
export function selectComparisonPair(
  disorders: readonly DisorderResponse[],
  firstId?: string,
  secondId?: string,
): { first?: DisorderResponse; second?: DisorderResponse } {
  const first = disorders.find(({ id }) => id === firstId) ?? disorders[0];
  if (!first) return {};
  const others = disorders.filter((disorder) => disorder !== first);
  const second =
    others.find(({ id }) => id === secondId) ?? listSimilarDisorders(first, others)[0] ?? others[0];
  return { first, second };
}
