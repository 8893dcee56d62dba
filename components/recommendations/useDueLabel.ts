import { useTranslation } from 'react-i18next';

import { findNextDueRow, getMonthRange } from '@/domain/seasons';
import { useFormat } from '@/i18n/useFormat';

import { useCropRecommendation } from './useCropRecommendation';
import { useLocalMonth } from './useLocalMonth';

/** "Due now" or when the next application is, if the region has a recommendation for the crop. */
export function useDueLabel(cropId: string): string | undefined {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const localMonth = useLocalMonth();
  const { recommendation } = useCropRecommendation(cropId);

  // Home has no room for a condition, and without it the label would read as an instruction.
  const regularRows = recommendation?.rows.filter((row) => !row.isConditional) ?? [];
  const next = findNextDueRow(regularRows, localMonth);
  if (!next) return undefined;
  if (next.month === localMonth.month) return t('recommendations.due.now');
  return getMonthRange(next.row)
    ? t('recommendations.due.month', { month: formatDate({ month: next.month - 1 }, 'MMMM') })
    : t(`recommendations.due.${next.row.season}`);
}
