/** A recommendation as plain text, for the share sheet and for a message to the representative. */

import { splitConditionalRows, type PlanRow } from '@/domain/fieldPlan';
import { listPurchases } from '@/domain/purchases';
import { appendUnit, formatEnteredNumber } from '@/domain/quantityFormat';
import { groupRowsBySeason } from '@/domain/seasons';
import type { RecommendationResponse } from '@/store/api/generated/publicApi';
import type { Field } from '@/store/fields/fieldsSlice';

import {
  formatIrrigationMode,
  formatMonths,
  formatOmissions,
  formatRowRate,
  formatRowQuantities,
  formatSprayVolume,
  formatPacks,
  formatPurchaseCaveat,
  formatPurchaseQuantity,
  formatSupply,
  formatTiming,
  joinParts,
  listOmissions,
  type LabelContext,
} from './planLabels';

export interface PlanSubject extends Field {
  cropName: string;
  regionName: string;
}

function joinLines(lines: readonly (string | false)[], separator = '\n'): string {
  return lines.filter(Boolean).join(separator);
}

function formatSubject(
  { cropName, regionName, irrigationMode, areaHa }: PlanSubject,
  context: LabelContext,
): string {
  return joinParts([
    cropName,
    regionName,
    formatIrrigationMode(irrigationMode, context),
    areaHa !== undefined && appendUnit(formatEnteredNumber(areaHa, context.language), 'ha'),
  ]);
}

function formatRow(row: PlanRow, areaHa: number | undefined, context: LabelContext): string {
  const { t, localize } = context;
  const quantities = formatRowQuantities(row, areaHa, context);
  const details = [
    joinParts([
      t(`recommendations.types.${row.fertType}`),
      formatMonths(row, context),
      formatTiming(row, context),
    ]),
    formatSprayVolume(row, context),
    joinParts([row.isConditional && t('recommendations.row.conditional'), localize(row.note)]),
    quantities !== null &&
      t(`recommendations.row.${row.applicationCount > 1 ? 'repeatedTotal' : 'total'}`, {
        quantity: quantities.total,
        each: quantities.perApplication,
      }),
  ];
  const heading = t('recommendations.text.row', {
    product: row.productName,
    rate: formatRowRate(row, context),
  });
  return joinLines([`- ${heading}`, ...details], '\n  ');
}

function formatPurchases(
  title: string,
  rows: readonly PlanRow[],
  areaHa: number | undefined,
  context: LabelContext,
): string {
  if (areaHa === undefined || rows.length === 0) return '';
  const lines = listPurchases(rows, areaHa).map((purchase) =>
    joinParts([
      `- ${purchase.productName}`,
      formatPurchaseQuantity(purchase, context),
      formatPacks(purchase, context),
      formatPurchaseCaveat(purchase, context),
    ]),
  );
  return joinLines([title.toUpperCase(), ...lines]);
}

export function formatPlanText(
  recommendation: RecommendationResponse,
  rows: readonly PlanRow[],
  subject: PlanSubject,
  context: LabelContext,
): string {
  const { t, formatDate } = context;
  const { areaHa } = subject;
  const { regularRows, conditionalRows } = splitConditionalRows(rows);
  const conditionalSupply = formatSupply(conditionalRows, context);
  const supplyText = joinLines([
    formatSupply(regularRows, context),
    conditionalSupply !== '' &&
      t('recommendations.supply.conditional', { supply: conditionalSupply }),
    formatOmissions(listOmissions(rows), context),
  ]);

  const sections = [
    joinLines([
      t('recommendations.text.title'),
      formatSubject(subject, context),
      t('recommendations.updated', { date: formatDate(recommendation.updatedAt) }),
    ]),
    ...groupRowsBySeason(rows, recommendation.firstSeason).map((group) =>
      joinLines([
        t(`recommendations.seasons.${group.season}`).toUpperCase(),
        ...group.rows.map((row) => formatRow(row, areaHa, context)),
      ]),
    ),
    formatPurchases(t('recommendations.purchases.title'), regularRows, areaHa, context),
    formatPurchases(t('recommendations.purchases.conditional'), conditionalRows, areaHa, context),
    supplyText !== '' && joinLines([t('recommendations.supply.title').toUpperCase(), supplyText]),
    t('recommendations.disclaimer'),
  ];
  return joinLines(sections, '\n\n');
}

/** The start of a message, which the grower completes. */
export function formatQuestionDraft(
  topic: 'question' | 'request',
  subject: PlanSubject,
  context: LabelContext,
): string {
  const { t, language } = context;
  const { yieldTPerHa } = subject;
  const description = joinParts([
    formatSubject(subject, context),
    yieldTPerHa !== undefined &&
      t('recommendations.text.yield', { yield: formatEnteredNumber(yieldTPerHa, language) }),
  ]);
  return `${t(`recommendations.text.${topic}`)}\n${description}\n`;
}
