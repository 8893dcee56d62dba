import type { ProductResponse } from '@/store/api/generated/publicApi';

import { calculateRowTotal, type PlanRow, type Quantity } from './fieldPlan';
import { calculatePackCount, convertQuantity, type Measure } from './quantities';

const MEASURES: readonly Measure[] = ['kg', 'L'];

export interface Purchase extends Pick<PlanRow, 'productId' | 'product' | 'productName'> {
  /** One sum for each measure that the product's rates use. */
  quantities: Quantity[];
  /** Null without a pack size, a quantity, or the density that converts between their measures. */
  packs: { count: number; size: Quantity } | null;
  /** Rows without a spray volume are left out of `quantities` and `packs`. */
  isSprayVolumeMissing: boolean;
  isDensityMissing: boolean;
}

function sumValues(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

export function getPackSize(product: ProductResponse | undefined): Quantity | null {
  return product?.packSize && product.packUnit
    ? { value: product.packSize, measure: product.packUnit }
    : null;
}

function calculatePacks(
  quantities: readonly Quantity[],
  product: ProductResponse | undefined,
): Pick<Purchase, 'packs' | 'isDensityMissing'> {
  const size = getPackSize(product);
  if (!size || quantities.length === 0) return { packs: null, isDensityMissing: false };

  const values = quantities.map(({ value, measure }) =>
    convertQuantity({
      quantity: value,
      from: measure,
      to: size.measure,
      densityKgPerL: product?.densityKgPerL,
    }),
  );
  if (!values.every((value) => value !== null)) return { packs: null, isDensityMissing: true };
  const count = calculatePackCount({ quantity: sumValues(values), packSize: size.value });
  return { packs: { count, size }, isDensityMissing: false };
}

/** One purchase for each product in `rows`, in order of first use. */
export function listPurchases(rows: readonly PlanRow[], areaHa: number): Purchase[] {
  const rowByProductId = new Map(rows.map((row) => [row.productId, row]));
  return [...rowByProductId.values()].map(({ productId, product, productName }) => {
    const totals = rows
      .filter((row) => row.productId === productId)
      .map((row) => calculateRowTotal(row, areaHa));
    const quantities = MEASURES.map((measure) => ({
      measure,
      value: sumValues(totals.map((total) => (total?.measure === measure ? total.value : 0))),
    })).filter(({ value }) => value > 0);
    return {
      productId,
      product,
      productName,
      quantities,
      isSprayVolumeMissing: totals.includes(null),
      ...calculatePacks(quantities, product),
    };
  });
}
