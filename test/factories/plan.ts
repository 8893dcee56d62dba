import { buildPlanRows } from '@/domain/fieldPlan';
import type { ProductResponse, RecommendationRowResponse } from '@/store/api/generated/publicApi';

import { buildProduct, buildRecommendationRow } from './catalogue';

/** Plan rows that all use one product. */
export function buildRowsOfProduct(
  productFields: Partial<ProductResponse>,
  ...rowFields: Partial<RecommendationRowResponse>[]
) {
  const product = buildProduct(productFields);
  const rows = rowFields.map((fields) =>
    buildRecommendationRow({ productId: product.id, ...fields }),
  );
  return buildPlanRows(rows, [product]);
}
