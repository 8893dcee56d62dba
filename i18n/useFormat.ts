import moment, { type Moment, type MomentInput } from 'moment';
import 'moment/locale/en-gb';
import 'moment/locale/es';
import 'moment/locale/fr';
import 'moment/locale/pt';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { formatNumber } from '@/domain/numberFormat';

import { useLanguage } from './useLanguage';

export interface Formatters {
  formatNumber(value: number, maxFractionDigits?: number): string;
  formatFileSize(sizeKb: number): string;
  /** Formats with a moment pattern in the user's language; the default gives "11 Jan 2027". */
  formatDate(value: MomentInput, pattern?: string): string;
  /** The time for today, and the day and time for any other day. */
  formatTimestamp(value: MomentInput): string;
}

export function useFormat(): Formatters {
  const language = useLanguage();
  const { t } = useTranslation();

  return useMemo(() => {
    const toMoment = (value: MomentInput): Moment =>
      moment(value).locale(language === 'en' ? 'en-gb' : language);
    return {
      formatNumber: (value, maxFractionDigits) => formatNumber(value, language, maxFractionDigits),
      formatFileSize: (sizeKb) =>
        sizeKb < 1000
          ? t('common.kilobytes', { size: formatNumber(sizeKb, language, 0) })
          : t('common.megabytes', { size: formatNumber(sizeKb / 1000, language) }),
      formatDate: (value, pattern = 'D MMM YYYY') => toMoment(value).format(pattern),
      formatTimestamp: (value) =>
        toMoment(value).format(moment().isSame(value, 'day') ? 'HH:mm' : 'D MMM, HH:mm'),
    };
  }, [language, t]);
}
