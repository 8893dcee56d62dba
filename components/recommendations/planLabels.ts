/** The wording of a plan's figures, shared by the screens and by the text that is shared. */
import type { TFunction } from 'i18next';

import { calculateSupply, type Omission, type PlanRow } from '@/domain/fieldPlan';
import type { Language } from '@/domain/language';
import { formatFormula, PRIMARY_NUTRIENTS } from '@/domain/nutrients';
import { isLiquidProduct } from '@/domain/productGrade';
import type { Purchase } from '@/domain/purchases';
import { appendUnit, formatAmount, formatQuantity } from '@/domain/quantityFormat';
import { getMonthRange } from '@/domain/seasons';
import type { Formatters } from '@/i18n/useFormat';
import type { Localize } from '@/i18n/useLanguage';
import type { RecommendationRowResponse } from '@/store/api/generated/publicApi';

export interface LabelContext extends Formatters {
  t: TFunction;
  language: Language;
  localize: Localize;
}

export function joinParts(parts: readonly (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** "February" or "March–May", and an empty string for a row without months. */
export function formatMonths(row: RecommendationRowResponse, { formatDate }: LabelContext): string {
  const months = [...new Set(getMonthRange(row))];
  const text = months.map((month) => formatDate({ month: month - 1 }, 'MMMM')).join('–');
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** "Weekly · 12 applications". */
export function formatTiming(
  row: RecommendationRowResponse,
  { t, localize }: LabelContext,
): string {
  const count = row.applicationCount;
  return joinParts([
    localize(row.timing),
    count > 1 && t('recommendations.row.applications', { count }),
  ]);
}

/** "N 37.5 · K₂O 56 kg/ha", and an empty string if no figure is known to be above zero. */
export function formatSupply(rows: readonly PlanRow[], { language }: LabelContext): string {
  const text = joinParts(
    PRIMARY_NUTRIENTS.map((code) => {
      const { kgPerHa } = calculateSupply(rows, code);
      return kgPerHa ? `${formatFormula(code)}\u00a0${formatAmount(kgPerHa, language)}` : null;
    }),
  );
  return text && appendUnit(text, 'kg/ha');
}

export function listOmissions(
  rows: readonly PlanRow[],
  codes: readonly string[] = PRIMARY_NUTRIENTS,
): Omission[] {
  return codes.flatMap((code) => calculateSupply(rows, code).omissions);
}

/** Names each product that a total leaves out and the reason, or is empty for a complete total. */
export function formatOmissions(omissions: readonly Omission[], { t }: LabelContext): string {
  const descriptions = new Set(
    omissions.map(
      ({ productName, missingInput }) =>
        `${productName} (${t(`recommendations.missing.${missingInput}`)})`,
    ),
  );
  return descriptions.size > 0
    ? t('recommendations.supply.partial', { products: [...descriptions].join(', ') })
    : '';
}

export function formatPurchaseQuantity(
  { quantities }: Purchase,
  { language }: LabelContext,
): string {
  return quantities.map((quantity) => formatQuantity(quantity, language)).join(' + ');
}

/** "45 bags of 25 kg". */
export function formatPacks(
  { packs, product }: Purchase,
  { t, language, formatNumber }: LabelContext,
): string {
  if (!packs) return '';
  return t(`recommendations.purchases.${product && isLiquidProduct(product) ? 'cans' : 'bags'}`, {
    count: packs.count,
    packCount: formatNumber(packs.count),
    size: formatQuantity(packs.size, language),
  });
}

/** Why a purchase is incomplete, or an empty string. */
export function formatPurchaseCaveat(purchase: Purchase, { t }: LabelContext): string {
  const sprayVolumeKey =
    purchase.quantities.length > 0 ? 'purchases.partial' : 'row.needsSprayVolume';
  return joinParts([
    purchase.isSprayVolumeMissing && t(`recommendations.${sprayVolumeKey}`),
    purchase.isDensityMissing && t('recommendations.purchases.needsDensity'),
  ]);
}
