/** A recommendation as plain text, for the share sheet and for a message to the representative. */

import { calculateRowTotal, splitConditionalRows, type PlanRow } from '@/domain/fieldPlan';
import { listPurchases } from '@/domain/purchases';
import {
  appendUnit,
  formatEnteredNumber,
  formatQuantity,
  formatRate,
} from '@/domain/quantityFormat';
import { groupRowsBySeason } from '@/domain/seasons';
import type { RecommendationResponse } from '@/store/api/generated/publicApi';
import type { Field } from '@/store/fields/fieldsSlice';

import {
  formatMonths,
  formatOmissions,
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
  { cropName, regionName, irrigationMode = 'any', areaHa }: PlanSubject,
  { t, language }: LabelContext,
): string {
  return joinParts([
    cropName,
    regionName,
    irrigationMode !== 'any' && t(`recommendations.irrigation.${irrigationMode}`),
    areaHa !== undefined && appendUnit(formatEnteredNumber(areaHa, language), 'ha'),
  ]);
}

function formatRow(row: PlanRow, areaHa: number | undefined, context: LabelContext): string {
  const { t, language, localize } = context;
  const total = areaHa === undefined ? null : calculateRowTotal(row, areaHa);
  const rate = formatRate(row, language);
  const details = [
    joinParts([
      t(`recommendations.types.${row.fertType}`),
      formatMonths(row, context),
      formatTiming(row, context),
    ]),
    row.sprayVolumeLPerHa !== null &&
      t('recommendations.row.sprayVolume', {
        volume: formatEnteredNumber(row.sprayVolumeLPerHa, language),
      }),
    joinParts([row.isConditional && t('recommendations.row.conditional'), localize(row.note)]),
    total !== null && t('recommendations.row.total', { quantity: formatQuantity(total, language) }),
  ];
  const heading = t(
    row.applicationCount > 1 ? 'recommendations.text.repeatedRow' : 'recommendations.text.row',
    {
      product: row.productName,
      rate,
    },
  );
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
  const supply = formatSupply(regularRows, context);
  const conditionalSupply = formatSupply(conditionalRows, context);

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
    supply !== '' &&
      joinLines([
        t('recommendations.supply.title').toUpperCase(),
        supply,
        conditionalSupply !== '' &&
          t('recommendations.supply.conditional', { supply: conditionalSupply }),
        formatOmissions(listOmissions(rows), context),
      ]),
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
