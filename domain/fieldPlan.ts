/** Applies a recommendation's rows to a field. Every figure covers all of a row's applications. */

import type { ProductResponse, RecommendationRowResponse } from '@/store/api/generated/publicApi';

import { getNutrientPercent } from './productGrade';
import {
  calculateNutrientKgPerHa,
  calculateQuantityPerHa,
  getRateMeasure,
  type Measure,
} from './quantities';

export interface PlanRow extends RecommendationRowResponse {
  /** Undefined while the cached products are older or newer than the cached recommendation. */
  product: ProductResponse | undefined;
  productName: string;
  /** The editor's spray volume. `sprayVolumeLPerHa` is the grower's own where they entered one. */
  recommendedSprayVolumeLPerHa: number | null;
}

export interface Quantity {
  value: number;
  measure: Measure;
}

export type MissingInput = 'composition' | 'density' | 'sprayVolume';

export interface Omission {
  productName: string;
  missingInput: MissingInput;
}

export interface Supply {
  /** The sum over the rows that can be calculated, or null if no row that has the nutrient can. */
  kgPerHa: number | null;
  /** The rows that `kgPerHa` leaves out. */
  omissions: Omission[];
}

export function buildPlanRows(
  rows: readonly RecommendationRowResponse[],
  products: readonly ProductResponse[],
  sprayVolumeByRowId: Record<number, number | undefined> = {},
): PlanRow[] {
  return rows.map((row) => {
    const product = products.find(({ id }) => id === row.productId);
    return {
      ...row,
      product,
      productName: product?.name ?? row.productId,
      sprayVolumeLPerHa: sprayVolumeByRowId[row.id] ?? row.sprayVolumeLPerHa,
      recommendedSprayVolumeLPerHa: row.sprayVolumeLPerHa,
    };
  });
}

export function splitConditionalRows(
  rows: readonly PlanRow[],
): Record<'regularRows' | 'conditionalRows', PlanRow[]> {
  return {
    regularRows: rows.filter((row) => !row.isConditional),
    conditionalRows: rows.filter((row) => row.isConditional),
  };
}

/** Product for `areaHa`, or null for a concentration without a spray volume. */
export function calculateRowTotal(row: PlanRow, areaHa: number): Quantity | null {
  const quantityPerHa = calculateQuantityPerHa(row);
  if (quantityPerHa === null) return null;
  return {
    value: quantityPerHa * row.applicationCount * areaHa,
    measure: getRateMeasure(row.unit),
  };
}

function calculateRowSupply(row: PlanRow, code: string): number | MissingInput {
  if (!row.product?.composition.length) return 'composition';
  const { composition, densityKgPerL } = row.product;
  const nutrientPercent = getNutrientPercent(composition, code);
  if (nutrientPercent === 0) return 0;
  const kgPerHa = calculateNutrientKgPerHa({ ...row, nutrientPercent, densityKgPerL });
  if (kgPerHa === null) return row.unit === 'g/hL' ? 'sprayVolume' : 'density';
  return kgPerHa * row.applicationCount;
}

/** What `rows` supply of the nutrient form `code`, such as `P2O5`. */
export function calculateSupply(rows: readonly PlanRow[], code: string): Supply {
  let kgPerHa = 0;
  const omissions: Omission[] = [];
  for (const row of rows) {
    const rowSupply = calculateRowSupply(row, code);
    if (typeof rowSupply === 'number') kgPerHa += rowSupply;
    else omissions.push({ productName: row.productName, missingInput: rowSupply });
  }
  return { kgPerHa: kgPerHa === 0 && omissions.length > 0 ? null : kgPerHa, omissions };
}
