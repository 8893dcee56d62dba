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

  const next = findNextDueRow(recommendation?.rows ?? [], localMonth);
  if (!next) return undefined;
  if (next.month === localMonth.month) return t('recommendations.due.now');
  return getMonthRange(next.row)
    ? t('recommendations.due.month', { month: formatDate({ month: next.month - 1 }, 'MMMM') })
    : t(`recommendations.due.${next.row.season}`);
}
