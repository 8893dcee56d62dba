/** The wording of a plan's figures, shared by the screens and by the text that is shared. */
import type { TFunction } from 'i18next';

import {
  calculateRowTotal,
  calculateSupply,
  type Omission,
  type PlanRow,
} from '@/domain/fieldPlan';
import type { Language } from '@/domain/language';
import { formatFormula, PRIMARY_NUTRIENTS } from '@/domain/nutrients';
import { isLiquidProduct } from '@/domain/productGrade';
import type { Purchase } from '@/domain/purchases';
import {
  appendUnit,
  formatAmount,
  formatEnteredNumber,
  formatQuantity,
  formatRate,
} from '@/domain/quantityFormat';
import { getMonthRange } from '@/domain/seasons';
import type { Formatters } from '@/i18n/useFormat';
import type { Localize } from '@/i18n/useLanguage';
import type { IrrigationMode, RecommendationRowResponse } from '@/store/api/generated/publicApi';

export interface LabelContext extends Formatters {
  t: TFunction;
  language: Language;
  localize: Localize;
}

export function joinParts(parts: readonly (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** "Rainfed" or "Irrigated", and an empty string for a recommendation that suits both. */
export function formatIrrigationMode(
  mode: IrrigationMode | undefined,
  { t }: LabelContext,
): string {
  return mode === undefined || mode === 'any' ? '' : t(`recommendations.irrigation.${mode}`);
}

/** "250 kg/ha", or "17 L/ha per application" for a repeated row. */
export function formatRowRate(row: PlanRow, { t, language }: LabelContext): string {
  const rate = formatRate(row, language);
  return row.applicationCount > 1 ? t('recommendations.row.repeatedRate', { rate }) : rate;
}

/** The product for `areaHa`, or null without an area or a required spray volume. */
export function formatRowQuantities(
  row: PlanRow,
  areaHa: number | undefined,
  { language }: LabelContext,
): { total: string; perApplication: string } | null {
  const total = areaHa === undefined ? null : calculateRowTotal(row, areaHa);
  if (!total) return null;
  return {
    total: formatQuantity(total, language),
    perApplication: formatQuantity(
      { ...total, value: total.value / row.applicationCount },
      language,
    ),
  };
}

/** The spray volume that the figures use. The grower's own is named as such. */
export function formatSprayVolume(row: PlanRow, { t, language }: LabelContext): string {
  const { sprayVolumeLPerHa, recommendedSprayVolumeLPerHa: recommendedVolume } = row;
  if (sprayVolumeLPerHa === null) return '';
  const volume = formatEnteredNumber(sprayVolumeLPerHa, language);
  if (sprayVolumeLPerHa === recommendedVolume)
    return t('recommendations.row.sprayVolume', { volume });
  const ownVolume = t('recommendations.row.ownSprayVolume', { volume });
  if (recommendedVolume === null) return ownVolume;
  return `${ownVolume} ${t('recommendations.row.recommendedVolume', { volume: formatEnteredNumber(recommendedVolume, language) })}`;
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

/** What a row supplies, and the reason for each figure that is left out. */
export function formatRowFootnote(row: PlanRow, context: LabelContext): string {
  const { t } = context;
  const supply = formatSupply([row], context);
  const isDensityMissing = listOmissions([row]).some(
    ({ missingInput }) => missingInput === 'density',
  );
  return joinParts([
    supply && row.applicationCount > 1 ? t('recommendations.row.totalSupply', { supply }) : supply,
    !row.product && t('recommendations.row.needsProduct'),
    isDensityMissing && t('recommendations.row.needsDensity'),
    row.unit === 'g/hL' &&
      row.sprayVolumeLPerHa === null &&
      t('recommendations.row.needsSprayVolume'),
  ]);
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
    !purchase.product && t('recommendations.row.needsProduct'),
  ]);
}
